import { drawArrow, drawPath, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, drawCurve, projectPoint } from '../../plot';
import type { Plot } from '../../plot';

const INITIAL_COUNT = 60;
const ARRIVALS_PER_WEEK = 3;
const SLOW_REMOVALS_PER_WEEK = 2;
const SHORT_LIFETIME_WEEKS = 8;
const WEEK_COUNT = 26;
const PLOT: Plot = {
  bounds: { x: 140, y: 48, width: 178, height: 144 },
  xRange: [0, WEEK_COUNT],
  yRange: [0, 90],
};

function getGrowingCount(week: number): number {
  return INITIAL_COUNT + (ARRIVALS_PER_WEEK - SLOW_REMOVALS_PER_WEEK) * week;
}

function getShrinkingCount(week: number): number {
  const steadyCount = ARRIVALS_PER_WEEK * SHORT_LIFETIME_WEEKS;
  return steadyCount + (INITIAL_COUNT - steadyCount) * Math.exp(-week / SHORT_LIFETIME_WEEKS);
}

function drawFlag([x, y]: Point, color: ColorName): Shape {
  return drawPath(`M ${x - 4} ${y + 5} v -10 l 8 3 l -8 3`, {
    fill: color,
    stroke: color,
    strokeWidth: 1,
  });
}

function drawTank(): Shape[] {
  const [, levelY] = projectPoint(PLOT, 0, INITIAL_COUNT);
  const flags = Array.from({ length: INITIAL_COUNT }, (_, index) =>
    drawFlag([24 + (index % 10) * 10.3, levelY + 10 + Math.floor(index / 10) * 15.3], 'subject'),
  );
  return [
    drawRectangle(
      { x: 16, y: levelY, width: 108, height: 192 - levelY },
      { fill: 'panel', cornerRadius: 0 },
    ),
    ...flags,
    drawPath('M 16 60 V 192 H 30 v 14 M 124 60 V 192 H 48 v 14', { strokeWidth: 2 }),
    drawPath('M 10 16 H 36 q 12 0 12 12 v 10 M 10 32 H 28 q 3 0 3 3 v 3', { strokeWidth: 2 }),
    ...[50, 66, 82].map((y) => drawFlag([40, y], 'line')),
    drawText(`${ARRIVALS_PER_WEEK} added\na week`, [57, 30]),
    drawArrow(
      [
        [39, 200],
        [39, 226],
      ],
      { stroke: 'safe' },
    ),
    drawText('removed', [57, 216], { color: 'safe' }),
    drawPath(`M 16 ${levelY} H 140`, { stroke: 'subject', strokeWidth: 1, isDashed: true }),
  ];
}

function drawProjection(formula: (week: number) => number, color: ColorName): Shape[] {
  const finalCount = formula(WEEK_COUNT);
  const [x, y] = projectPoint(PLOT, WEEK_COUNT, finalCount);
  return [
    drawCurve(PLOT, formula, { stroke: color }),
    drawText(String(Math.round(finalCount)), [x + 7, y], { color, fontSize: 15, isBold: true }),
  ];
}

function drawDiagram(): Shape[] {
  return [
    ...drawTank(),
    drawText('open flags (example)', [344, 20], { isBold: true, anchor: 'end' }),
    drawAxes(PLOT, [
      [0, '0'],
      [13, '13'],
      [26, '26 weeks'],
    ]),
    ...drawProjection(getGrowingCount, 'failure'),
    ...drawProjection(() => INITIAL_COUNT, 'subject'),
    ...drawProjection(getShrinkingCount, 'safe'),
    drawText('remove 2 a week', [162, 52], { color: 'failure' }),
    drawText('remove 3 a week', [316, 107], { color: 'subject', anchor: 'end' }),
    drawText('8-week lifetime', [316, 165], { color: 'safe', anchor: 'end' }),
  ];
}

const plate: PlateSource = {
  id: 90,
  title: 'Flag inventory is a flow',
  body: [
    'The number of flags in a system behaves like water in a tank, set by what flows in and how long it stays. Little’s law gives the long-run average: arrival rate multiplied by mean lifetime. A team that adds three a week and keeps each for twenty weeks will carry sixty.',
    'From that example starting point, removing just two a week adds 26 in half a year. A one-off purge lowers the level, but a twenty-week lifetime refills it. Cutting the mean lifetime to eight weeks brings it to 25 in the same half year and eventually to 24, with no fewer launches; the curve assumes that an eighth of the stock is removed each week. Track lifetime rather than rationing new flags, which only encourages unguarded releases. Count permanent switches separately, as they are meant never to drain.',
  ].join('\n\n'),
  checks: [
    'Tally the flags created and removed in the last quarter.',
    'Include the ages of open flags, since finished ones flatter the average.',
    'Record a removal only when the code is gone from production.',
  ],
  altText:
    'A tank of 60 flags fills at three a week; beside it, the level rises to 86 with two removals a week, holds at 60 with three, or falls to 25 with an eight-week lifetime.',
  drawDiagram,
};

export default plate;
