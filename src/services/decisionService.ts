import { applyDecision, validateDecision } from '../domain/decisionRules';
import type { DecisionInput } from '../domain/decisionRules';
import { assertValid, commitChange, getStoredFlag } from './commitChange';
import type { ServiceContext } from './serviceContext';

/** Logs the decision and applies it to the flag in the same transaction. */
export function recordDecision(
  context: ServiceContext,
  flagId: string,
  input: DecisionInput,
): Promise<void> {
  return commitChange(context, (state, now) => {
    const flag = getStoredFlag(state, flagId);
    assertValid(validateDecision(flag, input, state.today));
    const { type, deciderRole, decidedAt } = input;
    const id = context.platform.createId();
    return {
      flags: type === 'other' ? [] : [{ ...applyDecision(flag, input), updatedAt: now }],
      decisions: [{ id, flagId, type, rationale: input.rationale.trim(), deciderRole, decidedAt }],
    };
  });
}
