import type { CalendarDate } from './calendarDate';
import { validateDecidedPermanentState, validateRationale } from './decisionRules';
import { deriveLifecycle, validateFlagIsActive } from './lifecycle';
import type { DeciderRole, DecisionType, Flag, Lifecycle, PermanentState } from './records';
import { applyRollout, isPartialRollout } from './rollout';
import type { ValidationError } from './validationError';

/** A move to `target`. A non-blank `rationale` is logged as a decision. */
export interface StateChangeInput {
  target: Lifecycle;
  /** Applies when `target` is `rolling_out`. */
  rolloutPercent: number;
  /** Applies when `target` is `cleanup_pending` and the flag is active. */
  permanentState: PermanentState;
  rationale: string;
  deciderRole: DeciderRole;
}

/** Returns why `flag` cannot move to `target`, or `undefined` if it can. */
export function findStateChangeBlocker(flag: Flag, target: Lifecycle): ValidationError | undefined {
  const field = 'target';
  const { lifecycle } = flag;
  if (target === lifecycle) return { field, code: 'state_unchanged' };
  if (target === 'proposed') return { field, code: 'cannot_return_to_proposed' };
  if (target === 'cleanup_pending') {
    if (lifecycle === 'proposed') return { field, code: 'rollout_not_started' };
    return lifecycle === 'rolling_out' ? { field, code: 'rollout_not_finished' } : undefined;
  }
  if (target === 'removed' && lifecycle !== 'cleanup_pending') {
    return { field, code: 'cleanup_not_pending' };
  }
  return validateFlagIsActive(flag, field)[0];
}

export function validateStateChange(flag: Flag, input: StateChangeInput): ValidationError[] {
  const blocker = findStateChangeBlocker(flag, input.target);
  if (blocker) return [blocker];

  const { target, rolloutPercent } = input;
  const hasRationale = input.rationale.trim() !== '';
  const errors = hasRationale ? validateRationale(input.rationale) : [];
  if (
    target === 'rolling_out' &&
    !(Number.isInteger(rolloutPercent) && isPartialRollout(rolloutPercent))
  ) {
    errors.push({ field: 'rolloutPercent', code: 'rollout_not_partial' });
  }
  if (target === 'cleanup_pending' && flag.lifecycle !== 'removed') {
    errors.push(...validateDecidedPermanentState(input.permanentState));
  }
  if (target === 'removed' && !hasRationale) {
    errors.push({ field: 'rationale', code: 'cleanup_decision_required' });
  }
  return errors;
}

/**
 * Returns whether moving to `target` only takes `flag` back out of cleanup. That clears its permanent
 * state, which would otherwise derive `cleanup_pending` again. A move that flips the flag keeps it.
 */
export function isCleanupCancellation(flag: Flag, target: Lifecycle): boolean {
  const servedState = flag.currentValue === 'on' ? 'fully_on' : 'fully_off';
  return flag.lifecycle === 'cleanup_pending' && target === servedState;
}

function applyTargetFields(flag: Flag, input: StateChangeInput, today: CalendarDate): Flag {
  switch (input.target) {
    case 'proposed':
      return flag;
    case 'rolling_out':
      return applyRollout(flag, input.rolloutPercent);
    case 'fully_on':
    case 'fully_off':
      if (isCleanupCancellation(flag, input.target))
        return { ...flag, permanentState: 'undecided' };
      return applyRollout(flag, input.target === 'fully_on' ? 100 : 0);
    case 'cleanup_pending':
      return flag.lifecycle === 'removed'
        ? { ...flag, cleanedUpAt: null }
        : { ...flag, permanentState: input.permanentState };
    case 'removed':
      return { ...flag, cleanedUpAt: today };
  }
}

/** Returns `flag` as a valid `input` leaves it. */
export function applyStateChange(flag: Flag, input: StateChangeInput, today: CalendarDate): Flag {
  const changedFlag = applyTargetFields(flag, input, today);
  return { ...changedFlag, lifecycle: deriveLifecycle(input.target, changedFlag) };
}

/** The type under which the rationale for a change from `before` to `after` is logged. */
export function getStateChangeDecisionType(before: Flag, after: Flag): DecisionType {
  if (after.lifecycle === 'removed') return 'cleanup_done';
  if (after.rolloutPercent !== before.rolloutPercent) return 'rollout_change';
  const hasDecidedPermanentState =
    before.permanentState === 'undecided' && after.permanentState !== 'undecided';
  return hasDecidedPermanentState ? 'schedule_cleanup' : 'other';
}
