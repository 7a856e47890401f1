import type { ReactNode } from 'react';

import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  accessibleLabel?: string;
  /** A `radio` or `checkbox` chip announces `isSelected` and shows a tick for it. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function ChoiceChip(props: ChoiceChipProps): ReactNode {
  const { label, role = 'button', isSelected = false, trailingIcon } = props;
  const styles = useStyles();
  const isCheckable = role !== 'button';
  const icon = isCheckable && isSelected ? 'check' : props.icon;
  const color = isSelected ? 'primary' : 'text';
  return (
    <TouchTarget
      label={props.accessibleLabel ?? label}
      role={role}
      aria-checked={isCheckable ? isSelected : undefined}
      onPress={props.onPress}
      hitSlop={6}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && <AppIcon name={icon} size={16} color={color} />}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={layoutStyles.shrink}
        isCompact
      >
        {label}
      </AppText>
      {trailingIcon && <AppIcon name={trailingIcon} size={16} color={color} />}
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedChip: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
}));
