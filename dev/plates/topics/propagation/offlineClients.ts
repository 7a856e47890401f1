import { drawLine, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

/** Example population. The wait until a phone next connects is exponential within each group. */
const USAGE_GROUPS = [
  { share: 0.7, meanWaitDays: 0.5 },
  { share: 0.25, meanWaitDays: 5 },
  { share: 0.05, meanWaitDays: 60 },
];
const SAMPLE_DAYS = [1, 3, 7, 14, 30, 90];
const ICONS_PER_ROW = 4;
const ICON_PITCH_X = 11.5;
const ICON_PITCH_Y = 18;
const COLUMN_PITCH = 56;
const BASELINE_Y = 196;

function getStalePercent(days: number): number {
  const staleShare = USAGE_GROUPS.reduce(
    (sum, { share, meanWaitDays }) => sum + share * Math.exp(-days / meanWaitDays),
    0,
  );
  return Math.round(100 * staleShare);
}

function drawPhone([x, y]: Point, fill: ColorName): Shape[] {
  return [
    drawRectangle({ x, y, width: 9, height: 15 }, { fill, cornerRadius: 2 }),
    drawRectangle(
      { x: x + 1.4, y: y + 1.8, width: 6.2, height: 9.6 },
      { fill: 'background', cornerRadius: 0.5 },
    ),
  ];
}

function drawColumn(days: number, columnIndex: number): Shape[] {
  const left = 17 + columnIndex * COLUMN_PITCH;
  const centerX = left + 22;
  const percent = getStalePercent(days);
  const color = days >= 30 ? 'failure' : 'subject';
  const top = BASELINE_Y - Math.ceil(percent / ICONS_PER_ROW) * ICON_PITCH_Y;
  const phones = Array.from({ length: percent }, (_, index) => {
    const row = Math.floor(index / ICONS_PER_ROW);
    const rowLength = Math.min(ICONS_PER_ROW, percent - row * ICONS_PER_ROW);
    const column = (index % ICONS_PER_ROW) + (ICONS_PER_ROW - rowLength) / 2;
    return drawPhone([left + column * ICON_PITCH_X, BASELINE_Y - (row + 1) * ICON_PITCH_Y], color);
  });
  return [
    ...phones.flat(),
    drawText(`${percent}%`, [centerX, top - 12], {
      anchor: 'middle',
      color,
      isBold: true,
      fontSize: 13,
    }),
    drawText(String(days), [centerX, BASELINE_Y + 12], { anchor: 'middle' }),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawText('phones still holding the old value', [342, 22], { anchor: 'end', isBold: true }),
    ...drawPhone([189, 35], 'subject'),
    drawText('= 1% of example users', [342, 43], { anchor: 'end', color: 'muted' }),
    ...SAMPLE_DAYS.flatMap(drawColumn),
    drawLine(
      [
        [14, BASELINE_Y + 1],
        [344, BASELINE_Y + 1],
      ],
      { stroke: 'muted', strokeWidth: 1 },
    ),
    drawText('a month or more\nout of date', [342, 112], { anchor: 'end', color: 'failure' }),
    drawLine(
      [
        [241, 144],
        [241, 136],
        [341, 136],
        [341, 144],
      ],
      { stroke: 'failure', strokeWidth: 1 },
    ),
    drawText('days since the change', [179, 225], { anchor: 'middle', color: 'muted' }),
  ];
}

const plate: PlateSource = {
  id: 57,
  title: 'Offline phones keep the old value',
  body: [
    'A phone learns of a change only when the app runs and has a connection. Until then it keeps the last value it saw, and it may well use that value at the next launch, before the refresh returns. Background fetches help a little, but the operating system decides whether they happen.',
    'The chart models an invented audience: 70% reconnect after half a day on average, 25% after five days and 5% after sixty. About two thirds have the change within a day, yet 3% lack it after a month. Dashboards understate this tail, since the missing phones report nothing. For a risky feature, store a maximum age with the value and revert to the safe behaviour beyond it, provided that will not strand someone working offline. The server must also cope with actions queued under a value you retired weeks ago.',
  ].join('\n\n'),
  checks: [
    'Send the age of the flag values with each request from the app.',
    'Change a flag while a test phone is offline, then relaunch it still offline.',
    'Reconnect that phone and follow its queued actions through the server.',
  ],
  altText:
    'Stacks of phone icons show the share still holding an old flag value: 35% after one day, 11% after a week, 3% after a month and 1% after 90 days.',
  drawDiagram,
};

export default plate;
