import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import {
  ATTENTION_REASONS,
  COMPARE_TEXT,
  COMPARISON_COLUMN_LABELS,
} from '../../constants/compareText';
import { COMPARISON_COLUMNS, needsAttention } from '../../domain/flagComparison';
import type { ComparedFlag } from '../../domain/flagComparison';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING, TYPEFACES } from '../../theme/tokens';

/** Explains the marks that the table shows. The score has no mark, since its badge names its band. */
export function AttentionLegend({ comparedFlags }: { comparedFlags: ComparedFlag[] }): ReactNode {
  const markedColumns = COMPARISON_COLUMNS.filter(
    (column) =>
      column !== 'score' &&
      comparedFlags.some((comparedFlag) => needsAttention(comparedFlag, column)),
  );
  if (markedColumns.length === 0) return null;
  return (
    <View style={styles.legend}>
      <View style={layoutStyles.row}>
        <AppIcon name="alert" size={14} color="warning" />
        <AppText role="heading" variant="label" color="warning" style={layoutStyles.shrink}>
          {COMPARE_TEXT.legendTitle}
        </AppText>
      </View>
      {markedColumns.map((column) => (
        <AppText key={column} variant="caption" color="textSecondary">
          <Text style={styles.column}>{COMPARISON_COLUMN_LABELS[column]}: </Text>
          {ATTENTION_REASONS[column]}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.xs, padding: SPACING.lg },
  column: { fontFamily: TYPEFACES.bold },
});
