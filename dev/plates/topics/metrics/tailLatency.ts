import { drawArrow, drawPath, drawPolygon, drawText } from '../../drawing';
import type { Shape, ShapeStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, drawCurve, projectPoint, sampleCurve } from '../../plot';
import type { Plot } from '../../plot';

const MEDIAN_MS = 200;
const OFF_SIGMA = 0.3;
const ON_SIGMA = 0.7;
const P99_Z_SCORE = 2.3263;
const PLOT: Plot = {
  bounds: { x: 20, y: 32, width: 318, height: 174 },
  xRange: [0, 1200],
  yRange: [-0.0048, 0.0072],
};

function getLogNormalDensity(latencyMs: number, sigma: number): number {
  if (latencyMs === 0) return 0;
  const zScore = Math.log(latencyMs / MEDIAN_MS) / sigma;
  return Math.exp(-(zScore ** 2) / 2) / (latencyMs * sigma * Math.sqrt(2 * Math.PI));
}

function drawArea(
  formula: (latencyMs: number) => number,
  startMs: number,
  style: ShapeStyle,
): Shape {
  const endMs = PLOT.xRange[1];
  return drawPolygon(
    [
      projectPoint(PLOT, startMs, 0),
      ...sampleCurve(PLOT, formula, [startMs, endMs]),
      projectPoint(PLOT, endMs, 0),
    ],
    style,
  );
}

function drawDiagram(): Shape[] {
  const getOffHeight = (latencyMs: number): number => getLogNormalDensity(latencyMs, OFF_SIGMA);
  const getOnHeight = (latencyMs: number): number => -getLogNormalDensity(latencyMs, ON_SIGMA);
  const offP99 = Math.round(MEDIAN_MS * Math.exp(P99_Z_SCORE * OFF_SIGMA));
  const onP99 = Math.round(MEDIAN_MS * Math.exp(P99_Z_SCORE * ON_SIGMA));
  const [medianX, mirrorY] = projectPoint(PLOT, MEDIAN_MS, 0);
  const [offX] = projectPoint(PLOT, offP99, 0);
  const [onX] = projectPoint(PLOT, onP99, 0);
  return [
    drawArea(getOffHeight, 0, { fill: 'safe', fillOpacity: 0.3 }),
    drawArea(getOnHeight, 0, { fill: 'subject', fillOpacity: 0.3 }),
    drawCurve(PLOT, getOffHeight, { stroke: 'safe' }),
    drawCurve(PLOT, getOnHeight, { stroke: 'subject' }),
    drawArea(getOnHeight, offP99, { fill: 'failure', stroke: 'failure' }),
    drawAxes(PLOT, [
      [0, '0'],
      [200, '200'],
      [600, '600'],
      [1000, '1,000 ms'],
    ]),
    drawPath(`M ${medianX} 28 V 206`, { isDashed: true, strokeWidth: 1 }),
    drawText('same median', [medianX, 18], { isBold: true, anchor: 'middle' }),
    drawText('example', [338, 18], { color: 'muted', anchor: 'end' }),
    drawText('off', [26, 62], { color: 'safe', isBold: true }),
    drawText('on', [90, 192], { color: 'subject', isBold: true }),
    drawPath(`M ${offX} ${mirrorY} V 74`, { stroke: 'safe' }),
    drawText(`p99 off\n${offP99} ms`, [offX + 6, 57], { color: 'safe', anchor: 'middle' }),
    drawPath(`M ${onX} ${mirrorY} V 74`, { stroke: 'subject' }),
    drawText(`p99 on\n${onP99.toLocaleString('en-GB')} ms`, [onX, 57], {
      color: 'subject',
      anchor: 'middle',
    }),
    drawArrow([
      [offX + 4, 102],
      [onX - 4, 102],
    ]),
    drawText(`${(onP99 / offP99).toFixed(1)}× slower`, [(offX + onX) / 2, 91], {
      anchor: 'middle',
    }),
    drawPath('M 146 148 l 16 22 h 8', { stroke: 'failure', strokeWidth: 1 }),
    drawText('16% are now slower\nthan the old p99', [175, 177], { color: 'failure' }),
  ];
}

const plate: PlateSource = {
  id: 65,
  title: 'Same median, different tail',
  body: [
    'The median describes the request in the middle and is blind to everything slower. A new cache or an extra retry can leave it untouched while making the unlucky requests far worse.',
    'Both modelled curves have a median of 200 ms. Widening the spread moves the 99th percentile, or p99, from about 400 ms to just over a second. One request in a hundred used to take over 400 ms; now one in six does. Users meet the tail more often than its name implies: a screen that waits for 20 independent calls hits the slowest 1% on 18% of loads. Keep a histogram for each variant and read percentiles from the merged buckets, because averaging the percentiles of several hosts does not give the percentile of the whole fleet.',
  ].join('\n\n'),
  checks: [
    'Plot the median, p95 and p99 for on and off together.',
    'Include timed-out requests in the histogram.',
    'Collect several thousand requests per variant before trusting p99.',
  ],
  altText:
    'Two mirrored latency distributions share a 200 ms median, but the 99th percentile is 402 ms with the flag off and 1,019 ms with it on.',
  drawDiagram,
};

export default plate;
