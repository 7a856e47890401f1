import { useMemo } from 'react';

import { getCleanupState } from '../../domain/cleanupState';
import { getFlagDependencies } from '../../domain/dependencyGraph';
import type { ComparedFlag } from '../../domain/flagComparison';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { useRegister } from '../../hooks/useStores';
import {
  selectDependencyGraph,
  selectFlagWarnings,
  selectIsPermanentFlag,
} from '../../store/registerSelectors';

/** Adds the values that come from each flag's links and decisions. */
export function useComparedFlags(scoredFlags: ScoredFlag[]): ComparedFlag[] {
  const register = useRegister((state) => state);
  return useMemo(
    () =>
      scoredFlags.map((scoredFlag) => {
        const { flag } = scoredFlag;
        return {
          ...scoredFlag,
          dependencyCount: getFlagDependencies(selectDependencyGraph(register), flag.id).length,
          hasDependencyWarning: selectFlagWarnings(register, flag.id).length > 0,
          cleanupState: getCleanupState(flag, selectIsPermanentFlag(register, flag)),
        };
      }),
    [register, scoredFlags],
  );
}
