import type { ReactNode } from 'react';

import { DELETE_FLAG_TEXT, describeDependents } from '../../constants/dialogText';
import { getActiveDependentKeys } from '../../domain/dependencyGraph';
import type { Flag } from '../../domain/records';
import { useRetryableAction } from '../../hooks/useRetryableAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useRegister } from '../../hooks/useStores';
import { deleteFlag } from '../../services/flagService';
import { selectDependencyGraph } from '../../store/registerSelectors';
import { AppText } from '../common/AppText';
import { MessageBanner } from '../common/MessageBanner';
import { DialogFrame } from './DialogFrame';

interface DeleteFlagDialogProps {
  flag: Flag;
  onCancel: () => void;
  onDeleted: () => void;
}

export function DeleteFlagDialog({ flag, onCancel, onDeleted }: DeleteFlagDialogProps): ReactNode {
  const context = useServiceContext();
  const dependentKeys = getActiveDependentKeys(useRegister(selectDependencyGraph), flag.id);
  const deletion = useRetryableAction(async () => {
    await deleteFlag(context, flag.id);
    const message = DELETE_FLAG_TEXT.formatDeleted(flag.key);
    context.stores.toast.getState().showToast({ tone: 'success', message });
    onDeleted();
  }, DELETE_FLAG_TEXT.failed);

  return (
    <DialogFrame
      title={DELETE_FLAG_TEXT.title}
      onDismiss={onCancel}
      primaryButton={{
        label: DELETE_FLAG_TEXT.confirm,
        variant: 'danger',
        onPress: deletion.run,
        isPending: deletion.isPending,
      }}
    >
      <AppText variant="key">{flag.key}</AppText>
      {dependentKeys.length > 0 && (
        <MessageBanner
          tone="warning"
          message={describeDependents(dependentKeys)}
          flagKeys={dependentKeys}
        />
      )}
      <AppText color="textSecondary">{DELETE_FLAG_TEXT.consequence}</AppText>
    </DialogFrame>
  );
}
