import type { Flag } from './records';

export const STALE_SCORE_WEIGHTS = {
  age: 40,
  expired: 20,
  extremeRollout: 15,
  undecided: 10,
  untested: 10,
  unowned: 5,
} as const;

export type StaleScorePart = keyof typeof STALE_SCORE_WEIGHTS;
export type StaleScoreParts = Record<StaleScorePart, number>;
export const STALE_SCORE_PARTS = Object.keys(STALE_SCORE_WEIGHTS) as StaleScorePart[];

/** The age at which the age part reaches its full weight. */
export const FULL_WEIGHT_AGE_DAYS = 365;

export const STALE_BAND_RANGES = {
  low: { minScore: 0, maxScore: 39 },
  watch: { minScore: 40, maxScore: 69 },
  stale: { minScore: 70, maxScore: 100 },
} as const;

export type StaleBand = keyof typeof STALE_BAND_RANGES;

export interface StaleScoreInput {
  flag: Flag;
  ageDays: number;
  isExpired: boolean;
  passingPathCount: number;
}

const REMOVED_FLAG_PARTS: StaleScoreParts = {
  age: 0,
  expired: 0,
  extremeRollout: 0,
  undecided: 0,
  untested: 0,
  unowned: 0,
};

/** Only the age part is fractional, so rounding it equals rounding the sum. */
export function calculateStaleScoreParts(input: StaleScoreInput): StaleScoreParts {
  const { flag, ageDays, isExpired, passingPathCount } = input;
  if (flag.lifecycle === 'removed') return REMOVED_FLAG_PARTS;
  const weights = STALE_SCORE_WEIGHTS;
  return {
    age:
      ageDays < FULL_WEIGHT_AGE_DAYS
        ? Math.round((ageDays / FULL_WEIGHT_AGE_DAYS) * weights.age)
        : weights.age,
    expired: isExpired ? weights.expired : 0,
    extremeRollout: flag.currentValue === 'partial' ? 0 : weights.extremeRollout,
    undecided: flag.permanentState === 'undecided' ? weights.undecided : 0,
    untested: passingPathCount < 2 ? weights.untested : 0,
    unowned: flag.ownerName === '' ? weights.unowned : 0,
  };
}

/** The weights add up to 100, so the score needs no separate cap. */
export function calculateStaleScore(input: StaleScoreInput): number {
  const { age, expired, extremeRollout, undecided, untested, unowned } =
    calculateStaleScoreParts(input);
  return age + expired + extremeRollout + undecided + untested + unowned;
}

export function getStaleBand(score: number): StaleBand {
  if (score >= STALE_BAND_RANGES.stale.minScore) return 'stale';
  return score >= STALE_BAND_RANGES.watch.minScore ? 'watch' : 'low';
}
