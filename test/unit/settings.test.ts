import { generateRecords } from '../../dev/sample-data/generateRecords';
import { REFERENCE_DATE, createFlag } from '../../dev/sample-data/recordBuilders';
import { openSqlJsConnection } from '../../dev/scripts/sqlJsConnection';
import { openSqliteRepository } from '../../src/database/sqliteRepository';
import { EMPTY_FLAG_FILTER } from '../../src/domain/flagFilter';
import { EMPTY_REGISTER } from '../../src/domain/registerChange';
import { RuleViolationError } from '../../src/services/commitChange';
import { deleteFlag, saveFlag } from '../../src/services/flagService';
import { createServiceContext } from '../../src/services/serviceContext';
import { deleteAllData, saveDefaultExpiryDays } from '../../src/services/settingsService';
import { createFakePlatform } from '../fakes/fakePlatform';
import { createTestContext } from '../support/createTestContext';

/** In each record that `createSqliteContext` stores. */
const MARKER = 'confidential';

async function createSqliteContext(flagCount: number) {
  const connection = await openSqlJsConnection();
  const repository = await openSqliteRepository(connection);
  const { flags, dependencies, branchTests, decisions } = generateRecords(
    flagCount,
    REFERENCE_DATE,
  );
  await repository.writeChange({
    flags: flags.map((flag, index) => ({
      ...flag,
      key: `${MARKER}.${index}`,
      // The long descriptions spill to overflow pages.
      description: `${MARKER}${'長'.repeat(index % 50 === 0 ? 1900 : 5)}${MARKER}`,
    })),
    dependencies: dependencies.map((dependency) => ({ ...dependency, note: MARKER })),
    branchTests: branchTests.map((branchTest) => ({ ...branchTest, note: MARKER })),
    decisions: decisions.map((decision) => ({ ...decision, rationale: MARKER })),
    importJobs: [
      {
        id: 'job',
        fileName: `${MARKER}.csv`,
        rowsTotal: 1,
        rowsImported: 0,
        rowsFailed: 1,
        errors: [{ row: 2, reason: MARKER }],
        createdAt: `${REFERENCE_DATE}T09:00:00.000Z`,
      },
    ],
  });
  const context = await createServiceContext(createFakePlatform(repository).platform);
  return { context, repository, connection };
}

/** sql.js reopens the database to export it, which resets its pragmas, so call this last. */
function hasMarkerInFile({ database }) {
  return Buffer.from(database.export()).includes(MARKER);
}

describe('saveDefaultExpiryDays', () => {
  test.each([1, 3650])('stores %i', async (dayCount) => {
    const { context, repository } = await createTestContext();

    await saveDefaultExpiryDays(context, dayCount);

    expect((await repository.readRegister()).settings).toEqual({
      defaultExpiryDays: dayCount,
      noticeAcknowledged: true,
    });
  });

  test.each([0, 3651, 1.5, NaN])('refuses %d', async (dayCount) => {
    const { context } = await createTestContext();

    await expect(saveDefaultExpiryDays(context, dayCount)).rejects.toThrow(RuleViolationError);
  });
});

describe('deleteAllData', () => {
  test('resets the list filter and the selection', async () => {
    const { context } = await createTestContext({ flags: [createFlag('flag.a')] });
    const { flagList, selection } = context.stores;
    flagList.getState().setFilter({ ...EMPTY_FLAG_FILTER, searchText: 'flag' });
    selection.getState().toggleFlagId('flag.a');

    await deleteAllData(context);

    expect(flagList.getState().filter).toEqual(EMPTY_FLAG_FILTER);
    expect(selection.getState().selectedFlagIds).toEqual([]);
  });

  test('also deletes a write that was queued before it', async () => {
    const { context } = await createTestContext();

    await Promise.all([saveFlag(context, createFlag('flag.a')), deleteAllData(context)]);

    expect(context.stores.register.getState().flags).toEqual([]);
  });
});

describe('deleteAllData on SQLite', () => {
  test('clears every table', async () => {
    const { context, repository } = await createSqliteContext(5);
    await saveDefaultExpiryDays(context, 30);

    await deleteAllData(context);

    expect(await repository.readRegister()).toEqual(EMPTY_REGISTER);
  });

  test('a failure on the last table leaves every table as it was', async () => {
    const { context, repository, connection } = await createSqliteContext(5);
    await saveDefaultExpiryDays(context, 30);
    const storedRegister = await repository.readRegister();
    await connection.execAsync(
      `CREATE TRIGGER failDeletion BEFORE DELETE ON settings BEGIN SELECT RAISE(ABORT, 'I/O'); END`,
    );

    await expect(deleteAllData(context)).rejects.toThrow('I/O');

    expect(await repository.readRegister()).toEqual(storedRegister);
  });

  test('stored text can be found in the file before the deletion', async () => {
    const { connection } = await createSqliteContext(5);

    expect(hasMarkerInFile(connection)).toBe(true);
  });

  test.each([5, 5000])('leaves no text of %i flags in the file', async (flagCount) => {
    const { context, connection } = await createSqliteContext(flagCount);

    await deleteAllData(context);

    expect(hasMarkerInFile(connection)).toBe(false);
  });

  test.each([5, 1000])(
    'leaves no earlier version of %i edited flags in the file',
    async (flagCount) => {
      const { context, repository, connection } = await createSqliteContext(flagCount);
      const { flags } = context.stores.register.getState();
      for (const repeatCount of [40, 1, 150, 0]) {
        const description = MARKER.repeat(repeatCount);
        await repository.writeChange({ flags: flags.map((flag) => ({ ...flag, description })) });
      }
      for (const { id } of flags.slice(0, 3)) await deleteFlag(context, id);

      await deleteAllData(context);

      expect(hasMarkerInFile(connection)).toBe(false);
    },
  );
});
