import { drawArrow, drawBox, drawLine, drawRectangle, drawText } from '../../drawing';
import type { Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const SERVICE_WIDTH = 76;
const SERVICE_HEIGHT = 56;
const SERVICE_PITCH = 125;
const SERVICES = [
  { name: 'basket', isLocalCopyOn: true, verb: 'shows' },
  { name: 'orders', isLocalCopyOn: true, verb: 'saves' },
  { name: 'payments', isLocalCopyOn: false, verb: 'takes' },
];
const PRICES = { on: '£45', off: '£50' };

function drawEnvelope([x, y]: Point): Shape[] {
  return [
    drawRectangle(
      { x: x - 11, y: y - 8, width: 22, height: 16 },
      { fill: 'subject', cornerRadius: 2 },
    ),
    drawLine(
      [
        [x - 9, y - 6],
        [x, y + 1],
        [x + 9, y - 6],
      ],
      { stroke: 'background', strokeWidth: 1.25 },
    ),
  ];
}

function drawCallChain(top: number, isDecisionForwarded: boolean): Shape[] {
  return SERVICES.flatMap(({ name, isLocalCopyOn, verb }, index) => {
    const x = 16 + index * SERVICE_PITCH;
    const centerX = x + SERVICE_WIDTH / 2;
    const isEvaluating = !isDecisionForwarded || index === 0;
    const value = isDecisionForwarded || isLocalCopyOn ? 'on' : 'off';
    const valueColor = value === 'on' ? 'subject' : 'failure';
    const callY = top + 38;
    const callShapes = [
      drawArrow(
        [
          [x - 46, callY],
          [x - 4, callY],
        ],
        { stroke: isDecisionForwarded ? 'subject' : 'line' },
      ),
      ...(isDecisionForwarded ? drawEnvelope([x - 25, callY - 17]) : []),
    ];
    return [
      ...(index > 0 ? callShapes : []),
      drawRectangle(
        { x, y: top, width: SERVICE_WIDTH, height: SERVICE_HEIGHT },
        { fill: 'panel', stroke: 'line' },
      ),
      drawText(name, [centerX, top + 14], { anchor: 'middle', isBold: true }),
      drawBox(
        isEvaluating ? `sees ${value}` : `uses ${value}`,
        { x: x + 6, y: top + 28, width: 64, height: 20 },
        { ...(isEvaluating ? { fill: valueColor } : { stroke: valueColor }), cornerRadius: 10 },
      ),
      drawText(`${verb} ${PRICES[value]}`, [centerX, top + 69], {
        anchor: 'middle',
        color: value === 'on' ? 'safe' : 'failure',
      }),
    ];
  });
}

function drawDiagram(): Shape[] {
  return [
    drawText('each service asks its own copy', [16, 19], { isBold: true }),
    drawText('stale', [304, 19], { anchor: 'middle', color: 'failure' }),
    ...drawCallChain(32, false),
    drawLine(
      [
        [16, 119],
        [342, 119],
      ],
      { stroke: 'muted', strokeWidth: 0.75, isDashed: true },
    ),
    drawText('the decision travels with the request', [16, 136], { isBold: true }),
    ...drawCallChain(150, true),
  ];
}

const plate: PlateSource = {
  id: 49,
  title: 'One flag, several services',
  body: [
    'Sharing a key does not make services share an answer. Each holds its own copy of the rules, refreshes on its own schedule and may know different things about the user. One order can therefore cross from on to off as it moves down the call chain. With a 10% discount behind the flag, the basket shows £45 and a payments service that has not yet refreshed takes £50.',
    'Shorter refresh intervals narrow that window without closing it. Let one service own the decision and send the outcome onward in the request, ideally as a business fact such as the discount applied. Downstream services then act on what they receive and never look up the flag. Deploy their support for both outcomes first, and discard any such field arriving from outside your own network, or customers could choose for themselves.',
  ].join('\n\n'),
  checks: [
    'List every service that evaluates the key.',
    'Record the value on each span and inspect a trace taken during a change.',
    'Confirm that retries and queued messages keep the original decision.',
  ],
  altText:
    'Two call chains through basket, orders and payments: with separate copies of the flag, payments takes £50 for a £45 basket; with the decision forwarded, all three agree.',
  drawDiagram,
};

export default plate;
