import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from '../../components/common/ChoiceChip';
import { SearchBox } from '../../components/common/SearchBox';
import { FilterChips } from '../../components/filters/FilterChips';
import { FLAG_PICKER_TEXT } from '../../constants/dialogText';
import { PACKET_TEXT } from '../../constants/packetText';
import { useFlagList, useSelection } from '../../hooks/useStores';
import { layoutStyles } from '../../theme/layoutStyles';

/** Shows and edits the Flag list's own filter. */
export function FilterScopeControls({ onEdit }: { onEdit: () => void }): ReactNode {
  const { filter, setFilter } = useFlagList((state) => state);
  return (
    <>
      <SearchBox
        placeholder={FLAG_PICKER_TEXT.searchPlaceholder}
        value={filter.searchText}
        onChange={(searchText) => setFilter({ ...filter, searchText })}
      />
      <View style={layoutStyles.wrappingRow}>
        <ChoiceChip icon="tune-variant" label={PACKET_TEXT.editFilter} onPress={onEdit} />
        <FilterChips filter={filter} onChange={setFilter} />
      </View>
    </>
  );
}

/** Edits the selection that the Flag list and Compare share. */
export function SelectionScopeControls({ onEdit }: { onEdit: () => void }): ReactNode {
  const { selectedFlagIds, setSelectedFlagIds } = useSelection((state) => state);
  return (
    <View style={layoutStyles.wrappingRow}>
      <ChoiceChip
        icon="checkbox-multiple-marked-outline"
        label={FLAG_PICKER_TEXT.chooseFlags}
        onPress={onEdit}
      />
      {selectedFlagIds.length > 0 && (
        <ChoiceChip
          icon="close"
          label={PACKET_TEXT.clearSelection}
          onPress={() => setSelectedFlagIds([])}
        />
      )}
    </View>
  );
}
