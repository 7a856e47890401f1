import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/common/AppText';
import { TextAction } from '../../components/common/TextAction';
import { FlagPickerDialog } from '../../components/dialogs/FlagPickerDialog';
import { COMPARE_TEXT } from '../../constants/compareText';
import { FLAG_LIST_TEXT } from '../../constants/flagListText';
import { MAX_COMPARED_FLAGS, canCompareFlags } from '../../domain/comparisonLimits';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { useSelection } from '../../hooks/useStores';
import { createSelectionStore } from '../../store/selectionStore';
import { layoutStyles } from '../../theme/layoutStyles';

interface ComparisonPickerDialogProps {
  candidates: ScoredFlag[];
  onClose: () => void;
}

/** Edits a copy of the selection, so that Cancel leaves the comparison as it was. */
export function ComparisonPickerDialog(props: ComparisonPickerDialogProps): ReactNode {
  const selection = useSelection((state) => state);
  const [draftStore] = useState(() => {
    const store = createSelectionStore();
    store.setState({ selectedFlagIds: selection.selectedFlagIds });
    return store;
  });
  const draft = useStore(draftStore);
  const pickedCount = draft.selectedFlagIds.length;
  const canCompare = canCompareFlags(pickedCount);

  function applyDraft(): void {
    selection.setSelectedFlagIds(draft.selectedFlagIds);
    props.onClose();
  }

  return (
    <FlagPickerDialog
      title={COMPARE_TEXT.chooseFlags}
      candidates={props.candidates}
      sortOrder="score"
      selectedFlagIds={draft.selectedFlagIds}
      status={
        <View style={layoutStyles.row}>
          <AppText
            aria-live="polite"
            variant="captionStrong"
            color={pickedCount > MAX_COMPARED_FLAGS ? 'error' : 'textSecondary'}
            style={layoutStyles.fill}
            isCompact
          >
            {canCompare
              ? COMPARE_TEXT.formatPickedCount(pickedCount)
              : FLAG_LIST_TEXT.formatCompareLimit(pickedCount)}
          </AppText>
          <TextAction
            label={COMPARE_TEXT.clearSelection}
            onPress={() => draft.setSelectedFlagIds([])}
          />
        </View>
      }
      confirmAction={{ label: COMPARE_TEXT.title, isDisabled: !canCompare, onPress: applyDraft }}
      onPick={({ id }) => draft.toggleFlagId(id)}
      onDismiss={props.onClose}
    />
  );
}
