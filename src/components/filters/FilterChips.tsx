import type { ReactNode } from 'react';

import { FILTER_TEXT } from '../../constants/dialogText';
import { LIFECYCLE_LABELS, SEGMENT_LABELS } from '../../constants/labels';
import { toggleFacetValue } from '../../domain/flagFilter';
import type { FlagFilter } from '../../domain/flagFilter';
import { ChoiceChip } from '../common/ChoiceChip';

interface FilterChipsProps {
  filter: FlagFilter;
  onChange: (filter: FlagFilter) => void;
}

/** One removable chip for each condition of `filter` but the search text. Put them in a row. */
export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  const { segment, states, owners, tags } = filter;
  const conditions = [
    ...(segment
      ? [{ label: SEGMENT_LABELS[segment], remainder: { ...filter, segment: null } }]
      : []),
    ...states.map((state) => ({
      label: LIFECYCLE_LABELS[state],
      remainder: toggleFacetValue(filter, 'states', state),
    })),
    ...owners.map((owner) => ({
      label: FILTER_TEXT.formatOwnerChip(owner),
      remainder: toggleFacetValue(filter, 'owners', owner),
    })),
    ...tags.map((tag) => ({
      label: FILTER_TEXT.formatTagChip(tag),
      remainder: toggleFacetValue(filter, 'tags', tag),
    })),
  ];
  return conditions.map(({ label, remainder }) => (
    <ChoiceChip
      key={label}
      label={label}
      accessibleLabel={FILTER_TEXT.formatRemoveChip(label)}
      isSelected
      trailingIcon="close"
      onPress={() => onChange(remainder)}
    />
  ));
}
