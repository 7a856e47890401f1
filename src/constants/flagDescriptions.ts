/** Sentences about a flag, shared by the screens and the PDF. */
import { getSurvivingPath, isServingDeletedPath } from '../domain/cleanupState';
import type { DependencyWarning } from '../domain/dependencyWarnings';
import type { RecommendedAction } from '../domain/recommendedAction';
import type { Flag } from '../domain/records';
import type { ScoredFlag } from '../domain/scoredFlag';
import { calculateStaleScoreParts, getStaleBand } from '../domain/staleScore';
import type { StaleScorePart } from '../domain/staleScore';
import { formatCount } from '../utils/format';
import { COMMON_TEXT } from './commonText';
import { STALE_BAND_LABELS } from './labels';

export function describeOwner(flag: Flag): string {
  return flag.ownerName || COMMON_TEXT.noOwner;
}

/** "Today", "Tomorrow", "In 6 days", "Yesterday", "96 days ago" */
export function describeDayOffset(dayOffset: number): string {
  if (dayOffset === 0) return 'Today';
  if (Math.abs(dayOffset) === 1) return dayOffset > 0 ? 'Tomorrow' : 'Yesterday';
  const days = formatCount(Math.abs(dayOffset), 'day');
  return dayOffset > 0 ? `In ${days}` : `${days} ago`;
}

/** "Expired 96 days ago", "Expires tomorrow", "No expiry date" */
export function describeExpiry({ daysUntilExpiry }: ScoredFlag): string {
  if (daysUntilExpiry === null) return 'No expiry date';
  const verb = daysUntilExpiry < 0 ? 'Expired' : 'Expires';
  return `${verb} ${describeDayOffset(daysUntilExpiry).toLowerCase()}`;
}

/** The fact behind one part of the stale score, whether or not it adds points. */
export function describeScorePart(part: StaleScorePart, scoredFlag: ScoredFlag): string {
  const { flag, ageDays, passingPathCount } = scoredFlag;
  switch (part) {
    case 'age':
      return `${formatCount(ageDays, 'day')} old`;
    case 'expired':
      return describeExpiry(scoredFlag);
    case 'extremeRollout':
      return `Rollout is at ${flag.rolloutPercent}%`;
    case 'undecided':
      return `Permanent state ${flag.permanentState === 'undecided' ? 'undecided' : 'decided'}`;
    case 'untested':
      return `${passingPathCount} of 2 paths passing`;
    case 'unowned':
      return flag.ownerName === '' ? COMMON_TEXT.noOwner : 'Has an owner';
  }
}

/** The parts that tell flags apart come before those that most flags share. */
const REASON_ORDER: StaleScorePart[] = [
  'expired',
  'unowned',
  'age',
  'extremeRollout',
  'untested',
  'undecided',
];
const MIN_REASON_POINTS = 5;

/** Two of the facts that raise the score, as one line. */
export function describeMainScoreReasons(scoredFlag: ScoredFlag): string {
  const points = calculateStaleScoreParts(scoredFlag);
  const reasons = REASON_ORDER.filter((part) => points[part] >= MIN_REASON_POINTS)
    .slice(0, 2)
    .map((part) => describeScorePart(part, scoredFlag));
  return reasons.join(' · ') || describeScorePart('age', scoredFlag);
}

export interface ActionDescription {
  title: string;
  reason: string;
}

export function describeSurvivingPathMismatch(flag: Flag): string {
  return `It is ${flag.currentValue}, but the ${getSurvivingPath(flag)} path is the one to keep, so cleanup changes what users get.`;
}

function describeCleanup(flag: Flag): string {
  if (isServingDeletedPath(flag)) return describeSurvivingPathMismatch(flag);
  const survivingPath = getSurvivingPath(flag);
  const deletedPath = survivingPath === 'on' ? 'off' : 'on';
  return `Keep the ${survivingPath} path, then delete the ${deletedPath} path and the flag check.`;
}

export function describeRecommendedAction(
  action: RecommendedAction,
  scoredFlag: ScoredFlag,
): ActionDescription {
  const { flag } = scoredFlag;
  switch (action) {
    case 'review_permanent_flag':
      return {
        title: 'Review whether to keep it',
        reason: `It is kept on purpose, and its review is ${scoredFlag.isExpired ? 'overdue' : 'due soon'}.`,
      };
    case 'finish_cleanup':
      return { title: 'Finish the cleanup', reason: describeCleanup(flag) };
    case 'decide_permanent_state':
      return {
        title: 'Decide its permanent state',
        reason: `It is at ${flag.rolloutPercent}%, so only one code path runs.`,
      };
    case 'resolve_expiry':
      return {
        title: 'Extend its expiry or schedule cleanup',
        reason: `${describeExpiry(scoredFlag)}.`,
      };
    case 'name_owner':
      return { title: 'Name an owner', reason: 'Nobody answers for this flag yet.' };
    case 'test_on_path':
      return {
        title: 'Test the on path',
        reason: 'No passing test covers the flag when it is on.',
      };
    case 'test_off_path':
      return {
        title: 'Test the off path',
        reason: 'No passing test covers the flag when it is off.',
      };
    case 'none':
      return {
        title: 'Nothing to do',
        reason:
          flag.lifecycle === 'removed'
            ? 'Its cleanup is done.'
            : 'It is owned, tested and in date.',
      };
  }
}

/** Written from the side of `warning.flag`, which the sentence calls "this flag". */
export function describeDependencyWarning({
  kind,
  flag,
  otherFlag,
  viaFlag,
}: DependencyWarning): string {
  const opening = `This flag is at ${flag.rolloutPercent}%`;
  if (kind === 'conflict_both_on') {
    return `${opening} and conflicts with ${otherFlag.key}, which is at ${otherFlag.rolloutPercent}%.`;
  }
  const route = viaFlag ? ` through ${viaFlag.key}` : '';
  return `${opening}, but ${otherFlag.key}, which it requires${route}, is off.`;
}

/** "Score 95, Stale" */
export function describeScore(score: number): string {
  return `Score ${score}, ${STALE_BAND_LABELS[getStaleBand(score)]}`;
}
