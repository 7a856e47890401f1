import type { DecisionType, Lifecycle } from '../domain/records';
import { formatCount } from '../utils/format';
import { LIFECYCLE_LABELS } from './labels';

export const DECISION_TYPE_HINTS: Record<DecisionType, string> = {
  rollout_change: 'Raise, hold or roll back the rollout.',
  extend_expiry: 'Give the flag more time.',
  keep_permanent: 'The flag stays in the code on purpose, and is reviewed regularly.',
  schedule_cleanup: 'Agree which path stays, so that the flag can be taken out.',
  cleanup_done: 'The flag is out of the code. This marks it Removed.',
  other: 'Anything else worth remembering. The flag itself doesn’t change.',
};

export const DECISION_FORM_TEXT = {
  title: 'Add decision',
  save: 'Save decision',
  saved: 'Decision saved',
  type: 'Decision',
  rationale: 'Rationale',
  rationaleHint: 'Why, and on what evidence. A saved decision can’t be edited.',
  deciderRole: 'Decided by',
  decidedAt: 'Decided on',
  newExpiry: 'New expiry',
  reviewDate: 'Review date',
  formatExtension: (dayCount: number): string => `+${dayCount} days`,
  formatResultingState: (before: Lifecycle, after: Lifecycle): string =>
    before === after
      ? `The flag stays ${LIFECYCLE_LABELS[after]}.`
      : `The flag moves to ${LIFECYCLE_LABELS[after]}.`,
} as const;

export const CLEANUP_CHECKLIST_TEXT = {
  title: 'Before you remove it',
  noDependents: 'No active flag requires this one.',
  isKillSwitch: 'This is a kill switch. Operations loses it.',
  isNotKillSwitch: 'This is not a kill switch.',
  isKeptOnPurpose: 'This flag was kept on purpose.',
} as const;

export const DECISION_LOG_TEXT = {
  title: 'Decision log',
  allFlags: 'All flags',
  deletedFlags: 'Deleted flags',
  filterTitle: 'Filter by flag',
  pickFlagTitle: 'Which flag?',
  emptyTitle: 'No decisions yet',
  emptyMessage: 'Record what was decided and why, so that nobody has to ask again.',
  noFlagsMessage: 'Decisions are recorded against a flag. Add one to begin.',
  formatCount: (decisionCount: number): string => formatCount(decisionCount, 'decision'),
} as const;

export const CHANGE_STATE_TEXT = {
  title: 'Change state',
  restoreTitle: 'Restore flag',
  save: 'Save state',
  states: 'Move to',
  current: 'Current state',
  optionalRationale: 'Rationale (optional)',
  optionalRationaleHint: 'If you give one, it is saved in the log as a decision.',
  cleanupRationaleHint: 'Saved in the log as a “Cleanup done” decision.',
  restoreEffect: 'Makes it editable again. Removing it takes a new decision.',
  cancellationEffect: 'Sets its permanent state back to Undecided.',
  effects: {
    proposed: '',
    rolling_out: 'Needs a rollout from 1% to 99%.',
    fully_on: 'Sets the rollout to 100%.',
    fully_off: 'Sets the rollout to 0%.',
    cleanup_pending: 'Needs a permanent state.',
    removed: 'Needs a “Cleanup done” decision.',
  } satisfies Record<Lifecycle, string>,
} as const;
