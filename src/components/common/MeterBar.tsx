import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DimensionValue } from 'react-native';

import type { PaletteColor } from '../../theme/tokens';
import { createThemedStyles, useAppTheme } from '../../theme/useAppTheme';

interface MeterBarProps {
  /** From 0 to 1. */
  fraction: number;
  width: DimensionValue;
  color?: PaletteColor;
}

/** Decorative: show the value as text beside it. */
export function MeterBar({ fraction, width, color = 'primary' }: MeterBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.track, { width }]}>
      <View
        style={[styles.value, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
  value: { height: 6, borderRadius: 3 },
}));
