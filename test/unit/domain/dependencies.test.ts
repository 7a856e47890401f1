import {
  createDependency,
  createFlag,
  createRemovedFlag,
} from '../../../dev/sample-data/recordBuilders';
import { describeValidationError } from '../../../src/constants/validationMessages';
import { buildDependencyGraph } from '../../../src/domain/dependencyGraph';
import { findDependencyCycle, validateDependency } from '../../../src/domain/dependencyRules';
import { findDependencyWarnings } from '../../../src/domain/dependencyWarnings';
import type { Flag } from '../../../src/domain/records';
import { indexItems } from '../../../src/utils/collections';

/** `A>B` is "A requires B" and `AxB` is "A conflicts with B". */
function parseDependency(notation: string) {
  return createDependency(
    notation[0]!,
    notation[2]!,
    notation[1] === '>' ? 'requires' : 'conflicts',
  );
}

/** Flags A to D are at 100% unless `flags` replaces them. */
function createGraph(notations: string[], flags: Flag[] = []) {
  const defaultFlags = ['A', 'B', 'C', 'D'].map((key) => createFlag(key, { rolloutPercent: 100 }));
  return buildDependencyGraph(
    indexItems([...defaultFlags, ...flags], ({ id }) => id),
    notations.map(parseDependency),
  );
}

describe('validateDependency', () => {
  test.each([
    ['a diamond', ['A>B', 'A>C', 'B>D'], 'C>D'],
    ['a shortcut along a chain', ['A>B', 'B>C'], 'A>C'],
    ['a loop that passes through a conflict', ['A>B', 'BxC'], 'C>A'],
  ])('accepts %s', (_description, stored, added) => {
    expect(validateDependency(createGraph(stored), parseDependency(added))).toEqual([]);
  });

  test.each([
    ['self_dependency', [], 'A>A'],
    ['dependency_duplicate', ['A>B'], 'A>B'],
    ['dependency_duplicate', ['AxB'], 'BxA'],
    ['dependency_contradiction', ['A>B'], 'BxA'],
    ['dependency_contradiction', ['BxA'], 'A>B'],
    ['flag_required', [], 'A>Z'],
  ])('reports %s with %j stored and %s added', (expectedCode, stored, added) => {
    expect(validateDependency(createGraph(stored), parseDependency(added))).toMatchObject([
      { code: expectedCode },
    ]);
  });

  test('refuses a link to a removed flag', () => {
    const graph = createGraph([], [createRemovedFlag('B')]);

    expect(validateDependency(graph, parseDependency('A>B'))).toMatchObject([
      { code: 'flag_removed', key: 'B' },
    ]);
  });

  test.each([
    [['A>B'], 'B>A', 'A → B → A'],
    [['A>B', 'B>C'], 'C>A', 'A → B → C → A'],
    [['A>B', 'B>C', 'C>D', 'A>C'], 'D>A', 'A → C → D → A'],
  ])('with %j stored, refuses %s naming the shortest cycle', (stored, added, expectedPath) => {
    const errors = validateDependency(createGraph(stored), parseDependency(added));

    expect(errors.map(describeValidationError)).toEqual([
      `This link would create a cycle: ${expectedPath}`,
    ]);
  });
});

test('findDependencyCycle follows a chain of 20,000 links', () => {
  const flags = Array.from({ length: 20_001 }, (_, index) => createFlag(`flag.${index}`));
  const chain = flags.slice(1).map(({ id }, index) => createDependency(`flag.${index}`, id));
  const graph = buildDependencyGraph(
    indexItems(flags, ({ id }) => id),
    chain,
  );

  expect(findDependencyCycle(graph, 'flag.20000', 'flag.0')).toHaveLength(20_002);
});

describe('findDependencyWarnings', () => {
  function listWarnings(notations: string[], flags: Flag[] = []) {
    return Array.from(findDependencyWarnings(createGraph(notations, flags)).values())
      .flat()
      .map(
        ({ flag, kind, otherFlag, viaFlag }) =>
          `${flag.key} ${kind} ${otherFlag.key} ${viaFlag?.key ?? 'direct'}`,
      )
      .sort();
  }

  test('warns along a chain to a flag at 0%', () => {
    expect(listWarnings(['A>B', 'B>C'], [createFlag('C')])).toEqual([
      'A prerequisite_off C B',
      'B prerequisite_off C direct',
    ]);
  });

  test('warns on both conflicting flags when both are above 0%', () => {
    expect(listWarnings(['AxB'])).toEqual([
      'A conflict_both_on B direct',
      'B conflict_both_on A direct',
    ]);
  });

  test.each([
    ['the dependent is at 0% too', ['A>B'], [createFlag('A'), createFlag('B')]],
    ['the dependent is removed', ['A>B'], [createRemovedFlag('A'), createFlag('B')]],
    ['one conflicting flag is at 0%', ['AxB'], [createFlag('B')]],
    ['one conflicting flag is removed', ['AxB'], [createRemovedFlag('B')]],
  ])('reports no warning when %s', (_description, notations, flags) => {
    expect(listWarnings(notations, flags)).toEqual([]);
  });
});
