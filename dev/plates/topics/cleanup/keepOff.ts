import { drawArrow, drawBox, drawPath, drawRectangle, drawText } from '../../drawing';
import type { Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const NODE_WIDTH = 62;
const NODE_HEIGHT = 24;
const NODE_CENTERS = {
  basket: [62, 86],
  picker: [232, 86],
  stock: [46, 146],
  price: [124, 146],
  'wrap API': [218, 146],
  icons: [300, 146],
  tax: [124, 204],
  table: [218, 204],
} as const;

type NodeName = keyof typeof NODE_CENTERS;

const EDGES: [from: NodeName, to: NodeName][] = [
  ['basket', 'stock'],
  ['basket', 'price'],
  ['price', 'tax'],
  ['picker', 'price'],
  ['picker', 'wrap API'],
  ['picker', 'icons'],
  ['wrap API', 'table'],
];

function isReachable(name: string): boolean {
  return name === 'basket' || EDGES.some(([from, to]) => to === name && isReachable(from));
}

function drawEdge([from, to]: (typeof EDGES)[number]): Shape {
  const [fromX, fromY] = NODE_CENTERS[from];
  const [toX, toY] = NODE_CENTERS[to];
  const offsetX = (toX - fromX) * 0.18;
  return drawArrow(
    [
      [fromX + offsetX, fromY + NODE_HEIGHT / 2],
      [toX - offsetX, toY - NODE_HEIGHT / 2 - 3],
    ],
    isReachable(from) ? { stroke: 'safe' } : { stroke: 'failure', isDashed: true },
  );
}

function drawNode(name: string, [x, y]: Point): Shape {
  const bounds = {
    x: x - NODE_WIDTH / 2,
    y: y - NODE_HEIGHT / 2,
    width: NODE_WIDTH,
    height: NODE_HEIGHT,
  };
  return drawBox(
    name,
    bounds,
    isReachable(name) ? { fill: 'safe' } : { fill: 'background', stroke: 'failure' },
  );
}

function drawDiagram(): Shape[] {
  return [
    drawRectangle(
      { x: 176, y: 62, width: 168, height: 166 },
      { fill: 'failure', fillOpacity: 0.14, cornerRadius: 14 },
    ),
    drawArrow(
      [
        [104, 27],
        [62, 27],
        [62, 71],
      ],
      { stroke: 'safe' },
    ),
    drawArrow(
      [
        [190, 27],
        [232, 27],
        [232, 71],
      ],
      { stroke: 'failure', isDashed: true },
    ),
    drawBox(
      'gift_wrap',
      { x: 104, y: 14, width: 86, height: 26 },
      { fill: 'subject', isBold: true, cornerRadius: 13 },
    ),
    drawText('off', [82, 17], { color: 'safe', anchor: 'middle' }),
    drawText('on', [211, 17], { color: 'failure', anchor: 'middle' }),
    drawPath('M 220 49 l 24 -10 M 220 55 l 24 -10', { strokeWidth: 2 }),
    drawText('cut here', [252, 43], { isBold: true }),
    ...EDGES.map(drawEdge),
    ...Object.entries(NODE_CENTERS).map(([name, center]) => drawNode(name, center)),
    drawText('still\nreached:\nkeep', [16, 200], { color: 'safe' }),
    drawText('out of\nreach:\ndelete', [278, 198], { color: 'failure' }),
  ];
}

const plate: PlateSource = {
  id: 83,
  title: 'Keep off: follow the dead branch',
  body: [
    'When a feature is abandoned, deleting its if statement is the smallest part of the job. The branch was the only way into a whole subtree of components, endpoints, jobs and tables. Left behind, these still need patching, and some still run: an endpoint answers whether or not a button points to it.',
    'Walk outwards from the cut and ask of each thing whether a live path still reaches it. For a cancelled gift-wrap option, the picker, its icons, the wrap API and the table all go. The price module stays, because the ordinary basket calls it too, and so does the tax code behind it. Compilers find unused functions but seldom unused routes or data. Treat the table last and separately, as orders placed during the trial may need it for refunds.',
  ].join('\n\n'),
  checks: [
    'Read the access log of each endpoint before removing it.',
    'Revoke credentials and stop schedules that served only this feature.',
    'Decide whether the trial’s data is to be exported, retained or erased.',
  ],
  altText:
    'A dependency graph is cut at the flag’s on branch; four nodes reachable only from it are marked for deletion, while shared price and tax modules stay.',
  drawDiagram,
};

export default plate;
