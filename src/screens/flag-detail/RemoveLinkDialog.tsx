import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { DialogFrame } from '../../components/dialogs/DialogFrame';
import { FLAG_DETAIL_TEXT } from '../../constants/flagDetailText';
import { LINK_RELATION_LABELS } from '../../constants/labels';
import type { LinkRelation, LinkedFlag } from '../../domain/dependencyGraph';
import type { Flag } from '../../domain/records';
import { useRetryableAction } from '../../hooks/useRetryableAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { removeDependency } from '../../services/dependencyService';

interface RemoveLinkDialogProps {
  flag: Flag;
  link: LinkedFlag;
  relation: LinkRelation;
  onClose: () => void;
}

export function RemoveLinkDialog({
  flag,
  link,
  relation,
  onClose,
}: RemoveLinkDialogProps): ReactNode {
  const context = useServiceContext();
  const removal = useRetryableAction(async () => {
    await removeDependency(context, flag.id, link.dependency.id);
    onClose();
  }, FLAG_DETAIL_TEXT.removeLinkFailed);
  return (
    <DialogFrame
      title={FLAG_DETAIL_TEXT.removeLinkTitle}
      onDismiss={onClose}
      primaryButton={{
        label: FLAG_DETAIL_TEXT.removeLink,
        variant: 'danger',
        onPress: removal.run,
        isPending: removal.isPending,
      }}
    >
      <View>
        <AppText variant="key">{flag.key}</AppText>
        <AppText color="textSecondary">{LINK_RELATION_LABELS[relation].toLowerCase()}</AppText>
        <AppText variant="key">{link.flag.key}</AppText>
      </View>
    </DialogFrame>
  );
}
