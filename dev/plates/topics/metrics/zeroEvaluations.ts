import { drawArrow, drawBox, drawPath, drawRectangle, drawText } from '../../drawing';
import type { Point, Shape, ShapeStyle } from '../../drawing';
import { drawStatusBadge } from '../../icons';
import type { PlateSource } from '../../plateSource';

const MONTHS = [
  { name: 'Jan', dayCount: 31 },
  { name: 'Feb', dayCount: 28 },
  { name: 'Mar', dayCount: 31 },
  { name: 'Apr', dayCount: 30 },
  { name: 'May', dayCount: 31 },
  { name: 'Jun', dayCount: 30 },
  { name: 'Jul', dayCount: 31 },
];
/** Dates are encoded as `month * 100 + day`. */
const WINDOW_START = 517;
const WINDOW_END = 615;
const SUCCESSFUL_RUNS = [101, 401];
const FAILED_RUN = 701;

function getDayCenter(date: number): Point {
  return [53 + ((date % 100) - 1) * 9.5, 48 + (Math.floor(date / 100) - 1) * 22];
}

function drawDay(date: number): Shape {
  const [x, y] = getDayCenter(date);
  const isInWindow = date >= WINDOW_START && date <= WINDOW_END;
  const style: ShapeStyle = isInWindow
    ? { stroke: 'subject', strokeWidth: 1.2 }
    : { fill: 'muted', fillOpacity: 0.22 };
  return drawRectangle(
    { x: x - 3.5, y: y - 7, width: 7, height: 14 },
    { ...style, cornerRadius: 1.5 },
  );
}

function drawDiagram(): Shape[] {
  const calendar = MONTHS.flatMap(({ name, dayCount }, monthIndex) => {
    const firstDate = (monthIndex + 1) * 100 + 1;
    return [
      drawText(name, [16, getDayCenter(firstDate)[1]], { color: 'muted' }),
      ...Array.from({ length: dayCount }, (_, dayIndex) => drawDay(firstDate + dayIndex)),
    ];
  });
  const [windowEndX, windowEndY] = getDayCenter(WINDOW_END);
  const [failureX, failureY] = getDayCenter(FAILED_RUN);
  return [
    ...calendar,
    ...SUCCESSFUL_RUNS.map((date) => drawStatusBadge(getDayCenter(date), 9, true)),
    drawPath('M 53 38 V 20 h 8', { stroke: 'safe', strokeWidth: 1 }),
    drawText('quarterly job reads the flag', [66, 20], { color: 'safe' }),
    drawBox(
      '30 days, 0 reads',
      { x: 67, y: 127, width: 133, height: 18 },
      { fill: 'background', color: 'subject', isBold: true, cornerRadius: 0 },
    ),
    drawRectangle(
      { x: windowEndX + 5, y: windowEndY - 9, width: 115, height: 18 },
      { fill: 'background', cornerRadius: 0 },
    ),
    drawArrow([
      [windowEndX + 24, windowEndY],
      [windowEndX + 7, windowEndY],
    ]),
    drawText('flag deleted', [windowEndX + 30, windowEndY], { isBold: true }),
    drawStatusBadge([failureX, failureY], 9, false),
    drawPath(`M ${failureX} ${failureY + 10} V 212 h 8`, { stroke: 'failure', strokeWidth: 1 }),
    drawText('the job is back; its flag is gone', [66, 212], { color: 'failure' }),
  ];
}

const plate: PlateSource = {
  id: 70,
  title: 'Zero evaluations is weak evidence',
  body: [
    'A usage counter reports that nobody asked for a flag during its window. It cannot report that nobody will. Quarter-end billing, annual renewals and disaster recovery all hold live references that stay silent for months.',
    'On the example calendar, a tax export reads its flag on the first day of each quarter. A review on 15 June looks back 30 days, sees nothing and deletes the flag; on 1 July the export runs with its default. A 30-day window placed at random misses a job with a 91-day period two times in three. Even a long window can be empty for the wrong reason, as a short-lived process may exit before it sends its counters. Treat silence as a prompt to search the code, and let the search decide.',
  ].join('\n\n'),
  checks: [
    'Compare the retention of usage data with the longest interval in the scheduler.',
    'Run a batch job and see whether its evaluations are recorded.',
    'Find out if counts are sampled or skipped for cached values.',
  ],
  altText:
    'A calendar from January to July shows a job reading a flag each quarter, an empty 30-day window ending in deletion on 15 June, and a failed run on 1 July.',
  drawDiagram,
};

export default plate;
