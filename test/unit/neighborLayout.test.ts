import { createDependency, createFlag } from '../../dev/sample-data/recordBuilders';
import { layOutNeighbors } from '../../src/screens/flag-detail/neighborLayout';

function createLinks(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => ({
    flag: createFlag(`${prefix}.${index}`),
    dependency: createDependency('from', 'to'),
  }));
}

function getLabels(links) {
  const { neighborNodes } = layOutNeighbors(
    'flag.a',
    { requires: [], requiredBy: [], conflicts: [], ...links },
    328,
  );
  return neighborNodes.map(({ label }) => label);
}

test('a row of more than three neighbours ends with a count of the rest', () => {
  expect(getLabels({ requiredBy: createLinks('up', 6) })).toEqual(['up.0', 'up.1', '+4 more']);
});

test('many prerequisites leave one node for the conflicts', () => {
  expect(
    getLabels({ requires: createLinks('down', 3), conflicts: createLinks('rival', 1) }),
  ).toEqual(['down.0', '+2 more', 'rival.0']);
});
