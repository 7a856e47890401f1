import type { ScoredFlag } from './scoredFlag';

export const FLAG_SORT_ORDERS = ['score', 'age', 'expiry', 'key'] as const;
export type FlagSortOrder = (typeof FLAG_SORT_ORDERS)[number];

type FlagComparator = (first: ScoredFlag, second: ScoredFlag) => number;

/** Sorts after every real expiry date. */
const NO_EXPIRY_DAYS = Number.MAX_SAFE_INTEGER;

function compareByKey(first: ScoredFlag, second: ScoredFlag): number {
  return first.flag.key < second.flag.key ? -1 : 1;
}

function getExpiryRank({ flag, daysUntilExpiry }: ScoredFlag): number {
  return daysUntilExpiry === null || flag.lifecycle === 'removed'
    ? NO_EXPIRY_DAYS
    : daysUntilExpiry;
}

const COMPARATORS: Record<FlagSortOrder, FlagComparator> = {
  score: (first, second) =>
    second.score - first.score || second.ageDays - first.ageDays || compareByKey(first, second),
  age: (first, second) => second.ageDays - first.ageDays || compareByKey(first, second),
  expiry: (first, second) =>
    getExpiryRank(first) - getExpiryRank(second) || compareByKey(first, second),
  key: compareByKey,
};

/** Highest score, oldest, soonest expiry or lowest key first. Returns a new array. */
export function sortFlags(scoredFlags: ScoredFlag[], order: FlagSortOrder): ScoredFlag[] {
  return scoredFlags.slice().sort(COMPARATORS[order]);
}
