import type { Flag } from './records';

/** Ordered from no progress to complete. */
export const CLEANUP_STATES = ['undecided', 'planned', 'pending', 'kept', 'done'] as const;
export type CleanupState = (typeof CLEANUP_STATES)[number];

export function getCleanupState(flag: Flag, isPermanent: boolean): CleanupState {
  if (flag.lifecycle === 'removed') return 'done';
  if (isPermanent) return 'kept';
  if (flag.lifecycle === 'cleanup_pending') return 'pending';
  return flag.permanentState === 'undecided' ? 'undecided' : 'planned';
}
