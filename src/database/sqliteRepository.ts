import type { Register } from '../domain/records';
import type { RegisterChange } from '../domain/registerChange';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { createSerialQueue } from '../utils/serialQueue';
import { applyMigrations } from './migrations';
import type { RegisterRepository } from './repository';
import { runInTransaction } from './sqlConnection';
import type { SqlConnection } from './sqlConnection';
import { selectRows, upsertRows } from './tableRows';
import type { TableName } from './tableRows';

/** `secure_delete` overwrites deleted content, and the default journal is removed at commit. */
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
`;

/** Referencing tables come first, so that deleting flags has nothing left to cascade to. */
const RECORD_TABLES: TableName[] = ['decisions', 'branchTests', 'dependencies', 'flags'];

async function selectRegister(connection: SqlConnection): Promise<Register> {
  const [flags, dependencies, branchTests, decisions, importJobs, settingsRows] = await Promise.all(
    [
      selectRows(connection, 'flags'),
      selectRows(connection, 'dependencies'),
      selectRows(connection, 'branchTests'),
      selectRows(connection, 'decisions'),
      selectRows(connection, 'importJobs'),
      selectRows(connection, 'settings'),
    ],
  );
  const settings = settingsRows[0] ?? DEFAULT_SETTINGS;
  return { flags, dependencies, branchTests, decisions, importJobs, settings };
}

async function clearTables(connection: SqlConnection, tables: TableName[]): Promise<void> {
  for (const table of tables) await connection.execAsync(`DELETE FROM ${table}`);
}

async function executeChange(connection: SqlConnection, change: RegisterChange): Promise<void> {
  await upsertRows(connection, 'flags', change.flags);
  await upsertRows(connection, 'dependencies', change.dependencies);
  await upsertRows(connection, 'branchTests', change.branchTests);
  await upsertRows(connection, 'decisions', change.decisions);
  await upsertRows(connection, 'importJobs', change.importJobs);
  if (change.settings) {
    await clearTables(connection, ['settings']);
    await upsertRows(connection, 'settings', [change.settings]);
  }
  if (change.deletedDependencyId) {
    await connection.runAsync('DELETE FROM dependencies WHERE id = ?', [
      change.deletedDependencyId,
    ]);
  }
  if (change.deletedFlagId) {
    await connection.runAsync('DELETE FROM flags WHERE id = ?', [change.deletedFlagId]);
  }
}

/** Migrates the database if needed. Rejects, changing nothing, if it is damaged or newer. */
export async function openSqliteRepository(connection: SqlConnection): Promise<RegisterRepository> {
  await connection.execAsync(CONNECTION_PRAGMAS);
  await applyMigrations(connection);

  const enqueue = createSerialQueue();
  const enqueueTransaction = (runStatements: () => Promise<void>): Promise<void> =>
    enqueue(() => runInTransaction(connection, runStatements));

  return {
    readRegister: () => enqueue(() => selectRegister(connection)),
    writeChange: (change) => enqueueTransaction(() => executeChange(connection, change)),
    replaceRecords: ({ flags, dependencies, branchTests, decisions }) =>
      enqueueTransaction(async () => {
        await clearTables(connection, RECORD_TABLES);
        await executeChange(connection, { flags, dependencies, branchTests, decisions });
      }),
    deleteAllData: () =>
      enqueueTransaction(() =>
        clearTables(connection, [...RECORD_TABLES, 'importJobs', 'settings']),
      ),
  };
}
