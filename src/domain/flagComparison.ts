import { CLEANUP_STATES } from './cleanupState';
import type { CleanupState } from './cleanupState';
import { getAgeBucket } from './flagSegments';
import { isActiveFlag } from './lifecycle';
import type { ScoredFlag } from './scoredFlag';
import { calculateStaleScoreParts, getStaleBand } from './staleScore';

export const COMPARISON_COLUMNS = [
  'score',
  'rollout',
  'age',
  'links',
  'tests',
  'owner',
  'cleanup',
] as const;
export type ComparisonColumn = (typeof COMPARISON_COLUMNS)[number];

export interface ComparedFlag extends ScoredFlag {
  dependencyCount: number;
  hasDependencyWarning: boolean;
  cleanupState: CleanupState;
}

export interface ComparisonSort {
  column: ComparisonColumn;
  direction: 'ascending' | 'descending';
}

export const DEFAULT_COMPARISON_SORT: ComparisonSort = { column: 'score', direction: 'descending' };

/** In these columns the lowest value is the one to look at, so their first sort is ascending. */
const ASCENDING_COLUMNS: ComparisonColumn[] = ['tests', 'owner', 'cleanup'];

const COMPARATORS: Record<ComparisonColumn, (first: ComparedFlag, second: ComparedFlag) => number> =
  {
    score: (first, second) => first.score - second.score || first.ageDays - second.ageDays,
    rollout: (first, second) => first.flag.rolloutPercent - second.flag.rolloutPercent,
    age: (first, second) => first.ageDays - second.ageDays,
    links: (first, second) => first.dependencyCount - second.dependencyCount,
    tests: (first, second) => first.passingPathCount - second.passingPathCount,
    owner: (first, second) => first.flag.ownerName.localeCompare(second.flag.ownerName),
    cleanup: (first, second) =>
      CLEANUP_STATES.indexOf(first.cleanupState) - CLEANUP_STATES.indexOf(second.cleanupState),
  };

/** Returns the sort after the header of `column` is pressed. A second press reverses it. */
export function toggleComparisonSort(
  sort: ComparisonSort,
  column: ComparisonColumn,
): ComparisonSort {
  const isAscending =
    column === sort.column ? sort.direction === 'descending' : ASCENDING_COLUMNS.includes(column);
  return { column, direction: isAscending ? 'ascending' : 'descending' };
}

/** Equal values are in key order in both directions. Returns a new array. */
export function sortComparedFlags(
  comparedFlags: ComparedFlag[],
  { column, direction }: ComparisonSort,
): ComparedFlag[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return comparedFlags
    .slice()
    .sort(
      (first, second) =>
        sign * COMPARATORS[column](first, second) || (first.flag.key < second.flag.key ? -1 : 1),
    );
}

/** Returns whether the flag's value in `column` calls for action. A removed flag needs none. */
export function needsAttention(comparedFlag: ComparedFlag, column: ComparisonColumn): boolean {
  const { flag, cleanupState } = comparedFlag;
  if (!isActiveFlag(flag)) return false;
  switch (column) {
    case 'score':
      return getStaleBand(comparedFlag.score) === 'stale';
    case 'rollout':
      return flag.lifecycle === 'fully_on' || flag.lifecycle === 'fully_off';
    case 'age':
      return getAgeBucket(comparedFlag.ageDays) === 'age_180_plus' && cleanupState !== 'kept';
    case 'links':
      return comparedFlag.hasDependencyWarning;
    case 'tests':
      return calculateStaleScoreParts(comparedFlag).untested > 0;
    case 'owner':
      return calculateStaleScoreParts(comparedFlag).unowned > 0;
    case 'cleanup':
      return cleanupState === 'pending';
  }
}
