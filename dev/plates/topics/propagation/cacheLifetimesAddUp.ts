import { drawBox, drawLine, drawPolygon, drawText } from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, drawCurve, projectPoint, sampleCurve } from '../../plot';
import type { Plot } from '../../plot';

const LAYERS = [
  { name: 'relay', lifetimeSeconds: 30 },
  { name: 'service', lifetimeSeconds: 60 },
  { name: 'page cache', lifetimeSeconds: 120 },
  { name: 'app memory', lifetimeSeconds: 90 },
];
const LIFETIMES = LAYERS.map(({ lifetimeSeconds }) => lifetimeSeconds);
const TOTAL_SECONDS = sumValues(LIFETIMES);
const LONGEST_SECONDS = Math.max(...LIFETIMES);
const PLOT: Plot = {
  bounds: { x: 24, y: 138, width: 306, height: 72 },
  xRange: [0, TOTAL_SECONDS],
  yRange: [0, 0.008],
};

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns P(total delay ≤ `seconds`) for independent delays, each uniform over its lifetime. */
function getCumulativeProbability(seconds: number): number {
  const integrateLayers = (remainingSeconds: number, [lifetime, ...others]: number[]): number => {
    if (lifetime === undefined) return Math.max(0, remainingSeconds) ** LIFETIMES.length;
    const difference =
      integrateLayers(remainingSeconds, others) -
      integrateLayers(remainingSeconds - lifetime, others);
    return difference / (lifetime * (others.length + 1));
  };
  return integrateLayers(seconds, LIFETIMES);
}

function getDensity(seconds: number): number {
  return getCumulativeProbability(seconds + 0.5) - getCumulativeProbability(seconds - 0.5);
}

function drawLayers(): Shape[] {
  return LAYERS.flatMap(({ name, lifetimeSeconds }, index) => {
    const startSeconds = sumValues(LIFETIMES.slice(0, index));
    const [left] = projectPoint(PLOT, startSeconds, 0);
    const [right] = projectPoint(PLOT, startSeconds + lifetimeSeconds, 0);
    const y = 16 + index * 23;
    const isLast = index === LAYERS.length - 1;
    return [
      drawBox(
        String(lifetimeSeconds),
        { x: left, y, width: right - left, height: 21 },
        { fill: 'subject', isBold: true, cornerRadius: 2 },
      ),
      drawText(name, [isLast ? left - 7 : right + 7, y + 11], { anchor: isLast ? 'end' : 'start' }),
    ];
  });
}

function drawDiagram(): Shape[] {
  const thresholdPoint = projectPoint(PLOT, LONGEST_SECONDS, 0);
  const endPoint = projectPoint(PLOT, TOTAL_SECONDS, 0);
  const latePercent = Math.round(100 * (1 - getCumulativeProbability(LONGEST_SECONDS)));
  return [
    ...drawLayers(),
    drawText('lifetimes in seconds', [330, 26], { anchor: 'end', color: 'muted' }),
    drawPolygon(
      [thresholdPoint, ...sampleCurve(PLOT, getDensity, [LONGEST_SECONDS, TOTAL_SECONDS])],
      { fill: 'failure', fillOpacity: 0.25 },
    ),
    drawAxes(
      { ...PLOT, bounds: { ...PLOT.bounds, y: endPoint[1], height: 0 } },
      [0, 60, 120, 180, 240, 300].map((seconds) => [seconds, `${seconds} s`]),
    ),
    drawCurve(PLOT, getDensity),
    drawLine([thresholdPoint, projectPoint(PLOT, LONGEST_SECONDS, getDensity(LONGEST_SECONDS))], {
      stroke: 'failure',
    }),
    drawLine([[endPoint[0], 110], endPoint], { stroke: 'subject', isDashed: true }),
    drawText(`worst case\n${TOTAL_SECONDS} s`, [323, 131], {
      anchor: 'end',
      color: 'subject',
      isBold: true,
    }),
    drawText('spread of\nactual delays', [24, 146]),
    drawText(`${latePercent}% over\n${LONGEST_SECONDS} s`, [184, 188], {
      anchor: 'middle',
      isBold: true,
    }),
  ];
}

const plate: PlateSource = {
  id: 52,
  title: 'Cache lifetimes add up',
  body: [
    'Each cache between the flag store and the screen starts its timer when it makes its copy, with no idea how old that copy already was. A layer can refresh an instant before the one upstream does, and so hold the old value for another full lifetime. The worst case is therefore the sum of the lifetimes.',
    'Four example layers of 30, 60, 120 and 90 seconds come to five minutes, although no setting exceeds two. Bad luck is not required: if their timers are independent and they refresh continually, the average delay is 150 seconds and about 72% of updates take longer than the longest single lifetime. Set one budget for the whole route and divide it among the layers. Alternatively, pass the original fetch time along so that each cache subtracts the age it inherits, as HTTP caches do with the Age header.',
  ].join('\n\n'),
  checks: [
    'Write down every cache on the route, including memoised values in code.',
    'Add any time for which a layer may serve expired entries.',
    'When purging by hand, work from the source outwards.',
  ],
  altText:
    'Four cache lifetimes laid end to end total 300 seconds, above a bell-shaped curve of actual delays in which 72% exceed 120 seconds.',
  drawDiagram,
};

export default plate;
