import { STALE_BAND_RANGES } from '../domain/staleScore';
import { formatCount, formatNumber } from '../utils/format';

const { low, watch, stale } = STALE_BAND_RANGES;

export const PDF_TEXT = {
  subject: 'Feature flags',
  contents: 'Contents',
  killSwitchesTitle: 'Kill switches',
  noKillSwitches: 'No active flag is a kill switch.',
  noExpiredFlags: 'No flag has expired.',
  warningsTitle: 'Dependency warnings',
  noWarnings: 'No flag is on without its prerequisite, or together with a conflicting flag.',
  flagsSubtitle: `In key order. Stale scores: ${low.minScore}–${low.maxScore} Low, ${watch.minScore}–${watch.maxScore} Watch, ${stale.minScore}–${stale.maxScore} Stale.`,
  state: 'State',
  cleanup: 'Cleanup',
  score: 'Score',
  noScoreParts: 'Nothing adds to its score.',
  warning: 'Warning',
  links: 'Links',
  noLinks: 'None',
  outsidePacket: 'not in this packet',
  logSubtitle: 'Newest first',
  noDecisions: 'No decision has been recorded for these flags.',
  logColumns: { date: 'Date', decision: 'Decision', rationale: 'Flag and rationale' },
  formatShare: (flagCount: number, totalCount: number): string =>
    `${formatNumber(flagCount)} of ${formatCount(totalCount, 'flag')} in the register`,
  formatMore: (hiddenCount: number): string => `and ${formatNumber(hiddenCount)} more`,
  formatPassingPaths: (pathCount: number): string => `${pathCount} of 2 tested`,
} as const;
