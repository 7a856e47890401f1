import { drawCircle, drawSector, drawText, getPolarPoint } from '../../drawing';
import type { Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const CENTER: Point = [120, 120];
const INNER_RADIUS = 16;
const OUTER_RADIUS = 94;
const MAXIMUM_RATE = 1000;
const TESTED_RATE = 540;
const BARS_PER_DAY = 8;
const DAYS = [
  { name: 'Mon', peakRate: 500, isInHold: false },
  { name: 'Tue', peakRate: 510, isInHold: true },
  { name: 'Wed', peakRate: TESTED_RATE, isInHold: true },
  { name: 'Thu', peakRate: 530, isInHold: false },
  { name: 'Fri', peakRate: 740, isInHold: false },
  { name: 'Sat', peakRate: MAXIMUM_RATE, isInHold: false },
  { name: 'Sun', peakRate: 830, isInHold: false },
];
const DEGREES_PER_DAY = 360 / DAYS.length;

function getRadius(rate: number): number {
  return INNER_RADIUS + ((OUTER_RADIUS - INNER_RADIUS) * rate) / MAXIMUM_RATE;
}

function drawDay({ name, peakRate, isInHold }: (typeof DAYS)[number], dayIndex: number): Shape[] {
  const startDegrees = dayIndex * DEGREES_PER_DAY;
  const barDegrees = DEGREES_PER_DAY / BARS_PER_DAY;
  const color = isInHold ? 'subject' : 'muted';
  const bars = Array.from({ length: BARS_PER_DAY }, (_, barIndex) => {
    const rate = peakRate * (0.3 + 0.7 * Math.sin((Math.PI * barIndex) / BARS_PER_DAY) ** 2);
    const barStart = startDegrees + barIndex * barDegrees;
    const angles = [barStart + 0.5, barStart + barDegrees - 0.5] as const;
    return [
      drawSector(CENTER, [INNER_RADIUS, getRadius(Math.min(rate, TESTED_RATE))], angles, {
        fill: color,
      }),
      ...(rate > TESTED_RATE
        ? [
            drawSector(CENTER, [getRadius(TESTED_RATE), getRadius(rate)], angles, {
              fill: 'failure',
            }),
          ]
        : []),
    ];
  });
  const labelDegrees = startDegrees + DEGREES_PER_DAY * (peakRate > TESTED_RATE ? 0.2 : 0.55);
  return [
    drawSector(
      CENTER,
      [INNER_RADIUS, 104],
      [startDegrees + 0.6, startDegrees + DEGREES_PER_DAY - 0.6],
      isInHold ? { fill: 'subject', fillOpacity: 0.2 } : { fill: 'panel' },
    ),
    ...bars.flat(),
    drawText(name, getPolarPoint(CENTER, 88, labelDegrees), {
      color: isInHold ? 'subject' : 'line',
      anchor: 'middle',
    }),
  ];
}

function drawDiagram(): Shape[] {
  return [
    ...DAYS.flatMap(drawDay),
    drawCircle(CENTER, getRadius(TESTED_RATE), { isDashed: true, strokeWidth: 1 }),
    drawText('requests/s\n(example)', [346, 28], { color: 'muted', anchor: 'end' }),
    drawText('540', [240, 80], { color: 'subject', fontSize: 20, isBold: true }),
    drawText('peak seen in\na 48-hour hold', [240, 107], { color: 'subject' }),
    drawText('1,000', [240, 156], { color: 'failure', fontSize: 20, isBold: true }),
    drawText('Saturday peak,\nnever tested', [240, 183], { color: 'failure' }),
  ];
}

const plate: PlateSource = {
  id: 69,
  title: 'Hold for a full week',
  body: [
    'Traffic has a calendar. Weekdays and weekends bring different people, devices and basket sizes, and some batch work runs on only one night. A hold, the wait between rollout steps, vouches only for the conditions that occurred during it, however many requests it collected.',
    'The dial shows a fictional shop. Two clean days on Tuesday and Wednesday cover 48 of the week’s 168 hours and a peak of 540 requests a second. Saturday brings 1,000, so a connection pool that was 60% occupied in the hold would need 111% of its size. Let at least one stage span the busiest day, with somebody available to react. When comparing behaviour, measure in whole weeks: ten days count three days of the week twice and tilt the result towards whoever visits on them.',
  ].join('\n\n'),
  checks: [
    'Locate the weekly peak hour and confirm that the hold contains it.',
    'List the weekly jobs that pass through the flagged code.',
    'Note any holiday, payday or campaign that made the week unusual.',
  ],
  altText:
    'A circular chart of a week’s traffic shows a Tuesday and Wednesday hold reaching 540 requests a second, while the days around the weekend extend well beyond that ring.',
  drawDiagram,
};

export default plate;
