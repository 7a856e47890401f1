import { MAX_COMPARED_FLAGS, MIN_COMPARED_FLAGS } from '../domain/comparisonLimits';
import type { FlagSortOrder } from '../domain/flagSort';
import { formatCount, formatNumber } from '../utils/format';

export const SORT_ORDER_TEXT: Record<FlagSortOrder, { title: string; description: string }> = {
  score: { title: 'Score', description: 'Most stale first' },
  age: { title: 'Age', description: 'Oldest first' },
  expiry: { title: 'Expiry', description: 'Earliest first' },
  key: { title: 'Key', description: 'A to Z' },
};

export const FLAG_LIST_TEXT = {
  title: 'Flags',
  filter: 'Filter',
  activeFilter: 'Filter, active',
  sortTitle: 'Sort by',
  select: 'Select',
  delete: 'Delete',
  packetFromList: 'Make a packet of these flags',
  compare: 'Compare',
  packet: 'Packet',
  noMatchTitle: 'No flags match',
  noMatchMessage: 'Try a shorter search or fewer filters.',
  clearFilters: 'Clear filters',
  clearSearchAndFilters: 'Clear search and filters',
  formatSortChip: (order: FlagSortOrder): string => `Sort by ${SORT_ORDER_TEXT[order].title}`,
  formatSelectedCount: (flagCount: number): string => `${formatNumber(flagCount)} selected`,
  formatMatchCount: (matchCount: number, totalCount: number): string =>
    matchCount === totalCount
      ? formatCount(totalCount, 'flag')
      : `${formatNumber(matchCount)} of ${formatCount(totalCount, 'flag')}`,
  formatCompareLimit: (flagCount: number): string =>
    flagCount < MIN_COMPARED_FLAGS
      ? `Select at least ${MIN_COMPARED_FLAGS} flags to compare.`
      : `Compare takes at most ${MAX_COMPARED_FLAGS} flags.`,
} as const;
