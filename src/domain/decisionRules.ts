import type { CalendarDate } from './calendarDate';
import { validateExpiry } from './flagRules';
import { deriveLifecycle, validateFlagIsActive } from './lifecycle';
import type { Decision, Flag, PermanentState } from './records';
import { applyRollout, validateRolloutPercent } from './rollout';
import { MAX_NOTE_LENGTH, validateLength } from './text';
import type { ValidationError } from './validationError';

/** A decision with the flag fields that it can change. `type` selects which of them apply. */
export interface DecisionInput extends Omit<Decision, 'id' | 'flagId'> {
  rolloutPercent: number;
  permanentState: PermanentState;
  expiresAt: CalendarDate | null;
}

export function validateRationale(rationale: string): ValidationError[] {
  const trimmedRationale = rationale.trim();
  if (trimmedRationale === '') return [{ field: 'rationale', code: 'rationale_required' }];
  return validateLength('rationale', trimmedRationale, MAX_NOTE_LENGTH);
}

export function validateDecidedPermanentState(permanentState: PermanentState): ValidationError[] {
  if (permanentState !== 'undecided') return [];
  return [{ field: 'permanentState', code: 'permanent_state_undecided' }];
}

function validateExtension(flag: Flag, expiresAt: CalendarDate | null): ValidationError[] {
  if (expiresAt === null) return [{ field: 'expiresAt', code: 'date_required' }];
  if (flag.expiresAt !== null && expiresAt <= flag.expiresAt) {
    return [{ field: 'expiresAt', code: 'expiry_not_later', expiresAt: flag.expiresAt }];
  }
  return validateExpiry({ createdAt: flag.createdAt, expiresAt });
}

function validateKeepPermanent(
  flag: Flag,
  input: DecisionInput,
  today: CalendarDate,
): ValidationError[] {
  const { permanentState, expiresAt } = input;
  const errors: ValidationError[] = [];
  if (permanentState !== 'keep_on' && permanentState !== 'keep_off') {
    errors.push({ field: 'permanentState', code: 'permanent_state_not_kept' });
  }
  if (expiresAt === null) errors.push({ field: 'expiresAt', code: 'date_required' });
  else if (expiresAt < today) errors.push({ field: 'expiresAt', code: 'date_in_past' });
  return [...errors, ...validateExpiry({ createdAt: flag.createdAt, expiresAt })];
}

/** Checks only the flag fields that `input.type` changes. */
export function validateDecisionEffect(
  flag: Flag,
  input: DecisionInput,
  today: CalendarDate,
): ValidationError[] {
  switch (input.type) {
    case 'rollout_change':
      return validateRolloutPercent(input.rolloutPercent);
    case 'extend_expiry':
      return validateExtension(flag, input.expiresAt);
    case 'keep_permanent':
      return validateKeepPermanent(flag, input, today);
    case 'schedule_cleanup':
      return validateDecidedPermanentState(input.permanentState);
    case 'cleanup_done':
      return flag.lifecycle === 'cleanup_pending'
        ? []
        : [{ field: 'type', code: 'cleanup_not_pending' }];
    case 'other':
      return [];
  }
}

export function validateDecision(
  flag: Flag,
  input: DecisionInput,
  today: CalendarDate,
): ValidationError[] {
  const errors = [
    ...validateFlagIsActive(flag, 'type'),
    ...validateDecisionEffect(flag, input, today),
    ...validateRationale(input.rationale),
  ];
  if (input.decidedAt > today) errors.push({ field: 'decidedAt', code: 'date_in_future' });
  return errors;
}

function applyDecisionEffect(flag: Flag, input: DecisionInput): Flag {
  const { rolloutPercent, permanentState, expiresAt } = input;
  switch (input.type) {
    case 'rollout_change':
      return applyRollout(flag, rolloutPercent);
    case 'extend_expiry':
      return { ...flag, expiresAt };
    case 'keep_permanent':
      return { ...flag, permanentState, expiresAt };
    case 'schedule_cleanup': {
      const lifecycle = flag.lifecycle === 'proposed' ? 'fully_off' : flag.lifecycle;
      return { ...flag, permanentState, lifecycle };
    }
    case 'cleanup_done':
      return { ...flag, lifecycle: 'removed', cleanedUpAt: input.decidedAt };
    case 'other':
      return flag;
  }
}

/** Returns `flag` as a valid `input` leaves it. */
export function applyDecision(flag: Flag, input: DecisionInput): Flag {
  const changedFlag = applyDecisionEffect(flag, input);
  return { ...changedFlag, lifecycle: deriveLifecycle(changedFlag.lifecycle, changedFlag) };
}
