import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { TouchTarget } from '../../components/common/TouchTarget';
import { DASHBOARD_TEXT } from '../../constants/dashboardText';
import type { DashboardSummary } from '../../domain/dashboardSummary';
import { useOpenFlagList } from '../../hooks/useOpenFlagList';
import { RADIUS, SMALL_WINDOW, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { formatNumber } from '../../utils/format';

export function CountTiles({ summary }: { summary: DashboardSummary }): ReactNode {
  const styles = useStyles();
  const openFlagList = useOpenFlagList();
  const countVariant = summary.totalCount < 1000 ? 'metric' : 'title';
  const minWidth = useWindowDimensions().width < SMALL_WINDOW.width ? 58 : 76;

  function renderTile(label: string, flagCount: number, onPress: () => void): ReactNode {
    return (
      <TouchTarget
        label={DASHBOARD_TEXT.formatTile(label, flagCount)}
        onPress={onPress}
        style={[styles.tile, { minWidth }]}
      >
        <AppText variant={countVariant} color="onHeader" isCompact>
          {formatNumber(flagCount)}
        </AppText>
        <AppText variant="caption" color="onHeader" isCompact>
          {label}
        </AppText>
      </TouchTarget>
    );
  }

  // Pairs wrap together, so four tiles become two rows of two.
  return (
    <View style={styles.tiles}>
      <View style={styles.pair}>
        {renderTile(DASHBOARD_TEXT.total, summary.totalCount, () => openFlagList({}))}
        {renderTile(DASHBOARD_TEXT.stale, summary.staleCount, () =>
          openFlagList({ segment: 'stale' }),
        )}
      </View>
      <View style={styles.pair}>
        {renderTile(DASHBOARD_TEXT.expiring, summary.expiringFlags.length, () =>
          openFlagList({ segment: 'expiring' }, 'expiry'),
        )}
        {renderTile(DASHBOARD_TEXT.expired, summary.expiredCount, () =>
          openFlagList({ segment: 'expired' }, 'expiry'),
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  pair: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flexGrow: 1,

    padding: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.headerTile,
  },
}));
