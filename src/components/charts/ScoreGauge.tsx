import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { describeScore } from '../../constants/flagDescriptions';
import { STALE_BAND_LABELS } from '../../constants/labels';
import { getStaleBand } from '../../domain/staleScore';
import { STALE_BAND_TONES } from '../../theme/appearance';
import { TONE_COLORS } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../common/AppText';

const GAUGE_SIZE = 88;
const STROKE_WIDTH = 8;
const CENTER = GAUGE_SIZE / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ScoreGauge({ score }: { score: number }): ReactNode {
  const { colors } = useAppTheme();
  const band = getStaleBand(score);
  const color = TONE_COLORS[STALE_BAND_TONES[band]].foreground;
  return (
    <View accessible role="img" aria-label={describeScore(score)} style={styles.gauge}>
      <Svg width={GAUGE_SIZE} height={GAUGE_SIZE} style={styles.ring}>
        <Circle {...RING} stroke={colors.border} />
        {score > 0 && (
          <Circle
            {...RING}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(score / 100) * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <AppText variant="headline" color={color} style={styles.score} isCompact>
        {score}
      </AppText>
      <AppText variant="micro" color={color} isCompact>
        {STALE_BAND_LABELS[band]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: GAUGE_SIZE, height: GAUGE_SIZE, alignItems: 'center', justifyContent: 'center' },
  /** A circle's stroke starts at three o'clock. */
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  score: { lineHeight: 27 },
});
