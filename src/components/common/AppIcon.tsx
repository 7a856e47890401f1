import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import type { ReactNode } from 'react';

import type { IconName } from '../../theme/appearance';
import type { PaletteColor } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: PaletteColor;
}

/** Always decorative: the control or text beside it carries the label. */
export const AppIcon = memo(function AppIcon({
  name,
  size = 20,
  color = 'primary',
}: AppIconProps): ReactNode {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
});
