import type { ReactNode } from 'react';

import { SelectionDialog } from '../../components/dialogs/SelectionDialog';
import type { SelectionStatus } from '../../components/dialogs/SelectionDialog';
import { COMPARE_TEXT } from '../../constants/compareText';
import { FLAG_LIST_TEXT } from '../../constants/flagListText';
import { MAX_COMPARED_FLAGS, canCompareFlags } from '../../domain/comparisonLimits';

function getComparisonStatus(selectedCount: number): SelectionStatus {
  const canConfirm = canCompareFlags(selectedCount);
  const text = canConfirm
    ? COMPARE_TEXT.formatPickedCount(selectedCount)
    : FLAG_LIST_TEXT.formatCompareLimit(selectedCount);
  return { text, canConfirm, isError: selectedCount > MAX_COMPARED_FLAGS };
}

export function ComparisonPickerDialog({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <SelectionDialog
      confirmLabel={COMPARE_TEXT.title}
      sortOrder="score"
      getStatus={getComparisonStatus}
      onClose={onClose}
    />
  );
}
