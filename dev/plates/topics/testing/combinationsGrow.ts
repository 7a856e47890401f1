import { drawCircle, drawLine, drawPath, drawText } from '../../drawing';
import type { Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const TREE_DEPTH = 6;
const TREE_LEFT = 52;
const TREE_WIDTH = 254;
const ROOT_Y = 24;
const LEVEL_HEIGHT = 22;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_YEAR = 525_600;
/** Each configuration is assumed to take one minute to test. */
const PROJECTIONS = [
  { flagCount: 10, unit: 'hours', minutesPerUnit: MINUTES_PER_HOUR },
  { flagCount: 20, unit: 'years', minutesPerUnit: MINUTES_PER_YEAR },
];

function getNodePoint(depth: number, index: number): Point {
  return [TREE_LEFT + (TREE_WIDTH * (index + 0.5)) / 2 ** depth, ROOT_Y + depth * LEVEL_HEIGHT];
}

function drawLevel(depth: number): Shape[] {
  const nodeCount = 2 ** depth;
  const branches = Array.from({ length: nodeCount }, (_, index) => {
    const [parentX, parentY] = getNodePoint(depth - 1, Math.floor(index / 2));
    const [x, y] = getNodePoint(depth, index);
    const isTested = index === 0 || index === nodeCount - 1;
    const controlY = (parentY + y) / 2;
    return drawPath(`M ${parentX} ${parentY} C ${parentX} ${controlY} ${x} ${controlY} ${x} ${y}`, {
      stroke: isTested ? 'safe' : 'subject',
      strokeWidth: isTested ? 2.25 : 1.1,
    });
  });
  const labelY = ROOT_Y + depth * LEVEL_HEIGHT - 4;
  return [
    ...branches,
    drawText(String(depth), [18, labelY], { color: 'muted' }),
    drawText(String(nodeCount), [340, labelY], { anchor: 'end' }),
  ];
}

function drawDiagram(): Shape[] {
  const projectionShapes = PROJECTIONS.flatMap(({ flagCount, unit, minutesPerUnit }, index) => {
    const y = 203 + index * 18;
    const stateCount = 2 ** flagCount;
    const duration = `${Math.round(stateCount / minutesPerUnit)} ${unit} at 1 min each`;
    return [
      drawText(String(flagCount), [18, y], { color: 'muted' }),
      drawText(duration, [160, y], { anchor: 'middle', color: 'failure' }),
      drawText(stateCount.toLocaleString('en-GB'), [340, y], { anchor: 'end' }),
    ];
  });
  return [
    drawText('flags', [18, 20], { color: 'muted' }),
    drawText('states', [340, 20], { anchor: 'end', isBold: true }),
    ...Array.from({ length: TREE_DEPTH }, (_, index) => drawLevel(index + 1)).flat(),
    drawCircle(getNodePoint(0, 0), 4, { fill: 'line' }),
    drawText('all off', [54, 171], { anchor: 'middle', color: 'safe' }),
    drawText(`${2 ** TREE_DEPTH - 2} mixtures between`, [179, 171], {
      anchor: 'middle',
      color: 'subject',
    }),
    drawText('all on', [304, 171], { anchor: 'middle', color: 'safe' }),
    drawLine(
      [
        [18, 187],
        [340, 187],
      ],
      { stroke: 'muted', strokeWidth: 0.75 },
    ),
    ...projectionShapes,
  ];
}

const plate: PlateSource = {
  id: 32,
  title: 'Every flag doubles the combinations',
  body: [
    'With n independent on/off flags, a system has 2ⁿ configurations. Six flags give 64, and running the suite once with everything off and once with everything on visits just two of them. Percentage rollouts make the mixtures real: when all six are part-way out, different customers occupy different leaves of the tree at the same moment.',
    'Faster machines cannot keep up. If each run lasts a minute, ten flags take 17 hours and twenty take two years. What helps is making the exponent smaller. Flags that share no code, data or screen can be tested in separate groups, whose costs add instead of multiplying: twenty flags in five isolated groups of four need at most 5 × 16 = 80 runs. Deleting a single finished flag halves the combinations of its group.',
  ].join('\n\n'),
  checks: [
    'Count the flags that one request to your busiest endpoint evaluates.',
    'List the distinct combinations served last week, most frequent first.',
    'Trace shared tables and caches before calling two groups isolated.',
  ],
  altText:
    'A binary tree doubles from 2 to 64 states over six flags, with only its all-off and all-on edges marked as tested; 20 flags reach over a million states.',
  drawDiagram,
};

export default plate;
