import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { COMMON_TEXT } from '../../constants/commonText';
import { FILTER_TEXT } from '../../constants/dialogText';
import { LIFECYCLE_LABELS } from '../../constants/labels';
import {
  countFacetValues,
  filterFlags,
  hasFacetValue,
  toggleFacetValue,
} from '../../domain/flagFilter';
import type { FacetCount, FlagFacet, FlagFilter } from '../../domain/flagFilter';
import { LIFECYCLE_STATES } from '../../domain/records';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { useRegister } from '../../hooks/useStores';
import { selectScoredFlags } from '../../store/registerSelectors';
import { LIFECYCLE_APPEARANCE } from '../../theme/appearance';
import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import type { PaletteColor } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { RowDivider } from '../common/RowDivider';
import { SearchBox } from '../common/SearchBox';
import { SelectionMark } from '../common/SelectionMark';
import { TouchTarget } from '../common/TouchTarget';
import { VIRTUAL_LIST_PROPS } from '../common/virtualListProps';

interface FacetOption extends FacetCount {
  label: string;
  icon?: IconName;
  color?: PaletteColor;
}

/** Counts each value among the flags that the other facets let through. */
function buildOptions(
  scoredFlags: ScoredFlag[],
  filter: FlagFilter,
  facet: FlagFacet,
): FacetOption[] {
  const counts = countFacetValues(filterFlags(scoredFlags, { ...filter, [facet]: [] }), facet);
  const getFlagCount = (value: string): number =>
    counts.find((count) => count.value === value)?.flagCount ?? 0;

  if (facet === 'states') {
    return LIFECYCLE_STATES.map((value) => ({
      value,
      label: LIFECYCLE_LABELS[value],
      flagCount: getFlagCount(value),
      ...LIFECYCLE_APPEARANCE[value],
    }));
  }
  const options = counts
    .filter(({ value }) => value !== '')
    .map((count) => ({ ...count, label: count.value }));
  if (facet === 'tags') return options;
  return [{ value: '', label: COMMON_TEXT.noOwner, flagCount: getFlagCount('') }, ...options];
}

interface FacetValueListProps {
  facet: FlagFacet;
  filter: FlagFilter;
  onChange: (filter: FlagFilter) => void;
}

export function FacetValueList({ facet, filter, onChange }: FacetValueListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim().toLowerCase();
  const options = buildOptions(useRegister(selectScoredFlags), filter, facet).filter(({ label }) =>
    label.toLowerCase().includes(query),
  );

  function renderOption({ item }: { item: FacetOption }): ReactElement {
    const isSelected = hasFacetValue(filter, facet, item.value);
    return (
      <TouchTarget
        role="checkbox"
        label={FILTER_TEXT.formatValue(item.label, item.flagCount)}
        aria-checked={isSelected}
        onPress={() => onChange(toggleFacetValue(filter, facet, item.value))}
        style={styles.row}
      >
        <SelectionMark isSelected={isSelected} />
        {item.icon && <AppIcon name={item.icon} size={18} color={item.color} />}
        <AppText style={layoutStyles.fill}>{item.label}</AppText>
        <AppText variant="bodyStrong" color="textSecondary">
          {formatNumber(item.flagCount)}
        </AppText>
      </TouchTarget>
    );
  }

  return (
    <>
      {facet !== 'states' && (
        <SearchBox
          placeholder={FILTER_TEXT.searchPlaceholders[facet]}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <FlatList
        {...VIRTUAL_LIST_PROPS}
        data={options}
        keyExtractor={({ value }) => `value:${value}`}
        renderItem={renderOption}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <AppText color="textSecondary" style={[layoutStyles.centeredText, styles.empty]}>
            {FILTER_TEXT.noValues}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.xs,
  },
  empty: { padding: SPACING.xl },
});
