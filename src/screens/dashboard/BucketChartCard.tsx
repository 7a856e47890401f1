import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BarChart } from '../../components/charts/BarChart';
import { AppText } from '../../components/common/AppText';
import { SectionCard } from '../../components/common/SectionCard';
import { DASHBOARD_TEXT } from '../../constants/dashboardText';
import { BUCKET_AXIS_LABELS, SEGMENT_LABELS } from '../../constants/labels';
import type { AgeBucket, RolloutBucket } from '../../domain/flagSegments';
import { useOpenFlagList } from '../../hooks/useOpenFlagList';

type Bucket = RolloutBucket | AgeBucket;

interface BucketChartCardProps {
  title: string;
  buckets: readonly Bucket[];
  /** The buckets whose flags are candidates for cleanup. */
  emphasizedBuckets: Bucket[];
  counts: Partial<Record<Bucket, number>>;
  activeCount: number;
}

export function BucketChartCard({
  title,
  buckets,
  emphasizedBuckets,
  counts,
  activeCount,
}: BucketChartCardProps): ReactNode {
  const openFlagList = useOpenFlagList();
  const bars = buckets.map((bucket) => ({
    value: counts[bucket] ?? 0,
    axisLabel: BUCKET_AXIS_LABELS[bucket],
    accessibleLabel: DASHBOARD_TEXT.formatTile(SEGMENT_LABELS[bucket], counts[bucket] ?? 0),
    isEmphasized: emphasizedBuckets.includes(bucket),
    onPress: () => openFlagList({ segment: bucket }),
  }));
  return (
    <SectionCard
      title={title}
      style={styles.card}
      accessory={
        <AppText variant="caption" color="textSecondary">
          {DASHBOARD_TEXT.formatActiveCount(activeCount)}
        </AppText>
      }
    >
      <BarChart bars={bars} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexBasis: 280 } });
