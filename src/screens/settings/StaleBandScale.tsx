import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { STALE_BAND_LABELS } from '../../constants/labels';
import { SCORE_FORMULA_TEXT } from '../../constants/settingsText';
import { STALE_BAND_RANGES } from '../../domain/staleScore';
import type { StaleBand } from '../../domain/staleScore';
import { STALE_BAND_TONES } from '../../theme/appearance';
import { RADIUS, TONE_COLORS } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

const STALE_BANDS = Object.keys(STALE_BAND_RANGES) as StaleBand[];

/** The bands side by side, each as wide as its range of scores. */
export function StaleBandScale(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.scale}>
      {STALE_BANDS.map((band) => {
        const { minScore, maxScore } = STALE_BAND_RANGES[band];
        const { foreground, container } = TONE_COLORS[STALE_BAND_TONES[band]];
        const range = SCORE_FORMULA_TEXT.formatBandRange(band);
        return (
          <View
            key={band}
            accessible
            role="group"
            aria-label={SCORE_FORMULA_TEXT.formatBandLabel(STALE_BAND_LABELS[band], range)}
            style={[
              styles.band,
              { flex: maxScore - minScore + 1, backgroundColor: colors[container] },
            ]}
          >
            <AppText variant="label" color={foreground} isCompact>
              {STALE_BAND_LABELS[band]}
            </AppText>
            <AppText variant="caption" color={foreground} isCompact>
              {range}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: 2 },
  band: { alignItems: 'center', paddingVertical: 6, borderRadius: RADIUS.pill },
});
