import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { MeterBar } from '../../components/common/MeterBar';
import { PlateLink } from '../../components/common/PlateLink';
import { describeScorePart } from '../../constants/flagDescriptions';
import { FLAG_DETAIL_TEXT } from '../../constants/flagDetailText';
import type { ScoredFlag } from '../../domain/scoredFlag';
import {
  STALE_SCORE_PARTS,
  STALE_SCORE_WEIGHTS,
  calculateStaleScoreParts,
  getStaleBand,
} from '../../domain/staleScore';
import { STALE_BAND_TONES } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { TONE_COLORS } from '../../theme/tokens';

export function ScoreBreakdown({ scoredFlag }: { scoredFlag: ScoredFlag }): ReactNode {
  const pointsByPart = calculateStaleScoreParts(scoredFlag);
  const barColor = TONE_COLORS[STALE_BAND_TONES[getStaleBand(scoredFlag.score)]].foreground;
  return (
    <View style={styles.breakdown}>
      {STALE_SCORE_PARTS.map((part) => {
        const points = pointsByPart[part];
        const weight = STALE_SCORE_WEIGHTS[part];
        const fact = describeScorePart(part, scoredFlag);
        const textColor = points > 0 ? 'text' : 'textSecondary';
        return (
          <View
            key={part}
            accessible
            role="group"
            aria-label={FLAG_DETAIL_TEXT.formatScorePart(fact, points, weight)}
            style={layoutStyles.row}
          >
            <AppText color={textColor} style={layoutStyles.fill}>
              {fact}
            </AppText>
            <MeterBar fraction={points / weight} width={52} color={barColor} />
            <AppText variant="bodyStrong" color={textColor} style={styles.points} isCompact>
              {FLAG_DETAIL_TEXT.formatPoints(points)}
            </AppText>
          </View>
        );
      })}
      <PlateLink topic="staleScore" />
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: 10 },
  points: { width: 38, textAlign: 'right' },
});
