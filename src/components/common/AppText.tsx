import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';

import { COMPACT_FONT_SCALE, TEXT_STYLES } from '../../theme/tokens';
import type { PaletteColor, TextVariant } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: PaletteColor;
  /** Limits text scaling, for a label inside a shape that cannot grow. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCompact = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
