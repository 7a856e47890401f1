import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { MeterBar } from '../../components/common/MeterBar';
import { LifecycleLabel } from '../../components/flags/LifecycleLabel';
import { ScoreBadge } from '../../components/flags/ScoreBadge';
import { describeExpiry, describeOwner } from '../../constants/flagDescriptions';
import { isActiveFlag } from '../../domain/lifecycle';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { layoutStyles } from '../../theme/layoutStyles';
import { SMALL_WINDOW, SPACING } from '../../theme/tokens';
import { formatCount } from '../../utils/format';

export const FlagRowContent = memo(function FlagRowContent({
  showsExpiry,
  ...scoredFlag
}: ScoredFlag & { showsExpiry: boolean }): ReactNode {
  const { flag, score, ageDays, isExpired } = scoredFlag;
  const showsMeter = useWindowDimensions().width >= SMALL_WINDOW.width;
  return (
    <View style={styles.content}>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <View style={styles.line}>
            <AppText variant="key" style={layoutStyles.shrink}>
              {flag.key}
            </AppText>
            {flag.isKillSwitch && <AppIcon name="power" size={16} color="error" />}
          </View>
          <View style={styles.line}>
            {flag.name !== '' && (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={layoutStyles.shrink}
              >
                {flag.name}
              </AppText>
            )}
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={flag.name ? styles.ownerAfterName : layoutStyles.shrink}
            >
              {flag.name ? `· ${describeOwner(flag)}` : describeOwner(flag)}
            </AppText>
          </View>
          {showsExpiry && isActiveFlag(flag) && (
            <AppText variant="captionStrong" color={isExpired ? 'error' : 'textSecondary'}>
              {describeExpiry(scoredFlag)}
            </AppText>
          )}
        </View>
        <ScoreBadge score={score} />
      </View>
      <View style={layoutStyles.spacedRow}>
        <LifecycleLabel lifecycle={flag.lifecycle} />
        <View style={layoutStyles.row}>
          {showsMeter && <MeterBar fraction={flag.rolloutPercent / 100} width={44} />}
          <AppText variant="captionStrong" style={styles.rollout}>
            {flag.rolloutPercent}%
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.age}>
            {formatCount(ageDays, 'day')}
          </AppText>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  ownerAfterName: { flexShrink: 0, maxWidth: '60%' },
  rollout: { minWidth: 36 },
  age: { minWidth: 56, textAlign: 'right' },
});
