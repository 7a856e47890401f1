import { getAgeBucket, getRolloutBucket, isInSegment } from './flagSegments';
import type { AgeBucket, RolloutBucket } from './flagSegments';
import { sortFlags } from './flagSort';
import { isActiveFlag } from './lifecycle';
import type { Lifecycle } from './records';
import { isExpiringSoon } from './scoredFlag';
import type { ScoredFlag } from './scoredFlag';

const MOST_STALE_COUNT = 5;

/** Only `totalCount` and `lifecycleCounts` include removed flags. An absent count is 0. */
export interface DashboardSummary {
  totalCount: number;
  activeCount: number;
  staleCount: number;
  expiredCount: number;
  lifecycleCounts: Partial<Record<Lifecycle, number>>;
  rolloutCounts: Partial<Record<RolloutBucket, number>>;
  ageCounts: Partial<Record<AgeBucket, number>>;
  mostStaleFlags: ScoredFlag[];
  /** Soonest first. */
  expiringFlags: ScoredFlag[];
}

function countByGroup<Group extends string>(
  scoredFlags: ScoredFlag[],
  getGroup: (scoredFlag: ScoredFlag) => Group,
): Partial<Record<Group, number>> {
  const counts: Partial<Record<Group, number>> = {};
  scoredFlags.forEach((scoredFlag) => {
    const group = getGroup(scoredFlag);
    counts[group] = (counts[group] ?? 0) + 1;
  });
  return counts;
}

export function summarizeDashboard(scoredFlags: ScoredFlag[]): DashboardSummary {
  const activeFlags = scoredFlags.filter(({ flag }) => isActiveFlag(flag));
  const staleFlags = activeFlags.filter((scoredFlag) => isInSegment(scoredFlag, 'stale'));
  const mostStaleCandidates = staleFlags.length >= MOST_STALE_COUNT ? staleFlags : activeFlags;
  return {
    totalCount: scoredFlags.length,
    activeCount: activeFlags.length,
    staleCount: staleFlags.length,
    expiredCount: activeFlags.filter(({ isExpired }) => isExpired).length,
    lifecycleCounts: countByGroup(scoredFlags, ({ flag }) => flag.lifecycle),
    rolloutCounts: countByGroup(activeFlags, ({ flag }) => getRolloutBucket(flag.rolloutPercent)),
    ageCounts: countByGroup(activeFlags, ({ ageDays }) => getAgeBucket(ageDays)),
    mostStaleFlags: sortFlags(mostStaleCandidates, 'score').slice(0, MOST_STALE_COUNT),
    expiringFlags: sortFlags(activeFlags.filter(isExpiringSoon), 'expiry'),
  };
}
