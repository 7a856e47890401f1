import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/common/ActionButton';
import { ButtonRow } from '../../components/common/ButtonRow';
import { FileCard } from '../../components/common/FileCard';
import { FooterNote } from '../../components/common/FooterNote';
import { MessageBanner } from '../../components/common/MessageBanner';
import { OptionRow } from '../../components/common/OptionRow';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollColumn } from '../../components/common/ScrollColumn';
import { SectionHeading } from '../../components/common/SectionHeading';
import { PacketCover } from '../../components/packets/PacketCover';
import { COMMON_TEXT } from '../../constants/commonText';
import { EXPORT_TEXT, PACKET_FORMAT_TEXT } from '../../constants/exportText';
import { PACKET_FORMATS, canPrintPacket } from '../../domain/packet';
import type { PacketFormat } from '../../domain/packet';
import { usePacketScope } from '../../hooks/usePacketScope';
import { useRegister } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { selectPacketRecords } from '../../services/packet/packetContents';
import type { IconName } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { usePacketExport } from './usePacketExport';

const FORMAT_ICONS: Record<PacketFormat, IconName> = { pdf: 'file-pdf-box', json: 'code-json' };

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactNode {
  const { scopeKind, ...options } = route.params;
  const { includesLog } = options;
  const register = useRegister((state) => state);
  const scope = usePacketScope(scopeKind);
  const records = useMemo(
    () => selectPacketRecords(register, scope, { includesLog }),
    [register, scope, includesLog],
  );
  const flagCount = records.flags.length;
  const canPrint = canPrintPacket(flagCount);
  const [format, setFormat] = useState<PacketFormat>(canPrint ? 'pdf' : 'json');
  const { result, writing, sharing } = usePacketExport({ format, scope, options });
  const isCompleteBackup = scopeKind === 'all' && includesLog;

  function selectFormat(selectedFormat: PacketFormat): void {
    if (!writing.isPending) setFormat(selectedFormat);
  }

  function renderFooter(): ReactNode {
    if (result?.status === 'refused') {
      return (
        <>
          <MessageBanner tone="error" message={result.message} />
          <ActionButton label={EXPORT_TEXT.changeScope} onPress={() => navigation.goBack()} />
        </>
      );
    }
    if (result) {
      return (
        <>
          <MessageBanner tone="success" message={EXPORT_TEXT.ready} />
          <ButtonRow
            buttons={[
              {
                label: COMMON_TEXT.done,
                variant: 'secondary',
                onPress: () => navigation.popToTop(),
              },
              {
                label: EXPORT_TEXT.shareAgain,
                icon: 'export-variant',
                isPending: sharing.isPending,
                onPress: () => sharing.run(result.file),
              },
            ]}
          />
        </>
      );
    }
    return (
      <>
        <FooterNote
          text={writing.isPending ? EXPORT_TEXT.formatProgress(flagCount) : EXPORT_TEXT.destination}
        />
        <ActionButton
          label={EXPORT_TEXT.formatExport(format)}
          icon="export-variant"
          isPending={writing.isPending}
          onPress={writing.run}
        />
      </>
    );
  }

  return (
    <ScreenLayout title={EXPORT_TEXT.title} footer={renderFooter()}>
      <ScrollColumn>
        <SectionHeading title={EXPORT_TEXT.formatHeading} />
        <View role="radiogroup" aria-label={EXPORT_TEXT.formatHeading} style={layoutStyles.stack}>
          {PACKET_FORMATS.map((option) => (
            <OptionRow
              key={option}
              {...PACKET_FORMAT_TEXT[option]}
              icon={FORMAT_ICONS[option]}
              isSelected={option === format}
              isDisabled={option === 'pdf' && !canPrint}
              onPress={() => selectFormat(option)}
            />
          ))}
        </View>
        {!canPrint && (
          <MessageBanner tone="warning" message={EXPORT_TEXT.formatTooManyFlags(flagCount)} />
        )}
        {format === 'json' && (
          <MessageBanner
            tone="primary"
            icon="backup-restore"
            message={isCompleteBackup ? EXPORT_TEXT.completeBackup : EXPORT_TEXT.partialBackup}
          />
        )}
        <SectionHeading title={EXPORT_TEXT.fileHeading} isSpaced />
        <FileCard
          icon={FORMAT_ICONS[format]}
          fileName={EXPORT_TEXT.formatFileName(scopeKind, register.today, format)}
          detail={EXPORT_TEXT.retention}
        />
        <PacketCover scope={scope} records={records} />
      </ScrollColumn>
    </ScreenLayout>
  );
}
