import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { SectionCard } from '../../components/common/SectionCard';
import { TonePill } from '../../components/common/TonePill';
import { listFlagFields } from '../../constants/flagFields';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';

export function FlagFieldsCard({ scoredFlag }: { scoredFlag: ScoredFlag }): ReactNode {
  const { tags } = scoredFlag.flag;
  return (
    <SectionCard>
      <View style={styles.grid}>
        {listFlagFields(scoredFlag).map(({ label, value, isOverdue }) => (
          <View key={label} accessible style={styles.field}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="bodyStrong" color={isOverdue ? 'error' : 'text'}>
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
