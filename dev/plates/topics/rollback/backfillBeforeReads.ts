import { drawPath, drawPolygon, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape, ShapeStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const COLUMN_COUNT = 24;
const ROW_COUNT = 6;
const CURSOR_COLUMN = 12;
const DUAL_WRITE_COLUMN = 20;
const CELL_PITCH = 13;
const GRID_LEFT = 23;
const GRID_TOP = 110;
/** Reads fall by a factor of e for every `READ_DECAY_COLUMNS` columns of age. */
const READ_DECAY_COLUMNS = 2;
const COLUMNS = Array.from({ length: COLUMN_COUNT }, (_, column) => column);

function getReadWeight(column: number): number {
  return Math.exp((column - (COLUMN_COUNT - 1)) / READ_DECAY_COLUMNS);
}

function sumReadWeights(columns: number[]): number {
  return columns.reduce((total, column) => total + getReadWeight(column), 0);
}

function getColumnColor(column: number): ColorName {
  if (column < CURSOR_COLUMN) return 'safe';
  return column < DUAL_WRITE_COLUMN ? 'failure' : 'subject';
}

function drawColumn(column: number): Shape[] {
  const x = GRID_LEFT + column * CELL_PITCH;
  const color = getColumnColor(column);
  const barHeight = Math.max(1, 78 * getReadWeight(column));
  const cellStyle: ShapeStyle =
    color === 'failure' ? { stroke: color, strokeWidth: 0.8 } : { fill: color };
  return [
    drawRectangle(
      { x: x + 1.5, y: 98 - barHeight, width: 10, height: barHeight },
      { fill: color, cornerRadius: 0 },
    ),
    ...Array.from({ length: ROW_COUNT }, (_, row) =>
      drawRectangle(
        { x: x + 1.5, y: GRID_TOP + row * CELL_PITCH, width: 10, height: 10 },
        { ...cellStyle, cornerRadius: 2 },
      ),
    ),
  ];
}

function drawDiagram(): Shape[] {
  const cursorX = GRID_LEFT + CURSOR_COLUMN * CELL_PITCH;
  const missedShare =
    sumReadWeights(COLUMNS.slice(CURSOR_COLUMN, DUAL_WRITE_COLUMN)) / sumReadWeights(COLUMNS);
  return [
    drawText('reads favour recent rows', [24, 22], { isBold: true }),
    drawText('example', [24, 38], { color: 'muted' }),
    drawText('oldest', [24, 86], { color: 'muted' }),
    drawText(`only ${Math.round(100 * missedShare)}% of\nreads miss`, [230, 60], {
      color: 'failure',
      anchor: 'middle',
    }),
    drawPath('M 181 81 v -4 H 281 v 4', { stroke: 'failure', strokeWidth: 1 }),
    ...COLUMNS.flatMap(drawColumn),
    drawPath(`M ${cursorX} 104 V 190`, { strokeWidth: 2 }),
    drawPolygon(
      [
        [cursorX, 136],
        [cursorX + 13, 147],
        [cursorX, 158],
      ],
      { fill: 'line' },
    ),
    drawText('backfilled\n36 million', [100, 208], { color: 'safe', anchor: 'middle' }),
    drawText('missing: 33%\n24 million', [230, 208], { color: 'failure', anchor: 'middle' }),
    drawText('dual\nwrites', [309, 208], { color: 'subject', anchor: 'middle' }),
  ];
}

const plate: PlateSource = {
  id: 75,
  title: 'Backfill before switching reads',
  body: [
    'Dual writes fill the new store from the moment they begin. Everything older has to be copied by a backfill, and the order matters: start the writes first, or rows changed during the copy fall between the two. The copy must never overwrite a newer version that a live write has delivered.',
    'Copying an example 60 million rows at 2,000 a second takes 8 hours 20 minutes. Five hours in, 24 million are still missing, a third of the total once 12 million newer, dual-written rows are counted. Yet a trial of the read flag looks mostly healthy, because people chiefly open recent records. Those who want last year’s invoice are told that it does not exist. Gate the switch on a comparison of rows, range by range, since a good success rate measures only what happened to be requested.',
  ].join('\n\n'),
  checks: [
    'Match counts and checksums for each range of IDs.',
    'Restart the job midway and confirm that it resumes from its checkpoint.',
    'Delete a test row during the copy and verify that it stays deleted.',
  ],
  altText:
    'A grid of rows has a gap between the backfill cursor and the dual-written rows; a histogram above shows that only 13% of reads fall in that gap.',
  drawDiagram,
};

export default plate;
