import { drawCircle, drawRectangle, drawText, groupShapes } from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const GRID_SIZE = 10;
const CELL_SIZE = 14;
const GRID_TOP = 38;
const ENABLED_LINE_COUNT = 3;

function drawFlagA([x, y]: Point): Shape {
  return drawRectangle(
    { x: x - 6, y: y - 6, width: 12, height: 12 },
    { fill: 'subject', cornerRadius: 2 },
  );
}

function drawFlagB(center: Point, fill: ColorName): Shape {
  return drawCircle(center, 3.5, { fill });
}

function drawGrid(left: number, isSaltShared: boolean): Shape[] {
  return Array.from({ length: GRID_SIZE ** 2 }, (_, index) => {
    const column = index % GRID_SIZE;
    const row = Math.floor(index / GRID_SIZE);
    const x = left + (column + 0.5) * CELL_SIZE;
    const y = GRID_TOP + (row + 0.5) * CELL_SIZE;
    const hasFlagA = column < ENABLED_LINE_COUNT;
    const hasFlagB = isSaltShared ? hasFlagA : row < ENABLED_LINE_COUNT;
    const cell = hasFlagA
      ? drawFlagA([x, y])
      : drawRectangle(
          { x: x - 6, y: y - 6, width: 12, height: 12 },
          { fill: 'muted', fillOpacity: 0.2, cornerRadius: 2 },
        );
    return hasFlagB
      ? groupShapes([cell, drawFlagB([x, y], hasFlagA ? 'background' : 'line')])
      : cell;
  });
}

function drawDiagram(): Shape[] {
  return [
    drawText('shared salt', [94, 22], { anchor: 'middle', fontSize: 12, isBold: true }),
    drawText('separate salts', [264, 22], { anchor: 'middle', fontSize: 12, isBold: true }),
    ...drawGrid(24, true),
    ...drawGrid(194, false),
    drawRectangle(
      { x: 22.5, y: 36.5, width: 45, height: 143 },
      { stroke: 'failure', strokeWidth: 2 },
    ),
    drawRectangle({ x: 192.5, y: 36.5, width: 45, height: 45 }, { stroke: 'safe', strokeWidth: 2 }),
    drawText(`${ENABLED_LINE_COUNT * GRID_SIZE} in 100 get both`, [94, 194], {
      color: 'failure',
      anchor: 'middle',
    }),
    drawText(`${ENABLED_LINE_COUNT ** 2} in 100 get both`, [264, 194], {
      color: 'safe',
      anchor: 'middle',
    }),
    drawFlagA([72, 220]),
    drawText('flag A, 30%', [84, 220], { color: 'muted' }),
    drawFlagB([200, 220], 'line'),
    drawText('flag B, 30%', [210, 220], { color: 'muted' }),
  ];
}

const plate: PlateSource = {
  id: 4,
  title: 'One salt per flag',
  body: [
    'Hash the user ID alone and every flag sorts people into the same order. Those in the low buckets receive each unfinished feature first, while those at the far end never meet one. A salt, usually the flag key, is mixed into the hash to give each flag an order of its own.',
    'Two flags at 30% show why it matters. With a shared salt, 30 users in 100 have both features and nobody has just one, so a drop in sales cannot be pinned on either. With separate salts you can expect 9 to have both, 21 to have only the first, 21 only the second and 49 neither. Share a salt deliberately only when two flags must reach exactly the same audience.',
  ].join('\n\n'),
  checks: [
    'Compare the overlap of two live flags with the product of their percentages.',
    'See whether duplicating a flag also copies its salt.',
    'Record any pair that shares a salt on purpose.',
  ],
  altText:
    'Two grids of 100 users show flags A and B covering the same 30 users with a shared salt, and overlapping on only 9 with separate salts.',
  drawDiagram,
};

export default plate;
