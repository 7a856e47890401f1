import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { FLAG_PICKER_TEXT } from '../../constants/dialogText';
import { searchFlags } from '../../domain/flagFilter';
import { sortFlags } from '../../domain/flagSort';
import type { FlagSortOrder } from '../../domain/flagSort';
import type { Flag } from '../../domain/records';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import type { ActionButtonProps } from '../common/ActionButton';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { RowDivider } from '../common/RowDivider';
import { SearchBox } from '../common/SearchBox';
import { SelectionMark } from '../common/SelectionMark';
import { TouchTarget } from '../common/TouchTarget';
import { VIRTUAL_LIST_PROPS } from '../common/virtualListProps';
import { FlagIdentity } from '../flags/FlagIdentity';
import { DialogFrame } from './DialogFrame';

interface FlagPickerDialogProps {
  title: string;
  candidates: ScoredFlag[];
  sortOrder?: FlagSortOrder;
  /** When given, rows are check boxes and `onPick` is a toggle. */
  selectedFlagIds?: string[];
  /** Shown between the search box and the list. */
  status?: ReactNode;
  primaryButton?: ActionButtonProps;
  onPick: (flag: Flag) => void;
  onDismiss: () => void;
}

export function FlagPickerDialog(props: FlagPickerDialogProps): ReactNode {
  const { candidates, sortOrder = 'key', selectedFlagIds, onPick } = props;
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const sortedFlags = useMemo(() => sortFlags(candidates, sortOrder), [candidates, sortOrder]);
  const matches = useMemo(
    () => searchFlags(sortedFlags, deferredSearchText),
    [sortedFlags, deferredSearchText],
  );

  function renderRow({ item: { flag } }: { item: ScoredFlag }): ReactElement {
    const isSelected = selectedFlagIds?.includes(flag.id);
    return (
      <TouchTarget
        label={flag.key}
        role={selectedFlagIds ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={() => onPick(flag)}
        style={styles.row}
      >
        <View style={layoutStyles.fill}>
          <FlagIdentity flag={flag} />
        </View>
        {isSelected === undefined ? (
          <AppIcon name="chevron-right" color="outline" />
        ) : (
          <SelectionMark isSelected={isSelected} />
        )}
      </TouchTarget>
    );
  }

  return (
    <DialogFrame
      hasList
      title={props.title}
      onDismiss={props.onDismiss}
      primaryButton={props.primaryButton}
    >
      <SearchBox
        placeholder={FLAG_PICKER_TEXT.searchPlaceholder}
        value={searchText}
        onChange={setSearchText}
      />
      {props.status}
      <FlatList
        {...VIRTUAL_LIST_PROPS}
        data={matches}
        extraData={selectedFlagIds}
        keyExtractor={({ flag }) => flag.id}
        renderItem={renderRow}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <AppText color="textSecondary" style={[layoutStyles.centeredText, styles.empty]}>
            {candidates.length === 0 ? FLAG_PICKER_TEXT.noFlags : FLAG_PICKER_TEXT.noMatch}
          </AppText>
        }
      />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  empty: { padding: SPACING.xl },
});
