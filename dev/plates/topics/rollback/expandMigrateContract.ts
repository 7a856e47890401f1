import {
  drawArrow,
  drawBox,
  drawCircle,
  drawCrossMark,
  drawPath,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const PRICES_IN_PENCE = [450, 1200, 99];
const COLUMN_WIDTH = 48;
const TABLE_TOP = 88;
const ROW_HEIGHT = 20;
const POUND_VALUES = PRICES_IN_PENCE.map((pence) => (pence / 100).toFixed(2));
const PENCE_VALUES = PRICES_IN_PENCE.map(String);
const PHASES = [
  { name: '1 expand', x: 65 },
  { name: '2 migrate', x: 179 },
  { name: '3 contract', x: 293 },
];

function drawColumn(centerX: number, name: string, values: string[], color: ColorName): Shape[] {
  const bounds = {
    x: centerX - COLUMN_WIDTH / 2,
    y: TABLE_TOP,
    width: COLUMN_WIDTH,
    height: ROW_HEIGHT,
  };
  return [
    drawBox(name, bounds, { fill: color, stroke: color, strokeWidth: 1, cornerRadius: 0 }),
    ...values.map((value, index) =>
      drawBox(
        value,
        { ...bounds, y: TABLE_TOP + (index + 1) * ROW_HEIGHT },
        { fill: 'panel', stroke: color, strokeWidth: 1, cornerRadius: 0 },
      ),
    ),
  ];
}

function drawAccess(x: number): Shape[] {
  return [
    drawText('read', [x, 48], { anchor: 'middle' }),
    drawArrow([
      [x, 85],
      [x, 57],
    ]),
    drawArrow([
      [x, 187],
      [x, 171],
    ]),
    drawText('write', [x, 196], { anchor: 'middle' }),
  ];
}

function drawDiagram(): Shape[] {
  return [
    ...PHASES.map(({ name, x }) =>
      drawText(name, [x, 21], { fontSize: 13, isBold: true, anchor: 'middle' }),
    ),
    drawPath('M 122 36 V 200 M 236 36 V 200', { stroke: 'muted', strokeWidth: 1, isDashed: true }),
    ...drawColumn(40, 'pounds', POUND_VALUES, 'muted'),
    ...drawColumn(
      90,
      'pence',
      PENCE_VALUES.map(() => 'null'),
      'subject',
    ),
    ...drawAccess(40),
    ...drawColumn(154, 'pounds', POUND_VALUES, 'muted'),
    ...drawColumn(204, 'pence', PENCE_VALUES, 'subject'),
    drawText('read by flag', [179, 48], { color: 'subject', anchor: 'middle' }),
    drawPath('M 154 86 V 78', { stroke: 'muted' }),
    drawPath('M 204 86 V 78 L 179 63 V 57', { stroke: 'subject', strokeWidth: 2 }),
    drawCircle([154, 78], 3, { fill: 'muted' }),
    drawCircle([204, 78], 3, { fill: 'subject' }),
    drawCircle([179, 63], 3, { fill: 'subject' }),
    drawArrow([
      [179, 187],
      [179, 184],
      [154, 184],
      [154, 171],
    ]),
    drawArrow([
      [179, 184],
      [204, 184],
      [204, 171],
    ]),
    drawText('write both', [179, 196], { anchor: 'middle' }),
    drawRectangle(
      { x: 244, y: TABLE_TOP, width: 46, height: 4 * ROW_HEIGHT },
      { stroke: 'failure', strokeWidth: 1, isDashed: true, cornerRadius: 0 },
    ),
    drawCrossMark([267, 120]),
    drawText('drop', [267, 138], { color: 'failure', anchor: 'middle' }),
    ...drawColumn(318, 'pence', PENCE_VALUES, 'subject'),
    ...drawAccess(318),
    drawBox('old code still works', { x: 16, y: 210, width: 217, height: 19 }, { fill: 'safe' }),
    drawBox('old code fails', { x: 239, y: 210, width: 103, height: 19 }, { fill: 'failure' }),
  ];
}

const plate: PlateSource = {
  id: 72,
  title: 'Expand, migrate, contract',
  body: [
    'A flag can choose between two code paths, but both paths get the same database. The schema must therefore suit whichever one runs next, which rules out renaming or retyping a column in a single step.',
    'To move prices from pounds to whole pence, first expand: add a nullable column and leave the old one alone. Then migrate: write both, convert the existing rows and let the flag move reads across. Turning it off is safe throughout, because the old column is still current. Contract only when the flag and every use of that column have left production. Shipping the drop in the same release as the code removal is the classic slip: the migration runs first, and instances awaiting replacement fail on a column that no longer exists.',
  ].join('\n\n'),
  checks: [
    'Start the previous release against the expanded schema.',
    'Look in the query log for reports and exports that still select the old column.',
    'Set a lock timeout on each schema change.',
  ],
  altText:
    'A table gains an empty pence column, fills it while a flag chooses which column is read, and finally loses its pounds column.',
  drawDiagram,
};

export default plate;
