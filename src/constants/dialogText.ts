import { formatCount, formatList, formatNumber } from '../utils/format';
import { COMMON_TEXT } from './commonText';

const MAX_NAMED_FLAGS = 10;

export function describeDependents(keys: string[]): string {
  return `${formatList(keys, MAX_NAMED_FLAGS)} still ${keys.length === 1 ? 'requires' : 'require'} this flag.`;
}

export const DELETE_FLAG_TEXT = {
  title: 'Delete this flag?',
  consequence: `Its links and test notes go with it. Its decisions stay in the log, labelled “${COMMON_TEXT.deletedFlag}”. This can’t be undone.`,
  confirm: 'Delete flag',
  failed: 'Couldn’t delete the flag. Nothing was changed.',
  formatDeleted: (key: string): string => `Deleted ${key}`,
} as const;

export const FLAG_PICKER_TEXT = {
  searchPlaceholder: 'Search key, name or owner',
  chooseFlags: 'Choose flags',
  clear: 'Clear',
  noMatch: 'No flag matches this search.',
  noFlags: 'There is no flag to choose.',
} as const;

export const FILTER_TEXT = {
  title: 'Filter flags',
  facets: 'Filter by',
  facetLabels: { states: 'State', owners: 'Owner', tags: 'Tag' },
  searchPlaceholders: { owners: 'Search owners', tags: 'Search tags' },
  noValues: 'Nothing to choose from.',
  clearAll: 'Clear all',
  formatApply: (flagCount: number): string => `Show ${formatCount(flagCount, 'flag')}`,
  formatFacetTab: (label: string, selectedCount: number): string =>
    selectedCount > 0 ? `${label} · ${formatNumber(selectedCount)}` : label,
  formatValue: (label: string, flagCount: number): string =>
    `${label}, ${formatCount(flagCount, 'flag')}`,
  formatRemoveChip: (label: string): string => `Remove filter ${label}`,
} as const;
