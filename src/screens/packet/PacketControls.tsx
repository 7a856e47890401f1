import type { ReactNode } from 'react';

import { SectionCard } from '../../components/common/SectionCard';
import { SectionHeading } from '../../components/common/SectionHeading';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SwitchRow } from '../../components/common/SwitchRow';
import { PACKET_SCOPE_LABELS, PACKET_TEXT } from '../../constants/packetText';
import type { PacketOptions, PacketScopeKind } from '../../domain/packet';
import { FilterScopeControls, SelectionScopeControls } from './ScopeControls';

const SCOPE_KINDS: PacketScopeKind[] = ['all', 'filter', 'selection'];

interface PacketControlsProps {
  scopeKind: PacketScopeKind;
  options: PacketOptions;
  onScopeKindChange: (scopeKind: PacketScopeKind) => void;
  onEditScope: () => void;
  onOptionsChange: (options: PacketOptions) => void;
}

export function PacketControls(props: PacketControlsProps): ReactNode {
  const { scopeKind, options, onOptionsChange } = props;
  return (
    <>
      <SectionHeading title={PACKET_TEXT.scope} />
      <SegmentedControl
        role="radio"
        label={PACKET_TEXT.scope}
        options={SCOPE_KINDS}
        optionLabels={PACKET_SCOPE_LABELS}
        value={scopeKind}
        onChange={props.onScopeKindChange}
      />
      {scopeKind === 'filter' && <FilterScopeControls onEdit={props.onEditScope} />}
      {scopeKind === 'selection' && <SelectionScopeControls onEdit={props.onEditScope} />}
      <SectionCard>
        <SwitchRow
          icon="gavel"
          title={PACKET_TEXT.includeLog}
          description={PACKET_TEXT.includeLogHint}
          value={options.includesLog}
          onChange={(includesLog) => onOptionsChange({ ...options, includesLog })}
        />
        <SwitchRow
          icon="information-outline"
          title={PACKET_TEXT.includeNotice}
          description={PACKET_TEXT.includeNoticeHint}
          value={options.includesNotice}
          onChange={(includesNotice) => onOptionsChange({ ...options, includesNotice })}
        />
      </SectionCard>
    </>
  );
}
