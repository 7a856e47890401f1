import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { SectionCard } from '../../components/common/SectionCard';
import { TonePill } from '../../components/common/TonePill';
import { describeOwner } from '../../constants/flagDescriptions';
import { FLAG_DETAIL_TEXT } from '../../constants/flagDetailText';
import { FLAG_FIELD_LABELS } from '../../constants/flagEditorText';
import {
  CURRENT_VALUE_LABELS,
  ENVIRONMENT_LABELS,
  PERMANENT_STATE_LABELS,
} from '../../constants/labels';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import type { PaletteColor } from '../../theme/tokens';
import { formatCalendarDate, formatTimestampDate } from '../../utils/format';

function listFields({
  flag,
  isExpired,
}: ScoredFlag): { label: string; value: string; color?: PaletteColor }[] {
  return [
    {
      label: FLAG_FIELD_LABELS.currentValue,
      value: `${CURRENT_VALUE_LABELS[flag.currentValue]} · ${flag.rolloutPercent}%`,
    },
    { label: FLAG_FIELD_LABELS.permanentState, value: PERMANENT_STATE_LABELS[flag.permanentState] },
    { label: FLAG_FIELD_LABELS.ownerName, value: describeOwner(flag) },
    { label: FLAG_FIELD_LABELS.team, value: flag.team ?? FLAG_DETAIL_TEXT.notSet },
    { label: FLAG_FIELD_LABELS.createdAt, value: formatCalendarDate(flag.createdAt) },
    {
      label: isExpired ? FLAG_DETAIL_TEXT.expired : FLAG_FIELD_LABELS.expiresAt,
      value: flag.expiresAt ? formatCalendarDate(flag.expiresAt) : FLAG_DETAIL_TEXT.notSet,
      color: isExpired ? 'error' : 'text',
    },
    { label: FLAG_FIELD_LABELS.environment, value: ENVIRONMENT_LABELS[flag.environment] },
    { label: FLAG_DETAIL_TEXT.updated, value: formatTimestampDate(flag.updatedAt) },
  ];
}

export function FlagFieldsCard({ scoredFlag }: { scoredFlag: ScoredFlag }): ReactNode {
  const { tags } = scoredFlag.flag;
  return (
    <SectionCard>
      <View style={styles.grid}>
        {listFields(scoredFlag).map(({ label, value, color }) => (
          <View key={label} accessible style={styles.field}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="bodyStrong" color={color}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
      {tags.length > 0 && (
        <View style={layoutStyles.wrappingRow}>
          {tags.map((tag) => (
            <TonePill key={tag} icon="tag-outline" label={tag} />
          ))}
        </View>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  field: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', paddingRight: SPACING.sm },
});
