import type { ReactNode } from 'react';

import { FILTER_TEXT } from '../../constants/dialogText';
import { listFilterConditions } from '../../constants/filterConditions';
import type { FlagFilter } from '../../domain/flagFilter';
import { ChoiceChip } from '../common/ChoiceChip';

interface FilterChipsProps {
  filter: FlagFilter;
  onChange: (filter: FlagFilter) => void;
}

/** One removable chip for each condition of `filter` but the search text. Put them in a row. */
export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  return listFilterConditions(filter).map(({ label, remainder }) => (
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
