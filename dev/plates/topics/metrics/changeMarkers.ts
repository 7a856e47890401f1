import { drawPath, drawPolygon, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, drawCurve, projectPoint, sampleCurve } from '../../plot';
import type { Plot } from '../../plot';

const BASE_QUERY_RATE = 200;
const QUERY_RATE_PER_PERCENT = 4;
const FLAG_EVENTS = [
  { minute: 20, fromPercent: 0, toPercent: 10 },
  { minute: 40, fromPercent: 10, toPercent: 50 },
];
const PLOT: Plot = {
  bounds: { x: 44, y: 64, width: 298, height: 142 },
  xRange: [-8, 62],
  yRange: [0, 450],
};

function getQueryRate(minute: number): number {
  const exposurePercent = FLAG_EVENTS.reduce((total, event) => {
    const refreshedShare = Math.min(1, Math.max(0, (minute - event.minute - 0.5) / 2));
    return total + refreshedShare * (event.toPercent - event.fromPercent);
  }, 0);
  const noise = 4 * Math.sin(minute * 1.7) + 3 * Math.sin(minute * 3.9);
  return BASE_QUERY_RATE + QUERY_RATE_PER_PERCENT * exposurePercent + noise;
}

function drawMarker(minute: number, label: string, color: ColorName): Shape[] {
  const [x, baselineY] = projectPoint(PLOT, minute, 0);
  return [
    drawPath(`M ${x} 34 V ${baselineY}`, { stroke: color }),
    drawPath(`M ${x} 34 h 76 l -7 11 l 7 11 h -76 Z`, { fill: color }),
    drawText(label, [x + 6, 45], { color: 'background' }),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawText('database queries a second (example)', [16, 18], { isBold: true }),
    drawPolygon(
      [projectPoint(PLOT, -8, 0), ...sampleCurve(PLOT, getQueryRate), projectPoint(PLOT, 62, 0)],
      { fill: 'panel' },
    ),
    drawAxes(
      PLOT,
      [
        [0, '14:00'],
        [20, '14:20'],
        [40, '14:40'],
      ],
      [
        [0, '0'],
        [200, '200'],
        [400, '400'],
      ],
    ),
    ...drawMarker(0, 'deploy', 'muted'),
    ...FLAG_EVENTS.flatMap(({ minute, toPercent }) =>
      drawMarker(minute, `flag ${toPercent}%`, 'subject'),
    ),
    drawCurve(PLOT, getQueryRate),
    drawText('no change', projectPoint(PLOT, 10, 100), { color: 'muted', anchor: 'middle' }),
    ...FLAG_EVENTS.map(({ minute, fromPercent, toPercent }) =>
      drawText(
        `+${(toPercent - fromPercent) * QUERY_RATE_PER_PERCENT}`,
        projectPoint(PLOT, minute + 10, 100),
        { color: 'subject', fontSize: 17, isBold: true, anchor: 'middle' },
      ),
    ),
  ];
}

const plate: PlateSource = {
  id: 66,
  title: 'Mark changes on the chart',
  body: [
    'When a graph jumps, the first question is what changed, and the deployment history gives only part of the answer. Flags alter production without a build. Send every edit to the monitoring system as an event, with its key, environment, old value and new value.',
    'In this made-up afternoon, a deployment at 14:00 would be the obvious suspect for doubled database load. The markers tell a different story. Nothing moved until the flag reached 10%, which added 40 queries a second; the next 40 points of exposure added 160. Load that grows in step with exposure is much stronger evidence than one coincidence, and it predicts 600 queries a second at 100%. Expect each step to trail its marker by the time that clients take to refresh.',
  ].join('\n\n'),
  checks: [
    'Edit a harmless flag and find its marker on the on-call dashboard.',
    'Include scheduled ramps and edits to shared segments in the feed.',
    'Compare the clocks and time zones of the audit log and the charts.',
  ],
  altText:
    'Database load stays flat after a deployment marker, then steps from 200 to 240 and 400 just after markers for a flag reaching 10% and 50%.',
  drawDiagram,
};

export default plate;
