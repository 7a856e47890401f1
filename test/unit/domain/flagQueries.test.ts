import { generateRecords } from '../../../dev/sample-data/generateRecords';
import {
  REFERENCE_DATE,
  createFlag,
  createRemovedFlag,
} from '../../../dev/sample-data/recordBuilders';
import { summarizeDashboard } from '../../../src/domain/dashboardSummary';
import { EMPTY_FLAG_FILTER, countFacetValues, filterFlags } from '../../../src/domain/flagFilter';
import type { FlagFilter } from '../../../src/domain/flagFilter';
import {
  AGE_BUCKETS,
  ROLLOUT_BUCKETS,
  getAgeBucket,
  getRolloutBucket,
} from '../../../src/domain/flagSegments';
import { sortFlags } from '../../../src/domain/flagSort';
import { scoreFlags } from '../../../src/domain/scoredFlag';
import { getRelativeDate, scoreFlag } from '../../support/scoreFlag';

const SCORED_FLAGS = [
  createFlag('search.ranker', {
    name: 'Größe',
    ownerName: 'Search',
    tags: ['Web'],
    expiresAt: null,
  }),
  createFlag('cart.v3', {
    ownerName: 'search',
    tags: ['web', 'ios'],
    rolloutPercent: 30,
    createdAt: getRelativeDate(-9),
  }),
  createFlag('auth.passkeys', { rolloutPercent: 100, createdAt: getRelativeDate(-2) }),
].map((flag) => scoreFlag(flag));

function getKeys(scoredFlags) {
  return scoredFlags.map(({ flag }) => flag.key);
}

test.each<[Partial<FlagFilter>, string[]]>([
  [{ searchText: 'V' }, ['cart.v3']],
  [{ searchText: ' GRÖ ' }, ['search.ranker']],
  [{ searchText: 'search' }, ['search.ranker', 'cart.v3']],
  [{ searchText: '.*' }, []],
  [{ owners: ['SEARCH'] }, ['search.ranker', 'cart.v3']],
  [{ owners: [''] }, ['auth.passkeys']],
  [{ states: ['proposed', 'fully_on'] }, ['search.ranker', 'auth.passkeys']],
  [{ tags: ['WEB'], states: ['rolling_out'] }, ['cart.v3']],
])('the filter %j matches %j', (conditions, expectedKeys) => {
  expect(getKeys(filterFlags(SCORED_FLAGS, { ...EMPTY_FLAG_FILTER, ...conditions }))).toEqual(
    expectedKeys,
  );
});

test('facet counts merge spellings that differ in case', () => {
  expect(countFacetValues(SCORED_FLAGS, 'tags')).toEqual([
    { value: 'Web', flagCount: 2 },
    { value: 'ios', flagCount: 1 },
  ]);
});

test.each([
  ['score', ['auth.passkeys', 'search.ranker', 'cart.v3']],
  ['age', ['cart.v3', 'auth.passkeys', 'search.ranker']],
  ['expiry', ['cart.v3', 'auth.passkeys', 'search.ranker']],
  ['key', ['auth.passkeys', 'cart.v3', 'search.ranker']],
] as const)('sorting by %s gives %j', (order, expectedKeys) => {
  expect(getKeys(sortFlags(SCORED_FLAGS, order))).toEqual(expectedKeys);
});

test('equal scores order by age, then key', () => {
  const scoredFlags = [
    createFlag('flag.c'),
    createFlag('flag.a'),
    createFlag('flag.b', { createdAt: getRelativeDate(-1) }),
  ];

  expect(
    getKeys(
      sortFlags(
        scoredFlags.map((flag) => scoreFlag(flag)),
        'score',
      ),
    ),
  ).toEqual(['flag.b', 'flag.a', 'flag.c']);
});

test('rollout buckets change at their documented edges', () => {
  expect([0, 1, 25, 26, 50, 51, 99, 100].map(getRolloutBucket)).toEqual(
    [0, 1, 1, 2, 2, 3, 3, 4].map((index) => ROLLOUT_BUCKETS[index]),
  );
});

test('age buckets change at their documented edges', () => {
  expect([29, 30, 89, 90, 179, 180].map(getAgeBucket)).toEqual(
    [0, 1, 1, 2, 2, 3].map((index) => AGE_BUCKETS[index]),
  );
});

describe('summarizeDashboard', () => {
  test('expiring means today through 14 days on', () => {
    const scoredFlags = [-1, 0, 14, 15].map((dayOffset) =>
      scoreFlag(
        createFlag(`offset.${dayOffset}`, {
          createdAt: '2026-01-01',
          expiresAt: getRelativeDate(dayOffset),
        }),
      ),
    );

    expect(getKeys(summarizeDashboard(scoredFlags).expiringFlags)).toEqual([
      'offset.0',
      'offset.14',
    ]);
  });

  test('removed flags count only in the total and their state', () => {
    const scoredFlags = [-5, 5].map((dayOffset) =>
      scoreFlag(
        createRemovedFlag(`offset.${dayOffset}`, {
          createdAt: '2025-01-01',
          expiresAt: getRelativeDate(dayOffset),
        }),
      ),
    );

    expect(summarizeDashboard(scoredFlags)).toEqual({
      totalCount: 2,
      lifecycleCounts: { removed: 2 },
      activeCount: 0,
      staleCount: 0,
      expiredCount: 0,
      rolloutCounts: {},
      ageCounts: {},
      mostStaleFlags: [],
      expiringFlags: [],
    });
  });

  const { flags, branchTests } = generateRecords(400, REFERENCE_DATE);
  const scoredFlags = scoreFlags(
    [...flags, createRemovedFlag('flag.removed')],
    branchTests,
    REFERENCE_DATE,
  );
  const summary = summarizeDashboard(scoredFlags);

  test('the most stale flags head the list sorted by score', () => {
    expect(summary.mostStaleFlags).toEqual(sortFlags(scoredFlags, 'score').slice(0, 5));
  });

  test.each([
    ['stale', summary.staleCount],
    ['expired', summary.expiredCount],
    ['expiring', summary.expiringFlags.length],
    ...ROLLOUT_BUCKETS.map((bucket) => [bucket, summary.rolloutCounts[bucket]] as const),
    ...AGE_BUCKETS.map((bucket) => [bucket, summary.ageCounts[bucket]] as const),
  ] as const)('the count for %s equals the rows of its list', (segment, count) => {
    expect(filterFlags(scoredFlags, { ...EMPTY_FLAG_FILTER, segment }).length).toBe(count);
  });
});
