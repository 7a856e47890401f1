import type { CurrentValue } from '../domain/records';
import type { ValidationError } from '../domain/validationError';
import { formatCalendarDate, formatNumber } from '../utils/format';

const MAX_LISTED_CYCLE_KEYS = 24;

const ROLLOUT_MISMATCH_MESSAGES: Record<CurrentValue, string> = {
  off: 'A flag that is off must be at 0%.',
  partial: 'A partial rollout must be between 1% and 99%.',
  on: 'A flag that is on must be at 100%.',
};

function formatCycle(cycleKeys: string[]): string {
  const hiddenCount = cycleKeys.length - MAX_LISTED_CYCLE_KEYS;
  if (hiddenCount < 2) return cycleKeys.join(' → ');
  const edgeCount = MAX_LISTED_CYCLE_KEYS / 2;
  const gap = `${formatNumber(hiddenCount)} more flags`;
  return [...cycleKeys.slice(0, edgeCount), gap, ...cycleKeys.slice(-edgeCount)].join(' → ');
}

export function describeValidationError(error: ValidationError): string {
  switch (error.code) {
    case 'too_long':
      return `Use at most ${formatNumber(error.maxLength)} characters. This has ${formatNumber(error.length)}.`;
    case 'key_required':
      return 'Enter a key.';
    case 'key_has_capitals':
      return 'Keys can’t contain capital letters.';
    case 'key_malformed':
      return 'A key has 2–64 lower-case letters, digits, _ . or - and no spaces.';
    case 'key_duplicate':
      return `A flag with the key ${error.key} already exists.`;
    case 'too_many_tags':
      return `Use at most ${error.maxCount} tags.`;
    case 'rollout_out_of_range':
      return 'Rollout must be a whole number from 0 to 100.';
    case 'rollout_not_partial':
      return 'Enter a whole number from 1 to 99.';
    case 'rollout_mismatch':
      return ROLLOUT_MISMATCH_MESSAGES[error.currentValue];
    case 'date_required':
      return 'Pick a date.';
    case 'date_in_future':
      return 'This date can’t be in the future.';
    case 'date_in_past':
      return 'This date can’t be in the past.';
    case 'date_before_creation':
      return `Expiry ${formatCalendarDate(error.date)} is before its creation date, ${formatCalendarDate(error.createdAt)}.`;
    case 'expiry_not_later':
      return `Pick a date after the current expiry, ${formatCalendarDate(error.expiresAt)}.`;
    case 'kill_switch_note_too_short':
      return `A kill switch needs a note of at least ${error.minLength} characters.`;
    case 'flag_not_found':
      return 'This flag no longer exists.';
    case 'flag_required':
      return 'Choose a flag.';
    case 'flag_removed':
      return `${error.key} is removed. Restore it first.`;
    case 'rationale_required':
      return 'Say why this was decided.';
    case 'cleanup_decision_required':
      return 'Removing a flag needs a “Cleanup done” decision. Say what was cleaned up.';
    case 'cleanup_not_pending':
      return 'The flag must be in Cleanup pending first.';
    case 'permanent_state_undecided':
      return 'Choose what should stay once the flag is gone.';
    case 'permanent_state_not_kept':
      return 'Choose Keep on or Keep off.';
    case 'cannot_return_to_proposed':
      return 'A flag can’t go back to Proposed.';
    case 'rollout_not_started':
      return 'Mark it fully on or fully off first.';
    case 'rollout_not_finished':
      return 'Finish the rollout at 100% or 0% first.';
    case 'state_unchanged':
      return 'Choose the state to move to.';
    case 'self_dependency':
      return 'A flag can’t be linked to itself.';
    case 'dependency_duplicate':
      return 'These flags already have this link.';
    case 'dependency_contradiction':
      return error.existingKind === 'requires'
        ? 'One of these flags requires the other, so they can’t also conflict.'
        : 'These flags conflict, so one can’t also require the other.';
    case 'dependency_cycle':
      return `This link would create a cycle: ${formatCycle(error.cycleKeys)}`;
    case 'expiry_period_out_of_range':
      return `Enter a whole number from ${error.minDays} to ${formatNumber(error.maxDays)}.`;
  }
}

/** Words `errors` for a form. */
export function toFieldErrors(errors: ValidationError[]): { field: string; message: string }[] {
  return errors.map((error) => ({ field: error.field, message: describeValidationError(error) }));
}
