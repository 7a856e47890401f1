import { createFlag, createRemovedFlag } from '../../dev/sample-data/recordBuilders';
import {
  COMPARISON_COLUMNS,
  DEFAULT_COMPARISON_SORT,
  needsAttention,
  sortComparedFlags,
  toggleComparisonSort,
} from '../../src/domain/flagComparison';
import type { ComparedFlag, ComparisonSort } from '../../src/domain/flagComparison';
import type { Flag } from '../../src/domain/records';
import { scoreFlag } from '../support/scoreFlag';

/** Needs no attention unless `flagFields` or `values` makes it. */
function createComparedFlag(
  flagFields: Partial<Flag> = {},
  values: Partial<ComparedFlag> = {},
): ComparedFlag {
  return {
    ...scoreFlag(createFlag('flag.a', { ownerName: 'Search', rolloutPercent: 30, ...flagFields })),
    passingPathCount: 2,
    dependencyCount: 0,
    hasDependencyWarning: false,
    cleanupState: 'undecided',
    ...values,
  };
}

function getSortedKeys(comparedFlags: ComparedFlag[], sort: ComparisonSort) {
  return sortComparedFlags(comparedFlags, sort).map(({ flag }) => flag.key);
}

function findMarkedColumns(comparedFlag: ComparedFlag) {
  return COMPARISON_COLUMNS.filter((column) => needsAttention(comparedFlag, column));
}

describe('sortComparedFlags', () => {
  test.each([
    ['score', {}, { score: 80 }],
    ['rollout', { rolloutPercent: 31 }, {}],
    ['age', {}, { ageDays: 1 }],
    ['links', {}, { dependencyCount: 1 }],
    ['owner', { ownerName: 'shop' }, {}],
    ['cleanup', {}, { cleanupState: 'done' }],
  ] as const)('orders by %s', (column, flagFields, values) => {
    const comparedFlags = [
      createComparedFlag({ key: 'high', ...flagFields }, values),
      createComparedFlag({ key: 'low' }),
    ];

    expect(getSortedKeys(comparedFlags, { column, direction: 'ascending' })).toEqual([
      'low',
      'high',
    ]);
  });

  test('orders by passing paths', () => {
    const comparedFlags = [
      createComparedFlag({ key: 'high' }),
      createComparedFlag({ key: 'low' }, { passingPathCount: 1 }),
    ];

    const keys = getSortedKeys(comparedFlags, { column: 'tests', direction: 'ascending' });

    expect(keys).toEqual(['low', 'high']);
  });

  test('equal scores put the older flag first', () => {
    const comparedFlags = [
      createComparedFlag({ key: 'newer' }),
      createComparedFlag({ key: 'older' }, { ageDays: 2 }),
    ];

    expect(getSortedKeys(comparedFlags, DEFAULT_COMPARISON_SORT)).toEqual(['older', 'newer']);
  });

  test.each(['ascending', 'descending'] as const)(
    'equal values are in key order, %s',
    (direction) => {
      const comparedFlags = [createComparedFlag({ key: 'flag.b' }), createComparedFlag()];

      expect(getSortedKeys(comparedFlags, { column: 'age', direction })).toEqual([
        'flag.a',
        'flag.b',
      ]);
    },
  );
});

describe('toggleComparisonSort', () => {
  test.each([
    ['age', 'descending'],
    ['tests', 'ascending'],
  ] as const)('a first sort by %s is %s', (column, direction) => {
    expect(toggleComparisonSort(DEFAULT_COMPARISON_SORT, column)).toEqual({ column, direction });
  });

  test('the sorted column reverses', () => {
    expect(toggleComparisonSort(DEFAULT_COMPARISON_SORT, 'score').direction).toBe('ascending');
  });
});

describe('needsAttention', () => {
  test.each([
    ['a healthy flag', {}, {}, []],
    ['a score of 69', {}, { score: 69 }, []],
    ['a score of 70', {}, { score: 70 }, ['score']],
    ['a proposed flag at 0%', { rolloutPercent: 0 }, {}, []],
    ['an undecided flag at 100%', { rolloutPercent: 100 }, {}, ['rollout']],
    ['an age of 179 days', {}, { ageDays: 179 }, []],
    ['an age of 180 days', {}, { ageDays: 180 }, ['age']],
    ['an old flag kept on purpose', {}, { ageDays: 400, cleanupState: 'kept' }, []],
    ['a link warning', {}, { hasDependencyWarning: true }, ['links']],
    ['one passing path', {}, { passingPathCount: 1 }, ['tests']],
    ['no owner', { ownerName: '' }, {}, ['owner']],
    ['a pending cleanup', {}, { cleanupState: 'pending' }, ['cleanup']],
  ] as const)('marks the right columns for %s', (_description, flagFields, values, expected) => {
    expect(findMarkedColumns(createComparedFlag(flagFields, values))).toEqual(expected);
  });

  test('marks nothing on a removed flag', () => {
    const removedFlag = createComparedFlag(createRemovedFlag('flag.a'), { ageDays: 400 });

    expect(findMarkedColumns(removedFlag)).toEqual([]);
  });
});
