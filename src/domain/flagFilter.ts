import { isInSegment } from './flagSegments';
import type { FlagSegment } from './flagSegments';
import type { Flag, Lifecycle } from './records';
import type { ScoredFlag } from './scoredFlag';

/** A flag must match every facet that is set, and any one value within a facet. */
export interface FlagFilter {
  searchText: string;
  segment: FlagSegment | null;
  states: Lifecycle[];
  /** Matched in any case. The empty string matches flags with no owner. */
  owners: string[];
  /** Matched in any case. */
  tags: string[];
}

export const FLAG_FACETS = ['states', 'owners', 'tags'] as const;
export type FlagFacet = (typeof FLAG_FACETS)[number];

export interface FacetCount {
  /** The first spelling in use. */
  value: string;
  flagCount: number;
}

export const EMPTY_FLAG_FILTER: FlagFilter = {
  searchText: '',
  segment: null,
  states: [],
  owners: [],
  tags: [],
};

/** Returns whether anything but the search text is set. */
export function hasFilterConditions({ segment, states, owners, tags }: FlagFilter): boolean {
  return segment !== null || states.length + owners.length + tags.length > 0;
}

export function searchFlags(scoredFlags: ScoredFlag[], searchText: string): ScoredFlag[] {
  const query = searchText.trim().toLowerCase();
  if (query === '') return scoredFlags;
  return scoredFlags.filter(
    ({ flag }) =>
      flag.key.includes(query) ||
      flag.name.toLowerCase().includes(query) ||
      flag.ownerName.toLowerCase().includes(query),
  );
}

function getFacetValues(flag: Flag, facet: FlagFacet): string[] {
  if (facet === 'tags') return flag.tags;
  return facet === 'owners' ? [flag.ownerName] : [flag.lifecycle];
}

export function filterFlags(scoredFlags: ScoredFlag[], filter: FlagFilter): ScoredFlag[] {
  const { segment } = filter;
  let matches = searchFlags(scoredFlags, filter.searchText);
  if (segment !== null) matches = matches.filter((scoredFlag) => isInSegment(scoredFlag, segment));
  for (const facet of FLAG_FACETS) {
    const acceptedValues = new Set(filter[facet].map((value) => value.toLowerCase()));
    if (acceptedValues.size === 0) continue;
    matches = matches.filter(({ flag }) =>
      getFacetValues(flag, facet).some((value) => acceptedValues.has(value.toLowerCase())),
    );
  }
  return matches;
}

/** Counts the flags with each value of `facet`, ignoring case, most used first. */
export function countFacetValues(scoredFlags: ScoredFlag[], facet: FlagFacet): FacetCount[] {
  const countsByLowerCase = new Map<string, FacetCount>();
  for (const { flag } of scoredFlags) {
    for (const value of getFacetValues(flag, facet)) {
      const lowerCaseValue = value.toLowerCase();
      const facetCount = countsByLowerCase.get(lowerCaseValue);
      if (facetCount) facetCount.flagCount += 1;
      else countsByLowerCase.set(lowerCaseValue, { value, flagCount: 1 });
    }
  }
  return Array.from(countsByLowerCase.values()).sort(
    (first, second) => second.flagCount - first.flagCount || (first.value < second.value ? -1 : 1),
  );
}

export function hasFacetValue(filter: FlagFilter, facet: FlagFacet, value: string): boolean {
  return filter[facet].some((other) => other.toLowerCase() === value.toLowerCase());
}

/** Adds `value` to `facet`, or removes it if it is there in any case. */
export function toggleFacetValue(filter: FlagFilter, facet: FlagFacet, value: string): FlagFilter {
  const values: string[] = filter[facet];
  const otherValues = values.filter((other) => other.toLowerCase() !== value.toLowerCase());
  return {
    ...filter,
    [facet]: otherValues.length < values.length ? otherValues : [...values, value],
  };
}
