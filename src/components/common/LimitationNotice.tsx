import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NOTICE_CHECK_LABELS, NOTICE_TEXT } from '../../constants/noticeText';
import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { SectionCard } from './SectionCard';

const CHECKS: { label: string; icon: IconName }[] = [
  { label: NOTICE_CHECK_LABELS.targeting, icon: 'crosshairs' },
  { label: NOTICE_CHECK_LABELS.propagation, icon: 'access-point' },
  { label: NOTICE_CHECK_LABELS.caching, icon: 'cached' },
  { label: NOTICE_CHECK_LABELS.dependencies, icon: 'link-variant' },
  { label: NOTICE_CHECK_LABELS.codePaths, icon: 'source-branch' },
  { label: NOTICE_CHECK_LABELS.metrics, icon: 'chart-line' },
  { label: NOTICE_CHECK_LABELS.authority, icon: 'shield-account-outline' },
  { label: NOTICE_CHECK_LABELS.rollback, icon: 'backup-restore' },
];

/** What the app does not do, and the eight things to verify. */
export function LimitationNotice(): ReactNode {
  return (
    <>
      <AppText variant="paragraph" color="textSecondary">
        {NOTICE_TEXT.limitation}
      </AppText>
      <SectionCard title={NOTICE_TEXT.verifyTitle}>
        <View style={styles.grid}>
          {CHECKS.map(({ label, icon }) => (
            <View key={label} style={[layoutStyles.row, styles.check]}>
              <AppIcon name={icon} />
              <AppText style={layoutStyles.shrink}>{label}</AppText>
            </View>
          ))}
        </View>
      </SectionCard>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  check: { minWidth: 155, maxWidth: '100%' },
});
