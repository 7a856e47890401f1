import { drawCircle, drawLine, drawPolygon, drawText } from '../../drawing';
import type { Shape } from '../../drawing';
import { drawAxes, drawCurve, projectPoint, sampleCurve } from '../../plot';
import type { Interval, Plot } from '../../plot';
import type { PlateSource } from '../../plateSource';

const PLOT: Plot = {
  bounds: { x: 50, y: 36, width: 290, height: 162 },
  xRange: [-3, 25],
  yRange: [0, 200],
};
const BASE_LOAD = 40;
const UNCACHED_LOAD = 160;
const WARM_MISS_RATE = 0.1;
const WARM_UP_MINUTES = 2;
const RAMP_MINUTES = 20;

/** `servedMinutes` is the traffic served since the return, in minutes at full exposure. */
function getLoad(exposure: number, servedMinutes: number): number {
  const missRate =
    WARM_MISS_RATE + (1 - WARM_MISS_RATE) * Math.exp(-servedMinutes / WARM_UP_MINUTES);
  return BASE_LOAD + UNCACHED_LOAD * exposure * missRate;
}

function getInstantLoad(minute: number): number {
  return getLoad(1, minute);
}

function getRampedLoad(minute: number): number {
  const rampMinute = Math.min(minute, RAMP_MINUTES);
  const exposure = rampMinute / RAMP_MINUTES;
  return getLoad(exposure, (exposure * rampMinute) / 2 + (minute - rampMinute));
}

function drawDiagram(): Shape[] {
  const returnRange: Interval = [0, PLOT.xRange[1]];
  const returnPoint = projectPoint(PLOT, 0, BASE_LOAD);
  const capacityStart = projectPoint(PLOT, PLOT.xRange[0], 100);
  const overload = sampleCurve(PLOT, (minute) => Math.max(100, getInstantLoad(minute)), [0, 3]);
  return [
    drawText('demand on the database', [16, 18], { color: 'muted' }),
    drawAxes(
      PLOT,
      [
        [0, '0'],
        [5, '5'],
        [10, '10'],
        [15, '15'],
        [20, '20'],
      ],
      [
        [0, '0'],
        [100, '100%'],
        [200, '200%'],
      ],
    ),
    drawPolygon([projectPoint(PLOT, 0, 100), ...overload], { fill: 'failure', fillOpacity: 0.35 }),
    drawLine([capacityStart, projectPoint(PLOT, PLOT.xRange[1], 100)], {
      isDashed: true,
      strokeWidth: 1,
    }),
    drawText('capacity', [340, capacityStart[1] - 10], { anchor: 'end' }),
    drawLine([projectPoint(PLOT, PLOT.xRange[0], BASE_LOAD), returnPoint], {
      stroke: 'muted',
      strokeWidth: 2,
    }),
    drawLine([returnPoint, ...sampleCurve(PLOT, getInstantLoad, returnRange)], {
      stroke: 'failure',
      strokeWidth: 2,
    }),
    drawCurve(PLOT, getRampedLoad, { stroke: 'safe', strokeWidth: 2.5, xRange: returnRange }),
    drawCircle(returnPoint, 4, { fill: 'subject' }),
    drawText('back on, cache empty', [returnPoint[0] - 4, 181], { color: 'subject' }),
    drawText('all at once: 200%', [98, 46], { color: 'failure', isBold: true }),
    drawText('every request misses the cache', [98, 61], { color: 'failure' }),
    drawText('20-minute ramp: 73%', [170, 129], { color: 'safe', isBold: true }),
    drawText('minutes since the return', [195, 225], { color: 'muted', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 30,
  title: 'Turning it back on',
  body: [
    'The system you switch back on is not the one you switched off. Its caches have expired, idle instances have been scaled away and a backlog may be waiting. Traffic that was comfortable yesterday can flatten it, which then looks as though the fix has failed.',
    'The curves come from a simple model. Other work uses 40% of the database, and the feature adds 16 points when its cache answers nine requests in ten. With the cache empty, it adds 160. An instant return therefore demands twice the available capacity, and in practice the resulting timeouts can keep the cache from ever filling. Spread over 20 minutes, the return peaks near 73%, because early users warm the cache for later ones. Both curves settle at 56%.',
  ].join('\n\n'),
  checks: [
    'Restore the instance count before admitting traffic.',
    'Raise exposure as the cache hit rate recovers.',
    'Drain any backlog at a limited rate, apart from live requests.',
  ],
  altText:
    'Database demand spikes to 200 per cent of capacity when a feature returns at once, but peaks at 73 per cent when it is ramped over 20 minutes.',
  drawDiagram,
};

export default plate;
