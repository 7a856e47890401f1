import {
  drawArrow,
  drawBox,
  drawCircle,
  drawLine,
  drawPath,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, drawCurve, projectPoint } from '../../plot';
import type { Plot } from '../../plot';

const LIMIT_PERCENT = 2;
const TRIGGER_MINUTE = 17;
const FAILURE_PERCENTS = [
  0.9, 1.1, 0.8, 1, 1.2, 2.6, 1.1, 0.9, 1.2, 1, 1.3, 1.2, 1.5, 1.8, 2.4, 2.9, 3.3, 1.7, 1.1, 0.9, 1,
];
const PLOT: Plot = {
  bounds: { x: 40, y: 38, width: 302, height: 124 },
  xRange: [0.4, 21.6],
  yRange: [0, 4],
};

function countConsecutiveBreaches(minute: number): number {
  return FAILURE_PERCENTS.slice(0, minute).reduce(
    (count, percent) => (percent > LIMIT_PERCENT ? count + 1 : 0),
    0,
  );
}

function drawReading(percent: number, index: number): Shape[] {
  const point = projectPoint(PLOT, index + 1, percent);
  const breachCount = countConsecutiveBreaches(index + 1);
  const cell = { x: point[0] - 6.2, y: 186, width: 12.4, height: 20 };
  return [
    drawCircle(point, breachCount > 0 ? 3.5 : 2, { fill: breachCount > 0 ? 'failure' : 'line' }),
    drawBox(String(breachCount), cell, {
      fill: breachCount > 0 ? 'failure' : 'panel',
      color: breachCount > 0 ? 'background' : 'muted',
      cornerRadius: 2,
    }),
  ];
}

function drawDiagram(): Shape[] {
  const [, limitY] = projectPoint(PLOT, 0, LIMIT_PERCENT);
  const [triggerX, triggerY] = projectPoint(PLOT, TRIGGER_MINUTE, 3.3);
  return [
    drawText('failed payments (example)', [16, 20], { isBold: true }),
    drawRectangle(
      { ...PLOT.bounds, height: limitY - PLOT.bounds.y },
      { fill: 'failure', fillOpacity: 0.1, cornerRadius: 0 },
    ),
    drawAxes(
      PLOT,
      [
        [1, '1'],
        [6, '6'],
        [15, '15'],
        [20, '20 min'],
      ],
      [
        [0, '0'],
        [2, '2%'],
        [4, '4%'],
      ],
    ),
    drawCurve(PLOT, () => LIMIT_PERCENT, { stroke: 'subject', strokeWidth: 1.5 }),
    drawText('limit', [338, limitY - 10], { color: 'subject', anchor: 'end' }),
    drawPath(`M ${triggerX} ${triggerY} V 184`, {
      stroke: 'muted',
      isDashed: true,
      strokeWidth: 1,
    }),
    drawLine(FAILURE_PERCENTS.map((percent, index) => projectPoint(PLOT, index + 1, percent))),
    drawArrow(
      [
        [triggerX, triggerY],
        [triggerX, 33],
      ],
      { stroke: 'subject' },
    ),
    drawBox('flag off', { x: triggerX - 36, y: 11, width: 72, height: 20 }, { fill: 'subject' }),
    ...FAILURE_PERCENTS.flatMap(drawReading),
    drawText('blip: ignored', [120, 66], { color: 'muted', anchor: 'middle' }),
    drawText('minutes in a row over the limit; act at 3', [42, 221], { color: 'muted' }),
  ];
}

const plate: PlateSource = {
  id: 61,
  title: 'Guardrail metrics',
  body: [
    'A guardrail measures something the change must not damage, whatever it gains elsewhere. It needs a limit, a duration and an action. Without the duration, one noisy minute halts a healthy rollout, and after a few false alarms somebody mutes it.',
    'The example rule turns a new checkout off once more than 2% of payments have failed in each of three consecutive minutes. The spike at minute 6 starts the count and the next reading clears it; the climb from minute 15 completes it. Those three minutes of harm are the price of ignoring noise. Volume matters too: with only 40 payments a minute, a single declined card is already 2.5%, so a small cohort needs a longer window or a minimum number of failures.',
  ].join('\n\n'),
  checks: [
    'Replay last month’s readings through the rule and count its false alarms.',
    'Inject failures into a test cohort and watch the action fire.',
    'Make missing readings pause the ramp instead of counting as healthy.',
  ],
  altText:
    'A failure rate crosses a 2% limit once without effect, then stays above it for three minutes, which turns the flag off.',
  drawDiagram,
};

export default plate;
