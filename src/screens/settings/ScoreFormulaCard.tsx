import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { PlateLink } from '../../components/common/PlateLink';
import { SectionCard } from '../../components/common/SectionCard';
import { TonePill } from '../../components/common/TonePill';
import { SCORE_FORMULA_TEXT } from '../../constants/settingsText';
import { STALE_SCORE_PARTS, STALE_SCORE_WEIGHTS } from '../../domain/staleScore';
import type { StaleScorePart } from '../../domain/staleScore';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { StaleBandScale } from './StaleBandScale';

/** Each part's bar starts where the one above ends, so together they span the scale of the bands. */
function WeightRow({ part }: { part: StaleScorePart }): ReactNode {
  const styles = useStyles();
  const weight = STALE_SCORE_WEIGHTS[part];
  const precedingWeight = STALE_SCORE_PARTS.slice(0, STALE_SCORE_PARTS.indexOf(part)).reduce(
    (sum, precedingPart) => sum + STALE_SCORE_WEIGHTS[precedingPart],
    0,
  );
  const label = SCORE_FORMULA_TEXT.partLabels[part];
  const weightText = SCORE_FORMULA_TEXT.formatWeight(part, weight);
  return (
    <View
      accessible
      role="group"
      aria-label={SCORE_FORMULA_TEXT.formatPartLabel(label, weightText)}
      style={styles.part}
    >
      <View style={layoutStyles.row}>
        <AppText style={layoutStyles.fill}>{label}</AppText>
        <AppText variant="bodyStrong" color="primary" isCompact>
          {weightText}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { left: `${precedingWeight}%`, width: `${weight}%` }]} />
      </View>
    </View>
  );
}

export function ScoreFormulaCard(): ReactNode {
  return (
    <SectionCard
      title={SCORE_FORMULA_TEXT.title}
      accessory={
        <TonePill label={SCORE_FORMULA_TEXT.readOnly} tone="neutral" icon="lock-outline" />
      }
    >
      <AppText variant="caption" color="textSecondary">
        {SCORE_FORMULA_TEXT.summary}
      </AppText>
      <View style={layoutStyles.stack}>
        {STALE_SCORE_PARTS.map((part) => (
          <WeightRow key={part} part={part} />
        ))}
      </View>
      <StaleBandScale />
      <PlateLink topic="staleScore" />
    </SectionCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  part: { gap: SPACING.xs },
  track: { borderRadius: 4, backgroundColor: colors.border },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.primary },
}));
