import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { TouchTarget } from '../../components/common/TouchTarget';
import { COMPARE_TEXT, COMPARISON_COLUMN_LABELS } from '../../constants/compareText';
import { COMPARISON_COLUMNS } from '../../domain/flagComparison';
import type { ComparisonColumn, ComparisonSort } from '../../domain/flagComparison';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { getColumnStyle } from './columnLayout';

interface ComparisonHeaderProps {
  sort: ComparisonSort;
  onSort: (column: ComparisonColumn) => void;
}

export function ComparisonHeader({ sort, onSort }: ComparisonHeaderProps): ReactNode {
  const styles = useStyles();
  const sortIcon = sort.direction === 'ascending' ? 'arrow-up' : 'arrow-down';
  return (
    <View style={styles.header}>
      {COMPARISON_COLUMNS.map((column) => {
        const isSorted = column === sort.column;
        return (
          <TouchTarget
            key={column}
            label={COMPARE_TEXT.formatSortHeader(column, sort)}
            onPress={() => onSort(column)}
            style={[styles.heading, getColumnStyle(column)]}
          >
            <AppText
              variant="captionStrong"
              color={isSorted ? 'primary' : 'textSecondary'}
              isCompact
            >
              {COMPARISON_COLUMN_LABELS[column]}
            </AppText>
            {isSorted && <AppIcon name={sortIcon} size={14} />}
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  heading: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 1 },
}));
