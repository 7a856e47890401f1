import { drawArrow, drawLine, drawPolygon, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, projectPoint } from '../../plot';
import type { Plot } from '../../plot';

type RolloutStep = readonly [day: number, percent: number];

const WIDTH_PER_DAY = 2.2;
const SHARED_STEPS: RolloutStep[] = [
  [0, 5],
  [7, 25],
  [14, 50],
];
const COMPLETION_DAY = 21;
const STALLED_AGE_DAYS = 80;

function createPlot(x: number, dayCount: number): Plot {
  return {
    bounds: { x, y: 38, width: dayCount * WIDTH_PER_DAY, height: 128 },
    xRange: [0, dayCount],
    yRange: [0, 100],
  };
}

function drawRollout(plot: Plot, steps: RolloutStep[], color: ColorName): Shape[] {
  const [, lastDay] = plot.xRange;
  const outline = steps.flatMap(([day, percent], index) => [
    projectPoint(plot, day, percent),
    projectPoint(plot, steps[index + 1]?.[0] ?? lastDay, percent),
  ]);
  return [
    drawRectangle(plot.bounds, { fill: 'panel', cornerRadius: 0 }),
    drawPolygon([projectPoint(plot, 0, 0), ...outline, projectPoint(plot, lastDay, 0)], {
      fill: color,
      fillOpacity: 0.3,
    }),
    drawLine(outline, { stroke: color, strokeWidth: 2.5 }),
  ];
}

function drawSplitDuration(plot: Plot, dayCount: number, color: ColorName): Shape {
  return drawArrow(
    [
      [plot.bounds.x, 198],
      [plot.bounds.x + dayCount * WIDTH_PER_DAY, 198],
    ],
    { stroke: color, isBidirectional: true },
  );
}

function drawDiagram(): Shape[] {
  const healthyPlot = createPlot(46, 42);
  const stalledPlot = createPlot(164, STALLED_AGE_DAYS);
  return [
    drawText('healthy', [46, 22], { color: 'safe', isBold: true, fontSize: 13 }),
    ...drawRollout(healthyPlot, [...SHARED_STEPS, [COMPLETION_DAY, 100]], 'safe'),
    drawAxes(
      healthyPlot,
      [
        [0, '0'],
        [COMPLETION_DAY, `day ${COMPLETION_DAY}`],
      ],
      [
        [0, '0%'],
        [50, '50%'],
        [100, '100%'],
      ],
    ),
    drawText('one\npath', [116, 102], { anchor: 'middle' }),
    drawSplitDuration(healthyPlot, COMPLETION_DAY, 'safe'),
    drawText(`users split\nfor ${COMPLETION_DAY} days`, [46, 218], { color: 'safe' }),
    drawText('stalled', [164, 22], { color: 'failure', isBold: true, fontSize: 13 }),
    ...drawRollout(stalledPlot, SHARED_STEPS, 'failure'),
    drawAxes(stalledPlot, [
      [0, '0'],
      [14, '14'],
      [STALLED_AGE_DAYS, String(STALLED_AGE_DAYS)],
    ]),
    drawArrow(
      [
        projectPoint(stalledPlot, COMPLETION_DAY, 53),
        projectPoint(stalledPlot, COMPLETION_DAY, 98),
      ],
      { stroke: 'subject', isDashed: true },
    ),
    drawText('step never taken', [219, 52], { color: 'subject' }),
    drawText('old path', [274, 86], { anchor: 'middle', color: 'muted' }),
    drawText('new path', [274, 134], { anchor: 'middle' }),
    drawSplitDuration(stalledPlot, STALLED_AGE_DAYS, 'failure'),
    drawText(`users split for ${STALLED_AGE_DAYS} days,\nand counting`, [164, 218], {
      color: 'failure',
    }),
  ];
}

const plate: PlateSource = {
  id: 100,
  title: 'Stalled rollouts',
  body: [
    'A hold has a question to answer and a date to answer it by. A stall has neither: a small bug paused the ramp, attention went elsewhere, and half the customers have used a different product ever since. Meanwhile every fix is written twice, and support must establish which version a caller sees. Both example ramps reach 50% on day 14; one finishes a week later, and the other has not moved by day 80.',
    'The stale score is slow to notice, because a partial rollout adds no points. Owned, tested, undecided and not yet expired, the stalled flag scores just 19, well inside Low. Hunt for these directly: filter the list to Rolling out, sort by age and read the date of each flag’s last rollout change. Then either name the obstacle and a day for the next step, or go back to 0%.',
  ].join('\n\n'),
  checks: [
    'Pick out live percentages that have stood for over twice their planned hold.',
    'Try to reproduce the problem that paused the ramp.',
    'Check that recent fixes reached both groups of users.',
  ],
  altText:
    'A healthy rollout steps up to 100% in 21 days, beside a stalled one that stays at 50% and keeps users split between two paths for 80 days.',
  drawDiagram,
};

export default plate;
