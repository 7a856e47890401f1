/** Derived views of the register. Each keeps its identity until the records it reads change. */
import { summarizeDashboard } from '../domain/dashboardSummary';
import type { DashboardSummary } from '../domain/dashboardSummary';
import { isPermanentFlag } from '../domain/decisionLog';
import { buildDependencyGraph } from '../domain/dependencyGraph';
import type { DependencyGraph } from '../domain/dependencyGraph';
import { findDependencyWarnings } from '../domain/dependencyWarnings';
import type { DependencyWarning } from '../domain/dependencyWarnings';
import { getRecommendedAction } from '../domain/recommendedAction';
import type { RecommendedAction } from '../domain/recommendedAction';
import type { BranchPath, BranchTest, DeciderRole, Decision, Flag } from '../domain/records';
import { scoreFlags } from '../domain/scoredFlag';
import type { ScoredFlag } from '../domain/scoredFlag';
import { groupItems, indexItems } from '../utils/collections';
import { memoizeByIdentity } from '../utils/memoize';
import type { RegisterState } from './registerStore';

const NO_RECORDS: never[] = [];

const getScoredFlags = memoizeByIdentity(scoreFlags);
const getDashboardSummary = memoizeByIdentity(summarizeDashboard);
const getDependencyGraph = memoizeByIdentity(buildDependencyGraph);
const getDependencyWarnings = memoizeByIdentity(findDependencyWarnings);
const indexFlagsById = memoizeByIdentity((flags: Flag[]) => indexItems(flags, ({ id }) => id));
const indexFlagsByKey = memoizeByIdentity((flags: Flag[]) => indexItems(flags, ({ key }) => key));
const indexScoredFlagsById = memoizeByIdentity((scoredFlags: ScoredFlag[]) =>
  indexItems(scoredFlags, ({ flag }) => flag.id),
);
const groupTestsByFlagId = memoizeByIdentity((branchTests: BranchTest[]) =>
  groupItems(branchTests, ({ flagId }) => flagId),
);
const groupDecisionsByFlagId = memoizeByIdentity((decisions: Decision[]) =>
  groupItems(decisions, ({ flagId }) => flagId),
);

export function selectFlagsById(state: RegisterState): ReadonlyMap<string, Flag> {
  return indexFlagsById(state.flags);
}

export function selectFlagsByKey(state: RegisterState): ReadonlyMap<string, Flag> {
  return indexFlagsByKey(state.flags);
}

export function selectScoredFlags(state: RegisterState): ScoredFlag[] {
  return getScoredFlags(state.flags, state.branchTests, state.today);
}

export function selectScoredFlag(state: RegisterState, flagId: string): ScoredFlag | undefined {
  return indexScoredFlagsById(selectScoredFlags(state)).get(flagId);
}

export function selectDashboardSummary(state: RegisterState): DashboardSummary {
  return getDashboardSummary(selectScoredFlags(state));
}

export function selectDependencyGraph(state: RegisterState): DependencyGraph {
  return getDependencyGraph(selectFlagsById(state), state.dependencies);
}

export function selectFlagWarnings(state: RegisterState, flagId: string): DependencyWarning[] {
  return getDependencyWarnings(selectDependencyGraph(state)).get(flagId) ?? NO_RECORDS;
}

function selectFlagTests(state: RegisterState, flagId: string): BranchTest[] {
  return groupTestsByFlagId(state.branchTests).get(flagId) ?? NO_RECORDS;
}

export function selectBranchTest(
  state: RegisterState,
  flagId: string,
  path: BranchPath,
): BranchTest | undefined {
  return selectFlagTests(state, flagId).find((branchTest) => branchTest.path === path);
}

/** Returns the flag's decisions in entry order. */
export function selectFlagDecisions(state: RegisterState, flagId: string): Decision[] {
  return groupDecisionsByFlagId(state.decisions).get(flagId) ?? NO_RECORDS;
}

export function selectIsPermanentFlag(state: RegisterState, flag: Flag): boolean {
  return isPermanentFlag(flag, selectFlagDecisions(state, flag.id));
}

export function selectRecommendedAction(
  state: RegisterState,
  scoredFlag: ScoredFlag,
): RecommendedAction {
  const { flag } = scoredFlag;
  return getRecommendedAction(
    scoredFlag,
    selectIsPermanentFlag(state, flag),
    selectFlagTests(state, flag.id),
  );
}

/** The role on the last decision entered, which the decision forms start with. */
export function selectLastDeciderRole(state: RegisterState): DeciderRole {
  return state.decisions[state.decisions.length - 1]?.deciderRole ?? 'engineering';
}
