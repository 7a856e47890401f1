import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { STALE_BAND_LABELS } from '../../constants/labels';
import { getStaleBand } from '../../domain/staleScore';
import { STALE_BAND_TONES } from '../../theme/appearance';
import { RADIUS, SPACING, TONE_COLORS } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../common/AppText';

export function ScoreBadge({ score }: { score: number }): ReactNode {
  const { colors } = useAppTheme();
  const band = getStaleBand(score);
  const { foreground, container } = TONE_COLORS[STALE_BAND_TONES[band]];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      <AppText variant="figure" color={foreground} isCompact>
        {score}
      </AppText>
      <AppText variant="micro" color={foreground} isCompact>
        {STALE_BAND_LABELS[band]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 52,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
