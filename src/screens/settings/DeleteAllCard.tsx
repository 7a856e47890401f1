import { useState } from 'react';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { MessageBanner } from '../../components/common/MessageBanner';
import { SectionCard } from '../../components/common/SectionCard';
import { TypedConfirmationDialog } from '../../components/dialogs/TypedConfirmationDialog';
import { DELETE_ALL_TEXT } from '../../constants/settingsText';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useRegister } from '../../hooks/useStores';
import type { ServiceContext } from '../../services/serviceContext';
import { deleteAllData, tryClearCachedFiles } from '../../services/settingsService';

/** Not a `useRetryableAction`, whose toast would go when the notice replaces this screen. */
function showDeletionResult(context: ServiceContext, isCacheCleared: boolean): void {
  const { showToast } = context.stores.toast.getState();
  if (isCacheCleared) {
    showToast({ tone: 'success', message: DELETE_ALL_TEXT.done });
    return;
  }
  showToast({
    tone: 'error',
    message: DELETE_ALL_TEXT.cacheRemains,
    onRetry: () => showDeletionResult(context, tryClearCachedFiles(context)),
  });
}

export function DeleteAllCard(): ReactNode {
  const context = useServiceContext();
  const lossMessage = useRegister(DELETE_ALL_TEXT.formatLoss);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const { isCacheCleared } = await deleteAllData(context);
    showDeletionResult(context, isCacheCleared);
  }

  return (
    <SectionCard title={DELETE_ALL_TEXT.title}>
      <AppText color="textSecondary">{DELETE_ALL_TEXT.summary}</AppText>
      <ActionButton
        label={DELETE_ALL_TEXT.open}
        icon="trash-can-outline"
        variant="dangerSecondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <TypedConfirmationDialog
          title={DELETE_ALL_TEXT.dialogTitle}
          confirmationWord={DELETE_ALL_TEXT.confirmationWord}
          confirmLabel={DELETE_ALL_TEXT.confirm}
          failureMessage={DELETE_ALL_TEXT.failed}
          onConfirm={confirmDeletion}
          onDismiss={() => setIsConfirming(false)}
        >
          <MessageBanner tone="warning" message={lossMessage} />
          <AppText color="textSecondary">{DELETE_ALL_TEXT.consequence}</AppText>
        </TypedConfirmationDialog>
      )}
    </SectionCard>
  );
}
