import { drawCircle, drawSector, drawText, getPolarPoint } from '../../drawing';
import type { Point, Shape, ShapeStyle } from '../../drawing';
import type { PlateSource } from '../../plateSource';

interface Dependent {
  name: string;
  /** Angular extent of this flag's sector, in degrees. */
  span: number;
  dependents?: Dependent[];
}

const CENTER: Point = [179, 190];
const RING_WIDTH = 44;
const ROOT_RADIUS = 34;
const DEPTH_COUNT = 3;
const RING_STYLES: ShapeStyle[] = [
  { fill: 'subject' },
  { fill: 'muted' },
  { fill: 'muted', fillOpacity: 0.28 },
];
const DIRECT_DEPENDENTS: Dependent[] = [
  {
    name: 'teams',
    span: 60,
    dependents: [
      { name: 'roles', span: 30, dependents: [{ name: 'audit', span: 30 }] },
      { name: 'seats', span: 30 },
    ],
  },
  {
    name: 'wallet',
    span: 75,
    dependents: [
      { name: 'cards', span: 35, dependents: [{ name: 'one_tap', span: 35 }] },
      {
        name: 'plans',
        span: 40,
        dependents: [
          { name: 'trial', span: 20 },
          { name: 'gifts', span: 20 },
        ],
      },
    ],
  },
  {
    name: 'sync',
    span: 45,
    dependents: [{ name: 'files', span: 45, dependents: [{ name: 'share', span: 45 }] }],
  },
];

function countAtDepth(dependents: Dependent[], depth: number): number {
  if (depth === 1) return dependents.length;
  return countAtDepth(
    dependents.flatMap((flag) => flag.dependents ?? []),
    depth - 1,
  );
}

function getMiddleRadius(depth: number): number {
  return ROOT_RADIUS + (depth - 0.5) * RING_WIDTH;
}

function drawDependents(dependents: Dependent[], depth: number, firstDegrees: number): Shape[] {
  const radius = getMiddleRadius(depth);
  return dependents.flatMap((flag, index) => {
    const start = dependents.slice(0, index).reduce((sum, { span }) => sum + span, firstDegrees);
    return [
      drawSector(
        CENTER,
        [radius - RING_WIDTH / 2, radius + RING_WIDTH / 2],
        [start, start + flag.span],
        {
          ...RING_STYLES[depth - 1],
          stroke: 'background',
          strokeWidth: 2.5,
        },
      ),
      drawText(flag.name, getPolarPoint(CENTER, radius, start + flag.span / 2), {
        anchor: 'middle',
        color: depth < DEPTH_COUNT ? 'background' : 'line',
      }),
      ...drawDependents(flag.dependents ?? [], depth + 1, start),
    ];
  });
}

function drawDiagram(): Shape[] {
  const [centerX, centerY] = CENTER;
  const counts = Array.from({ length: DEPTH_COUNT }, (_, index) =>
    countAtDepth(DIRECT_DEPENDENTS, index + 1),
  );
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  const ringLabels = counts.flatMap((count, index) => [
    drawText(String(index + 1), [centerX - getMiddleRadius(index + 1), centerY + 12], {
      anchor: 'middle',
      color: 'muted',
    }),
    drawText(`+${count}`, [centerX + getMiddleRadius(index + 1), centerY + 12], {
      anchor: 'middle',
      color: 'subject',
      isBold: true,
    }),
  ]);
  return [
    ...drawDependents(DIRECT_DEPENDENTS, 1, -90),
    drawCircle(CENTER, ROOT_RADIUS - 3, { fill: 'failure' }),
    drawText('login\noff', CENTER, { anchor: 'middle', color: 'background', isBold: true }),
    ...ringLabels,
    drawText('links away', [centerX - getMiddleRadius(2), 221], {
      anchor: 'middle',
      color: 'muted',
    }),
    drawText('flags stopped', [centerX + getMiddleRadius(2), 221], {
      anchor: 'middle',
      color: 'subject',
    }),
    drawText(String(DIRECT_DEPENDENTS.length), [16, 26], { fontSize: 20, isBold: true }),
    drawText('direct', [16, 45], { color: 'muted' }),
    drawText(String(totalCount), [342, 26], {
      anchor: 'end',
      color: 'subject',
      fontSize: 20,
      isBold: true,
    }),
    drawText('in all', [342, 45], { anchor: 'end', color: 'muted' }),
  ];
}

const plate: PlateSource = {
  id: 50,
  title: 'How far one prerequisite reaches',
  body: [
    'Turning off a prerequisite stops the flags that require it, then the flags that require those, out to the end of every chain. The new login in this example has three direct dependents. Five more stand behind them and another five behind those, so one switch halts thirteen features. The owner of audit may never have heard of the flag that just disabled it.',
    'Work out the reach by following requires links backwards, one ring at a time, counting each flag once even if two routes lead to it. FlagDocket’s dependency count covers only a flag’s own links, so a small number there can hide a large tree. Weigh what you find by traffic and revenue. When rolling a flag back would do more harm than the faults it guards against, give its risky part a narrower switch that nothing else requires.',
  ].join('\n\n'),
  checks: [
    'Keep the full list of dependents and their owners in the rollback runbook.',
    'Disable the prerequisite in staging and compare what stops with that list.',
    'Pick out any payment or safety feature in the outer rings.',
  ],
  altText:
    'A half sunburst spreads from a login flag that is off through rings of three, five and five dependents, thirteen flags in all.',
  drawDiagram,
};

export default plate;
