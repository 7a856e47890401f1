import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { IconAction } from '../../components/common/IconAction';
import { TouchTarget } from '../../components/common/TouchTarget';
import { COMPARE_TEXT } from '../../constants/compareText';
import { FLAG_DETAIL_TEXT } from '../../constants/flagDetailText';
import { COMPARISON_COLUMNS } from '../../domain/flagComparison';
import type { ComparedFlag } from '../../domain/flagComparison';
import { useSelection } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { ComparisonCell } from './ComparisonCell';
import { PinnedView } from './PinnedView';
import type { HorizontalViewport } from './PinnedView';

interface ComparisonRowProps {
  comparedFlag: ComparedFlag;
  viewport: HorizontalViewport;
}

export function ComparisonRow({ comparedFlag, viewport }: ComparisonRowProps): ReactNode {
  const { id: flagId, key } = comparedFlag.flag;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const toggleFlagId = useSelection((state) => state.toggleFlagId);
  return (
    <View style={styles.row}>
      <PinnedView viewport={viewport}>
        <View style={styles.keyRow}>
          <TouchTarget
            label={FLAG_DETAIL_TEXT.formatOpenFlag(key)}
            onPress={() => navigation.navigate('FlagDetail', { flagId })}
            style={styles.key}
          >
            <AppText variant="key" color="primary">
              {key}
            </AppText>
          </TouchTarget>
          <IconAction
            icon="close"
            size={18}
            color="textSecondary"
            label={COMPARE_TEXT.formatDropFlag(key)}
            onPress={() => toggleFlagId(flagId)}
          />
        </View>
      </PinnedView>
      <View style={styles.cells}>
        {COMPARISON_COLUMNS.map((column) => (
          <ComparisonCell key={column} comparedFlag={comparedFlag} column={column} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingBottom: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.border },
  keyRow: { flexDirection: 'row', paddingLeft: SPACING.lg },
  key: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
  },
  cells: { flexDirection: 'row', marginTop: -6, paddingHorizontal: SPACING.lg },
}));
