import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { ChoiceChip } from '../../components/common/ChoiceChip';
import { SearchBox } from '../../components/common/SearchBox';
import { TouchTarget } from '../../components/common/TouchTarget';
import { FilterChips } from '../../components/filters/FilterChips';
import { FlagFilterDialog } from '../../components/filters/FlagFilterDialog';
import { FLAG_PICKER_TEXT } from '../../constants/dialogText';
import { FLAG_LIST_TEXT, SORT_ORDER_TEXT } from '../../constants/flagListText';
import { hasFilterConditions } from '../../domain/flagFilter';
import { useFlagList } from '../../hooks/useStores';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { SortOrderDialog } from './SortOrderDialog';

interface FlagListToolbarProps {
  matchCount: number;
  totalCount: number;
  shouldFocusSearch?: boolean;
}

export function FlagListToolbar({
  matchCount,
  totalCount,
  shouldFocusSearch,
}: FlagListToolbarProps): ReactNode {
  const styles = useStyles();
  const { filter, setFilter, sortOrder } = useFlagList((state) => state);
  const [openDialog, setOpenDialog] = useState<'filter' | 'sort' | null>(null);
  const isFiltered = hasFilterConditions(filter);

  function showDialog(dialog: 'filter' | 'sort'): void {
    Keyboard.dismiss();
    setOpenDialog(dialog);
  }

  return (
    <View style={[layoutStyles.column, styles.toolbar]}>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <SearchBox
            placeholder={FLAG_PICKER_TEXT.searchPlaceholder}
            value={filter.searchText}
            onChange={(searchText) => setFilter({ ...filter, searchText })}
            autoFocus={shouldFocusSearch}
          />
        </View>
        <TouchTarget
          label={isFiltered ? FLAG_LIST_TEXT.activeFilter : FLAG_LIST_TEXT.filter}
          onPress={() => showDialog('filter')}
          style={styles.filterButton}
        >
          <AppIcon name="tune-variant" size={22} />
          {isFiltered && <View style={styles.activeDot} />}
        </TouchTarget>
      </View>
      <View style={layoutStyles.row}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          <FilterChips filter={filter} onChange={setFilter} />
          <ChoiceChip
            icon="sort"
            label={SORT_ORDER_TEXT[sortOrder].title}
            accessibleLabel={FLAG_LIST_TEXT.formatSortChip(sortOrder)}
            onPress={() => showDialog('sort')}
          />
        </ScrollView>
        <AppText
          accessibilityLiveRegion="polite"
          variant="caption"
          color="textSecondary"
          style={styles.count}
          isCompact
        >
          {FLAG_LIST_TEXT.formatMatchCount(matchCount, totalCount)}
        </AppText>
      </View>
      {openDialog === 'sort' && <SortOrderDialog onClose={() => setOpenDialog(null)} />}
      {openDialog === 'filter' && <FlagFilterDialog onClose={() => setOpenDialog(null)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: { gap: 2, paddingTop: SPACING.md, paddingBottom: 2 },
  filterButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
  activeDot: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 9,
    height: 9,
    borderRadius: 5,
    backgroundColor: colors.error,
  },
  count: { flexShrink: 0 },
  chips: { alignItems: 'center', gap: SPACING.sm, paddingVertical: 6 },
}));
