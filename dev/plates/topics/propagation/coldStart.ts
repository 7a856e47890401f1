import { drawArrow, drawCircle, drawLine, drawPolygon, drawText } from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const FETCH_START_X = 84;
const FETCH_END_X = 222;
const PHASE_TOP = 104;
const PHASE_HEIGHT = 32;
const FETCH_SECONDS = 2.5;
const REQUESTS_PER_SECOND = 200;
const REQUEST_POSITIONS = Array.from({ length: 15 }, (_, index) => 94 + index * 17);
const PHASES = [
  { name: 'boot', left: 16, right: FETCH_START_X, fill: 'muted' },
  {
    name: `fetching, ${FETCH_SECONDS} s`,
    left: FETCH_START_X,
    right: FETCH_END_X,
    fill: 'subject',
  },
  { name: 'flags loaded', left: FETCH_END_X, right: 340, fill: 'safe' },
] as const;

function drawPhase({ name, left, right, fill }: (typeof PHASES)[number]): Shape[] {
  const middleY = PHASE_TOP + PHASE_HEIGHT / 2;
  const bottom = PHASE_TOP + PHASE_HEIGHT;
  return [
    drawPolygon(
      [
        [left, PHASE_TOP],
        [right - 4, PHASE_TOP],
        [right + 5, middleY],
        [right - 4, bottom],
        [left, bottom],
        [left + 9, middleY],
      ],
      { fill },
    ),
    drawText(name, [(left + right) / 2 + 4, middleY], {
      anchor: 'middle',
      color: 'background',
      isBold: true,
    }),
  ];
}

function drawUngatedRequest(x: number): Shape[] {
  const color = x < FETCH_END_X ? 'failure' : 'safe';
  return [
    drawCircle([x, 64], 4, { fill: color }),
    drawArrow(
      [
        [x, 64],
        [x, PHASE_TOP - 5],
      ],
      { stroke: color },
    ),
  ];
}

function drawGatedRequest(x: number): Shape[] {
  if (x < FETCH_END_X) {
    return [
      drawCircle([x, 176], 4, { stroke: 'muted' }),
      drawLine(
        [
          [x, 171],
          [x, 160],
        ],
        { stroke: 'muted' },
      ),
    ];
  }
  return [
    drawCircle([x, 176], 4, { fill: 'safe' }),
    drawArrow(
      [
        [x, 176],
        [x, PHASE_TOP + PHASE_HEIGHT + 5],
      ],
      { stroke: 'safe' },
    ),
  ];
}

function drawDiagram(): Shape[] {
  const fetchCenterX = (FETCH_START_X + FETCH_END_X) / 2;
  return [
    drawText('ready as soon as the port opens', [16, 20], { isBold: true }),
    drawText(`${FETCH_SECONDS * REQUESTS_PER_SECOND} get defaults`, [fetchCenterX, 46], {
      anchor: 'middle',
      color: 'failure',
    }),
    drawText('real values', [281, 46], { anchor: 'middle', color: 'safe' }),
    drawText('requests', [16, 64], { color: 'muted' }),
    ...REQUEST_POSITIONS.flatMap(drawUngatedRequest),
    ...PHASES.flatMap(drawPhase),
    drawLine(
      [
        [FETCH_START_X + 3, 153],
        [FETCH_END_X - 2, 153],
      ],
      { strokeWidth: 4 },
    ),
    drawText('not ready', [16, 153]),
    drawText('requests', [16, 176], { color: 'muted' }),
    ...REQUEST_POSITIONS.flatMap(drawGatedRequest),
    drawText('sent to warm peers', [fetchCenterX, 194], { anchor: 'middle', color: 'muted' }),
    drawText('real values', [281, 194], { anchor: 'middle', color: 'safe' }),
    drawText('ready once the flags have loaded', [16, 220], { isBold: true }),
  ];
}

const plate: PlateSource = {
  id: 53,
  title: 'Cold start: before the first fetch',
  body: [
    'A new process knows nothing about your flags until its first fetch completes. Asked in the meantime, the client returns the default written in the code, often with no error. Features launched months ago switch off for a moment, and a feature you killed can come back.',
    'The gap is brief but it recurs with every deployment, crash and scale-up. If an instance takes 200 requests a second during a 2.5-second fetch, 500 get defaults, and replacing 40 such instances makes that 20,000. Hold the readiness check until the flags have loaded, so the load balancer keeps using warm instances. Cap that wait and decide what follows it, or an outage of the flag service will stop you starting anything. Be especially wary of values read once during boot, which preserve the default for the life of the process.',
  ].join('\n\n'),
  checks: [
    'Add an instance under load and count its evaluations that used a default.',
    'Boot one with the flag service unreachable and time its readiness.',
    'Search start-up code for flag values saved in constants.',
  ],
  altText:
    'A start-up timeline with requests arriving from both sides: above, 500 reach the instance while it is still fetching flags; below, a readiness check holds them off until flags have loaded.',
  drawDiagram,
};

export default plate;
