import { drawCircle, drawPath, drawText } from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import { drawAxes, drawCurve, projectPoint } from '../../plot';
import type { Plot } from '../../plot';
import type { PlateSource } from '../../plateSource';

/** The x axis is the base-10 logarithm of the request count. */
const PLOT: Plot = {
  bounds: { x: 48, y: 54, width: 288, height: 142 },
  xRange: [2, 6],
  yRange: [0, 1],
};
const SAMPLE_EXPONENT = Math.log10(5000);
const FAULTS: {
  rate: number;
  color: ColorName;
  label: string;
  labelPoint: Point;
  valueOffset: Point;
}[] = [
  {
    rate: 1e-3,
    color: 'safe',
    label: '1 in\n1,000',
    labelPoint: [72, 102],
    valueOffset: [-30, -9],
  },
  {
    rate: 1e-4,
    color: 'subject',
    label: '1 in\n10,000',
    labelPoint: [212, 92],
    valueOffset: [-30, -4],
  },
  {
    rate: 1e-5,
    color: 'failure',
    label: '1 in\n100,000',
    labelPoint: [272, 128],
    valueOffset: [6, -17],
  },
];

function getDetectionChance(faultRate: number, exponent: number): number {
  return 1 - (1 - faultRate) ** (10 ** exponent);
}

function drawDiagram(): Shape[] {
  const [sampleX, baselineY] = projectPoint(PLOT, SAMPLE_EXPONENT, 0);
  const curves = FAULTS.flatMap(({ rate, color, label, labelPoint, valueOffset }) => {
    const chance = getDetectionChance(rate, SAMPLE_EXPONENT);
    const [x, y] = projectPoint(PLOT, SAMPLE_EXPONENT, chance);
    return [
      drawCurve(PLOT, (exponent) => getDetectionChance(rate, exponent), { stroke: color }),
      drawCircle([x, y], 4.5, { fill: color, stroke: 'background' }),
      drawText(`${Math.round(chance * 100)}%`, [x + valueOffset[0], y + valueOffset[1]], {
        color,
        fontSize: 12,
        isBold: true,
      }),
      drawText(label, labelPoint, { color }),
    ];
  });
  return [
    drawText('chance of meeting the fault', [16, 20], { color: 'muted' }),
    drawAxes(
      PLOT,
      [
        [2, '100'],
        [3, '1k'],
        [4, '10k'],
        [5, '100k'],
        [6, '1M'],
      ],
      [
        [0, '0'],
        [0.5, '50%'],
        [1, '100%'],
      ],
    ),
    drawPath(`M ${sampleX} 36 V ${baselineY}`, { strokeWidth: 1, isDashed: true }),
    drawText('one day at 1%: 5,000', [sampleX + 8, 39]),
    ...curves,
    drawText('requests on the new path (log scale)', [192, 224], {
      color: 'muted',
      anchor: 'middle',
    }),
  ];
}

const plate: PlateSource = {
  id: 9,
  title: 'What 1% can detect',
  body: [
    'A small rollout with no errors proves only as much as the number of requests it has handled. If a fault strikes each request independently with probability p, the chance of meeting it at least once in n requests is 1 − (1 − p)ⁿ. Reaching 95% takes about 3 ÷ p requests.',
    'A service with 500,000 requests a day, for instance, sends 5,000 through a 1% rollout. One day will almost certainly reveal a fault that hits one request in 1,000, but has only a 39% chance with one in 10,000. Being 95% sure of meeting that rarer fault takes six days, yet at full rollout it would cause 50 failures daily. Meeting a fault is also easier than noticing it: a single error must stand out from the usual noise.',
  ].join('\n\n'),
  checks: [
    'Count the requests that reached the new code, not the hours elapsed.',
    'After a clean run, divide 3 by that count for a 95% upper bound on the fault rate.',
    'Alert on any error type that only the new path produces.',
  ],
  altText:
    'Three curves show the chance of meeting a fault against request count; at 5,000 requests it is 99, 39 and 5 per cent for faults of one in 1,000, 10,000 and 100,000.',
  drawDiagram,
};

export default plate;
