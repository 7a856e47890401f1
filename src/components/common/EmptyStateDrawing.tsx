import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../theme/appearance';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { AppIcon } from './AppIcon';

const ROW_COLORS = ['primary', 'border', 'border'] as const;

interface EmptyStateDrawingProps {
  icon: IconName;
  badgeIcon: IconName;
}

/** A line drawing of a sheet with three blank rows. */
export function EmptyStateDrawing({ icon, badgeIcon }: EmptyStateDrawingProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      <View style={styles.sheet}>
        {ROW_COLORS.map((color, index) => (
          <View key={index} style={styles.row}>
            <AppIcon name={icon} size={24} color={color} />
            <View style={styles.lines}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ))}
      </View>
      <View style={styles.badge}>
        <AppIcon name={badgeIcon} size={22} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 148,
    height: 148,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: 74,
    backgroundColor: colors.surface,
  },
  sheet: {
    width: 114,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.chartBar,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lines: { flex: 1, gap: 5 },
  line: { height: 4, borderRadius: 2, backgroundColor: colors.border },
  shortLine: { width: '60%' },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 10,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
    backgroundColor: colors.primary,
  },
}));
