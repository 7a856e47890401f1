import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../theme/appearance';
import { SPACING } from '../../theme/tokens';
import type { PaletteColor } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

export interface TextActionProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for a screen reader when the label alone is ambiguous. */
  accessibleLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  color?: PaletteColor;
}

export function TextAction(props: TextActionProps): ReactNode {
  const { label, icon, trailingIcon, color = 'primary' } = props;
  return (
    <TouchTarget
      label={props.accessibleLabel ?? label}
      onPress={props.onPress}
      hitSlop={SPACING.md}
      style={styles.action}
    >
      {icon && <AppIcon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label} isCompact>
        {label}
      </AppText>
      {trailingIcon && <AppIcon name={trailingIcon} size={18} color={color} />}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: 24,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
