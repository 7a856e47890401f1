import {
  createBranchTest,
  createFlag,
  createRemovedFlag,
} from '../../../dev/sample-data/recordBuilders';
import { describeRecommendedAction } from '../../../src/constants/flagDescriptions';
import { getRecommendedAction } from '../../../src/domain/recommendedAction';
import type { BranchPath, Flag } from '../../../src/domain/records';
import { getRelativeDate, scoreFlag } from '../../support/scoreFlag';

const EXPIRED = { createdAt: getRelativeDate(-400), expiresAt: getRelativeDate(-1) };
const KEPT = { rolloutPercent: 100, permanentState: 'keep_on' } as const;

function getActionForFlag(
  fields: Partial<Flag>,
  { isPermanent = false, passingPaths = ['on', 'off'] as BranchPath[] } = {},
) {
  const flag = createFlag('flag.a', { ownerName: 'Search', rolloutPercent: 50, ...fields });
  const branchTests = passingPaths.map((path) => createBranchTest('flag.a', path));
  return getRecommendedAction(scoreFlag(flag, branchTests), isPermanent, branchTests);
}

describe('getRecommendedAction', () => {
  test.each([
    ['review_permanent_flag', { ...KEPT, ...EXPIRED }, { isPermanent: true }],
    ['review_permanent_flag', { ...KEPT, expiresAt: getRelativeDate(14) }, { isPermanent: true }],
    ['none', { ...KEPT, expiresAt: getRelativeDate(15) }, { isPermanent: true }],
    ['finish_cleanup', { ...KEPT, ...EXPIRED }, {}],
    ['decide_permanent_state', { rolloutPercent: 100, ...EXPIRED }, {}],
    ['resolve_expiry', { ...EXPIRED, ownerName: '' }, {}],
    ['name_owner', { ownerName: '' }, { passingPaths: [] }],
    ['test_on_path', {}, { passingPaths: [] }],
    ['test_off_path', {}, { passingPaths: ['on' as const] }],
    ['none', {}, {}],
  ])('gives %s for %j and %j', (expectedAction, fields, options) => {
    expect(getActionForFlag(fields, options)).toBe(expectedAction);
  });

  test('gives a removed flag nothing to do', () => {
    expect(getRecommendedAction(scoreFlag(createRemovedFlag('flag.a')), false, [])).toBe('none');
  });
});

test.each([
  ['keep_on', 100, /^Keep the on path, then delete the off path/],
  ['remove_flag', 0, /^Keep the off path, then delete the on path/],
  ['keep_on', 0, /^It is off, but the on path is the one to keep/],
] as const)(
  'the cleanup of %s at %d is worded for the path that stays',
  (permanentState, rolloutPercent, expectedReason) => {
    const scoredFlag = scoreFlag(createFlag('flag.a', { permanentState, rolloutPercent }));

    expect(describeRecommendedAction('finish_cleanup', scoredFlag).reason).toMatch(expectedReason);
  },
);
