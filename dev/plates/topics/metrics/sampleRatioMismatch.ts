import {
  drawArrow,
  drawBox,
  drawCircle,
  drawPath,
  drawPolygon,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { Bounds, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, drawCurve, projectPoint, sampleCurve } from '../../plot';
import type { Plot } from '../../plot';

const USER_COUNT = 100_000;
const OBSERVED_COUNT = 49_200;
const EXPECTED_COUNT = USER_COUNT / 2;
const STANDARD_DEVIATION = Math.sqrt(USER_COUNT) / 2;
const BAR: Bounds = { x: 20, y: 32, width: 318, height: 26 };
const PLOT: Plot = {
  bounds: { x: 20, y: 104, width: 318, height: 100 },
  xRange: [49_000, 51_000],
  yRange: [0, 1.08],
};

function getRelativeLikelihood(count: number): number {
  return Math.exp(-(((count - EXPECTED_COUNT) / STANDARD_DEVIATION) ** 2) / 2);
}

function drawDiagram(): Shape[] {
  const onWidth = (BAR.width * OBSERVED_COUNT) / USER_COUNT;
  const [observedX, baselineY] = projectPoint(PLOT, OBSERVED_COUNT, 0);
  const [expectedX] = projectPoint(PLOT, EXPECTED_COUNT, 0);
  const deviationCount = (EXPECTED_COUNT - OBSERVED_COUNT) / STANDARD_DEVIATION;
  return [
    drawText('a 50:50 split?', [20, 19], { isBold: true }),
    drawText('example', [338, 19], { color: 'muted', anchor: 'end' }),
    drawBox('on 49,200', { ...BAR, width: onWidth }, { fill: 'subject', cornerRadius: 0 }),
    drawBox(
      'off 50,800',
      { ...BAR, x: BAR.x + onWidth, width: BAR.width - onWidth },
      { fill: 'muted', cornerRadius: 0 },
    ),
    drawPolygon(
      [
        [175.8, 61],
        [182.2, 61],
        [338, 94],
        [20, 94],
      ],
      { fill: 'line', fillOpacity: 0.13 },
    ),
    drawRectangle({ x: 175.8, y: 29, width: 6.4, height: 32 }, { cornerRadius: 1 }),
    drawText('magnified 50×', [expectedX, 84], { color: 'muted', anchor: 'middle' }),
    drawRectangle({ x: 20, y: 94, width: 318, height: 110 }, { fill: 'panel', cornerRadius: 0 }),
    drawPolygon(sampleCurve(PLOT, getRelativeLikelihood), { fill: 'safe', fillOpacity: 0.25 }),
    drawCurve(PLOT, getRelativeLikelihood, { stroke: 'safe' }),
    drawAxes(PLOT, [
      [OBSERVED_COUNT, '49,200'],
      [EXPECTED_COUNT, '50,000'],
      [50_800, '50,800'],
    ]),
    drawPath(`M ${observedX} ${baselineY} V 132`, { stroke: 'failure', strokeWidth: 2 }),
    drawCircle([observedX, 132], 4.5, { fill: 'failure' }),
    drawText('observed', [observedX - 22, 116], { color: 'failure' }),
    drawPath(`M ${expectedX} ${baselineY} V 113`, {
      stroke: 'safe',
      isDashed: true,
      strokeWidth: 1,
    }),
    drawArrow(
      [
        [observedX + 3, 164],
        [expectedX - 2, 164],
      ],
      { isBidirectional: true, strokeWidth: 1 },
    ),
    drawText(`${deviationCount.toFixed(1)} s.d.`, [102, 153], { anchor: 'middle' }),
    drawText('counts that\nchance explains', [220, 136], { color: 'safe' }),
  ];
}

const plate: PlateSource = {
  id: 64,
  title: 'Sample ratio mismatch',
  body: [
    'Count the people in each group before reading any result. A fair split never comes out exactly even, but chance has a known size: with n users divided equally, one group’s count has a standard deviation of √n ÷ 2. For 100,000 users that is 158.',
    'So an example tally of 49,200 against 50,800, which looks close enough, is five standard deviations out. A fair split does that less than once in two million tries. Something is losing or adding users on one side: a crash before the log call, a redirect, a filter for bots. The missing are seldom typical. If the new page drops its slowest phones, the survivors convert better and the fault is reported as an improvement. Find the cause and rerun; reweighting cannot recover people you never saw.',
  ].join('\n\n'),
  checks: [
    'Run a chi-squared test on the group sizes and hide results when p is below 0.001.',
    'Break the counts down by browser, app version and day to locate the leak.',
    'Compare with the split that was configured for that period.',
  ],
  altText:
    'A nearly even split bar is magnified to show that a count of 49,200 lies five standard deviations outside the bell curve expected by chance.',
  drawDiagram,
};

export default plate;
