import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { SPACING } from '../../theme/tokens';
import { createThemedStyles, useAppTheme } from '../../theme/useAppTheme';
import { formatNumber } from '../../utils/format';
import { AppText } from '../common/AppText';
import { TouchTarget } from '../common/TouchTarget';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH = 44;
const BAR_RADIUS = 7;

interface Bar {
  value: number;
  axisLabel: string;
  accessibleLabel: string;
  isEmphasized: boolean;
  onPress: () => void;
}

export function BarChart({ bars }: { bars: Bar[] }): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <View style={styles.chart}>
      {bars.map(({ value, axisLabel, accessibleLabel, isEmphasized, onPress }) => {
        const height = Math.max(Math.round((value / maxValue) * MAX_BAR_HEIGHT), MIN_BAR_HEIGHT);
        const color = isEmphasized ? colors.primary : colors.chartBar;
        return (
          <TouchTarget
            key={axisLabel}
            label={accessibleLabel}
            onPress={onPress}
            style={styles.column}
          >
            <AppText variant="label" isCompact>
              {formatNumber(value)}
            </AppText>
            {/* The rectangle overruns the canvas, which cuts off its lower corners. */}
            <Svg aria-hidden width={BAR_WIDTH} height={height}>
              <Rect
                width={BAR_WIDTH}
                height={height + BAR_RADIUS}
                rx={BAR_RADIUS}
                fill={value === 0 ? colors.border : color}
              />
            </Svg>
            <View style={styles.axis}>
              <AppText variant="caption" color="textSecondary" isCompact>
                {axisLabel}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  axis: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
