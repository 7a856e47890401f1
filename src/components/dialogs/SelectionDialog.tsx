import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FLAG_PICKER_TEXT } from '../../constants/dialogText';
import type { FlagSortOrder } from '../../domain/flagSort';
import { useRegister, useSelection } from '../../hooks/useStores';
import { selectScoredFlags } from '../../store/registerSelectors';
import { layoutStyles } from '../../theme/layoutStyles';
import { toggleItem } from '../../utils/collections';
import { AppText } from '../common/AppText';
import { TextAction } from '../common/TextAction';
import { FlagPickerDialog } from './FlagPickerDialog';

export interface SelectionStatus {
  text: string;
  canConfirm: boolean;
  isError?: boolean;
}

interface SelectionDialogProps {
  confirmLabel: string;
  sortOrder?: FlagSortOrder;
  getStatus: (selectedCount: number) => SelectionStatus;
  onClose: () => void;
}

/** Edits a copy of the selection, so that Cancel leaves it as it was. */
export function SelectionDialog({
  confirmLabel,
  sortOrder,
  getStatus,
  onClose,
}: SelectionDialogProps): ReactNode {
  const scoredFlags = useRegister(selectScoredFlags);
  const { selectedFlagIds, setSelectedFlagIds } = useSelection((state) => state);
  const [draftIds, setDraftIds] = useState(selectedFlagIds);
  const { text, canConfirm, isError } = getStatus(draftIds.length);

  function applyDraft(): void {
    setSelectedFlagIds(draftIds);
    onClose();
  }

  return (
    <FlagPickerDialog
      title={FLAG_PICKER_TEXT.chooseFlags}
      candidates={scoredFlags}
      sortOrder={sortOrder}
      selectedFlagIds={draftIds}
      status={
        <View style={layoutStyles.row}>
          <AppText
            accessibilityLiveRegion="polite"
            variant="captionStrong"
            color={isError ? 'error' : 'textSecondary'}
            style={layoutStyles.fill}
            isCompact
          >
            {text}
          </AppText>
          <TextAction label={FLAG_PICKER_TEXT.clear} onPress={() => setDraftIds([])} />
        </View>
      }
      primaryButton={{ label: confirmLabel, isDisabled: !canConfirm, onPress: applyDraft }}
      onPick={({ id }) => setDraftIds((ids) => toggleItem(ids, id))}
      onDismiss={onClose}
    />
  );
}
