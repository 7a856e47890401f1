import { useState } from 'react';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/common/ActionButton';
import { EmptyState } from '../../components/common/EmptyState';
import { FileCard } from '../../components/common/FileCard';
import { FooterNote } from '../../components/common/FooterNote';
import { ProgressState } from '../../components/common/ProgressState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollColumn } from '../../components/common/ScrollColumn';
import { RESTORE_TEXT, describePacketDefect } from '../../constants/restoreText';
import { useRetryableAction } from '../../hooks/useRetryableAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import type { ScreenProps } from '../../navigation/routes';
import { pickPacket } from '../../services/packet/restorePacket';
import type { PickedPacket } from '../../services/packet/restorePacket';
import { formatByteCount } from '../../utils/format';
import { RestoreReview } from './RestoreReview';

function RestoreLayout(props: { footer?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <ScreenLayout title={RESTORE_TEXT.title} footer={props.footer}>
      <ScrollColumn>{props.children}</ScrollColumn>
    </ScreenLayout>
  );
}

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactNode {
  const context = useServiceContext();
  const [file, setFile] = useState<PickedPacket | null>(null);
  const [isRestored, setIsRestored] = useState(false);
  const picking = useRetryableAction(async () => {
    const pickedFile = await pickPacket(context);
    if (pickedFile) setFile(pickedFile);
  }, RESTORE_TEXT.readFailed);

  if (picking.isPending) {
    return (
      <RestoreLayout>
        <ProgressState message={RESTORE_TEXT.checking} />
      </RestoreLayout>
    );
  }

  if (!file) {
    return (
      <RestoreLayout
        footer={
          <ActionButton
            label={RESTORE_TEXT.chooseFile}
            icon="folder-open-outline"
            onPress={picking.run}
          />
        }
      >
        <EmptyState
          icon="flag-outline"
          badgeIcon="backup-restore"
          title={RESTORE_TEXT.introTitle}
          message={RESTORE_TEXT.introMessage}
        />
      </RestoreLayout>
    );
  }

  const fileDetails = { fileName: file.fileName, detail: formatByteCount(file.byteCount) };
  if (file.status === 'refused') {
    return (
      <RestoreLayout
        footer={
          <>
            <FooterNote text={RESTORE_TEXT.unchanged} />
            <ActionButton
              label={RESTORE_TEXT.chooseAnotherFile}
              icon="folder-open-outline"
              onPress={picking.run}
            />
          </>
        }
      >
        <FileCard icon="file-alert-outline" {...fileDetails} />
        <EmptyState
          icon="flag-outline"
          badgeIcon="exclamation-thick"
          title={RESTORE_TEXT.refusedTitle}
          message={describePacketDefect(file.defect)}
        />
      </RestoreLayout>
    );
  }

  const { packet } = file;
  if (isRestored) {
    return (
      <RestoreLayout
        footer={
          <ActionButton label={RESTORE_TEXT.openDashboard} onPress={() => navigation.popToTop()} />
        }
      >
        <EmptyState
          icon="flag-outline"
          badgeIcon="check"
          title={RESTORE_TEXT.restoredTitle}
          message={RESTORE_TEXT.formatRestored(packet.flags.length, packet.decisions.length)}
        />
      </RestoreLayout>
    );
  }

  return (
    <RestoreReview
      packet={packet}
      fileDetails={fileDetails}
      onChangeFile={picking.run}
      onRestored={() => setIsRestored(true)}
    />
  );
}
