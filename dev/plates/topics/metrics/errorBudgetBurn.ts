import { drawCircle, drawLine, drawPolygon, drawText } from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, drawCurve, projectPoint } from '../../plot';
import type { Plot } from '../../plot';

const PERIOD_DAYS = 30;
const PERMITTED_FAILURE_RATE = 0.001;
const NEW_PATH_FAILURE_RATE = 0.02;
const PLOT: Plot = {
  bounds: { x: 50, y: 40, width: 280, height: 162 },
  xRange: [0, PERIOD_DAYS],
  yRange: [0, 100],
};
const EXPOSURES: { percent: number; color: ColorName; labelPoint: Point }[] = [
  { percent: 1, color: 'safe', labelPoint: [252, 92] },
  { percent: 10, color: 'subject', labelPoint: [176, 160] },
  { percent: 50, color: 'failure', labelPoint: [84, 177] },
];

function drawBurnLine({ percent, color, labelPoint }: (typeof EXPOSURES)[number]): Shape[] {
  const burnRate = ((percent / 100) * NEW_PATH_FAILURE_RATE) / PERMITTED_FAILURE_RATE;
  const endDay = Math.min(PERIOD_DAYS, PERIOD_DAYS / burnRate);
  const start = projectPoint(PLOT, 0, 100);
  const end = projectPoint(PLOT, endDay, 100 * (1 - (burnRate * endDay) / PERIOD_DAYS));
  return [
    drawPolygon([start, end, projectPoint(PLOT, endDay, 0), projectPoint(PLOT, 0, 0)], {
      fill: color,
      fillOpacity: 0.1,
    }),
    drawLine([start, end], { stroke: color, strokeWidth: 2.5 }),
    drawCircle(end, 4, { fill: color }),
    drawText(`${percent}% on\nburn ${Number(burnRate.toFixed(1))}×`, labelPoint, {
      color,
      isBold: true,
    }),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawText('budget left', [16, 20], { isBold: true }),
    drawText('example: new path fails 2%', [342, 20], { color: 'muted', anchor: 'end' }),
    drawAxes(
      PLOT,
      [
        [3, 'day 3'],
        [15, 'day 15'],
        [30, '30'],
      ],
      [
        [0, '0'],
        [50, '50%'],
        [100, '100%'],
      ],
    ),
    ...EXPOSURES.flatMap(drawBurnLine),
    drawCurve(PLOT, (day) => 100 * (1 - day / PERIOD_DAYS), { isDashed: true, strokeWidth: 1 }),
    drawText('1×: just\nlasts', [272, 143]),
    drawText('80% left', [336, 53], { color: 'safe', anchor: 'end' }),
  ];
}

const plate: PlateSource = {
  id: 67,
  title: 'Exposure sets the burn rate',
  body: [
    'An objective of 99.9% over 30 days allows one request in a thousand to fail. That allowance is the error budget, and the burn rate is the actual failure rate divided by the permitted one. At a rate of 1, the budget lasts exactly the period.',
    'The lines assume a new path that fails 2% of its requests, steady traffic and no other errors. At 1% exposure it burns at 0.2 and uses a fifth of the month’s budget. At 10% it empties the budget in 15 days; at 50%, in three. The defect is identical each time. This is why a small first step is affordable, and also why a quiet budget alert proves little there. Before widening, multiply the failure rate of the new path by the next exposure and see whether you can pay for it.',
  ].join('\n\n'),
  checks: [
    'Read how much budget is left before approving the next step.',
    'Add the burn from existing errors to the projection.',
    'Keep a one-hour burn alert alongside one that spans several days.',
  ],
  altText:
    'Three lines drain an error budget: 50% exposure empties it in 3 days, 10% in 15 days, and 1% leaves 80% after 30 days.',
  drawDiagram,
};

export default plate;
