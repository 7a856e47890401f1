import { drawBox, drawPath, drawText } from '../../drawing';
import type { ColorName, Shape, ShapeStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const WEEKDAYS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const DAYS_IN_MARCH = 31;
const WEEK_COUNT = 8;
const GRID_X = 42;
const GRID_Y = 32;
const CELL_WIDTH = 27;
const CELL_HEIGHT = 24.5;
const NOTE_X = 248;
const PHASES: { name: string; weekCount: number; color: ColorName }[] = [
  { name: 'ramp', weekCount: 2, color: 'subject' },
  { name: 'hold at 100%', weekCount: 2, color: 'line' },
  { name: 'clean up', weekCount: 2, color: 'safe' },
  { name: 'slack', weekCount: 1, color: 'muted' },
];
const PHASE_BY_WEEK = PHASES.flatMap((phase) =>
  Array.from({ length: phase.weekCount }, () => phase),
);
const EXPIRY_DAY_INDEX = PHASE_BY_WEEK.length * WEEKDAYS.length;

function getWeekCenterY(weekIndex: number): number {
  return GRID_Y + (weekIndex + 0.5) * CELL_HEIGHT - 1.5;
}

/** `dayIndex` counts from 1 March, a Monday. */
function drawDay(dayIndex: number): Shape {
  const weekIndex = Math.floor(dayIndex / WEEKDAYS.length);
  const isExpiry = dayIndex === EXPIRY_DAY_INDEX;
  const fill = isExpiry ? 'failure' : PHASE_BY_WEEK[weekIndex]?.color;
  const style: ShapeStyle = fill ? { fill } : { stroke: 'muted', strokeWidth: 0.5 };
  const bounds = {
    x: GRID_X + (dayIndex % WEEKDAYS.length) * CELL_WIDTH,
    y: GRID_Y + weekIndex * CELL_HEIGHT,
    width: CELL_WIDTH - 3,
    height: CELL_HEIGHT - 3,
  };
  return drawBox(String((dayIndex % DAYS_IN_MARCH) + 1), bounds, {
    ...style,
    isBold: isExpiry,
    cornerRadius: isExpiry ? 11 : 3,
  });
}

function drawDiagram(): Shape[] {
  const phaseNotes = PHASES.flatMap((phase) => {
    const { name, weekCount, color } = phase;
    const top = GRID_Y + PHASE_BY_WEEK.indexOf(phase) * CELL_HEIGHT + 2;
    const height = weekCount * CELL_HEIGHT - 7;
    const separator = weekCount > 1 ? '\n' : ', ';
    return [
      drawPath(`M 235 ${top} h 5 v ${height} h -5`, { stroke: color }),
      drawText(
        `${name}${separator}${weekCount * WEEKDAYS.length} days`,
        [NOTE_X, top + height / 2],
        { color },
      ),
    ];
  });
  return [
    ...WEEKDAYS.map((weekday, index) =>
      drawText(weekday, [GRID_X + index * CELL_WIDTH + 12, 19], {
        anchor: 'middle',
        color: 'muted',
      }),
    ),
    drawText('Mar', [14, getWeekCenterY(0)], { isBold: true }),
    drawText('Apr', [14, getWeekCenterY(5)], { isBold: true }),
    ...Array.from({ length: WEEK_COUNT * WEEKDAYS.length }, (_, dayIndex) => drawDay(dayIndex)),
    drawText(`plan: ${EXPIRY_DAY_INDEX} days`, [NOTE_X, 19], { isBold: true }),
    ...phaseNotes,
    drawText('expiry 19 Apr', [NOTE_X, getWeekCenterY(WEEK_COUNT - 1)], {
      color: 'failure',
      isBold: true,
    }),
  ];
}

const plate: PlateSource = {
  id: 95,
  title: 'Choosing an expiry date',
  body: [
    'Aim the expiry at the day the flag should be gone from the code, which is well after launch day. Add up the ramp, a hold at 100% long enough to trust the new path, the time to merge and ship the removal, and a little slack. A flag created on 1 March with two weeks for each phase and one to spare needs 49 days, so it expires on 19 April.',
    'FlagDocket lists it as expiring from 5 April, halfway through the cleanup, and counts it as expired from the 20th. Nothing is switched off on that date. The standard 90 days, which you can change in Settings, would have given 30 May and let a forgotten flag lie for 41 days longer. Lengthen the plan for release freezes and slow-updating mobile apps; a date that everyone knows to be impossible teaches people to ignore the others.',
  ].join('\n\n'),
  checks: [
    'Find the last scheduled release before the expiry date.',
    'Stretch the hold to include any month-end job that uses the new path.',
    'Check whether your flag service acts on an expiry date of its own.',
  ],
  altText:
    'A calendar from 1 March is coloured with two weeks each of ramp, hold and cleanup and one week of slack, ending in an expiry on 19 April.',
  drawDiagram,
};

export default plate;
