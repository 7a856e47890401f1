import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { SectionCard } from '../../components/common/SectionCard';
import { TouchTarget } from '../../components/common/TouchTarget';
import { LifecycleLabel } from '../../components/flags/LifecycleLabel';
import { DASHBOARD_TEXT } from '../../constants/dashboardText';
import { LIFECYCLE_LABELS } from '../../constants/labels';
import type { DashboardSummary } from '../../domain/dashboardSummary';
import { LIFECYCLE_STATES } from '../../domain/records';
import type { Lifecycle } from '../../domain/records';
import { useOpenFlagList } from '../../hooks/useOpenFlagList';
import { LIFECYCLE_APPEARANCE } from '../../theme/appearance';
import { SPACING } from '../../theme/tokens';
import type { PaletteColor } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { formatNumber } from '../../utils/format';

/** Two states share a label colour, so the bar tells them apart with these. */
const BAR_COLORS: Partial<Record<Lifecycle, PaletteColor>> = {
  proposed: 'outline',
  removed: 'border',
};

export function LifecycleCard({
  counts,
}: {
  counts: DashboardSummary['lifecycleCounts'];
}): ReactNode {
  const { colors } = useAppTheme();
  const openFlagList = useOpenFlagList();
  const states = LIFECYCLE_STATES.map((lifecycle) => ({
    lifecycle,
    flagCount: counts[lifecycle] ?? 0,
  }));
  return (
    <SectionCard title={DASHBOARD_TEXT.lifecycleTitle} style={styles.card}>
      <View style={styles.bar}>
        {states
          .filter(({ flagCount }) => flagCount > 0)
          .map(({ lifecycle, flagCount }) => {
            const backgroundColor =
              colors[BAR_COLORS[lifecycle] ?? LIFECYCLE_APPEARANCE[lifecycle].color];
            return (
              <View
                key={lifecycle}
                style={[styles.segment, { flexGrow: flagCount, backgroundColor }]}
              />
            );
          })}
      </View>
      <View style={styles.grid}>
        {states.map(({ lifecycle, flagCount }) => (
          <TouchTarget
            key={lifecycle}
            label={DASHBOARD_TEXT.formatTile(LIFECYCLE_LABELS[lifecycle], flagCount)}
            onPress={() => openFlagList({ states: [lifecycle] })}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            style={styles.state}
          >
            <LifecycleLabel lifecycle={lifecycle} isCompact />
            <AppText variant="heading" isCompact>
              {formatNumber(flagCount)}
            </AppText>
          </TouchTarget>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  bar: {
    height: 12,
    flexDirection: 'row',
    gap: 2,
    marginTop: SPACING.xs,
    borderRadius: 6,
    overflow: 'hidden',
  },
  segment: { minWidth: 3 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  state: {
    width: '47%',
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
