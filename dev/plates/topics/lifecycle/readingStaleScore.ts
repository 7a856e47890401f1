import {
  FULL_WEIGHT_AGE_DAYS,
  STALE_BAND_RANGES,
  STALE_SCORE_WEIGHTS,
} from '../../../../src/domain/staleScore';
import type { StaleBand, StaleScorePart } from '../../../../src/domain/staleScore';
import { drawBox, drawPath, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const EXAMPLE_AGE_DAYS = 219;
const BAR_X = 122;
const WIDTH_PER_POINT = 2.22;
const FIRST_ROW_Y = 42;
const ROW_HEIGHT = 22;
const TOTAL_Y = 182;
const BANDS_Y = 198;

/** `share` is the fraction of the part's weight that the example flag incurs. */
const EXAMPLE_PARTS: { part: StaleScorePart; label: string; share: number }[] = [
  {
    part: 'age',
    label: `${EXAMPLE_AGE_DAYS} days old`,
    share: EXAMPLE_AGE_DAYS / FULL_WEIGHT_AGE_DAYS,
  },
  { part: 'expired', label: 'expired', share: 1 },
  { part: 'extremeRollout', label: 'at 0% or 100%', share: 1 },
  { part: 'undecided', label: 'undecided', share: 1 },
  { part: 'untested', label: 'path untested', share: 1 },
  { part: 'unowned', label: 'no owner', share: 0 },
];
const BANDS: { band: StaleBand; label: string; color: ColorName }[] = [
  { band: 'low', label: 'Low', color: 'safe' },
  { band: 'watch', label: 'Watch', color: 'subject' },
  { band: 'stale', label: 'Stale', color: 'failure' },
];

type ExamplePart = (typeof EXAMPLE_PARTS)[number];

function getScoreX(score: number): number {
  return BAR_X + score * WIDTH_PER_POINT;
}

function sumPoints(parts: ExamplePart[]): number {
  return parts.reduce(
    (total, { part, share }) => total + Math.round(share * STALE_SCORE_WEIGHTS[part]),
    0,
  );
}

function drawPart(examplePart: ExamplePart, index: number): Shape[] {
  const weight = STALE_SCORE_WEIGHTS[examplePart.part];
  const points = sumPoints([examplePart]);
  const x = getScoreX(sumPoints(EXAMPLE_PARTS.slice(0, index)));
  const y = FIRST_ROW_Y + index * ROW_HEIGHT;
  const color = points > 0 ? 'line' : 'muted';
  const weightBounds = { x, y: y - 7, width: weight * WIDTH_PER_POINT, height: 14 };
  const rowShapes = [
    drawText(examplePart.label, [14, y], { color }),
    drawRectangle(weightBounds, { stroke: color, strokeWidth: 1, cornerRadius: 2 }),
    drawText(`${points}/${weight}`, [x + weightBounds.width + 6, y], { color }),
  ];
  if (points === 0) return rowShapes;
  const width = points * WIDTH_PER_POINT;
  return [
    drawPath(`M ${x} ${y + 7} V ${TOTAL_Y - 10}`, {
      stroke: 'muted',
      strokeWidth: 0.75,
      isDashed: true,
    }),
    ...rowShapes,
    drawRectangle({ ...weightBounds, width }, { fill: 'line', cornerRadius: 2 }),
    drawBox(
      String(points),
      { x, y: TOTAL_Y - 10, width: width - 1.5, height: 20 },
      { fill: 'line', cornerRadius: 2 },
    ),
  ];
}

function drawBand({ band, label, color }: (typeof BANDS)[number]): Shape[] {
  const { minScore, maxScore } = STALE_BAND_RANGES[band];
  const x = getScoreX(minScore);
  const width = getScoreX(Math.min(maxScore + 1, STALE_BAND_RANGES.stale.maxScore)) - x - 1.5;
  return [
    drawBox(
      label,
      { x, y: BANDS_Y, width, height: 17 },
      { fill: color, cornerRadius: 2, isBold: true },
    ),
    drawText(`${minScore}–${maxScore}`, [x + width / 2, BANDS_Y + 27], { anchor: 'middle', color }),
  ];
}

function drawDiagram(): Shape[] {
  const score = sumPoints(EXAMPLE_PARTS);
  return [
    drawText('example flag', [14, 19], { isBold: true }),
    drawText('points / most possible', [344, 19], { anchor: 'end', color: 'muted' }),
    ...EXAMPLE_PARTS.flatMap(drawPart),
    drawText('score', [14, TOTAL_Y], { isBold: true }),
    drawText(`= ${score}`, [getScoreX(score) + 6, TOTAL_Y], {
      color: 'failure',
      isBold: true,
      fontSize: 15,
    }),
    drawText('band', [14, BANDS_Y + 9], { isBold: true }),
    ...BANDS.flatMap(drawBand),
  ];
}

const plate: PlateSource = {
  id: 92,
  title: 'Reading the stale score',
  body: [
    'The score adds six signs of neglect. Age contributes up to 40 points, spread evenly over the first 365 days. The rest are all or nothing: 20 for a passed expiry date, 15 for a rollout of 0% or 100%, 10 for an undecided permanent state, 10 unless both paths have passing tests, and 5 for no owner. Below 40 is Low, 40 to 69 is Watch, and 70 upwards is Stale. Removed flags score 0.',
    'The flag charted here is 219 days old, worth 24 points, and incurs everything else except the owner penalty, making 79. Its parts are a to-do list: deciding the permanent state and getting both tests to pass would bring it to 59. Use the number to choose what to look at first. It knows nothing of traffic or consequences, so a forgotten banner can outrank a dangerous payment change made yesterday.',
  ].join('\n\n'),
  checks: [
    'Compare the creation date with the flag’s first appearance in the code.',
    'Confirm that tests recorded as passing ran in a recent build.',
    'Rank flags with similar scores by the harm that a wrong value would do.',
  ],
  altText:
    'Six parts stack into one bar: 24 for age, 20 for expiry, 15 for rollout, 10 for indecision, 10 for tests and 0 for ownership, reaching 79 in the Stale band.',
  drawDiagram,
};

export default plate;
