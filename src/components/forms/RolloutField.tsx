import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FLAG_FIELD_LABELS } from '../../constants/flagEditorText';
import { layoutStyles } from '../../theme/layoutStyles';
import { ChoiceChip } from '../common/ChoiceChip';
import { TextField } from './TextField';

interface RolloutFieldProps {
  /** The percentages offered as one-tap chips. */
  presets: number[];
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

export function RolloutField({ presets, ...fieldProps }: RolloutFieldProps): ReactNode {
  return (
    <>
      <TextField
        label={FLAG_FIELD_LABELS.rolloutPercent}
        inputMode="numeric"
        selectTextOnFocus
        {...fieldProps}
      />
      <View style={layoutStyles.wrappingRow}>
        {presets.map(String).map((preset) => (
          <ChoiceChip
            key={preset}
            label={`${preset}%`}
            isSelected={preset === fieldProps.value}
            onPress={() => fieldProps.onChange(preset)}
          />
        ))}
      </View>
    </>
  );
}
