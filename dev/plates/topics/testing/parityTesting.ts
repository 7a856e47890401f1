import {
  drawArrow,
  drawBox,
  drawCheckMark,
  drawCircle,
  drawCrossMark,
  drawLine,
  drawText,
} from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, projectPoint } from '../../plot';
import type { AxisTick, Plot } from '../../plot';

const BASE_CHARGE = 3;
const CHARGE_PER_KILOGRAM = 1.5;
const CHARGE_CAP = 30;
const PARCEL_KILOGRAMS = [1, 2, 3.5, 5, 6, 7.5, 9, 10, 12, 13, 14.5, 16, 17.5, 20, 22, 24];
const PLOT: Plot = {
  bounds: { x: 170, y: 30, width: 168, height: 168 },
  xRange: [0, 40],
  yRange: [0, 40],
};
const TICKS: AxisTick[] = [
  [0, '0'],
  [20, '20'],
  [40, '40'],
];

function getNewCharge(kilograms: number): number {
  return BASE_CHARGE + CHARGE_PER_KILOGRAM * kilograms;
}

function getOldCharge(kilograms: number): number {
  return Math.min(getNewCharge(kilograms), CHARGE_CAP);
}

function drawHarness(): Shape[] {
  return [
    drawBox(`${PARCEL_KILOGRAMS.length} parcels`, { x: 26, y: 22, width: 88, height: 26 }),
    drawArrow([
      [70, 48],
      [70, 62],
      [40, 62],
      [40, 82],
    ]),
    drawArrow([
      [70, 62],
      [100, 62],
      [100, 82],
    ]),
    drawBox('old', { x: 16, y: 85, width: 48, height: 32 }, { fill: 'line', isBold: true }),
    drawBox('new', { x: 76, y: 85, width: 48, height: 32 }, { fill: 'subject', isBold: true }),
    drawArrow([
      [40, 117],
      [40, 134],
      [55, 147],
    ]),
    drawArrow(
      [
        [100, 117],
        [100, 134],
        [85, 147],
      ],
      { stroke: 'subject' },
    ),
    drawCircle([70, 160], 17, { fill: 'panel', stroke: 'line' }),
    drawText('=', [70, 160], { anchor: 'middle', fontSize: 20 }),
  ];
}

function drawDiagram(): Shape[] {
  const results = PARCEL_KILOGRAMS.map((kilograms) => ({
    center: projectPoint(PLOT, getOldCharge(kilograms), getNewCharge(kilograms)),
    isMatch: getOldCharge(kilograms) === getNewCharge(kilograms),
  }));
  const matchCount = results.filter(({ isMatch }) => isMatch).length;
  return [
    ...drawHarness(),
    drawCheckMark([36, 198]),
    drawText(`${matchCount} agree`, [48, 198], { color: 'safe' }),
    drawCrossMark([36, 218]),
    drawText(`${results.length - matchCount} differ`, [48, 218], { color: 'failure' }),
    drawAxes(PLOT, TICKS, TICKS),
    drawLine([projectPoint(PLOT, 0, 0), projectPoint(PLOT, 40, 40)], {
      stroke: 'muted',
      strokeWidth: 1,
      isDashed: true,
    }),
    ...results.map(({ center, isMatch }) =>
      isMatch ? drawCircle(center, 3.25, { fill: 'safe' }) : drawCrossMark(center),
    ),
    drawText('new, £', [150, 16], { color: 'subject' }),
    drawText('old, £', [254, 225], { anchor: 'middle' }),
    drawText(`new path has\nno £${CHARGE_CAP} cap`, [282, 46], { anchor: 'end', color: 'failure' }),
    drawText('same answer', [246, 146], { color: 'safe' }),
  ];
}

const plate: PlateSource = {
  id: 39,
  title: 'Parity testing: compare both answers',
  body: [
    'When a flag guards a rewrite that should change nothing, the old code is the most complete specification you have. Feed the same inputs to both paths and compare their answers. Fix the clock and random seed, sort anything unordered, and stub out side effects so that nothing is sent or charged twice.',
    'Plotting one result against the other turns mismatches into shapes. Here, sixteen made-up parcels are priced at £3 plus £1.50 a kilogram. Thirteen land on the diagonal, but the three over 18 kg rise straight above it, revealing a £30 cap that the rewrite omitted. A sample of light parcels would have agreed perfectly, so the spread of inputs counts for more than their number. Explain every difference before accepting it; sometimes the old path is the one in error.',
  ].join('\n\n'),
  checks: [
    'Replay anonymised production inputs, including the largest and rarest.',
    'Compare thrown errors as well as returned values.',
    'Review which fields the comparison ignores, and why.',
  ],
  altText:
    'Sixteen parcels pass through old and new pricing code; on a scatter plot thirteen results lie on the diagonal and three rise above it where a £30 cap is missing.',
  drawDiagram,
};

export default plate;
