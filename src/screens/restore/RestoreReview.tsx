import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { FileCard } from '../../components/common/FileCard';
import { MessageBanner } from '../../components/common/MessageBanner';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollColumn } from '../../components/common/ScrollColumn';
import { SectionCard } from '../../components/common/SectionCard';
import { TypedConfirmationDialog } from '../../components/dialogs/TypedConfirmationDialog';
import { RecordCounts } from '../../components/packets/RecordCounts';
import { RESTORE_TEXT, describeLostRecords } from '../../constants/restoreText';
import { countMissingRecords, hasRecords } from '../../domain/packet';
import type { JsonPacket } from '../../domain/packet';
import { useRetryableAction } from '../../hooks/useRetryableAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useRegister } from '../../hooks/useStores';
import { restorePacket } from '../../services/packet/restorePacket';
import { formatTimestampDate } from '../../utils/format';

interface RestoreReviewProps {
  packet: JsonPacket;
  fileDetails: { fileName: string; detail: string };
  onChangeFile: () => void;
  onRestored: () => void;
}

/** Shows what a checked packet holds and what it would replace, and restores it. */
export function RestoreReview(props: RestoreReviewProps): ReactNode {
  const { packet, fileDetails, onChangeFile, onRestored } = props;
  const context = useServiceContext();
  const register = useRegister((state) => state);
  const [isConfirming, setIsConfirming] = useState(false);
  const isReplacement = hasRecords(register);
  const lossMessage = useMemo(
    () =>
      describeLostRecords(
        countMissingRecords(register.flags, packet.flags),
        countMissingRecords(register.decisions, packet.decisions),
      ),
    [register, packet],
  );

  async function restoreRecords(): Promise<void> {
    await restorePacket(context, packet);
    onRestored();
  }
  const restoration = useRetryableAction(restoreRecords, RESTORE_TEXT.failed);
  const changeAction = {
    label: RESTORE_TEXT.change,
    accessibleLabel: RESTORE_TEXT.changeFile,
    onPress: onChangeFile,
  };

  return (
    <ScreenLayout
      title={RESTORE_TEXT.title}
      footer={
        <ActionButton
          label={isReplacement ? RESTORE_TEXT.replace : RESTORE_TEXT.restore}
          icon="backup-restore"
          isPending={restoration.isPending}
          onPress={isReplacement ? () => setIsConfirming(true) : restoration.run}
        />
      }
    >
      <ScrollColumn>
        <FileCard
          icon="code-json"
          {...fileDetails}
          action={restoration.isPending ? undefined : changeAction}
        />
        <MessageBanner tone="success" message={RESTORE_TEXT.checked} />
        <SectionCard
          title={RESTORE_TEXT.packetHeading}
          accessory={
            <AppText variant="caption" color="textSecondary">
              {RESTORE_TEXT.formatExportDate(formatTimestampDate(packet.exportedAt))}
            </AppText>
          }
        >
          <RecordCounts records={packet} />
        </SectionCard>
        {isReplacement && (
          <>
            <SectionCard title={RESTORE_TEXT.registerHeading}>
              <RecordCounts records={register} />
              <AppText variant="caption" color="textSecondary">
                {RESTORE_TEXT.replacement}
              </AppText>
            </SectionCard>
            <MessageBanner tone="warning" message={lossMessage} />
          </>
        )}
      </ScrollColumn>
      {isConfirming && (
        <TypedConfirmationDialog
          title={RESTORE_TEXT.confirmTitle}
          confirmationWord={RESTORE_TEXT.confirmationWord}
          confirmLabel={RESTORE_TEXT.confirm}
          failureMessage={RESTORE_TEXT.failed}
          onConfirm={restoreRecords}
          onDismiss={() => setIsConfirming(false)}
        >
          <MessageBanner tone="warning" message={lossMessage} />
        </TypedConfirmationDialog>
      )}
    </ScreenLayout>
  );
}
