import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from '../../theme/appearance';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import type { PaletteColor } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  danger: { background: 'error', foreground: 'onPrimary' },
  dangerSecondary: { background: 'errorContainer', foreground: 'error' },
  disabled: { background: 'border', foreground: 'textSecondary' },
} as const satisfies Record<string, { background: PaletteColor; foreground: PaletteColor }>;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANT_COLORS, 'disabled'>;
  icon?: IconName;
  trailingIcon?: IconName;
  isPending?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton(props: ActionButtonProps): ReactNode {
  const { label, icon, trailingIcon, variant = 'primary', isPending, isDisabled } = props;
  const { colors } = useAppTheme();
  const { background, foreground } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <TouchTarget
      label={label}
      onPress={props.onPress}
      disabled={isDisabled || isPending}
      aria-busy={isPending}
      style={[styles.button, { backgroundColor: colors[background] }, props.style]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isPending && <AppIcon name={icon} color={foreground} />}
      <AppText variant="button" color={foreground} style={styles.label} isCompact>
        {label}
      </AppText>
      {trailingIcon && <AppIcon name={trailingIcon} color={foreground} />}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
