import { memo, useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { ADD_BUTTON_CLEARANCE } from '../../components/common/RoundAddButton';
import { VIRTUAL_LIST_PROPS } from '../../components/common/virtualListProps';
import { DeleteFlagDialog } from '../../components/dialogs/DeleteFlagDialog';
import { COMMON_TEXT } from '../../constants/commonText';
import { FLAG_LIST_TEXT } from '../../constants/flagListText';
import { EMPTY_FLAG_FILTER, hasFilterConditions } from '../../domain/flagFilter';
import type { FlagFilter } from '../../domain/flagFilter';
import type { FlagSortOrder } from '../../domain/flagSort';
import type { Flag } from '../../domain/records';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { useFlagList } from '../../hooks/useStores';
import { layoutStyles } from '../../theme/layoutStyles';
import { FlagRow } from './FlagRow';

function getClearLabel(filter: FlagFilter): string {
  if (!hasFilterConditions(filter)) return COMMON_TEXT.clearSearch;
  return filter.searchText === ''
    ? FLAG_LIST_TEXT.clearFilters
    : FLAG_LIST_TEXT.clearSearchAndFilters;
}

interface FlagRowListProps {
  scoredFlags: ScoredFlag[];
  filter: FlagFilter;
  sortOrder: FlagSortOrder;
  isSelecting: boolean;
  onStartSelecting: (flagIds: string[]) => void;
}

export const FlagRowList = memo(function FlagRowList(props: FlagRowListProps): ReactNode {
  const { scoredFlags, filter, sortOrder, isSelecting, onStartSelecting } = props;
  const setFilter = useFlagList((state) => state.setFilter);
  const [flagToDelete, setFlagToDelete] = useState<Flag | null>(null);

  // A new query starts at its first result. A saved change keeps the scroll position.
  const listRef = useRef<FlatList<ScoredFlag>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, sortOrder]);

  return (
    <>
      <FlatList
        {...VIRTUAL_LIST_PROPS}
        ref={listRef}
        data={scoredFlags}
        keyExtractor={({ flag }) => flag.id}
        contentContainerStyle={[layoutStyles.column, styles.content]}
        renderItem={({ item }) => (
          <FlagRow
            {...item}
            showsExpiry={sortOrder === 'expiry'}
            isSelecting={isSelecting}
            onStartSelecting={onStartSelecting}
            onRequestDelete={setFlagToDelete}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="flag-outline"
            badgeIcon="magnify"
            title={FLAG_LIST_TEXT.noMatchTitle}
            message={FLAG_LIST_TEXT.noMatchMessage}
            actions={[
              {
                label: getClearLabel(filter),
                variant: 'secondary',
                onPress: () => setFilter(EMPTY_FLAG_FILTER),
              },
            ]}
          />
        }
      />
      {flagToDelete && (
        <DeleteFlagDialog
          flag={flagToDelete}
          onCancel={() => setFlagToDelete(null)}
          onDeleted={() => setFlagToDelete(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: ADD_BUTTON_CLEARANCE } });
