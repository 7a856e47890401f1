import { groupItems } from '../utils/collections';
import { isActiveFlag } from './lifecycle';
import type { Dependency, Flag } from './records';

export interface DependencyGraph {
  flagsById: ReadonlyMap<string, Flag>;
  dependenciesByFromFlagId: ReadonlyMap<string, Dependency[]>;
  dependenciesByToFlagId: ReadonlyMap<string, Dependency[]>;
}

/** A dependency as seen from one of its ends. `flag` is the other end. */
export interface LinkedFlag {
  dependency: Dependency;
  flag: Flag;
}

export const LINK_RELATIONS = ['requires', 'requiredBy', 'conflicts'] as const;
export type LinkRelation = (typeof LINK_RELATIONS)[number];

/** Each array is sorted by key. */
export type FlagLinks = Record<LinkRelation, LinkedFlag[]>;

export function buildDependencyGraph(
  flagsById: ReadonlyMap<string, Flag>,
  dependencies: Dependency[],
): DependencyGraph {
  return {
    flagsById,
    dependenciesByFromFlagId: groupItems(dependencies, ({ fromFlagId }) => fromFlagId),
    dependenciesByToFlagId: groupItems(dependencies, ({ toFlagId }) => toFlagId),
  };
}

/** Returns the flag at one end of a stored dependency, which foreign keys guarantee to exist. */
export function getGraphFlag(graph: DependencyGraph, flagId: string): Flag {
  const flag = graph.flagsById.get(flagId);
  if (!flag) throw new Error(`Dependency refers to unknown flagId ${flagId}`);
  return flag;
}

/** Returns the dependencies that start or end at `flagId`. */
export function getFlagDependencies(graph: DependencyGraph, flagId: string): Dependency[] {
  const outgoing = graph.dependenciesByFromFlagId.get(flagId) ?? [];
  return outgoing.concat(graph.dependenciesByToFlagId.get(flagId) ?? []);
}

export function getFlagLinks(graph: DependencyGraph, flagId: string): FlagLinks {
  const linkedFlags = getFlagDependencies(graph, flagId)
    .map((dependency) => {
      const { fromFlagId, toFlagId } = dependency;
      return {
        dependency,
        flag: getGraphFlag(graph, fromFlagId === flagId ? toFlagId : fromFlagId),
      };
    })
    .sort((first, second) => (first.flag.key < second.flag.key ? -1 : 1));
  const requiresLinks = linkedFlags.filter(({ dependency }) => dependency.kind === 'requires');
  return {
    requires: requiresLinks.filter(({ dependency }) => dependency.fromFlagId === flagId),
    requiredBy: requiresLinks.filter(({ dependency }) => dependency.toFlagId === flagId),
    conflicts: linkedFlags.filter(({ dependency }) => dependency.kind === 'conflicts'),
  };
}

/** Returns the keys of the active flags that directly require `flagId`. */
export function getActiveDependentKeys(graph: DependencyGraph, flagId: string): string[] {
  return getFlagLinks(graph, flagId)
    .requiredBy.filter(({ flag }) => isActiveFlag(flag))
    .map(({ flag }) => flag.key);
}
