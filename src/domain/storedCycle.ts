import { getGraphFlag } from './dependencyGraph';
import type { DependencyGraph } from './dependencyGraph';
import type { Dependency } from './records';

function filterRequires(dependencies: Dependency[] = []): Dependency[] {
  return dependencies.filter(({ kind }) => kind === 'requires');
}

/** Kahn's algorithm. Returns the IDs of the flags that are on a cycle or lead to one. */
function findUnresolvedFlagIds(graph: DependencyGraph): Set<string> {
  const prerequisiteCounts = new Map<string, number>();
  const resolvedIds: string[] = [];
  graph.flagsById.forEach((_flag, flagId) => {
    const count = filterRequires(graph.dependenciesByFromFlagId.get(flagId)).length;
    if (count === 0) resolvedIds.push(flagId);
    else prerequisiteCounts.set(flagId, count);
  });

  for (let flagId = resolvedIds.pop(); flagId !== undefined; flagId = resolvedIds.pop()) {
    for (const { fromFlagId } of filterRequires(graph.dependenciesByToFlagId.get(flagId))) {
      const count = (prerequisiteCounts.get(fromFlagId) ?? 0) - 1;
      if (count > 0) {
        prerequisiteCounts.set(fromFlagId, count);
      } else {
        prerequisiteCounts.delete(fromFlagId);
        resolvedIds.push(fromFlagId);
      }
    }
  }
  return new Set(prerequisiteCounts.keys());
}

/** Returns the keys on one `requires` cycle of `graph`, each once, or `null` if it has none. */
export function findStoredCycle(graph: DependencyGraph): string[] | null {
  const unresolvedIds = findUnresolvedFlagIds(graph);

  // Every unresolved flag requires another one, so following them reaches some flag twice.
  const visitedIds = new Set<string>();
  let [flagId] = unresolvedIds;
  while (flagId !== undefined && !visitedIds.has(flagId)) {
    visitedIds.add(flagId);
    flagId = filterRequires(graph.dependenciesByFromFlagId.get(flagId)).find(({ toFlagId }) =>
      unresolvedIds.has(toFlagId),
    )?.toFlagId;
  }
  if (flagId === undefined) return null;

  const pathIds = Array.from(visitedIds);
  return pathIds.slice(pathIds.indexOf(flagId)).map((id) => getGraphFlag(graph, id).key);
}
