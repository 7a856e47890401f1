import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from '../../components/common/ChoiceChip';
import { countFacetValues } from '../../domain/flagFilter';
import { useServiceContext } from '../../hooks/useServiceContext';
import { selectScoredFlags } from '../../store/registerSelectors';
import { layoutStyles } from '../../theme/layoutStyles';

const MAX_SUGGESTIONS = 6;

interface SuggestionChipsProps {
  facet: 'owners' | 'tags';
  typedText: string;
  excludedValues: string[];
  formatAccessibleLabel: (value: string) => string;
  onPick: (value: string) => void;
}

/** The most used owners or tags that contain `typedText`. */
export function SuggestionChips(props: SuggestionChipsProps): ReactNode {
  const { stores } = useServiceContext();
  const [counts] = useState(() =>
    countFacetValues(selectScoredFlags(stores.register.getState()), props.facet),
  );
  const query = props.typedText.trim().toLowerCase();
  const excludedValues = new Set(['', ...props.excludedValues.map((value) => value.toLowerCase())]);
  const suggestions = counts
    .filter(
      ({ value }) =>
        value.toLowerCase().includes(query) && !excludedValues.has(value.toLowerCase()),
    )
    .slice(0, MAX_SUGGESTIONS);

  if (suggestions.length === 0) return null;
  return (
    <View style={layoutStyles.wrappingRow}>
      {suggestions.map(({ value }) => (
        <ChoiceChip
          key={value}
          icon={props.facet === 'tags' ? 'plus' : 'account-outline'}
          label={value}
          accessibleLabel={props.formatAccessibleLabel(value)}
          onPress={() => props.onPick(value)}
        />
      ))}
    </View>
  );
}
