import { groupItems } from '../utils/collections';
import { getGraphFlag } from './dependencyGraph';
import type { DependencyGraph } from './dependencyGraph';
import { isActiveFlag } from './lifecycle';
import type { Flag } from './records';

export interface DependencyWarning {
  kind: 'prerequisite_off' | 'conflict_both_on';
  flag: Flag;
  /** The prerequisite at 0%, or the conflicting flag. */
  otherFlag: Flag;
  /** The direct prerequisite that leads to `otherFlag`; `null` when the link is direct. */
  viaFlag: Flag | null;
}

function isServingTraffic(flag: Flag): boolean {
  return isActiveFlag(flag) && flag.rolloutPercent > 0;
}

/**
 * Walks back from every flag at 0% at once, so the whole register takes linear time. A flag gets
 * one warning for each direct prerequisite that is at 0% or leads to a flag at 0%.
 */
function findPrerequisiteWarnings(graph: DependencyGraph): DependencyWarning[] {
  const nearestOffFlags = new Map<string, Flag>();
  graph.dependenciesByToFlagId.forEach((_, flagId) => {
    const flag = getGraphFlag(graph, flagId);
    if (flag.rolloutPercent === 0) nearestOffFlags.set(flagId, flag);
  });

  const warnings: DependencyWarning[] = [];
  // `forEach` on a Map also visits the entries added during the iteration.
  nearestOffFlags.forEach((otherFlag, prerequisiteId) => {
    const viaFlag = prerequisiteId === otherFlag.id ? null : getGraphFlag(graph, prerequisiteId);
    for (const { kind, fromFlagId } of graph.dependenciesByToFlagId.get(prerequisiteId) ?? []) {
      if (kind !== 'requires') continue;
      const flag = getGraphFlag(graph, fromFlagId);
      if (!nearestOffFlags.has(fromFlagId)) nearestOffFlags.set(fromFlagId, otherFlag);
      if (isServingTraffic(flag))
        warnings.push({ kind: 'prerequisite_off', flag, otherFlag, viaFlag });
    }
  });
  return warnings;
}

function findConflictWarnings(graph: DependencyGraph): DependencyWarning[] {
  const warnings: DependencyWarning[] = [];
  graph.dependenciesByFromFlagId.forEach((dependencies) => {
    for (const { kind, fromFlagId, toFlagId } of dependencies) {
      if (kind !== 'conflicts') continue;
      const flag = getGraphFlag(graph, fromFlagId);
      const otherFlag = getGraphFlag(graph, toFlagId);
      if (!isServingTraffic(flag) || !isServingTraffic(otherFlag)) continue;
      warnings.push(
        { kind: 'conflict_both_on', flag, otherFlag, viaFlag: null },
        { kind: 'conflict_both_on', flag: otherFlag, otherFlag: flag, viaFlag: null },
      );
    }
  });
  return warnings;
}

/** Returns the warnings by flag ID. A conflict is reported on both of its flags. */
export function findDependencyWarnings(graph: DependencyGraph): Map<string, DependencyWarning[]> {
  const warnings = findPrerequisiteWarnings(graph).concat(findConflictWarnings(graph));
  return groupItems(warnings, ({ flag }) => flag.id);
}
