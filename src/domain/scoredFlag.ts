import { memoizeByIdentity } from '../utils/memoize';
import { toDayNumber } from './calendarDate';
import type { CalendarDate } from './calendarDate';
import { isActiveFlag } from './lifecycle';
import type { BranchTest, Flag } from './records';
import { calculateStaleScore } from './staleScore';

export const EXPIRY_WARNING_DAYS = 14;

/** A flag with the values that depend on today's date and on its tests. Never stored. */
export interface ScoredFlag {
  flag: Flag;
  ageDays: number;
  /** Negative once expired; `null` without an expiry date. */
  daysUntilExpiry: number | null;
  /** Always `false` for a removed flag. */
  isExpired: boolean;
  passingPathCount: number;
  score: number;
}

function countPassingPaths(branchTests: BranchTest[]): Map<string, number> {
  const countsByFlagId = new Map<string, number>();
  branchTests.forEach(({ flagId, status }) => {
    if (status === 'passing') countsByFlagId.set(flagId, (countsByFlagId.get(flagId) ?? 0) + 1);
  });
  return countsByFlagId;
}

/** Saving a flag or a decision leaves the tests as they are, and so reuses the counts. */
const getPassingPathCounts = memoizeByIdentity(countPassingPaths);

export function scoreFlags(
  flags: Flag[],
  branchTests: BranchTest[],
  today: CalendarDate,
): ScoredFlag[] {
  const passingPathCounts = getPassingPathCounts(branchTests);
  const todayNumber = toDayNumber(today);
  return flags.map((flag) => {
    const daysUntilExpiry =
      flag.expiresAt === null ? null : toDayNumber(flag.expiresAt) - todayNumber;
    const scoredFlag: ScoredFlag = {
      flag,
      ageDays: Math.max(todayNumber - toDayNumber(flag.createdAt), 0),
      daysUntilExpiry,
      isExpired: daysUntilExpiry !== null && daysUntilExpiry < 0 && isActiveFlag(flag),
      passingPathCount: passingPathCounts.get(flag.id) ?? 0,
      score: 0,
    };
    scoredFlag.score = calculateStaleScore(scoredFlag);
    return scoredFlag;
  });
}

export function isExpiringSoon({ flag, daysUntilExpiry }: ScoredFlag): boolean {
  return (
    daysUntilExpiry !== null &&
    daysUntilExpiry >= 0 &&
    daysUntilExpiry <= EXPIRY_WARNING_DAYS &&
    isActiveFlag(flag)
  );
}
