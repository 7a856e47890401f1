import { groupItems } from '../utils/collections';
import type { Decision, Flag } from './records';

/** `decisions` is in entry order. The result is newest first, and later entries first on one date. */
export function sortDecisionsNewestFirst(decisions: Decision[]): Decision[] {
  // Sorting the distinct dates is several times faster than sorting every decision.
  const decisionsByDate = groupItems(decisions, (decision) => decision.decidedAt);
  return Array.from(decisionsByDate.keys())
    .sort()
    .flatMap((date) => decisionsByDate.get(date) ?? [])
    .reverse();
}

/** A flag that is kept on purpose. `flagDecisions` holds that flag's decisions in entry order. */
export function isPermanentFlag(flag: Flag, flagDecisions: Decision[]): boolean {
  if (flag.permanentState !== 'keep_on' && flag.permanentState !== 'keep_off') return false;
  const latestDecision = sortDecisionsNewestFirst(flagDecisions).find(
    ({ type }) => type === 'keep_permanent' || type === 'schedule_cleanup',
  );
  return latestDecision?.type === 'keep_permanent';
}
