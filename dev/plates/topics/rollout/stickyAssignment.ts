import { drawCrossMark, drawPath, drawPolygon, drawText } from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import { drawPerson } from '../../icons';
import type { PlateSource } from '../../plateSource';

const USER_COUNT = 20;
const USER_SPACING = 14;
const LEFT_X = 62;
const STAGES = [
  { percent: 10, y: 56 },
  { percent: 25, y: 92 },
  { percent: 50, y: 128 },
];
const RESALTED_ON_INDICES = [1, 3, 6, 8, 9, 12, 13, 15, 17, 19];

function countEnabledUsers(percent: number): number {
  return (USER_COUNT * percent) / 100;
}

function drawUsers(y: number, getColor: (index: number) => ColorName): Shape[] {
  return Array.from({ length: USER_COUNT }, (_, index) => {
    const x = LEFT_X + (index + 0.5) * USER_SPACING;
    const fill = getColor(index);
    const style = { fill, fillOpacity: fill === 'muted' ? 0.4 : 1 };
    return drawPerson([x, y], 11, style);
  });
}

function getResaltedColor(index: number): ColorName {
  if (RESALTED_ON_INDICES.includes(index)) return 'subject';
  return index < countEnabledUsers(25) ? 'failure' : 'muted';
}

function drawDiagram(): Shape[] {
  const threshold = STAGES.flatMap(({ percent, y }): Point[] => {
    const x = LEFT_X + countEnabledUsers(percent) * USER_SPACING;
    return [
      [x, y - 18],
      [x, y + 18],
    ];
  });
  const lostIndices = [...Array(USER_COUNT).keys()].filter(
    (index) => getResaltedColor(index) === 'failure',
  );
  return [
    drawText('the same 20 users, in bucket order', [LEFT_X, 22], { color: 'muted' }),
    drawPolygon([[LEFT_X - 2, 38], ...threshold, [LEFT_X - 2, 146]], {
      fill: 'subject',
      fillOpacity: 0.15,
      stroke: 'subject',
      strokeWidth: 1,
    }),
    ...STAGES.flatMap(({ percent, y }) => [
      drawText(`${percent}%`, [16, y], { fontSize: 14, isBold: true }),
      ...drawUsers(y, (index) => (index < countEnabledUsers(percent) ? 'subject' : 'muted')),
    ]),
    drawPath('M 16 161 H 342', { stroke: 'muted', strokeWidth: 1, isDashed: true }),
    drawText('50%', [16, 184], { fontSize: 14, isBold: true }),
    drawText('new\nsalt', [16, 209], { color: 'muted' }),
    ...drawUsers(186, getResaltedColor),
    ...lostIndices.map((index) => drawCrossMark([LEFT_X + (index + 0.5) * USER_SPACING, 210])),
    drawText('had it at 25%, lost it at 50%', [142, 210], { color: 'failure' }),
  ];
}

const plate: PlateSource = {
  id: 3,
  title: 'Sticky assignment',
  body: [
    'Raising a percentage should only ever add people. Because each user keeps a fixed bucket and just the threshold moves, everyone included at 10% is still included at 25% and at 50%. Lowering it removes the newest arrivals first, and raising it again brings those same people back.',
    'That promise lasts as long as the hash input does. Rename the key, recreate the flag or change its salt (an extra input to the hash), and the whole population is dealt new buckets. Do so while moving from 25% to 50% and, on average, half of the existing users lose the feature even though the number went up. To them it looks like a fault: the editor they used yesterday has gone, perhaps with their drafts inside it.',
  ].join('\n\n'),
  checks: [
    'Save a sample of enabled IDs and re-evaluate it after each increase.',
    'Search exposure logs for users who went from on to off.',
    'Treat a change of key or salt as a new rollout.',
  ],
  altText:
    'The same twenty users are shown at 10, 25 and 50 per cent, each group containing the last, until a new salt takes the feature from three of them.',
  drawDiagram,
};

export default plate;
