import {
  drawArrow,
  drawArrowhead,
  drawBox,
  drawCircle,
  drawLine,
  drawPath,
  drawText,
  getPolarPoint,
} from '../../drawing';
import type { Point, Shape } from '../../drawing';
import { drawPadlock } from '../../icons';
import type { PlateSource } from '../../plateSource';

const RING_CENTER: Point = [112, 124];
const RING_RADIUS = 68;
const NODE_RADIUS = 26;
/** Each flag requires the next one, and the last requires the first. */
const FLAG_NAMES = ['basket', 'prices', 'tax'];
const NODE_DEGREES = 360 / FLAG_NAMES.length;
const ARC_INSET_DEGREES = 26;
const CHAIN_X = 286;

function drawCycleNode(name: string, index: number): Shape[] {
  const degrees = index * NODE_DEGREES;
  const center = getPolarPoint(RING_CENTER, RING_RADIUS, degrees);
  const endDegrees = degrees + NODE_DEGREES - ARC_INSET_DEGREES;
  const start = getPolarPoint(RING_CENTER, RING_RADIUS, degrees + ARC_INSET_DEGREES);
  const beforeEnd = getPolarPoint(RING_CENTER, RING_RADIUS, endDegrees - 5);
  const color = index === FLAG_NAMES.length - 1 ? 'subject' : 'failure';
  return [
    drawPath(`M ${start.join(' ')} A ${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${beforeEnd.join(' ')}`, {
      stroke: color,
      strokeWidth: 2,
    }),
    drawArrowhead(beforeEnd, getPolarPoint(RING_CENTER, RING_RADIUS, endDegrees), color),
    drawCircle(center, NODE_RADIUS, { stroke: 'failure', fill: 'panel' }),
    drawText(name, center, { anchor: 'middle', isBold: true }),
  ];
}

function drawChainNode(name: string, index: number): Shape[] {
  const y = 42 + index * 62;
  const isLast = index === FLAG_NAMES.length - 1;
  return [
    drawBox(
      name,
      { x: CHAIN_X - 32, y, width: 64, height: 28 },
      { ...(isLast ? { fill: 'safe' } : { stroke: 'safe' }), cornerRadius: 14, isBold: true },
    ),
    drawText(String(FLAG_NAMES.length - index), [CHAIN_X + 42, y + 14], {
      color: 'safe',
      isBold: true,
    }),
    ...(isLast
      ? []
      : [
          drawArrow(
            [
              [CHAIN_X, y + 32],
              [CHAIN_X, y + 58],
            ],
            { stroke: 'safe' },
          ),
        ]),
  ];
}

function drawDiagram(): Shape[] {
  const [centerX] = RING_CENTER;
  return [
    ...FLAG_NAMES.flatMap(drawCycleNode),
    drawPadlock(RING_CENTER, 'failure'),
    drawText('false\nlink', [14, 62], { color: 'subject' }),
    drawText('requires', [160, 58], { color: 'failure' }),
    drawText('each waits for the next', [centerX, 218], { anchor: 'middle', color: 'failure' }),
    drawLine(
      [
        [232, 16],
        [232, 226],
      ],
      { stroke: 'muted', strokeWidth: 0.75, isDashed: true },
    ),
    drawText('link dropped', [292, 22], { anchor: 'middle', color: 'subject' }),
    ...FLAG_NAMES.flatMap(drawChainNode),
    drawText('tax goes first', [292, 218], { anchor: 'middle', color: 'safe' }),
  ];
}

const plate: PlateSource = {
  id: 43,
  title: 'Cycles: nobody can go first',
  body: [
    'Basket requires prices, prices requires tax, and tax requires basket. Each statement sounded sensible to the person who added it, yet together they leave no flag that can safely be enabled first. An evaluator that follows such prerequisites either recurses until it fails or detects the loop and returns a fallback. FlagDocket refuses the link that would close a cycle and shows the shortest loop by key.',
    'Usually one of the links is false. Ask of each, “What breaks if this is on and that is off?” If tax is merely invisible without the new basket, it does not require it, and dropping that link leaves an order: tax, prices, basket. When every link survives the question, either the three are one feature and should share a flag, or they all rely on a common piece that deserves its own.',
  ].join('\n\n'),
  checks: [
    'Sort the live prerequisites into an enable order; any left over are caught in a loop or behind one.',
    'Include conditions written in code when you search for loops.',
    'Save a circular rule on spare flags and watch what your evaluator does.',
  ],
  altText:
    'Three flags require one another in a ring around a padlock; beside it, with the false link dropped, they form a chain that starts with tax.',
  drawDiagram,
};

export default plate;
