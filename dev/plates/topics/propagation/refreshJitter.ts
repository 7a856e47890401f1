import { drawLine, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, projectPoint } from '../../plot';
import type { AxisTick, Interval, Plot } from '../../plot';

const CLIENT_COUNT = 6000;
const INTERVAL_SECONDS = 60;
const BIN_SECONDS = 5;
const DURATION_SECONDS = 180;
const CAPACITY_PER_SECOND = 400;
const PEAK_PER_SECOND = CLIENT_COUNT / BIN_SECONDS;
const MEAN_PER_SECOND = CLIENT_COUNT / INTERVAL_SECONDS;
const SYNCHRONISED_PLOT: Plot = {
  bounds: { x: 54, y: 34, width: 274, height: 96 },
  xRange: [0, DURATION_SECONDS],
  yRange: [0, PEAK_PER_SECOND],
};
/** Has the vertical scale of `SYNCHRONISED_PLOT`, cropped at the capacity. */
const JITTERED_PLOT: Plot = {
  bounds: { x: 54, y: 178, width: 274, height: 32 },
  xRange: [0, DURATION_SECONDS],
  yRange: [0, CAPACITY_PER_SECOND],
};

/** Returns requests per second in each bin, for first polls spread evenly over `spreadSeconds`. */
function getRequestRates(spreadSeconds: number): number[] {
  return Array.from({ length: DURATION_SECONDS / BIN_SECONDS }, (_, index) =>
    (index * BIN_SECONDS) % INTERVAL_SECONDS < spreadSeconds ? CLIENT_COUNT / spreadSeconds : 0,
  );
}

function drawBar(
  plot: Plot,
  binIndex: number,
  [minimum, maximum]: Interval,
  fill: ColorName,
): Shape {
  const [left, top] = projectPoint(plot, binIndex * BIN_SECONDS, maximum);
  const [right, bottom] = projectPoint(plot, (binIndex + 1) * BIN_SECONDS, minimum);
  return drawRectangle(
    { x: left + 1, y: top, width: right - left - 1, height: bottom - top },
    { fill, cornerRadius: 0.5 },
  );
}

function drawHistogram(plot: Plot, spreadSeconds: number, fill: ColorName): Shape[] {
  const bars = getRequestRates(spreadSeconds).flatMap((rate, index) => [
    drawBar(plot, index, [0, Math.min(rate, CAPACITY_PER_SECOND)], fill),
    ...(rate > CAPACITY_PER_SECOND
      ? [drawBar(plot, index, [CAPACITY_PER_SECOND, rate], 'failure')]
      : []),
  ]);
  return [
    ...bars,
    drawLine(
      plot.xRange.map((seconds) => projectPoint(plot, seconds, CAPACITY_PER_SECOND)),
      { strokeWidth: 1, isDashed: true },
    ),
  ];
}

function drawDiagram(): Shape[] {
  const capacityTick: AxisTick = [CAPACITY_PER_SECOND, String(CAPACITY_PER_SECOND)];
  return [
    drawText('timers in step', [16, 18], { isBold: true }),
    drawText('requests per second', [342, 18], { anchor: 'end', color: 'muted' }),
    drawAxes(
      SYNCHRONISED_PLOT,
      [],
      [[0, '0'], capacityTick, [PEAK_PER_SECOND, PEAK_PER_SECOND.toLocaleString('en-GB')]],
    ),
    ...drawHistogram(SYNCHRONISED_PLOT, BIN_SECONDS, 'subject'),
    drawText(`${PEAK_PER_SECOND / CAPACITY_PER_SECOND}× the\ncapacity`, [70, 56], {
      color: 'failure',
    }),
    drawText('idle', [195, 118], { anchor: 'middle', color: 'muted' }),
    drawText('capacity', [328, 88], { anchor: 'end' }),
    drawText('each given a random offset', [16, 157], { isBold: true }),
    drawAxes(
      JITTERED_PLOT,
      [0, 60, 120, 180].map((seconds) => [seconds, `${seconds} s`]),
      [[0, '0'], capacityTick],
    ),
    ...drawHistogram(JITTERED_PLOT, INTERVAL_SECONDS, 'safe'),
    drawText(`same total, about ${MEAN_PER_SECOND} a second`, [194, 190], {
      anchor: 'middle',
      color: 'safe',
    }),
  ];
}

const plate: PlateSource = {
  id: 60,
  title: 'Refresh spikes and jitter',
  body: [
    'Clients that start together refresh together. A mass restart, a push notification or a timer set for the top of the minute lines them up, and a fixed interval keeps them that way. A hypothetical 6,000 clients polling once a minute average 100 requests a second. Bunched into five seconds they send 1,200 a second, three times what a service sized for 400 can take, and then leave it idle for the other 55.',
    'Jitter spreads the same work over the whole interval. Delay each client’s first scheduled refresh by a random fraction of the period, and vary later waits slightly. Retries need it most, because everyone who failed together will otherwise return together: wait a random time up to a limit that doubles with each failure, within a cap. Streaming clients form the same crowd when they reconnect after a server restart.',
  ].join('\n\n'),
  checks: [
    'View the flag service’s traffic by the second, since minute averages hide spikes.',
    'Restart a test fleet all at once and measure the peak.',
    'Verify that instances do not share a fixed random seed.',
  ],
  altText:
    'Two histograms on one scale: synchronised clients spike to 1,200 requests a second against a capacity of 400, while randomly offset clients hold about 100.',
  drawDiagram,
};

export default plate;
