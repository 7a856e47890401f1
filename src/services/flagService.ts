import { buildFlag, normalizeFlagInput, validateFlag } from '../domain/flagRules';
import { validateFlagIsActive } from '../domain/lifecycle';
import type { Decision, FlagInput } from '../domain/records';
import {
  applyStateChange,
  getStateChangeDecisionType,
  validateStateChange,
} from '../domain/stateChange';
import type { StateChangeInput } from '../domain/stateChange';
import { selectFlagsByKey } from '../store/registerSelectors';
import { assertValid, commitChange, getStoredFlag } from './commitChange';
import type { ServiceContext } from './serviceContext';

/** Updates the flag with `storedFlagId`, or creates one. Resolves to the flag's ID. */
export async function saveFlag(
  context: ServiceContext,
  input: FlagInput,
  storedFlagId?: string,
): Promise<string> {
  const id = storedFlagId ?? context.platform.createId();
  await commitChange(context, (state, now) => {
    const storedFlag = storedFlagId ? getStoredFlag(state, storedFlagId) : undefined;
    const normalizedInput = normalizeFlagInput(input);
    const flagsByKey = selectFlagsByKey(state);
    assertValid(validateFlag(normalizedInput, { today: state.today, storedFlag, flagsByKey }));
    return {
      flags: [buildFlag(normalizedInput, storedFlag ?? { id, lifecycle: 'proposed' }, now)],
    };
  });
  return id;
}

export async function deleteFlag(context: ServiceContext, flagId: string): Promise<void> {
  await commitChange(context, (state) => {
    assertValid(validateFlagIsActive(getStoredFlag(state, flagId), 'flagId'));
    return { deletedFlagId: flagId };
  });
  const { selectedFlagIds, toggleFlagId } = context.stores.selection.getState();
  if (selectedFlagIds.includes(flagId)) toggleFlagId(flagId);
}

export function changeFlagState(
  context: ServiceContext,
  flagId: string,
  input: StateChangeInput,
): Promise<void> {
  return commitChange(context, (state, now) => {
    const flag = getStoredFlag(state, flagId);
    assertValid(validateStateChange(flag, input));
    const changedFlag = { ...applyStateChange(flag, input, state.today), updatedAt: now };
    const decision: Decision = {
      id: context.platform.createId(),
      flagId,
      type: getStateChangeDecisionType(flag, changedFlag),
      rationale: input.rationale.trim(),
      deciderRole: input.deciderRole,
      decidedAt: state.today,
    };
    return { flags: [changedFlag], decisions: decision.rationale === '' ? [] : [decision] };
  });
}
