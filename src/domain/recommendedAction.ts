import { isActiveFlag } from './lifecycle';
import type { BranchTest } from './records';
import { isExpiringSoon } from './scoredFlag';
import type { ScoredFlag } from './scoredFlag';

export type RecommendedAction =
  | 'review_permanent_flag'
  | 'finish_cleanup'
  | 'decide_permanent_state'
  | 'resolve_expiry'
  | 'name_owner'
  | 'test_on_path'
  | 'test_off_path'
  | 'none';

/** `flagTests` holds this flag's tests. A removed flag gets `none`. */
export function getRecommendedAction(
  scoredFlag: ScoredFlag,
  isPermanent: boolean,
  flagTests: BranchTest[],
): RecommendedAction {
  const { flag, isExpired, passingPathCount } = scoredFlag;
  if (!isActiveFlag(flag)) return 'none';
  if (isPermanent && (isExpired || isExpiringSoon(scoredFlag))) return 'review_permanent_flag';
  if (flag.lifecycle === 'cleanup_pending' && !isPermanent) return 'finish_cleanup';
  if (flag.lifecycle === 'fully_on' || flag.lifecycle === 'fully_off')
    return 'decide_permanent_state';
  if (isExpired) return 'resolve_expiry';
  if (flag.ownerName === '') return 'name_owner';
  if (passingPathCount === 2) return 'none';
  const isOnPathPassing = flagTests.some(
    ({ path, status }) => path === 'on' && status === 'passing',
  );
  return isOnPathPassing ? 'test_off_path' : 'test_on_path';
}
