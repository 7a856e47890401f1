import type { CurrentValue, Flag } from './records';
import type { ValidationError } from './validationError';

export function isPartialRollout(rolloutPercent: number): boolean {
  return rolloutPercent > 0 && rolloutPercent < 100;
}

export function deriveCurrentValue(rolloutPercent: number): CurrentValue {
  if (rolloutPercent === 0) return 'off';
  return rolloutPercent === 100 ? 'on' : 'partial';
}

export function applyRollout(flag: Flag, rolloutPercent: number): Flag {
  return { ...flag, rolloutPercent, currentValue: deriveCurrentValue(rolloutPercent) };
}

/** Returns `null` for `partial`, which allows any of 1–99. */
export function deriveRolloutPercent(currentValue: CurrentValue): number | null {
  if (currentValue === 'partial') return null;
  return currentValue === 'on' ? 100 : 0;
}

export function validateRolloutPercent(rolloutPercent: number): ValidationError[] {
  const isInRange =
    Number.isInteger(rolloutPercent) && rolloutPercent >= 0 && rolloutPercent <= 100;
  return isInRange ? [] : [{ field: 'rolloutPercent', code: 'rollout_out_of_range' }];
}

export function validateRollout(
  rolloutPercent: number,
  currentValue: CurrentValue,
): ValidationError[] {
  const rangeErrors = validateRolloutPercent(rolloutPercent);
  if (rangeErrors.length > 0 || deriveCurrentValue(rolloutPercent) === currentValue) {
    return rangeErrors;
  }
  return [{ field: 'rolloutPercent', code: 'rollout_mismatch', currentValue }];
}
