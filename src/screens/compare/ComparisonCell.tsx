import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { MeterBar } from '../../components/common/MeterBar';
import { ScoreBadge } from '../../components/flags/ScoreBadge';
import { describeCell, formatCellValue } from '../../constants/compareText';
import { needsAttention } from '../../domain/flagComparison';
import type { ComparedFlag, ComparisonColumn } from '../../domain/flagComparison';
import { SPACING } from '../../theme/tokens';
import { getColumnStyle } from './columnLayout';

interface ComparisonCellProps {
  comparedFlag: ComparedFlag;
  column: ComparisonColumn;
}

function CellValue({ comparedFlag, column }: ComparisonCellProps): ReactNode {
  const isMarked = needsAttention(comparedFlag, column);
  return (
    <View style={styles.value}>
      <AppText
        variant="label"
        color={isMarked ? 'warning' : 'text'}
        numberOfLines={2}
        style={styles.text}
        isCompact
      >
        {formatCellValue(comparedFlag, column)}
      </AppText>
      {isMarked && <AppIcon name="alert" size={14} color="warning" />}
    </View>
  );
}

export function ComparisonCell({ comparedFlag, column }: ComparisonCellProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={describeCell(comparedFlag, column)}
      style={[styles.cell, getColumnStyle(column)]}
    >
      {column === 'score' ? (
        <ScoreBadge score={comparedFlag.score} />
      ) : (
        <CellValue comparedFlag={comparedFlag} column={column} />
      )}
      {column === 'rollout' && (
        <MeterBar fraction={comparedFlag.flag.rolloutPercent / 100} width={52} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'flex-start', justifyContent: 'center', gap: SPACING.xs },
  value: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 3,
    paddingRight: 6,
  },
  text: { maxWidth: '100%' },
});
