import { MAX_COMPARED_FLAGS, MIN_COMPARED_FLAGS } from '../domain/comparisonLimits';
import { needsAttention } from '../domain/flagComparison';
import type { ComparedFlag, ComparisonColumn, ComparisonSort } from '../domain/flagComparison';
import { getStaleBand } from '../domain/staleScore';
import { formatCount, formatNumber } from '../utils/format';
import { describeOwner, describeScorePart } from './flagDescriptions';
import { CLEANUP_STATE_LABELS, SEGMENT_LABELS, STALE_BAND_LABELS } from './labels';

const FLAG_RANGE = `${MIN_COMPARED_FLAGS} to ${MAX_COMPARED_FLAGS} flags`;

export const COMPARISON_COLUMN_LABELS: Record<ComparisonColumn, string> = {
  score: 'Score',
  rollout: 'Rollout',
  age: 'Age',
  links: 'Links',
  tests: 'Tests',
  owner: 'Owner',
  cleanup: 'Cleanup',
};

export const ATTENTION_REASONS: Record<ComparisonColumn, string> = {
  score: 'in the Stale band',
  rollout: 'finished, with no permanent state decided',
  age: `${SEGMENT_LABELS.age_180_plus}, and not kept on purpose`,
  links: 'a flag it requires is off, or a conflicting one is on',
  tests: 'a code path has no passing test',
  owner: 'nobody answers for it',
  cleanup: 'waiting to be taken out of the code',
};

export const COMPARE_TEXT = {
  title: 'Compare',
  edit: 'Edit',
  editLabel: 'Add or drop flags',
  chooseFlags: 'Choose flags',
  compareMostStale: 'Compare the most stale',
  makePacket: 'Make a packet from these',
  legendTitle: 'Needs attention',
  noFlagsTitle: 'Nothing to compare yet',
  noFlagsMessage: `Add ${MIN_COMPARED_FLAGS} or more flags to see their rollout, age, tests and cleanup side by side.`,
  oneFlagTitle: 'Add one more flag',
  oneFlagMessage: `Your register has only one flag, and a comparison takes ${FLAG_RANGE}.`,
  noSelectionTitle: 'Choose flags to compare',
  noSelectionMessage: `Pick ${FLAG_RANGE} to see their score, rollout, age, links, tests, owner and cleanup side by side.`,
  oneSelectedTitle: 'Choose one more flag',
  tooManyTitle: 'Too many flags to compare',
  formatOneSelected: (key: string): string =>
    `Only ${key} is selected, and a comparison takes ${FLAG_RANGE}.`,
  formatTooMany: (flagCount: number): string =>
    `${formatCount(flagCount, 'flag')} are selected, and a comparison takes ${FLAG_RANGE}.`,
  formatKeepMostStale: (flagCount: number): string => `Keep the ${flagCount} most stale`,
  formatPickedCount: (flagCount: number): string =>
    `${formatNumber(flagCount)} of ${MAX_COMPARED_FLAGS} selected`,
  formatHint: (flagCount: number, hasHiddenColumns: boolean): string =>
    `${formatCount(flagCount, 'flag')} · ${hasHiddenColumns ? 'swipe sideways for more columns' : 'tap a heading to sort'}`,
  formatDropFlag: (key: string): string => `Drop ${key} from the comparison`,
  formatSortHeader: (column: ComparisonColumn, sort: ComparisonSort): string =>
    column === sort.column
      ? `${COMPARISON_COLUMN_LABELS[column]}, sorted ${sort.direction}`
      : `Sort by ${COMPARISON_COLUMN_LABELS[column]}`,
} as const;

/** The short text that a cell shows. */
export function formatCellValue(comparedFlag: ComparedFlag, column: ComparisonColumn): string {
  switch (column) {
    case 'score':
      return `${comparedFlag.score}, ${STALE_BAND_LABELS[getStaleBand(comparedFlag.score)]}`;
    case 'rollout':
      return `${comparedFlag.flag.rolloutPercent}%`;
    case 'age':
      return `${formatNumber(comparedFlag.ageDays)} d`;
    case 'links':
      return formatNumber(comparedFlag.dependencyCount);
    case 'tests':
      return `${comparedFlag.passingPathCount} of 2`;
    case 'owner':
      return describeOwner(comparedFlag.flag);
    case 'cleanup':
      return CLEANUP_STATE_LABELS[comparedFlag.cleanupState];
  }
}

function describeCellValue(comparedFlag: ComparedFlag, column: ComparisonColumn): string {
  if (column === 'age') return formatCount(comparedFlag.ageDays, 'day');
  if (column === 'tests') return describeScorePart('untested', comparedFlag);
  return formatCellValue(comparedFlag, column);
}

/** What a screen reader says for a cell: "checkout.v2, Age: 89 days" */
export function describeCell(comparedFlag: ComparedFlag, column: ComparisonColumn): string {
  const value = describeCellValue(comparedFlag, column);
  const description = `${comparedFlag.flag.key}, ${COMPARISON_COLUMN_LABELS[column]}: ${value}`;
  return needsAttention(comparedFlag, column)
    ? `${description}. ${COMPARE_TEXT.legendTitle}: ${ATTENTION_REASONS[column]}`
    : description;
}
