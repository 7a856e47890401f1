import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { ChoiceChip } from '../../components/common/ChoiceChip';
import { SearchBox } from '../../components/common/SearchBox';
import { FilterChips } from '../../components/filters/FilterChips';
import { FlagFilterDialog } from '../../components/filters/FlagFilterDialog';
import { FLAG_LIST_TEXT } from '../../constants/flagListText';
import { PACKET_TEXT } from '../../constants/packetText';
import { useFlagList } from '../../hooks/useStores';
import { layoutStyles } from '../../theme/layoutStyles';

/** Edits the Flag list's own filter. */
export function FilterScopeEditor(): ReactNode {
  const { filter, setFilter } = useFlagList((state) => state);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openDialog(): void {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  return (
    <>
      <SearchBox
        placeholder={FLAG_LIST_TEXT.searchPlaceholder}
        value={filter.searchText}
        onChange={(searchText) => setFilter({ ...filter, searchText })}
      />
      <View style={layoutStyles.wrappingRow}>
        <ChoiceChip icon="tune-variant" label={PACKET_TEXT.editFilter} onPress={openDialog} />
        <FilterChips filter={filter} onChange={setFilter} />
      </View>
      {isDialogOpen && (
        <FlagFilterDialog
          initialFilter={filter}
          onDismiss={() => setIsDialogOpen(false)}
          onApply={(appliedFilter) => {
            setIsDialogOpen(false);
            setFilter(appliedFilter);
          }}
        />
      )}
    </>
  );
}
