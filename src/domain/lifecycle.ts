import type { Flag, FlagInput, Lifecycle } from './records';
import { isPartialRollout } from './rollout';
import type { ValidationError } from './validationError';

/** `previousLifecycle` is `proposed` for a new flag. */
export function deriveLifecycle(
  previousLifecycle: Lifecycle,
  { rolloutPercent, permanentState }: Pick<FlagInput, 'rolloutPercent' | 'permanentState'>,
): Lifecycle {
  if (previousLifecycle === 'removed') return 'removed';
  if (isPartialRollout(rolloutPercent)) return 'rolling_out';
  if (rolloutPercent === 0 && previousLifecycle === 'proposed') return 'proposed';
  if (permanentState !== 'undecided') return 'cleanup_pending';
  return rolloutPercent === 100 ? 'fully_on' : 'fully_off';
}

export function isActiveFlag(flag: Flag): boolean {
  return flag.lifecycle !== 'removed';
}

/** Returns whether the app's rules could have produced this state and `cleanedUpAt`. */
export function hasConsistentLifecycle(flag: Flag): boolean {
  const stateBeforeRemoval = isActiveFlag(flag) ? flag.lifecycle : 'cleanup_pending';
  return (
    deriveLifecycle(stateBeforeRemoval, flag) === stateBeforeRemoval &&
    isActiveFlag(flag) === (flag.cleanedUpAt === null)
  );
}

/** A removed flag is read-only until it is restored. */
export function validateFlagIsActive(flag: Flag, field: string): ValidationError[] {
  return isActiveFlag(flag) ? [] : [{ field, code: 'flag_removed', key: flag.key }];
}
