import { createSampleRecords } from '../../../dev/sample-data/createSampleRecords';
import { generateRecords } from '../../../dev/sample-data/generateRecords';
import {
  REFERENCE_DATE,
  createDecision,
  createDependency,
  createFlag,
} from '../../../dev/sample-data/recordBuilders';
import { previewCsvText } from '../../../dev/scripts/previewCsvText';
import { openSqlJsConnection } from '../../../dev/scripts/sqlJsConnection';
import { openSqliteRepository } from '../../../src/database/sqliteRepository';
import { saveBranchTest } from '../../../src/services/branchTestService';
import { commitImport } from '../../../src/services/csv-import/commitImport';
import { recordDecision } from '../../../src/services/decisionService';
import { addDependency, removeDependency } from '../../../src/services/dependencyService';
import { changeFlagState, deleteFlag, saveFlag } from '../../../src/services/flagService';
import { restorePacket } from '../../../src/services/packet/restorePacket';
import { createServiceContext } from '../../../src/services/serviceContext';
import { deleteAllData, saveDefaultExpiryDays } from '../../../src/services/settingsService';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { createFaultyConnection } from '../../fakes/faultyConnection';

const DECISION_INPUT = {
  ...createFlag('checkout.v2'),
  ...createDecision('1', null),
  rolloutPercent: 60,
};

function importKeys(context, keys: string[]) {
  const preview = previewCsvText(
    ['key,owner', ...keys.map((key) => `${key},Web`)].join('\n'),
    context.stores.register.getState(),
  );
  if (preview.status !== 'ready') throw new Error(`Preview has status ${preview.status}`);
  return commitImport(context, 'flags.csv', preview);
}

const WRITES = {
  save: (context) => saveFlag(context, createFlag('flag.new')),
  link: (context) => addDependency(context, createDependency('images.avif', 'checkout.v2')),
  unlink: (context) => removeDependency(context, 'checkout.v2', 'checkout.v2>cart.api_v3'),
  'test note': (context) =>
    saveBranchTest(context, {
      flagId: 'checkout.v2',
      path: 'on',
      status: 'failing',
      note: 'Flaky.',
    }),
  decision: (context) =>
    recordDecision(context, 'checkout.v2', { ...DECISION_INPUT, type: 'rollout_change' }),
  'state change': (context) =>
    changeFlagState(context, 'checkout.v2', { ...DECISION_INPUT, target: 'fully_on' }),
  delete: (context) => deleteFlag(context, 'checkout.v2'),
  import: (context) => importKeys(context, ['flag.new', 'checkout.v2']),
  restore: (context) => restorePacket(context, generateRecords(3, REFERENCE_DATE)),
  setting: (context) => saveDefaultExpiryDays(context, 30),
  'delete all': deleteAllData,
};

/** The sample register on real SQLite, with IDs that are the same in every run. */
async function openSampleRegister() {
  const connection = createFaultyConnection(await openSqlJsConnection());
  const repository = await openSqliteRepository(connection);
  await repository.writeChange(createSampleRecords(REFERENCE_DATE));
  const { platform } = createFakePlatform(repository);
  const context = await createServiceContext({ ...platform, createId: () => 'created' });

  async function readState() {
    const published = { ...context.stores.register.getState(), today: undefined };
    return { stored: await repository.readRegister(), published };
  }
  return { connection, context, readState };
}

/** Runs `write` without a fault, to learn its statement count and its result. */
async function runWriteWithoutFault(write) {
  const { connection, context, readState } = await openSampleRegister();
  const before = await readState();
  const firstIndex = connection.statements.length;
  await write(context);
  const statementCount = connection.statements.length - firstIndex;
  return { statementCount, before, after: await readState() };
}

describe.each(Object.entries(WRITES))('a %s', (_name, write) => {
  test('changes the database and the store alike', async () => {
    const { before, after } = await runWriteWithoutFault(write);

    expect(after.stored).not.toEqual(before.stored);
    expect(after.published).toEqual(after.stored);
  });

  test('that fails at any statement changes nothing, and a retry completes it', async () => {
    const { statementCount, before, after } = await runWriteWithoutFault(write);

    for (let offset = 0; offset < statementCount; offset += 1) {
      const { connection, context, readState } = await openSampleRegister();
      connection.failStatement(offset);

      await expect(write(context)).rejects.toThrow('disk I/O error');
      expect(await readState()).toEqual(before);

      await write(context);
      expect(await readState()).toEqual(after);
    }
  });
});

test('a restore that fills the disk changes nothing, and a retry completes it', async () => {
  const { connection, context, readState } = await openSampleRegister();
  const before = await readState();
  const records = generateRecords(500, REFERENCE_DATE);
  // SQLite raises a limit that is too low to the current size, so the file cannot grow.
  await connection.execAsync('PRAGMA max_page_count = 1');

  await expect(restorePacket(context, records)).rejects.toThrow('database or disk is full');
  expect(await readState()).toEqual(before);

  await connection.execAsync('PRAGMA max_page_count = 100000');
  await restorePacket(context, records);
  expect((await readState()).stored.flags).toHaveLength(500);
});
