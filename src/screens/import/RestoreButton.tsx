import type { ReactNode } from 'react';

import { ActionButton } from '../../components/common/ActionButton';
import { IMPORT_TEXT } from '../../constants/importText';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function RestoreButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ActionButton
      label={IMPORT_TEXT.restoreFromPacket}
      variant="secondary"
      icon="backup-restore"
      onPress={() => navigation.navigate('Restore')}
    />
  );
}
