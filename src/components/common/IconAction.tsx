import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../theme/appearance';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import type { PaletteColor } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { TouchTarget } from './TouchTarget';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: PaletteColor;
  size?: number;
}

export function IconAction({ icon, label, onPress, color, size = 24 }: IconActionProps): ReactNode {
  return (
    <TouchTarget label={label} onPress={onPress} style={styles.action}>
      <AppIcon name={icon} size={size} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  action: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
