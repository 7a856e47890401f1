import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import type { ReactNode } from 'react';

import { IconAction } from '../../components/common/IconAction';
import { RoundAddButton } from '../../components/common/RoundAddButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollColumn } from '../../components/common/ScrollColumn';
import { NoFlagsState } from '../../components/flags/NoFlagsState';
import { COMMON_TEXT } from '../../constants/commonText';
import { FLAG_LIST_TEXT } from '../../constants/flagListText';
import { filterFlags } from '../../domain/flagFilter';
import { sortFlags } from '../../domain/flagSort';
import { useDeferredRegister, useFlagList, useSelection } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { selectScoredFlags } from '../../store/registerSelectors';
import { FlagListToolbar } from './FlagListToolbar';
import { FlagRowList } from './FlagRowList';
import { SelectionActions } from './SelectionActions';

export function FlagListScreen({ navigation, route }: ScreenProps<'FlagList'>): ReactNode {
  const scoredFlags = selectScoredFlags(useDeferredRegister());
  const sortOrder = useFlagList((state) => state.sortOrder);
  const filter = useDeferredValue(useFlagList((state) => state.filter));
  const sortedFlags = useMemo(() => sortFlags(scoredFlags, sortOrder), [scoredFlags, sortOrder]);
  const matches = useMemo(() => filterFlags(sortedFlags, filter), [sortedFlags, filter]);

  const [isSelecting, setIsSelecting] = useState(false);
  const selectedCount = useSelection((state) => state.selectedFlagIds.length);
  const setSelectedFlagIds = useSelection((state) => state.setSelectedFlagIds);
  const startSelecting = useCallback(
    (flagIds: string[]) => {
      setSelectedFlagIds(flagIds);
      setIsSelecting(true);
    },
    [setSelectedFlagIds],
  );
  function stopSelecting(): void {
    setSelectedFlagIds([]);
    setIsSelecting(false);
  }
  usePreventRemove(useIsFocused() && isSelecting, stopSelecting);

  if (scoredFlags.length === 0 && !isSelecting) {
    return (
      <ScreenLayout title={FLAG_LIST_TEXT.title}>
        <ScrollColumn>
          <NoFlagsState />
        </ScrollColumn>
      </ScreenLayout>
    );
  }

  const scopeKind = matches.length < scoredFlags.length ? 'filter' : 'all';
  return (
    <ScreenLayout
      title={isSelecting ? FLAG_LIST_TEXT.formatSelectedCount(selectedCount) : FLAG_LIST_TEXT.title}
      headerIcons={
        !isSelecting &&
        matches.length > 0 && (
          <IconAction
            icon="file-export-outline"
            label={FLAG_LIST_TEXT.packetFromList}
            onPress={() => navigation.navigate('Packet', { scopeKind })}
          />
        )
      }
      headerAction={
        isSelecting
          ? { label: COMMON_TEXT.done, onPress: stopSelecting }
          : { label: FLAG_LIST_TEXT.select, onPress: () => startSelecting([]) }
      }
      footer={isSelecting && <SelectionActions selectedCount={selectedCount} />}
    >
      <FlagListToolbar
        matchCount={matches.length}
        totalCount={scoredFlags.length}
        shouldFocusSearch={route.params?.shouldFocusSearch}
      />
      <FlagRowList
        scoredFlags={matches}
        filter={filter}
        sortOrder={sortOrder}
        isSelecting={isSelecting}
        onStartSelecting={startSelecting}
      />
      {!isSelecting && (
        <RoundAddButton
          label={COMMON_TEXT.addFlag}
          onPress={() => navigation.navigate('FlagEditor')}
        />
      )}
    </ScreenLayout>
  );
}
