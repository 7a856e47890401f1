import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { SectionCard } from '../../components/common/SectionCard';
import { PACKET_SECTION_LABELS, PACKET_TEXT } from '../../constants/packetText';
import type { PacketOptions } from '../../domain/packet';
import type { RegisterRecords } from '../../domain/records';
import { layoutStyles } from '../../theme/layoutStyles';

interface SectionRowProps {
  label: string;
  detail: string;
  isIncluded?: boolean;
}

function SectionRow({ label, detail, isIncluded = true }: SectionRowProps): ReactNode {
  return (
    <View accessible style={layoutStyles.row}>
      {isIncluded ? (
        <AppIcon name="check-circle" />
      ) : (
        <AppIcon name="minus-circle-outline" color="outline" />
      )}
      <View style={[layoutStyles.fill, layoutStyles.spacedRow]}>
        <AppText variant="bodyStrong" color={isIncluded ? 'text' : 'textSecondary'}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {isIncluded ? detail : PACKET_TEXT.leftOut}
        </AppText>
      </View>
    </View>
  );
}

interface PacketSectionListProps {
  records: RegisterRecords;
  options: PacketOptions;
}

export function PacketSectionList({ records, options }: PacketSectionListProps): ReactNode {
  return (
    <SectionCard>
      <SectionRow
        label={PACKET_SECTION_LABELS.notice}
        detail={PACKET_TEXT.noticeDetail}
        isIncluded={options.includesNotice}
      />
      <SectionRow label={PACKET_SECTION_LABELS.summary} detail={PACKET_TEXT.summaryDetail} />
      <SectionRow
        label={PACKET_SECTION_LABELS.flags}
        detail={PACKET_TEXT.formatFlagCount(records.flags.length)}
      />
      <SectionRow
        label={PACKET_SECTION_LABELS.log}
        detail={PACKET_TEXT.formatDecisionCount(records.decisions.length)}
        isIncluded={options.includesLog}
      />
    </SectionCard>
  );
}
