import { drawArrow, drawRectangle, drawText } from '../../drawing';
import type { Point, Shape, ShapeStyle } from '../../drawing';
import { drawStatusBadge } from '../../icons';
import type { PlateSource } from '../../plateSource';

type RequestFormat = 'old' | 'new';

const SERVERS: { name: string; detail: string; formats: RequestFormat[] }[] = [
  { name: 'server 7', detail: 'old only', formats: ['old'] },
  { name: 'server 8', detail: 'both', formats: ['old', 'new'] },
  { name: 'server 9', detail: 'new only', formats: ['new'] },
];
const CLIENTS: { name: string; format: RequestFormat }[] = [
  { name: 'app 4', format: 'old' },
  { name: 'app 5, off', format: 'old' },
  { name: 'app 5, on', format: 'new' },
];
const CELL_WIDTH = 84;
const CELL_HEIGHT = 52;
const MARK_CLEARANCE = 14;

type Cell = readonly [column: number, row: number];

function getCellCenter([column, row]: Cell): Point {
  return [134 + column * CELL_WIDTH, 74 + row * CELL_HEIGHT];
}

function drawCell(cell: Cell, isCompatible: boolean): Shape[] {
  const [x, y] = getCellCenter(cell);
  const bounds = {
    x: x - CELL_WIDTH / 2 + 2,
    y: y - CELL_HEIGHT / 2 + 2,
    width: CELL_WIDTH - 4,
    height: CELL_HEIGHT - 4,
  };
  return [
    drawRectangle(
      bounds,
      isCompatible ? { fill: 'panel' } : { fill: 'failure', fillOpacity: 0.22 },
    ),
    drawStatusBadge([x, y], 11, isCompatible),
  ];
}

function drawMove(from: Cell, to: Cell, style: ShapeStyle): Shape {
  const [fromX, fromY] = getCellCenter(from);
  const [toX, toY] = getCellCenter(to);
  const insetX = Math.sign(toX - fromX) * MARK_CLEARANCE;
  const insetY = Math.sign(toY - fromY) * MARK_CLEARANCE;
  return drawArrow(
    [
      [fromX + insetX, fromY + insetY],
      [toX - insetX, toY - insetY],
    ],
    style,
  );
}

function drawDiagram(): Shape[] {
  const safeStyle: ShapeStyle = { stroke: 'subject', strokeWidth: 2 };
  const unsafeStyle: ShapeStyle = { stroke: 'failure', isDashed: true };
  return [
    ...SERVERS.flatMap(({ name, detail }, column) => {
      const [x] = getCellCenter([column, 0]);
      return [
        drawText(name, [x, 20], { isBold: true, anchor: 'middle' }),
        drawText(detail, [x, 35], { color: 'muted', anchor: 'middle' }),
      ];
    }),
    ...CLIENTS.flatMap(({ name, format }, row) => {
      const [, y] = getCellCenter([0, row]);
      return [
        drawText(name, [14, y - 7], { isBold: true }),
        drawText(`sends ${format}`, [14, y + 8], { color: 'muted' }),
        ...SERVERS.flatMap(({ formats }, column) =>
          drawCell([column, row], formats.includes(format)),
        ),
      ];
    }),
    drawMove([0, 0], [1, 0], safeStyle),
    drawMove([1, 0], [1, 1], safeStyle),
    drawMove([1, 1], [1, 2], safeStyle),
    drawMove([1, 2], [2, 2], safeStyle),
    drawMove([1, 2], [0, 2], unsafeStyle),
    drawMove([2, 2], [2, 1], unsafeStyle),
    drawArrow(
      [
        [16, 220],
        [42, 220],
      ],
      safeStyle,
    ),
    drawText('upgrade order', [50, 220], { color: 'subject' }),
    drawArrow(
      [
        [166, 220],
        [192, 220],
      ],
      unsafeStyle,
    ),
    drawText('rollback that breaks', [200, 220], { color: 'failure' }),
  ];
}

const plate: PlateSource = {
  id: 79,
  title: 'Version skew',
  body: [
    'Clients and servers never change in the same instant, so a release passes through several pairings, and a rollback visits pairings that nobody planned. Write them out as a grid. A safe plan moves one square at a time and stays on squares that work.',
    'Here, server 8 learns a new request format while keeping the old. App 5 follows, and the flag finally tells it to use the new one. Two natural reactions now break things. Rolling the server back to 7 with the flag on sends it requests it cannot parse. Turning the flag off after server 9 has dropped the old format fails in the opposite way. Retreat along the path you came by: back to server 8, flag off, wait for clients to notice, and only then server 7. App 4 must be gone before server 9 arrives.',
  ].join('\n\n'),
  checks: [
    'Run contract tests for every pairing that exists in production.',
    'Note in the server’s rollback steps which flags must go off first.',
    'Break down request errors by client and server version together.',
  ],
  altText:
    'A three-by-three grid of app and server versions shows a safe upgrade path, and two rollbacks that step off it into incompatible pairings.',
  drawDiagram,
};

export default plate;
