import {
  FULL_WEIGHT_AGE_DAYS,
  STALE_BAND_RANGES,
  STALE_SCORE_WEIGHTS,
} from '../../../../src/domain/staleScore';
import type { StaleBand } from '../../../../src/domain/staleScore';
import { drawCircle, drawLine, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { drawAxes, projectPoint } from '../../plot';
import type { AxisTick, Plot } from '../../plot';

const FULL_ROLLOUT_DAY = 30;
const EXPIRY_DAY = 90;
const REMOVAL_DAY = 75;
const LAST_DAY = 420;
const MAX_SCORE = STALE_BAND_RANGES.stale.maxScore;
const PLOT: Plot = {
  bounds: { x: 38, y: 18, width: 306, height: 190 },
  xRange: [0, LAST_DAY],
  yRange: [0, MAX_SCORE],
};
const BANDS: { band: StaleBand; label: string; color: ColorName }[] = [
  { band: 'low', label: 'Low', color: 'safe' },
  { band: 'watch', label: 'Watch', color: 'subject' },
  { band: 'stale', label: 'Stale', color: 'failure' },
];

/** The unrounded score of an owned, tested, decided and unexpired flag at `ageDays`. */
function calculateMaintainedScore(ageDays: number): number {
  const { age, extremeRollout } = STALE_SCORE_WEIGHTS;
  const agePoints = Math.min(ageDays / FULL_WEIGHT_AGE_DAYS, 1) * age;
  return agePoints + (ageDays >= FULL_ROLLOUT_DAY ? extremeRollout : 0);
}

/** The unrounded score of the same flag left undecided, untested and past its expiry. */
function calculateNeglectedScore(ageDays: number): number {
  const { undecided, untested, expired } = STALE_SCORE_WEIGHTS;
  return (
    calculateMaintainedScore(ageDays) + undecided + untested + (ageDays > EXPIRY_DAY ? expired : 0)
  );
}

function sampleDailyScores(calculateScore: (ageDays: number) => number, lastDay: number): Point[] {
  return Array.from({ length: lastDay + 1 }, (_, day) =>
    projectPoint(PLOT, day, calculateScore(day)),
  );
}

function drawBand({ band, label, color }: (typeof BANDS)[number]): Shape[] {
  const { minScore, maxScore } = STALE_BAND_RANGES[band];
  const [x, top] = projectPoint(PLOT, 0, Math.min(maxScore + 1, MAX_SCORE));
  const [right, bottom] = projectPoint(PLOT, LAST_DAY, minScore);
  return [
    drawRectangle(
      { x, y: top, width: right - x, height: bottom - top },
      { fill: color, fillOpacity: 0.13, cornerRadius: 0 },
    ),
    drawLine(
      [
        [x, bottom],
        [right, bottom],
      ],
      { stroke: color, strokeWidth: 0.75 },
    ),
    drawText(label, [right - 6, bottom - 11], { anchor: 'end', color, isBold: true }),
  ];
}

function drawDiagram(): Shape[] {
  const createAxisTick = (value: number): AxisTick => [value, String(value)];
  const removalPoint = projectPoint(PLOT, REMOVAL_DAY, 0);
  const finalScore = calculateNeglectedScore(LAST_DAY);
  return [
    ...BANDS.flatMap(drawBand),
    drawAxes(
      PLOT,
      [0, FULL_ROLLOUT_DAY, EXPIRY_DAY, FULL_WEIGHT_AGE_DAYS].map(createAxisTick),
      [...BANDS.map(({ band }) => STALE_BAND_RANGES[band].minScore), MAX_SCORE].map(createAxisTick),
    ),
    drawText('age in days', [204, 220], { anchor: 'middle', color: 'muted' }),
    drawLine(sampleDailyScores(calculateNeglectedScore, LAST_DAY), { strokeWidth: 2.5 }),
    drawLine([...sampleDailyScores(calculateMaintainedScore, REMOVAL_DAY), removalPoint], {
      stroke: 'safe',
      strokeWidth: 2.5,
    }),
    drawCircle(removalPoint, 4, { fill: 'safe' }),
    drawText(`looked after:\nremoved on day ${REMOVAL_DAY}`, [102, 190], { color: 'safe' }),
    drawText(`+${STALE_SCORE_WEIGHTS.extremeRollout} at 100%`, [68, 148]),
    drawText(`+${STALE_SCORE_WEIGHTS.expired} once expired`, [112, 106]),
    drawText('left alone', [122, 44], { isBold: true }),
    drawCircle(projectPoint(PLOT, FULL_WEIGHT_AGE_DAYS, finalScore), 4, { fill: 'line' }),
    drawText(`max ${finalScore}`, [338, 42], { anchor: 'end' }),
  ];
}

const plate: PlateSource = {
  id: 93,
  title: 'Score over time',
  body: [
    'An untouched flag gains about one point every nine days, but most of its early movement comes in jumps. The upper line belongs to one with an owner, no passing tests and an undecided permanent state. It starts its ramp at 20 points and gains 15 on day 30 by reaching 100%: finishing a rollout raises the score, because the flag has stopped choosing anything. It drifts into Watch on day 42.',
    'With a 90-day expiry, it scores 45 on the last valid day and 65 the morning after. Stale arrives on day 133, and the climb ends at 95 after a year. The same flag, tested and decided from the outset, peaks at 23 before its removal on day 75. Since the score is recalculated whenever it is shown, a quiet register can worsen over a weekend, and flags imported with one expiry date will all jump together.',
  ].join('\n\n'),
  checks: [
    'Look for flags scoring 50 or more that expire soon, as expiry will make them Stale.',
    'When a score drops, look for the deployed change that earned it.',
    'Confirm that a flag scoring 0 as Removed is no longer evaluated.',
  ],
  altText:
    'A neglected flag’s score climbs through Low, Watch and Stale with steps at full rollout and expiry, levelling at 95, while a maintained flag stays Low and drops to 0 on removal.',
  drawDiagram,
};

export default plate;
