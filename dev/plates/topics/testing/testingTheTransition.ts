import {
  drawArrow,
  drawArrowhead,
  drawBox,
  drawCircle,
  drawPath,
  drawPolygon,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const OFF_Y = 70;
const ON_Y = 174;
const RECORD_LEFT = 92;
const RECORD_RIGHT = 166;
const READER_LEFT = 272;
const RECORDS = [
  { state: 'off', y: OFF_Y, amount: '12.50', unit: 'pounds', color: 'line' },
  { state: 'on', y: ON_Y, amount: '1250', unit: 'pence', color: 'subject' },
] as const;

function drawRead(startY: number, endY: number, color: ColorName, strokeWidth: number): Shape[] {
  const tip: Point = [READER_LEFT - 3, endY];
  return [
    drawPath(
      `M ${RECORD_RIGHT + 3} ${startY} C 222 ${startY} 210 ${endY} ${READER_LEFT - 8} ${endY}`,
      { stroke: color, strokeWidth },
    ),
    drawArrowhead([RECORD_RIGHT, endY], tip, color),
  ];
}

function drawDiagram(): Shape[] {
  const recordShapes = RECORDS.flatMap(({ state, y, amount, unit, color }) => [
    drawCircle([36, y], 19, { stroke: color }),
    drawText(state, [36, y], { anchor: 'middle', color, isBold: true }),
    drawArrow(
      [
        [58, y],
        [RECORD_LEFT - 4, y],
      ],
      { stroke: color },
    ),
    drawPolygon(
      [
        [RECORD_LEFT, y - 30],
        [RECORD_RIGHT - 12, y - 30],
        [RECORD_RIGHT, y - 18],
        [RECORD_RIGHT, y + 30],
        [RECORD_LEFT, y + 30],
      ],
      { fill: 'panel', stroke: color },
    ),
    drawText(amount, [129, y - 6], { anchor: 'middle', color, fontSize: 15, isBold: true }),
    drawText(unit, [129, y + 14], { anchor: 'middle', color: 'muted' }),
    drawRectangle({ x: READER_LEFT, y: y - 30, width: 72, height: 60 }, { stroke: color }),
    drawText(`reader ${state}`, [308, y + (state === 'on' ? 44 : -44)], {
      anchor: 'middle',
      color,
      isBold: true,
    }),
  ]);
  return [
    drawText('writer', [16, 26], { color: 'muted' }),
    drawText('stored price', [129, 26], { anchor: 'middle', color: 'muted' }),
    ...recordShapes,
    ...drawRead(OFF_Y - 14, OFF_Y - 14, 'safe', 1.25),
    ...drawRead(OFF_Y + 14, ON_Y - 14, 'safe', 1.25),
    ...drawRead(ON_Y + 14, ON_Y + 14, 'safe', 1.25),
    ...drawRead(ON_Y - 14, OFF_Y + 14, 'failure', 3),
    ...[OFF_Y - 14, ON_Y - 14, ON_Y + 14].map((y) =>
      drawText('£12.50', [308, y], { anchor: 'middle', color: 'safe' }),
    ),
    drawBox(
      '£1,250',
      { x: READER_LEFT + 5, y: OFF_Y + 3, width: 62, height: 22 },
      { fill: 'failure', isBold: true },
    ),
    drawText('rollback', [308, 113], { anchor: 'middle', color: 'failure', isBold: true }),
    drawText('4 routes from write to read', [16, 218], { color: 'muted' }),
  ];
}

const plate: PlateSource = {
  id: 37,
  title: 'Write with it on, read with it off',
  body: [
    'Most tests create their data and read it back under one flag value. Real records last longer than that: a basket saved on Monday with the flag on may be opened on Tuesday after it has been turned off. Two writers and two readers make four routes, and fixed-value tests walk only the two straight ones.',
    'One such change starts storing prices in pence and adds a unit field. Its author remembers old rows, so the new reader handles both forms. The old reader has never heard of the field and shows 1250 pence as £1,250, a hundred times the price, without raising any error. Catch this with a single scenario that keeps its database throughout: write, switch on, read and write, switch off, then read everything. If the last step fails, ship a tolerant reader before enabling the writer.',
  ].join('\n\n'),
  checks: [
    'Create a record with the flag on, then open and edit it with the flag off.',
    'Repeat for cookies, cached objects and drafts saved on devices.',
    'Assert on the displayed value, not just the absence of an exception.',
  ],
  altText:
    'Four routes link prices written with the flag off or on to readers with the flag off or on; only the rollback route misreads 1250 pence as £1,250.',
  drawDiagram,
};

export default plate;
