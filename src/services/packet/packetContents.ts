import { filterFlags } from '../../domain/flagFilter';
import type { PacketOptions, PacketScope } from '../../domain/packet';
import type { RegisterRecords } from '../../domain/records';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { selectScoredFlags } from '../../store/registerSelectors';
import type { RegisterState } from '../../store/registerStore';

export interface PacketRecords extends RegisterRecords {
  /** Dependencies with one end in scope. `dependencies` holds those with both. */
  outsideDependencyCount: number;
}

/** Returns the flags in `scope`, in key order. */
export function selectScopedFlags(state: RegisterState, scope: PacketScope): ScoredFlag[] {
  const scoredFlags = selectScoredFlags(state);
  if (scope.kind === 'all') return scoredFlags;
  if (scope.kind === 'filter') return filterFlags(scoredFlags, scope.filter);
  const selectedIds = new Set(scope.flagIds);
  return scoredFlags.filter(({ flag }) => selectedIds.has(flag.id));
}

/** Only the scope `all` holds the decisions of deleted flags. */
export function selectPacketRecords(
  state: RegisterState,
  scope: PacketScope,
  { includesLog }: Pick<PacketOptions, 'includesLog'>,
): PacketRecords {
  const decisions = includesLog ? state.decisions : [];
  if (scope.kind === 'all') {
    const { flags, dependencies, branchTests } = state;
    return { flags, dependencies, branchTests, decisions, outsideDependencyCount: 0 };
  }

  const flags = selectScopedFlags(state, scope).map(({ flag }) => flag);
  const flagIds = new Set<string | null>(flags.map(({ id }) => id));
  return {
    flags,
    dependencies: state.dependencies.filter(
      ({ fromFlagId, toFlagId }) => flagIds.has(fromFlagId) && flagIds.has(toFlagId),
    ),
    branchTests: state.branchTests.filter(({ flagId }) => flagIds.has(flagId)),
    decisions: decisions.filter(({ flagId }) => flagIds.has(flagId)),
    outsideDependencyCount: state.dependencies.filter(
      ({ fromFlagId, toFlagId }) => flagIds.has(fromFlagId) !== flagIds.has(toFlagId),
    ).length,
  };
}
