import { drawArrow, drawCrossMark, drawRectangle, drawText } from '../../drawing';
import type { Shape, TextStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const LIST_PRICE = 100;
const SALE_DISCOUNT = 0.2;
const BUNDLE_DISCOUNT = 0.3;
const GRID_LEFT = 72;
const GRID_TOP = 34;
const CELL_WIDTH = 116;
const CELL_HEIGHT = 78;
const COLUMN_PITCH = 154;
const ROW_PITCH = 114;
const CELLS = [
  { isSaleOn: false, isBundleOn: false, caption: 'neither', color: 'safe' },
  { isSaleOn: false, isBundleOn: true, caption: 'goal', color: 'subject' },
  { isSaleOn: true, isBundleOn: false, caption: 'start', color: 'line' },
  { isSaleOn: true, isBundleOn: true, caption: 'both apply', color: 'failure' },
] as const;

function drawCell({ isSaleOn, isBundleOn, caption, color }: (typeof CELLS)[number]): Shape[] {
  const x = GRID_LEFT + Number(isBundleOn) * COLUMN_PITCH;
  const y = GRID_TOP + Number(isSaleOn) * ROW_PITCH;
  const price =
    LIST_PRICE * (isSaleOn ? 1 - SALE_DISCOUNT : 1) * (isBundleOn ? 1 - BUNDLE_DISCOUNT : 1);
  const isForbidden = isSaleOn && isBundleOn;
  const textStyle: TextStyle = { anchor: 'middle', color: isForbidden ? 'background' : color };
  return [
    drawRectangle(
      { x, y, width: CELL_WIDTH, height: CELL_HEIGHT },
      { stroke: color, fill: isForbidden ? 'failure' : 'panel' },
    ),
    drawText(`£${Math.round(price)}`, [x + CELL_WIDTH / 2, y + 30], {
      ...textStyle,
      fontSize: 22,
      isBold: true,
    }),
    drawText(caption, [x + CELL_WIDTH / 2, y + 56], textStyle),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawText('bundle off', [130, 20], { anchor: 'middle' }),
    drawText('bundle on', [284, 20], { anchor: 'middle' }),
    drawText('sale\noff', [38, 73], { anchor: 'middle' }),
    drawText('sale\non', [38, 187], { anchor: 'middle' }),
    ...CELLS.flatMap(drawCell),
    drawArrow(
      [
        [130, 144],
        [130, 117],
      ],
      { stroke: 'safe', strokeWidth: 1.75 },
    ),
    drawText('1', [116, 131], { anchor: 'middle', color: 'safe', isBold: true, fontSize: 13 }),
    drawArrow(
      [
        [193, 73],
        [221, 73],
      ],
      { stroke: 'safe', strokeWidth: 1.75 },
    ),
    drawText('2', [206, 59], { anchor: 'middle', color: 'safe', isBold: true, fontSize: 13 }),
    drawArrow(
      [
        [193, 187],
        [221, 187],
      ],
      { stroke: 'failure', isDashed: true },
    ),
    drawCrossMark([206, 172]),
    drawText('forbidden', [284, 137], { anchor: 'middle', color: 'failure', isBold: true }),
  ];
}

const plate: PlateSource = {
  id: 42,
  title: 'Conflicts: the forbidden corner',
  body: [
    'Two flags conflict when each works alone but they must never be on for the same customer. Unlike a requirement, the relationship has no direction. Imagine a 20% sale and a 30% bundle offer written by different teams: a £100 basket should cost £80 or £70, but with both applied it costs £56.',
    'Swapping one for the other takes two changes, and their order picks the corner you pass through. Turn the sale off, wait until every instance has received that change, and only then turn the bundle on. Partial rollouts give no protection, since two independent 10% cohorts overlap for 1% of customers. FlagDocket warns whenever both conflicting flags are above 0%. If the choice is permanent, replace the pair with one setting whose values are none, sale and bundle, so the bad state cannot be expressed.',
  ].join('\n\n'),
  checks: [
    'Query for customers who were served both flags on the same day.',
    'Force both on for a test customer to learn which one the code prefers.',
    'Look for a scheduled change that overlaps the other flag’s dates.',
  ],
  altText:
    'A two-by-two grid of basket prices in which sale and bundle together give a forbidden £56, and the safe route from one offer to the other goes by way of both being off.',
  drawDiagram,
};

export default plate;
