import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FILTER_TEXT } from '../../constants/dialogText';
import {
  EMPTY_FLAG_FILTER,
  FLAG_FACETS,
  filterFlags,
  hasFilterConditions,
} from '../../domain/flagFilter';
import type { FlagFacet } from '../../domain/flagFilter';
import { useFlagList, useRegister } from '../../hooks/useStores';
import { selectScoredFlags } from '../../store/registerSelectors';
import { layoutStyles } from '../../theme/layoutStyles';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextAction } from '../common/TextAction';
import { DialogFrame } from '../dialogs/DialogFrame';
import { FacetValueList } from './FacetValueList';

/** Edits a copy of the Flag list's filter, so that Cancel leaves it as it was. */
export function FlagFilterDialog({ onClose }: { onClose: () => void }): ReactNode {
  const flagList = useFlagList((state) => state);
  const scoredFlags = useRegister(selectScoredFlags);
  const [filter, setFilter] = useState(flagList.filter);
  const [facet, setFacet] = useState<FlagFacet>('states');
  const matchCount = useMemo(() => filterFlags(scoredFlags, filter).length, [scoredFlags, filter]);
  const formatTab = (tabFacet: FlagFacet): string =>
    FILTER_TEXT.formatFacetTab(FILTER_TEXT.facetLabels[tabFacet], filter[tabFacet].length);

  function applyFilter(): void {
    flagList.setFilter(filter);
    onClose();
  }

  return (
    <DialogFrame
      hasList
      title={FILTER_TEXT.title}
      onDismiss={onClose}
      primaryButton={{ label: FILTER_TEXT.formatApply(matchCount), onPress: applyFilter }}
    >
      <SegmentedControl
        label={FILTER_TEXT.facets}
        options={FLAG_FACETS}
        optionLabels={{
          states: formatTab('states'),
          owners: formatTab('owners'),
          tags: formatTab('tags'),
        }}
        value={facet}
        onChange={setFacet}
      />
      <FacetValueList key={facet} facet={facet} filter={filter} onChange={setFilter} />
      {hasFilterConditions(filter) && (
        <View style={layoutStyles.row}>
          <TextAction
            icon="filter-remove-outline"
            label={FILTER_TEXT.clearAll}
            onPress={() => setFilter({ ...EMPTY_FLAG_FILTER, searchText: filter.searchText })}
          />
        </View>
      )}
    </DialogFrame>
  );
}
