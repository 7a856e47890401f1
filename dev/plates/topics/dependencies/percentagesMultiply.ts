import { drawArrow, drawCircle, drawRectangle, drawText } from '../../drawing';
import type { Point, Shape, ShapeStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const GRID_SIZE = 10;
const CELL_PITCH = 17.5;
const GRID_LEFT = 52;
const GRID_TOP = 48;
const PREREQUISITE_SHARE = 0.2;
const DEPENDENT_SHARE = 0.5;
const GRID_WIDTH = GRID_SIZE * CELL_PITCH;

function formatPercent(share: number): string {
  return `${Math.round(share * 100)}%`;
}

function getCellStyle(isPrerequisiteOn: boolean, isDependentOn: boolean): ShapeStyle {
  if (isPrerequisiteOn) return { fill: isDependentOn ? 'subject' : 'line' };
  return isDependentOn
    ? { stroke: 'subject', strokeWidth: 1 }
    : { fill: 'muted', fillOpacity: 0.25 };
}

function drawPopulation(): Shape[] {
  return Array.from({ length: GRID_SIZE ** 2 }, (_, index) => {
    const column = index % GRID_SIZE;
    const row = Math.floor(index / GRID_SIZE);
    const center: Point = [
      GRID_LEFT + (column + 0.5) * CELL_PITCH,
      GRID_TOP + (row + 0.5) * CELL_PITCH,
    ];
    return drawCircle(
      center,
      5.5,
      getCellStyle(column < GRID_SIZE * PREREQUISITE_SHARE, row < GRID_SIZE * DEPENDENT_SHARE),
    );
  });
}

function drawLegend(): Shape[] {
  const entries = [
    {
      label: 'served',
      share: PREREQUISITE_SHARE * DEPENDENT_SHARE,
      style: getCellStyle(true, true),
    },
    {
      label: 'blocked',
      share: (1 - PREREQUISITE_SHARE) * DEPENDENT_SHARE,
      style: getCellStyle(false, true),
    },
    {
      label: 'editor\nonly',
      share: PREREQUISITE_SHARE * (1 - DEPENDENT_SHARE),
      style: getCellStyle(true, false),
    },
    {
      label: 'neither',
      share: (1 - PREREQUISITE_SHARE) * (1 - DEPENDENT_SHARE),
      style: getCellStyle(false, false),
    },
  ];
  return entries.flatMap(({ label, share, style }, index) => {
    const y = 126 + index * 29;
    return [
      drawCircle([252, y], 5.5, style),
      drawText(label, [264, y]),
      drawText(formatPercent(share), [344, y], { anchor: 'end', color: 'muted' }),
    ];
  });
}

function drawDiagram(): Shape[] {
  const width = GRID_WIDTH * PREREQUISITE_SHARE;
  const height = GRID_WIDTH * DEPENDENT_SHARE;
  return [
    drawRectangle(
      { x: GRID_LEFT, y: GRID_TOP, width, height: GRID_WIDTH },
      { fill: 'line', fillOpacity: 0.12, stroke: 'line', strokeWidth: 1 },
    ),
    drawRectangle(
      { x: GRID_LEFT, y: GRID_TOP, width: GRID_WIDTH, height },
      { fill: 'subject', fillOpacity: 0.1, stroke: 'subject', strokeWidth: 1 },
    ),
    ...drawPopulation(),
    drawArrow(
      [
        [GRID_LEFT, 39],
        [GRID_LEFT + width, 39],
      ],
      { isBidirectional: true },
    ),
    drawText(`editor ${formatPercent(PREREQUISITE_SHARE)}, the prerequisite`, [GRID_LEFT, 22]),
    drawArrow(
      [
        [44, GRID_TOP],
        [44, GRID_TOP + height],
      ],
      { stroke: 'subject', isBidirectional: true },
    ),
    drawText(`tips\n${formatPercent(DEPENDENT_SHARE)}`, [24, GRID_TOP + height / 2], {
      anchor: 'middle',
      color: 'subject',
    }),
    drawText(
      `${formatPercent(DEPENDENT_SHARE)} of ${formatPercent(PREREQUISITE_SHARE)}`,
      [294, 55],
      { anchor: 'middle', fontSize: 13 },
    ),
    drawText(formatPercent(PREREQUISITE_SHARE * DEPENDENT_SHARE), [294, 85], {
      anchor: 'middle',
      color: 'subject',
      fontSize: 32,
      isBold: true,
    }),
    ...drawLegend(),
  ];
}

const plate: PlateSource = {
  id: 47,
  title: 'Percentages multiply',
  body: [
    'A dependent flag’s percentage applies only to the people who get past its prerequisite. Put a new editor at 20% and its writing tips at 50%, and tips reach 0.2 × 0.5 = 10% of users. Another 40% are picked for tips but blocked because they lack the editor. This assumes independent assignment; if both flags use the same buckets, the editor’s 20% sit wholly inside the tips’ 50%, and all of them get tips.',
    'The product also moves when only one factor does. Raising the editor to 100% takes tips from 10% to 50%, a fivefold jump in load with no entry in the tips flag’s history. Anyone sizing an experiment or a server from the dependent’s own setting will be wrong for as long as the prerequisite is partial. Plan with the product along the whole chain.',
  ].join('\n\n'),
  checks: [
    'Measure the share of users actually served, and compare it with the product.',
    'Read both flags’ salts, since the multiplication holds only if they differ.',
    'Recalculate each dependent’s load before raising a prerequisite.',
  ],
  altText:
    'In a grid of 100 users, a 20% column for the prerequisite crosses a 50% band for the dependent, and only the 10 users in the overlap are served.',
  drawDiagram,
};

export default plate;
