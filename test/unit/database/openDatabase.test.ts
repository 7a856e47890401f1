import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFlag } from '../../../dev/sample-data/recordBuilders';
import { openSqlJsConnection } from '../../../dev/scripts/sqlJsConnection';
import { SCHEMA_VERSION } from '../../../src/database/migrations';
import { NewerSchemaVersionError } from '../../../src/database/repository';
import { openSqliteRepository } from '../../../src/database/sqliteRepository';
import { EMPTY_REGISTER } from '../../../src/domain/registerChange';
import { createFaultyConnection } from '../../fakes/faultyConnection';

/** A database as release 1.0 wrote it, and its content. Never regenerate either. */
const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures');
const RELEASED_DATABASE = Uint8Array.from(
  readFileSync(path.join(FIXTURE_DIRECTORY, 'database-v1.sqlite')),
);
const RELEASED_REGISTER = JSON.parse(
  readFileSync(path.join(FIXTURE_DIRECTORY, 'database-v1.json'), 'utf8'),
);

async function readRegister(connection) {
  return (await openSqliteRepository(connection)).readRegister();
}

test('a version 1 database opens whole', async () => {
  expect(await readRegister(await openSqlJsConnection(RELEASED_DATABASE.slice()))).toEqual(
    RELEASED_REGISTER,
  );
});

test('a newer database is refused and left as it is', async () => {
  const connection = await openSqlJsConnection(RELEASED_DATABASE.slice());
  await connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const bytesBefore = Buffer.from(connection.database.export());

  await expect(readRegister(connection)).rejects.toThrow(NewerSchemaVersionError);

  expect(bytesBefore.equals(connection.database.export())).toBe(true);
});

test.each([
  ['an overwritten header', () => RELEASED_DATABASE.slice().fill(7, 0, 100)],
  ['overwritten pages', () => RELEASED_DATABASE.slice().fill(7, 4096, 5 * 4096)],
  ['its second half missing', () => RELEASED_DATABASE.slice(0, RELEASED_DATABASE.length / 2)],
])('a database with %s is refused without any write', async (_description, createDamagedBytes) => {
  const connection = createFaultyConnection(await openSqlJsConnection(createDamagedBytes()));

  await expect(readRegister(connection)).rejects.toThrow(/malformed|not a database/);

  expect(connection.statements.filter((sql) => !/^\s*(PRAGMA|SELECT)/.test(sql))).toEqual([]);
});

test('a migration that fails at any statement leaves no table, and succeeds when repeated', async () => {
  const probe = createFaultyConnection(await openSqlJsConnection());
  await openSqliteRepository(probe);
  expect(probe.statements.length).toBeGreaterThan(4);

  for (const statementIndex of probe.statements.keys()) {
    const connection = createFaultyConnection(await openSqlJsConnection());
    connection.failStatement(statementIndex);

    await expect(openSqliteRepository(connection)).rejects.toThrow('disk I/O error');

    expect(await connection.getFirstAsync('SELECT name FROM sqlite_schema')).toBeNull();
    expect(await readRegister(connection)).toEqual(EMPTY_REGISTER);
  }
});

test('saving one flag writes one row', async () => {
  const connection = await openSqlJsConnection(RELEASED_DATABASE.slice());
  const repository = await openSqliteRepository(connection);

  await repository.writeChange({ flags: [createFlag('checkout.v2', { name: 'Renamed' })] });

  expect(await connection.getFirstAsync('SELECT total_changes() AS rowCount')).toEqual({
    rowCount: 1,
  });
});
