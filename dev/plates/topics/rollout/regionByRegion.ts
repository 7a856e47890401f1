import { drawCircle, drawPolygon, drawRectangle, drawText } from '../../drawing';
import type { Shape, ShapeStyle } from '../../drawing';
import { drawAxes, projectPoint, sampleCurve } from '../../plot';
import type { AxisTick, Interval, Plot } from '../../plot';
import type { PlateSource } from '../../plateSource';

const BAKE_HOURS = 24;
const TOTAL_HOURS = 144;
/** `startHour` is the region's daily traffic minimum, in hours from the start of the chart. */
const REGIONS = [
  { name: 'Oceania', startHour: 16, height: 18, baselineY: 62 },
  { name: 'Asia', startHour: 42, height: 25, baselineY: 102 },
  { name: 'Europe', startHour: 73, height: 32, baselineY: 148 },
  { name: 'Americas', startHour: 103, height: 40, baselineY: 202 },
];

function createLanePlot(baselineY: number, height: number): Plot {
  return {
    bounds: { x: 78, y: baselineY - height, width: 262, height },
    xRange: [0, TOTAL_HOURS],
    yRange: [0, 1],
  };
}

function drawLane({ name, startHour, height, baselineY }: (typeof REGIONS)[number]): Shape[] {
  const plot = createLanePlot(baselineY, height);
  const getTraffic = (hour: number): number =>
    0.6 - 0.4 * Math.cos((2 * Math.PI * (hour - startHour)) / 24);
  const drawArea = (hours: Interval, style: ShapeStyle): Shape =>
    drawPolygon(
      [
        projectPoint(plot, hours[0], 0),
        ...sampleCurve(plot, getTraffic, hours),
        projectPoint(plot, hours[1], 0),
      ],
      style,
    );
  const endHour = startHour + BAKE_HOURS;
  const [peakX, peakY] = projectPoint(plot, startHour + BAKE_HOURS / 2, 1);
  return [
    drawText(name, [16, baselineY - 8]),
    drawArea([0, startHour], { fill: 'muted', fillOpacity: 0.25 }),
    drawArea([startHour, endHour], { fill: 'subject' }),
    drawArea([endHour, TOTAL_HOURS], { fill: 'safe', fillOpacity: 0.6 }),
    drawCircle([peakX, peakY], 3, { fill: 'line' }),
  ];
}

function drawDiagram(): Shape[] {
  const dayTicks = [0, 1, 2, 3, 4, 5].map((day): AxisTick => [day * 24, String(day)]);
  return [
    drawRectangle(
      { x: 16, y: 17, width: 10, height: 10 },
      { fill: 'muted', fillOpacity: 0.35, cornerRadius: 2 },
    ),
    drawText('off', [31, 22], { color: 'muted' }),
    drawRectangle({ x: 72, y: 17, width: 10, height: 10 }, { fill: 'subject', cornerRadius: 2 }),
    drawText('24 h bake', [87, 22], { color: 'subject' }),
    drawRectangle(
      { x: 168, y: 17, width: 10, height: 10 },
      { fill: 'safe', fillOpacity: 0.6, cornerRadius: 2 },
    ),
    drawText('proven', [183, 22], { color: 'safe' }),
    drawCircle([264, 22], 3, { fill: 'line' }),
    drawText('local peak', [273, 22]),
    ...REGIONS.flatMap(drawLane),
    drawAxes(createLanePlot(208, 0), dayTicks),
    drawText('day', [340, 220], { color: 'muted', anchor: 'end' }),
  ];
}

const plate: PlateSource = {
  id: 8,
  title: 'Region by region',
  body: [
    'Some faults belong to a place: a saturated database, a missing secret, a local payment method. Enabling one region at a time confines them and leaves healthy regions to take diverted traffic. It also tests what a global 5% cannot, namely one complete stack carrying the feature at full load.',
    'The wait between regions is called bake time, and it has to include the local peak. Four quiet hours in Oceania prove little if they fell in the middle of its night. The illustrated schedule begins with the smallest region, switches each on at its daily low and waits 24 hours, so it takes a little under five days. Remember that failover moves people across the boundary: a region still on the old path may be handed data written by the new.',
  ].join('\n\n'),
  checks: [
    'Read each region’s graphs separately, in its own time zone.',
    'Start the next region only after the previous one has passed a peak.',
    'Route a test account from an enabled region to a disabled one.',
  ],
  altText:
    'Daily traffic waves for four regions are switched on one after another, each with a 24-hour bake period that covers its local peak.',
  drawDiagram,
};

export default plate;
