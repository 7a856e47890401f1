import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE } from '../../components/common/RoundAddButton';
import { TonePill } from '../../components/common/TonePill';
import { ScoreBadge } from '../../components/flags/ScoreBadge';
import { DASHBOARD_TEXT } from '../../constants/dashboardText';
import {
  describeDayOffset,
  describeExpiry,
  describeMainScoreReasons,
  describeOwner,
  describeScore,
} from '../../constants/flagDescriptions';
import type { DashboardSummary } from '../../domain/dashboardSummary';
import { AGE_BUCKETS, ROLLOUT_BUCKETS } from '../../domain/flagSegments';
import { useOpenFlagList } from '../../hooks/useOpenFlagList';
import { SPACING } from '../../theme/tokens';
import { BucketChartCard } from './BucketChartCard';
import { FlagShortlistCard } from './FlagShortlistCard';
import { LifecycleCard } from './LifecycleCard';

const MAX_EXPIRING_ROWS = 5;

export const SummaryCards = memo(function SummaryCards({
  summary,
}: {
  summary: DashboardSummary;
}): ReactNode {
  const openFlagList = useOpenFlagList();
  return (
    <View style={styles.cards}>
      <LifecycleCard counts={summary.lifecycleCounts} />
      <FlagShortlistCard
        title={DASHBOARD_TEXT.mostStaleTitle}
        emptyMessage={DASHBOARD_TEXT.noActiveFlags}
        onSeeAll={() => openFlagList({ segment: 'active' })}
        rows={summary.mostStaleFlags.map((scoredFlag) => ({
          flag: scoredFlag.flag,
          detail: describeMainScoreReasons(scoredFlag),
          badge: <ScoreBadge score={scoredFlag.score} />,
          badgeLabel: describeScore(scoredFlag.score),
        }))}
      />
      <FlagShortlistCard
        title={DASHBOARD_TEXT.expiringTitle}
        emptyMessage={DASHBOARD_TEXT.noExpiringFlags}
        onSeeAll={() => openFlagList({ segment: 'expiring' }, 'expiry')}
        rows={summary.expiringFlags.slice(0, MAX_EXPIRING_ROWS).map((scoredFlag) => ({
          flag: scoredFlag.flag,
          detail: describeOwner(scoredFlag.flag),
          badge: (
            <TonePill
              tone="warning"
              icon="clock-outline"
              label={describeDayOffset(scoredFlag.daysUntilExpiry ?? 0)}
            />
          ),
          badgeLabel: describeExpiry(scoredFlag),
        }))}
      />
      <View style={styles.charts}>
        <BucketChartCard
          title={DASHBOARD_TEXT.rolloutTitle}
          buckets={ROLLOUT_BUCKETS}
          emphasizedBuckets={['rollout_0', 'rollout_100']}
          counts={summary.rolloutCounts}
          activeCount={summary.activeCount}
        />
        <BucketChartCard
          title={DASHBOARD_TEXT.ageTitle}
          buckets={AGE_BUCKETS}
          emphasizedBuckets={['age_180_plus']}
          counts={summary.ageCounts}
          activeCount={summary.activeCount}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cards: { gap: SPACING.md, paddingBottom: ADD_BUTTON_CLEARANCE - SPACING.xl },
  charts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
