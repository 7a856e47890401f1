import { REFERENCE_DATE, createDependency, createFlag } from '../../dev/sample-data/recordBuilders';
import { selectDependencyGraph, selectScoredFlags } from '../../src/store/registerSelectors';
import { createRegister } from '../support/createTestContext';

const STATE = {
  ...createRegister({ flags: [createFlag('flag.a'), createFlag('flag.b')] }),
  today: REFERENCE_DATE,
};

test('a derived value keeps its identity while an older state is also being read', () => {
  const newerState = { ...STATE, dependencies: [createDependency('flag.a', 'flag.b')] };
  const graph = selectDependencyGraph(newerState);

  selectDependencyGraph(STATE);

  expect(selectDependencyGraph(newerState)).toBe(graph);
});

test('scores are calculated again on a new day', () => {
  selectScoredFlags(STATE);

  expect(selectScoredFlags({ ...STATE, today: '2027-01-11' })).toMatchObject([
    { ageDays: 1 },
    { ageDays: 1 },
  ]);
});
