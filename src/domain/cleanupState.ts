import type { BranchPath, Flag } from './records';

/** Ordered from no progress to complete. */
export const CLEANUP_STATES = ['undecided', 'planned', 'pending', 'kept', 'done'] as const;
export type CleanupState = (typeof CLEANUP_STATES)[number];

export function getCleanupState(flag: Flag, isPermanent: boolean): CleanupState {
  if (flag.lifecycle === 'removed') return 'done';
  if (isPermanent) return 'kept';
  if (flag.lifecycle === 'cleanup_pending') return 'pending';
  return flag.permanentState === 'undecided' ? 'undecided' : 'planned';
}

/** Returns whether cleanup would keep the path that users are not getting now. */
export function isServingDeletedPath(flag: Flag): boolean {
  return flag.currentValue !== getSurvivingPath(flag);
}

/** The code path that stays after cleanup. For `remove_flag` it is the one that runs now. */
export function getSurvivingPath({ permanentState, rolloutPercent }: Flag): BranchPath {
  if (permanentState === 'keep_on') return 'on';
  if (permanentState === 'keep_off') return 'off';
  return rolloutPercent === 100 ? 'on' : 'off';
}
