import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppText } from '../common/AppText';
import { ChoiceChip } from '../common/ChoiceChip';
import { FieldFrame } from './FieldFrame';
import type { FieldMessageProps } from './FieldFrame';

interface ChoiceFieldProps<Value extends string> extends FieldMessageProps {
  label: string;
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  optionIcons?: Record<Value, IconName>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled group of chips of which one is chosen. */
export function ChoiceField<Value extends string>(props: ChoiceFieldProps<Value>): ReactNode {
  const { label, options, optionLabels, optionIcons, value, onChange, ...messageProps } = props;
  return (
    <FieldFrame {...messageProps}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={layoutStyles.wrappingRow}>
        {options.map((option) => (
          <ChoiceChip
            key={option}
            role="radio"
            label={optionLabels[option]}
            icon={optionIcons?.[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
