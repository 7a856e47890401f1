import {
  drawArrow,
  drawBox,
  drawCheckMark,
  drawCrossMark,
  drawPath,
  drawText,
} from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const AUTHOR_X = 44;
const SERVICE_X = 179;
const APPROVER_X = 314;
const REVISION_HALF_WIDTH = 14;
const PARTICIPANTS = [
  { name: 'author', x: AUTHOR_X, width: 66 },
  { name: 'flag service', x: SERVICE_X, width: 96 },
  { name: 'approver', x: APPROVER_X, width: 66 },
];
const MESSAGES: { text: string; senderX: number; y: number; color: ColorName }[] = [
  { text: 'propose 5→10%', senderX: AUTHOR_X, y: 62, color: 'line' },
  { text: 'approve r1', senderX: APPROVER_X, y: 82, color: 'line' },
  { text: 'edit to 5→25%', senderX: AUTHOR_X, y: 114, color: 'subject' },
  { text: 'apply: refused', senderX: AUTHOR_X, y: 148, color: 'failure' },
  { text: 'approve r2', senderX: APPROVER_X, y: 176, color: 'subject' },
  { text: 'apply: 25% live', senderX: AUTHOR_X, y: 208, color: 'safe' },
];

function drawDiagram(): Shape[] {
  const participants = PARTICIPANTS.flatMap(({ name, x, width }) => [
    drawPath(`M ${x} 34 V 228`, { stroke: 'muted', strokeWidth: 1, isDashed: true }),
    drawBox(
      name,
      { x: x - width / 2, y: 12, width, height: 22 },
      { fill: 'panel', stroke: 'line' },
    ),
  ]);
  const messages = MESSAGES.flatMap(({ text, senderX, y, color }) => {
    const endX = SERVICE_X + Math.sign(senderX - SERVICE_X) * (REVISION_HALF_WIDTH + 2);
    return [
      drawArrow(
        [
          [senderX, y],
          [endX, y],
        ],
        { stroke: color },
      ),
      drawText(text, [(senderX + endX) / 2, y - 11], { anchor: 'middle', color }),
    ];
  });
  const revisionColumn = { x: SERVICE_X - REVISION_HALF_WIDTH, width: 2 * REVISION_HALF_WIDTH };
  return [
    ...participants,
    drawBox('r1', { ...revisionColumn, y: 54, height: 48 }, { fill: 'line', isBold: true }),
    drawBox('r2', { ...revisionColumn, y: 106, height: 112 }, { fill: 'subject', isBold: true }),
    ...messages,
    drawCrossMark([206, 119]),
    drawText('r1 approval\nnow void', [218, 119], { color: 'failure' }),
    drawCheckMark([206, 208]),
    drawText('two agree', [218, 208], { color: 'safe' }),
  ];
}

const plate: PlateSource = {
  id: 105,
  title: 'A second approver',
  body: [
    'An approval is worth having when it attaches to one exact change: this key, in this environment, from this value to that one. The second person catches what the author has stopped seeing, such as a stray zero or the production tab mistaken for staging. For that they need the difference, the evidence from the previous step and the way back.',
    'The weak point is the time between approving and applying. In the sequence drawn here, a move from 5% to 10% is approved as revision 1, and the author then edits it to 25%. A sound tool voids the approval and asks again; it does the same if the live value has moved meanwhile. Reserve the ceremony for changes that could do real harm. Someone asked to approve thirty routine edits a day soon stops reading them, and the log goes on showing two names.',
  ].join('\n\n'),
  checks: [
    'Edit an approved request on a test flag and see whether the approval survives.',
    'Verify that authors cannot approve their own requests.',
    'Look up when a request was last rejected or sent back.',
  ],
  altText:
    'A sequence diagram in which editing an approved change voids its approval, so the flag service refuses it until the second revision is approved.',
  drawDiagram,
};

export default plate;
