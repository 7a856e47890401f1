import { isActiveFlag } from './lifecycle';
import { isExpiringSoon } from './scoredFlag';
import type { ScoredFlag } from './scoredFlag';
import { getStaleBand } from './staleScore';

export const ROLLOUT_BUCKETS = [
  'rollout_0',
  'rollout_1_25',
  'rollout_26_50',
  'rollout_51_99',
  'rollout_100',
] as const;
export const AGE_BUCKETS = ['age_0_29', 'age_30_89', 'age_90_179', 'age_180_plus'] as const;

export type RolloutBucket = (typeof ROLLOUT_BUCKETS)[number];
export type AgeBucket = (typeof AGE_BUCKETS)[number];

/** A set of active flags that a Dashboard tile or bar counts and the Flag list can show. */
export type FlagSegment = 'active' | 'stale' | 'expired' | 'expiring' | RolloutBucket | AgeBucket;

export function getRolloutBucket(rolloutPercent: number): RolloutBucket {
  if (rolloutPercent === 0) return 'rollout_0';
  if (rolloutPercent <= 25) return 'rollout_1_25';
  if (rolloutPercent <= 50) return 'rollout_26_50';
  return rolloutPercent < 100 ? 'rollout_51_99' : 'rollout_100';
}

export function getAgeBucket(ageDays: number): AgeBucket {
  if (ageDays < 30) return 'age_0_29';
  if (ageDays < 90) return 'age_30_89';
  return ageDays < 180 ? 'age_90_179' : 'age_180_plus';
}

export function isInSegment(scoredFlag: ScoredFlag, segment: FlagSegment): boolean {
  if (!isActiveFlag(scoredFlag.flag)) return false;
  switch (segment) {
    case 'active':
      return true;
    case 'stale':
      return getStaleBand(scoredFlag.score) === 'stale';
    case 'expired':
      return scoredFlag.isExpired;
    case 'expiring':
      return isExpiringSoon(scoredFlag);
    default:
      return (
        segment === getRolloutBucket(scoredFlag.flag.rolloutPercent) ||
        segment === getAgeBucket(scoredFlag.ageDays)
      );
  }
}
