import { drawArrow, drawBox, drawCircle, drawPath, drawRectangle, drawText } from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const BOUNDARY_X = 112;
const ICON_X = 170;
const EFFECTS = [
  { label: '1,200 e-mails', repair: 'correct', y: 62, details: 'm -18 -12 l 18 14 l 18 -14' },
  {
    label: '85 charges',
    repair: 'refund',
    y: 126,
    details: 'm -18 -5 h 36 m -36 2 h 36 m -31 9 h 9',
  },
  {
    label: '40 parcels',
    repair: 'recall',
    y: 190,
    details: 'm -4 -12 v 11 l 4 -3 l 4 3 v -11 m 3 19 h 7',
  },
];

function drawEffect({ label, repair, y, details }: (typeof EFFECTS)[number]): Shape[] {
  const stack = [8, 4, 0].map((offset) =>
    drawRectangle(
      { x: ICON_X - 18 + offset, y: y - 12 - offset, width: 36, height: 24 },
      {
        fill: 'background',
        stroke: 'failure',
        strokeWidth: offset === 0 ? 1.5 : 0.8,
        cornerRadius: 2,
      },
    ),
  );
  return [
    drawPath(`M 86 126 C 104 126 88 ${y} ${BOUNDARY_X} ${y}`, {
      stroke: 'muted',
      isDashed: true,
      strokeWidth: 1,
    }),
    drawArrow(
      [
        [BOUNDARY_X, y],
        [ICON_X - 22, y],
      ],
      { stroke: 'failure' },
    ),
    ...stack,
    drawPath(`M ${ICON_X} ${y} ${details}`, { stroke: 'failure' }),
    drawText(label, [ICON_X + 4, y + 24], { color: 'failure', anchor: 'middle' }),
    drawArrow(
      [
        [266, y],
        [ICON_X + 32, y],
      ],
      { stroke: 'safe' },
    ),
    drawBox(
      repair,
      { x: 268, y: y - 14, width: 74, height: 28 },
      { stroke: 'safe', fill: 'panel', cornerRadius: 14 },
    ),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawRectangle(
      { x: 14, y: 36, width: BOUNDARY_X - 14, height: 188 },
      { fill: 'panel', stroke: 'line', cornerRadius: 8 },
    ),
    drawText('your system', [63, 21], { isBold: true, anchor: 'middle' }),
    drawText('already out', [ICON_X + 4, 21], { isBold: true, anchor: 'middle' }),
    drawText('repair', [305, 21], { isBold: true, anchor: 'middle' }),
    drawText('flag off', [56, 98], { color: 'subject', isBold: true, anchor: 'middle' }),
    drawRectangle(
      { x: 28, y: 111, width: 56, height: 30 },
      { stroke: 'subject', strokeWidth: 2, cornerRadius: 15 },
    ),
    drawCircle([43, 126], 10, { fill: 'subject' }),
    drawText('stops the\nnext one', [56, 163], { color: 'muted', anchor: 'middle' }),
    ...EFFECTS.flatMap(drawEffect),
  ];
}

const plate: PlateSource = {
  id: 77,
  title: 'Side effects stay done',
  body: [
    'Turning a flag off changes the next decision. It has no reach over an e-mail in an inbox, a charge on a card or an order that a warehouse has accepted. Each needs a compensating action, which is a new event with costs of its own: a refund leaves two lines on the statement.',
    'In twenty minutes, a faulty renewal feature could send 1,200 notices, take 85 payments and book 40 parcels. The switch takes a second, and the repair takes days, most of them spent working out who was affected. Store the flag’s variant with every outward action and that list becomes one query. During early stages, delaying such actions in a queue gives you time to cancel them. Give each repair a unique ID (an idempotency key), so that a rerun cannot refund anyone twice.',
  ].join('\n\n'),
  checks: [
    'List every call in the new path that leaves your system.',
    'Produce the affected customers for a chosen ten-minute period.',
    'Schedule a test e-mail, switch the flag off and see whether it still arrives.',
  ],
  altText:
    'A switch is off inside the system boundary, but e-mails, charges and parcels have already crossed it and need a correction, a refund and a recall.',
  drawDiagram,
};

export default plate;
