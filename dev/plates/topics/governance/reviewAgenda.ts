import { drawLine, drawRectangle, drawSector, drawText, getPolarPoint } from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

interface AgendaItem {
  topic: string;
  minutes: number;
  sectorCount: number;
  color: ColorName;
}

const CENTER: Point = [179, 136];
const INNER_RADIUS = 50;
const OUTER_RADIUS = 84;
const AGENDA: AgendaItem[] = [
  { topic: 'previous\nactions', minutes: 3, sectorCount: 1, color: 'muted' },
  { topic: 'expired or\nexpiring', minutes: 5, sectorCount: 1, color: 'subject' },
  { topic: 'top 5\nstale flags', minutes: 10, sectorCount: 5, color: 'failure' },
  { topic: 'read back\nwho and when', minutes: 2, sectorCount: 1, color: 'safe' },
];

function sumMinutes(items: AgendaItem[]): number {
  return items.reduce((total, { minutes }) => total + minutes, 0);
}

const TOTAL_MINUTES = sumMinutes(AGENDA);
const DEGREES_PER_MINUTE = 360 / TOTAL_MINUTES;

function drawAgendaItem(
  { topic, minutes, sectorCount, color }: AgendaItem,
  index: number,
): Shape[] {
  const startMinute = sumMinutes(AGENDA.slice(0, index));
  const sectorMinutes = minutes / sectorCount;
  const sectors = Array.from({ length: sectorCount }, (_, sectorIndex) => {
    const start = (startMinute + sectorIndex * sectorMinutes) * DEGREES_PER_MINUTE;
    const end = start + sectorMinutes * DEGREES_PER_MINUTE;
    const labelPoint = getPolarPoint(CENTER, (INNER_RADIUS + OUTER_RADIUS) / 2, (start + end) / 2);
    return [
      drawSector(CENTER, [INNER_RADIUS, OUTER_RADIUS], [start, end], {
        fill: color,
        stroke: 'background',
        strokeWidth: 2,
      }),
      drawText(String(sectorMinutes), labelPoint, {
        anchor: 'middle',
        color: 'background',
        fontSize: 13,
        isBold: true,
      }),
    ];
  });
  const middleDegrees = (startMinute + minutes / 2) * DEGREES_PER_MINUTE;
  const isRightSide = middleDegrees < 180;
  const [elbowX, elbowY] = getPolarPoint(CENTER, OUTER_RADIUS + 20, middleDegrees);
  const leaderEndX = isRightSide ? 344 : 14;
  return [
    ...sectors.flat(),
    drawLine(
      [getPolarPoint(CENTER, OUTER_RADIUS, middleDegrees), [elbowX, elbowY], [leaderEndX, elbowY]],
      { stroke: color, strokeWidth: 1 },
    ),
    drawText(topic, [leaderEndX, elbowY + 17], { color, anchor: isRightSide ? 'end' : 'start' }),
  ];
}

function drawDiagram(): Shape[] {
  const minuteTicks = Array.from({ length: TOTAL_MINUTES }, (_, minute) =>
    drawLine(
      [40, 45].map((radius) => getPolarPoint(CENTER, radius, minute * DEGREES_PER_MINUTE)),
      { strokeWidth: 1 },
    ),
  );
  const [centerX, centerY] = CENTER;
  return [
    drawRectangle(
      { x: centerX - 3, y: 39, width: 6, height: 12 },
      { fill: 'line', cornerRadius: 0 },
    ),
    drawRectangle({ x: centerX - 12, y: 32, width: 24, height: 8 }, { fill: 'line' }),
    drawText('start', [centerX, 20], { anchor: 'middle' }),
    ...AGENDA.flatMap(drawAgendaItem),
    ...minuteTicks,
    drawText(String(TOTAL_MINUTES), [centerX, centerY - 7], {
      anchor: 'middle',
      fontSize: 26,
      isBold: true,
    }),
    drawText('minutes', [centerX, centerY + 15], { anchor: 'middle', color: 'muted' }),
  ];
}

const plate: PlateSource = {
  id: 108,
  title: 'A 20-minute flag review',
  body: [
    'A review survives in the calendar if it is short and ends in decisions. Open the Dashboard and let it choose the subjects. Spend three minutes on what was promised last time, five on flags that have expired or will within 14 days, and two on each of the top five stale flags. The final two minutes go on reading back who will do what, and by when.',
    'Every flag discussed leaves with one outcome, recorded on the spot: schedule its cleanup, extend it with a reason, or keep it on purpose. Anything needing investigation gets a name and moves out of the room. Resist reading the whole register aloud, since 48 flags in 20 minutes is 25 seconds each. Meeting weekly or fortnightly means that an expiry date set well ahead appears in the 14-day window at least once before it passes.',
  ].join('\n\n'),
  checks: [
    'Bring the live rollout of each flag on the agenda.',
    'Count an earlier action as done only when its change is deployed.',
    'Escalate any flag that is in the top five for a third meeting running.',
  ],
  altText:
    'A stopwatch dial divides 20 minutes into 3 for previous actions, 5 for expiring flags, 2 for each of five stale flags and 2 for reading back.',
  drawDiagram,
};

export default plate;
