import { createLongestRecords } from '../../../dev/sample-data/createLongestRecords';
import {
  REFERENCE_DATE,
  createBranchTest,
  createDecision,
  createDependency,
  createFlag,
} from '../../../dev/sample-data/recordBuilders';
import { openSqlJsConnection } from '../../../dev/scripts/sqlJsConnection';
import type { RegisterRepository } from '../../../src/database/repository';
import { openSqliteRepository } from '../../../src/database/sqliteRepository';
import { EMPTY_REGISTER } from '../../../src/domain/registerChange';
import { createInMemoryRepository } from '../../fakes/inMemoryRepository';

const REGISTER = {
  flags: [createFlag('flag.a'), createFlag('flag.b', { tags: ['web'] }), createFlag('flag.c')],
  dependencies: [createDependency('flag.a', 'flag.b'), createDependency('flag.b', 'flag.c')],
  branchTests: [createBranchTest('flag.b', 'on'), createBranchTest('flag.a', 'on')],
  decisions: [createDecision('2', 'flag.b'), createDecision('1', 'flag.a')],
  importJobs: [
    {
      id: 'job',
      fileName: 'flags.csv',
      rowsTotal: 2,
      rowsImported: 1,
      rowsFailed: 1,
      errors: [{ row: 3, reason: 'Enter a key.' }],
      createdAt: '2027-01-10T09:00:00.000Z',
    },
  ],
  settings: { defaultExpiryDays: 30, noticeAcknowledged: true },
};

describe.each([
  ['SQLite', async () => openSqliteRepository(await openSqlJsConnection())],
  ['in-memory', async () => createInMemoryRepository()],
])('the %s repository', (_name, openRepository) => {
  let repository: RegisterRepository;
  beforeEach(async () => {
    repository = await openRepository();
    await repository.writeChange(REGISTER);
  });

  test('starts empty, with the default settings', async () => {
    expect(await (await openRepository()).readRegister()).toEqual(EMPTY_REGISTER);
  });

  test('reads back every record, with decisions in entry order', async () => {
    expect(await repository.readRegister()).toEqual(REGISTER);
  });

  test('moves a renamed flag to its key’s position and keeps what refers to it', async () => {
    const renamedFlag = createFlag('a.renamed', { id: 'flag.b', rolloutPercent: 40 });

    await repository.writeChange({ flags: [renamedFlag] });

    expect(await repository.readRegister()).toEqual({
      ...REGISTER,
      flags: [renamedFlag, REGISTER.flags[0], REGISTER.flags[2]],
    });
  });

  test('deletes a flag with its links and tests, and keeps its decisions', async () => {
    await repository.writeChange({ deletedFlagId: 'flag.b' });

    expect(await repository.readRegister()).toMatchObject({
      flags: [{ key: 'flag.a' }, { key: 'flag.c' }],
      dependencies: [],
      branchTests: [{ flagId: 'flag.a' }],
      decisions: [{ flagId: null }, { flagId: 'flag.a' }],
    });
  });

  test('deletes one link', async () => {
    await repository.writeChange({ deletedDependencyId: 'flag.a>flag.b' });

    expect((await repository.readRegister()).dependencies).toEqual([REGISTER.dependencies[1]]);
  });

  test.each([
    ["'); DROP TABLE flags; --"],
    ['"quoted" \\ back\nslash\ttab'],
    ['{"looks": ["like", "JSON"]}'],
    ['0012'],
    ['null'],
    ['🚩 旗 علم'],
    ['before\u0000after'],
  ])('keeps the text %j as it is', async (text) => {
    const flag = createFlag('flag.text', { name: text, team: text, tags: [text] });

    await repository.writeChange({ flags: [flag] });

    expect((await repository.readRegister()).flags.at(-1)).toEqual(flag);
  });

  test.each([
    ['a repeated key', { flags: [createFlag('flag.a', { id: 'other' })] }],
    ['a malformed key', { flags: [createFlag('Flag.D')] }],
    [
      'a value that contradicts the rollout',
      { flags: [createFlag('flag.d', { currentValue: 'on' })] },
    ],
    ['a link to no flag', { dependencies: [createDependency('flag.a', 'missing')] }],
    ['a link to itself', { dependencies: [createDependency('flag.a', 'flag.a')] }],
    [
      'a second test of one path',
      { branchTests: [{ ...createBranchTest('flag.a', 'on'), id: 'other' }] },
    ],
    ['a decision on no flag', { decisions: [createDecision('3', 'missing')] }],
  ])('refuses %s, with the rest of the change', async (_description, change) => {
    await expect(
      repository.writeChange({ flags: [createFlag('flag.new')], ...change }),
    ).rejects.toThrow(/constraint/);

    expect(await repository.readRegister()).toEqual(REGISTER);
  });

  test('keeps overlapping writes apart when one of them fails', async () => {
    await Promise.allSettled([
      repository.writeChange({ flags: [createFlag('flag.d')] }),
      repository.writeChange({
        flags: [createFlag('flag.e')],
        decisions: [createDecision('3', 'missing')],
      }),
      repository.writeChange({ flags: [createFlag('flag.f')] }),
    ]);

    expect((await repository.readRegister()).flags.slice(3).map(({ key }) => key)).toEqual([
      'flag.d',
      'flag.f',
    ]);
  });

  test('replaces the records and keeps the settings and import jobs', async () => {
    const records = createLongestRecords(REFERENCE_DATE);

    await repository.replaceRecords(records);

    expect(await repository.readRegister()).toEqual({ ...REGISTER, ...records });
  });

  test('deletes all data', async () => {
    await repository.deleteAllData();

    expect(await repository.readRegister()).toEqual(EMPTY_REGISTER);
  });
});
