import {
  createBranchTest,
  createFlag,
  createRemovedFlag,
} from '../../../dev/sample-data/recordBuilders';
import { STALE_SCORE_WEIGHTS, getStaleBand } from '../../../src/domain/staleScore';
import { getRelativeDate, scoreFlag } from '../../support/scoreFlag';

const PASSING_TESTS = [createBranchTest('flag.a', 'on'), createBranchTest('flag.a', 'off')];

function createHealthyFlag(fields = {}) {
  return createFlag('flag.a', {
    ownerName: 'Search',
    rolloutPercent: 50,
    permanentState: 'keep_on',
    expiresAt: null,
    ...fields,
  });
}

describe('stale score', () => {
  test.each([
    ['nothing against it', {}, 0],
    ['an age of 100 days', { createdAt: getRelativeDate(-100) }, 11],
    ['an age of 365 days', { createdAt: getRelativeDate(-365) }, 40],
    ['an age past 365 days', { createdAt: getRelativeDate(-900) }, 40],
    ['a creation date after today', { createdAt: getRelativeDate(30) }, 0],
    ['an expiry of today', { expiresAt: getRelativeDate(0) }, 0],
    [
      'an expiry of yesterday',
      { createdAt: getRelativeDate(-1), expiresAt: getRelativeDate(-1) },
      20,
    ],
    ['a rollout of 0%', { rolloutPercent: 0 }, 15],
    ['a rollout of 100%', { rolloutPercent: 100 }, 15],
    ['an undecided permanent state', { permanentState: 'undecided' }, 10],
    ['no owner', { ownerName: '' }, 5],
  ])('of a flag with %s', (_description, fields, expectedScore) => {
    expect(scoreFlag(createHealthyFlag(fields), PASSING_TESTS).score).toBe(expectedScore);
  });

  test.each(['none', 'planned', 'failing'] as const)('adds 10 when one path is %s', (status) => {
    const branchTests = [
      createBranchTest('flag.a', 'on'),
      createBranchTest('flag.a', 'off', status),
    ];

    expect(scoreFlag(createHealthyFlag(), branchTests).score).toBe(10);
  });

  test('of a removed flag is 0', () => {
    expect(scoreFlag(createRemovedFlag('flag.a', { createdAt: getRelativeDate(-900) })).score).toBe(
      0,
    );
  });

  test('cannot pass 100, because the weights add up to it', () => {
    expect(Object.values(STALE_SCORE_WEIGHTS).reduce((sum, weight) => sum + weight, 0)).toBe(100);
  });
});

test.each([
  [39, 'low'],
  [40, 'watch'],
  [69, 'watch'],
  [70, 'stale'],
])('a score of %d is in the %s band', (score, expectedBand) => {
  expect(getStaleBand(score)).toBe(expectedBand);
});
