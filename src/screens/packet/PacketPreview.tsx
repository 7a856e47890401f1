import type { ReactNode } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { MessageBanner } from '../../components/common/MessageBanner';
import { SectionHeading } from '../../components/common/SectionHeading';
import { PacketCover } from '../../components/packets/PacketCover';
import { PACKET_TEXT } from '../../constants/packetText';
import type { PacketOptions, PacketScope } from '../../domain/packet';
import type { PacketRecords } from '../../services/packet/packetContents';
import { PacketSectionList } from './PacketSectionList';

interface PacketPreviewProps {
  scope: PacketScope;
  options: PacketOptions;
  records: PacketRecords;
}

/** Ends with the heading of the flag rows that follow it. */
export function PacketPreview({ scope, options, records }: PacketPreviewProps): ReactNode {
  if (scope.kind !== 'all' && records.flags.length === 0) {
    return (
      <EmptyState
        icon="flag-outline"
        badgeIcon={scope.kind === 'filter' ? 'magnify' : 'check'}
        title={PACKET_TEXT.emptyScopeTitle}
        message={PACKET_TEXT.emptyScopeMessages[scope.kind]}
      />
    );
  }
  return (
    <>
      <SectionHeading title={PACKET_TEXT.previewHeading} isSpaced />
      <PacketCover scope={scope} records={records} />
      {records.outsideDependencyCount > 0 && (
        <MessageBanner
          tone="primary"
          icon="link-variant-off"
          message={PACKET_TEXT.formatOutsideLinks(records.outsideDependencyCount)}
        />
      )}
      <PacketSectionList records={records} options={options} />
      <SectionHeading title={PACKET_TEXT.flagsHeading} isSpaced />
    </>
  );
}
