import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches a view; `radio` sets a form value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const { options, optionLabels, value, onChange, role = 'tab' } = props;
  const styles = useStyles();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={props.label}
      style={styles.track}
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <TouchTarget
            key={option}
            role={role}
            label={optionLabels[option]}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option)}
            hitSlop={{ top: 5, bottom: 5 }}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="label" color={isSelected ? 'primary' : 'textSecondary'} isCompact>
              {optionLabels[option]}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - 3,
  },
  selectedSegment: { backgroundColor: colors.raised, boxShadow: '0 1px 3px rgba(6, 18, 34, 0.2)' },
}));
