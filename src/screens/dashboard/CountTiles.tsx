import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { TouchTarget } from '../../components/common/TouchTarget';
import { DASHBOARD_TEXT } from '../../constants/dashboardText';
import type { DashboardSummary } from '../../domain/dashboardSummary';
import { useOpenFlagList } from '../../hooks/useOpenFlagList';
import { COMPACT_FONT_SCALE, RADIUS, SMALL_WINDOW, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { formatNumber } from '../../utils/format';

/** The window width, at normal text size, that four tiles need for short and for long counts. */
const SINGLE_ROW_WIDTHS = { shortCounts: 300, longCounts: 375 };

export function CountTiles({ summary }: { summary: DashboardSummary }): ReactNode {
  const styles = useStyles();
  const openFlagList = useOpenFlagList();
  const { width, fontScale } = useWindowDimensions();
  const hasLongCounts = summary.totalCount >= 1000;
  const singleRowWidth = SINGLE_ROW_WIDTHS[hasLongCounts ? 'longCounts' : 'shortCounts'];
  const isSingleRow = width >= singleRowWidth * Math.min(fontScale, COMPACT_FONT_SCALE);
  const tileStyle = [
    styles.tile,
    !isSingleRow && styles.halfWidthTile,
    width < SMALL_WINDOW.width && styles.narrowTile,
  ];

  function renderTile(label: string, flagCount: number, onPress: () => void): ReactNode {
    return (
      <TouchTarget
        label={DASHBOARD_TEXT.formatTile(label, flagCount)}
        onPress={onPress}
        style={tileStyle}
      >
        <AppText variant={hasLongCounts ? 'title' : 'metric'} color="onHeader" isCompact>
          {formatNumber(flagCount)}
        </AppText>
        <AppText variant="caption" color="onHeader" isCompact>
          {label}
        </AppText>
      </TouchTarget>
    );
  }

  return (
    <View style={styles.tiles}>
      {renderTile(DASHBOARD_TEXT.total, summary.totalCount, () => openFlagList({}))}
      {renderTile(DASHBOARD_TEXT.stale, summary.staleCount, () =>
        openFlagList({ segment: 'stale' }),
      )}
      {renderTile(DASHBOARD_TEXT.expiring, summary.expiringFlags.length, () =>
        openFlagList({ segment: 'expiring' }, 'expiry'),
      )}
      {renderTile(DASHBOARD_TEXT.expired, summary.expiredCount, () =>
        openFlagList({ segment: 'expired' }, 'expiry'),
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '21%',
    padding: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.headerTile,
  },
  halfWidthTile: { minWidth: '40%' },
  narrowTile: { paddingHorizontal: SPACING.sm },
}));
