import type { Flag, Timestamp } from '../domain/records';
import { applyRegisterChange } from '../domain/registerChange';
import type { RegisterChange } from '../domain/registerChange';
import type { ValidationError } from '../domain/validationError';
import { selectFlagsById } from '../store/registerSelectors';
import type { RegisterState } from '../store/registerStore';
import { refreshToday } from './serviceContext';
import type { ServiceContext } from './serviceContext';

/** A write that a domain rule refused. Repeating it cannot succeed. */
export class RuleViolationError extends Error {
  constructor(readonly violation: ValidationError) {
    super(`Field ${violation.field} violates rule ${violation.code}`);
  }
}

export function assertValid([firstError]: ValidationError[]): void {
  if (firstError) throw new RuleViolationError(firstError);
}

export function getStoredFlag(state: RegisterState, flagId: string): Flag {
  const flag = selectFlagsById(state).get(flagId);
  if (!flag) throw new RuleViolationError({ field: 'flagId', code: 'flag_not_found' });
  return flag;
}

/**
 * Builds a change from the current records, writes it, and only then updates the store.
 * `buildChange` refuses the write by throwing.
 */
export function commitChange(
  context: ServiceContext,
  buildChange: (state: RegisterState, now: Timestamp) => RegisterChange,
): Promise<void> {
  const { platform, repository, stores } = context;
  return context.enqueueWrite(async () => {
    refreshToday(context);
    const change = buildChange(stores.register.getState(), platform.getNow().toISOString());
    await repository.writeChange(change);
    stores.register.setState((state) => applyRegisterChange(state, change));
  });
}
