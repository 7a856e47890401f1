import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';

import { COMPACT_FONT_SCALE, TEXT_STYLES } from '../../theme/tokens';
import type { PaletteColor, TextVariant } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';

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
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

const useColorStyles = createThemedStyles(
  (colors) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
      PaletteColor,
      { color: string }
    >,
);
