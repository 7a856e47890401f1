import type { FlagFilter } from '../domain/flagFilter';
import type { PacketScope } from '../domain/packet';
import type { RegisterRecords } from '../domain/records';
import { formatCount, formatList } from '../utils/format';
import { listFilterConditions } from './filterConditions';

const MAX_LISTED_CONDITIONS = 4;

export const PACKET_SCOPE_LABELS: Record<PacketScope['kind'], string> = {
  all: 'All flags',
  filter: 'Filter',
  selection: 'Selection',
};

export const PACKET_SECTION_LABELS = {
  notice: 'Limitation notice',
  summary: 'Summary',
  flags: 'Flags',
  log: 'Decision log',
} as const;

export const RECORD_COUNT_LABELS: Record<keyof RegisterRecords, string> = {
  flags: 'Flags',
  dependencies: 'Links',
  branchTests: 'Tests',
  decisions: 'Decisions',
};

export const PACKET_TEXT = {
  title: 'Packet',
  documentTitle: 'Governance packet',
  noFlagsMessage: 'A packet is a PDF or JSON copy of your flags to hand over. Add a flag first.',
  scope: 'Scope',
  editFilter: 'Edit filter',
  clearSelection: 'Clear selection',
  includeLog: 'Include the log',
  includeLogHint: 'The decisions about these flags',
  includeNotice: 'Include the notice',
  includeNoticeHint: 'What to verify in production. PDF only',
  previewHeading: 'Preview',
  flagsHeading: 'Flags in this packet',
  summaryDetail: 'What needs attention',
  noticeDetail: 'On the cover',
  leftOut: 'Left out',
  emptyScopeTitle: 'Nothing in this packet',
  emptyScopeMessages: {
    filter: 'No flag matches this filter. Try a shorter search or fewer conditions.',
    selection: 'No flag is selected yet. Choose the flags that you want to hand over.',
  },
  emptyScopeNote: 'A packet needs at least one flag.',
  continue: 'Continue to export',
  formatFlagCount: (flagCount: number): string => formatCount(flagCount, 'flag'),
  formatDecisionCount: (decisionCount: number): string => formatCount(decisionCount, 'decision'),
  formatOutsideLinks: (linkCount: number): string =>
    linkCount === 1
      ? '1 link leads to a flag outside this packet. The PDF names that flag; JSON omits the link.'
      : `${formatCount(linkCount, 'link')} lead to flags outside this packet. The PDF names those flags; JSON omits the links.`,
} as const;

function describeFilter(filter: FlagFilter): string {
  const { searchText } = filter;
  const conditions = [
    ...(searchText.trim() === '' ? [] : [`Search: “${searchText.trim()}”`]),
    ...listFilterConditions(filter).map(({ label }) => label),
  ];
  if (conditions.length === 0) return 'Filter with no conditions';
  return `Filtered by ${formatList(conditions, MAX_LISTED_CONDITIONS)}`;
}

/** "All flags", "Selected flags", "Filtered by Stale and Owner: Search" */
export function describePacketScope(scope: PacketScope): string {
  if (scope.kind === 'filter') return describeFilter(scope.filter);
  return scope.kind === 'all' ? PACKET_SCOPE_LABELS.all : 'Selected flags';
}

/** "48 flags · 63 decisions" */
export function describeRecordCounts({ flags, decisions }: RegisterRecords): string {
  return `${formatCount(flags.length, 'flag')} · ${formatCount(decisions.length, 'decision')}`;
}
