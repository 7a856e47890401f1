import { toggleFacetValue } from '../domain/flagFilter';
import type { FlagFacet, FlagFilter } from '../domain/flagFilter';
import { COMMON_TEXT } from './commonText';
import { LIFECYCLE_LABELS, SEGMENT_LABELS } from './labels';

interface FilterCondition {
  label: string;
  /** The filter without this condition. */
  remainder: FlagFilter;
}

/** Words each condition of `filter` but the search text. */
export function listFilterConditions(filter: FlagFilter): FilterCondition[] {
  const { segment, states, owners, tags } = filter;
  const toCondition = (facet: FlagFacet, value: string, label: string): FilterCondition => ({
    label,
    remainder: toggleFacetValue(filter, facet, value),
  });
  return [
    ...(segment
      ? [{ label: SEGMENT_LABELS[segment], remainder: { ...filter, segment: null } }]
      : []),
    ...states.map((state) => toCondition('states', state, LIFECYCLE_LABELS[state])),
    ...owners.map((owner) =>
      toCondition('owners', owner, owner ? `Owner: ${owner}` : COMMON_TEXT.noOwner),
    ),
    ...tags.map((tag) => toCondition('tags', tag, `Tag: ${tag}`)),
  ];
}
