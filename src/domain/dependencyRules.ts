import { getFlagDependencies, getGraphFlag } from './dependencyGraph';
import type { DependencyGraph } from './dependencyGraph';
import { validateFlagIsActive } from './lifecycle';
import type { Dependency } from './records';
import { trimToNull, validateNote } from './text';
import type { ValidationError } from './validationError';

export type DependencyInput = Omit<Dependency, 'id'>;

/** A flag on a path of `requires` dependencies, with the rest of that path. */
interface PathStep {
  flagId: string;
  nextStep: PathStep | null;
}

function listCycleKeys(graph: DependencyGraph, firstStep: PathStep): string[] {
  const keys: string[] = [];
  for (let step: PathStep | null = firstStep; step; step = step.nextStep) {
    keys.push(getGraphFlag(graph, step.flagId).key);
  }
  return keys.concat(keys.slice(0, 1));
}

/**
 * Returns the keys of the shortest cycle that "`fromFlagId` requires `toFlagId`" would close,
 * starting and ending at `toFlagId`, or `null` if it closes none.
 */
export function findDependencyCycle(
  graph: DependencyGraph,
  fromFlagId: string,
  toFlagId: string,
): string[] | null {
  // Breadth-first search backwards from `fromFlagId`. The loop also visits the steps that it adds.
  const steps: PathStep[] = [{ flagId: fromFlagId, nextStep: null }];
  const visitedIds = new Set([fromFlagId]);
  for (const step of steps) {
    if (step.flagId === toFlagId) return listCycleKeys(graph, step);
    for (const { kind, fromFlagId: flagId } of graph.dependenciesByToFlagId.get(step.flagId) ??
      []) {
      if (kind !== 'requires' || visitedIds.has(flagId)) continue;
      visitedIds.add(flagId);
      steps.push({ flagId, nextStep: step });
    }
  }
  return null;
}

/** Returns why the two flags cannot have this dependency, or `undefined` if they can. */
export function findPairError(
  graph: DependencyGraph,
  input: DependencyInput,
): ValidationError | undefined {
  const field = 'otherFlagId';
  const { fromFlagId, toFlagId, kind } = input;
  const fromFlag = graph.flagsById.get(fromFlagId);
  const toFlag = graph.flagsById.get(toFlagId);
  if (!fromFlag || !toFlag) return { field, code: 'flag_required' };
  if (fromFlagId === toFlagId) return { field, code: 'self_dependency' };

  const [removedFlagError] = [fromFlag, toFlag].flatMap((flag) =>
    validateFlagIsActive(flag, field),
  );
  if (removedFlagError) return removedFlagError;

  const existing = getFlagDependencies(graph, fromFlagId).find(
    (dependency) => dependency.fromFlagId === toFlagId || dependency.toFlagId === toFlagId,
  );
  if (existing && existing.kind !== kind) {
    return { field, code: 'dependency_contradiction', existingKind: existing.kind };
  }
  if (existing && (kind === 'conflicts' || existing.toFlagId === toFlagId)) {
    return { field, code: 'dependency_duplicate', existingKind: existing.kind };
  }

  const cycleKeys = kind === 'requires' ? findDependencyCycle(graph, fromFlagId, toFlagId) : null;
  return cycleKeys ? { field, code: 'dependency_cycle', cycleKeys } : undefined;
}

export function validateDependency(
  graph: DependencyGraph,
  input: DependencyInput,
): ValidationError[] {
  const pairError = findPairError(graph, input);
  return [...(pairError ? [pairError] : []), ...validateNote(trimToNull(input.note))];
}
