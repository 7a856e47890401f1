import { validateDependency } from '../domain/dependencyRules';
import type { DependencyInput } from '../domain/dependencyRules';
import { validateFlagIsActive } from '../domain/lifecycle';
import { trimToNull } from '../domain/text';
import { selectDependencyGraph } from '../store/registerSelectors';
import { assertValid, commitChange, getStoredFlag } from './commitChange';
import type { ServiceContext } from './serviceContext';

export function addDependency(context: ServiceContext, input: DependencyInput): Promise<void> {
  return commitChange(context, (state) => {
    assertValid(validateDependency(selectDependencyGraph(state), input));
    const { fromFlagId, toFlagId, kind } = input;
    const id = context.platform.createId();
    return { dependencies: [{ id, fromFlagId, toFlagId, kind, note: trimToNull(input.note) }] };
  });
}

/** `flagId` is the end from which the user removes the dependency; only that end must be active. */
export function removeDependency(
  context: ServiceContext,
  flagId: string,
  dependencyId: string,
): Promise<void> {
  return commitChange(context, (state) => {
    assertValid(validateFlagIsActive(getStoredFlag(state, flagId), 'flagId'));
    return { deletedDependencyId: dependencyId };
  });
}
