import { drawArrow, drawBox, drawCrossMark, drawRectangle, drawText } from '../../drawing';
import type { Point, Shape, ShapeStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const VISITOR_COUNT = 16;
/** Example assignments at 50%: each pair of answers occurs for exactly 4 visitors. */
const ASSIGNMENTS = [
  { name: 'by user', values: '1101001011001010', color: 'subject', y: 168 },
  { name: 'by device', values: '1011010010101100', color: 'line', y: 186 },
] as const;
const FIRST_CELL_X = 96;
const CELL_PITCH = 16;

function drawNode(name: string, [x, y]: Point, style: ShapeStyle): Shape {
  return drawBox(
    name,
    { x: x - 36, y: y - 13, width: 72, height: 26 },
    { ...style, isBold: true, cornerRadius: 13 },
  );
}

function drawAssignments(): Shape[] {
  const [byUser, byDevice] = ASSIGNMENTS;
  const rows = ASSIGNMENTS.flatMap(({ name, values, color, y }) => [
    drawText(name, [16, y], { color }),
    ...[...values].map((value, index) =>
      drawRectangle(
        { x: FIRST_CELL_X + index * CELL_PITCH - 6, y: y - 6, width: 12, height: 12 },
        { stroke: color, strokeWidth: 1, fill: value === '1' ? color : undefined, cornerRadius: 2 },
      ),
    ),
  ]);
  const mismatchIndices = Array.from({ length: VISITOR_COUNT }, (_, index) => index).filter(
    (index) => byUser.values[index] !== byDevice.values[index],
  );
  return [
    ...rows,
    drawText(`${mismatchIndices.length} of ${VISITOR_COUNT}\ndisagree`, [16, 215], {
      color: 'failure',
    }),
    ...mismatchIndices.map((index) => drawCrossMark([FIRST_CELL_X + index * CELL_PITCH, 208])),
  ];
}

function drawDiagram(): Shape[] {
  return [
    drawArrow(
      [
        [143, 36],
        [88, 67],
      ],
      { stroke: 'subject', strokeWidth: 2 },
    ),
    drawArrow(
      [
        [215, 36],
        [270, 67],
      ],
      { strokeWidth: 2 },
    ),
    drawArrow(
      [
        [86, 97],
        [141, 127],
      ],
      { stroke: 'subject', strokeWidth: 2 },
    ),
    drawArrow(
      [
        [272, 97],
        [217, 127],
      ],
      { strokeWidth: 2 },
    ),
    drawNode('checkout', [179, 27], { stroke: 'muted', fill: 'panel' }),
    drawNode('wallet', [62, 82], { stroke: 'subject' }),
    drawNode('address', [296, 82], { stroke: 'line' }),
    drawNode('vault', [179, 137], { fill: 'muted' }),
    drawText('requires', [106, 42], { anchor: 'end', color: 'muted' }),
    drawText('vault is at 50%\nand asked twice', [179, 82], { anchor: 'middle', color: 'muted' }),
    drawText('by user ID', [106, 125], { anchor: 'end', color: 'subject' }),
    drawText('by device ID', [252, 125]),
    ...drawAssignments(),
  ];
}

const plate: PlateSource = {
  id: 44,
  title: 'Diamonds: two routes to one flag',
  body: [
    'A diamond forms when a flag has two prerequisites that share a third. Checkout requires wallet and address, and both require the vault that stores customer details. No arrow leads back to where it began, so this is not a cycle, and FlagDocket accepts it. Nor is it redundancy: losing vault closes both routes together.',
    'The catch is that vault gets evaluated once along each route. Given the same identifier and the same rules, the answers match. Let wallet ask by user and address ask by device, and a 50% rollout becomes two independent coin tosses. Only a quarter of visitors pass both and get checkout, a quarter pass neither, and half end up with their card in one store and their address in another. Resolve the shared prerequisite a single time, with one agreed identifier, and give that result to both branches.',
  ].join('\n\n'),
  checks: [
    'Compare the identifier that each branch sends for the shared flag.',
    'Search traces for two different answers from that flag.',
    'Agree that neither branch’s owner changes it without telling the other.',
  ],
  altText:
    'Checkout reaches the vault flag through wallet by user ID and through address by device ID; two rows of sixteen visitors show the answers disagreeing for eight.',
  drawDiagram,
};

export default plate;
