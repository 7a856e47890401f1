import { NewerSchemaVersionError } from './repository';
import { runInTransaction } from './sqlConnection';
import type { SqlConnection } from './sqlConnection';

/**
 * Columns have the names of the record fields. `entryOrder` is an explicit row ID because VACUUM
 * may renumber implicit ones.
 */
const VERSION_1_SCHEMA = `
  CREATE TABLE flags (
    entryOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    key TEXT NOT NULL UNIQUE CHECK (length(key) BETWEEN 2 AND 64 AND key NOT GLOB '*[^a-z0-9_.-]*'),
    name TEXT NOT NULL CHECK (length(name) <= 120),
    description TEXT NOT NULL CHECK (length(description) <= 2000),
    ownerName TEXT NOT NULL CHECK (length(ownerName) <= 80),
    team TEXT CHECK (length(team) <= 80),
    tags TEXT NOT NULL,
    environment TEXT NOT NULL CHECK (environment IN ('dev', 'staging', 'prod')),
    rolloutPercent INTEGER NOT NULL CHECK (rolloutPercent BETWEEN 0 AND 100),
    currentValue TEXT NOT NULL CHECK (
      currentValue = CASE rolloutPercent WHEN 0 THEN 'off' WHEN 100 THEN 'on' ELSE 'partial' END
    ),
    permanentState TEXT NOT NULL CHECK (
      permanentState IN ('undecided', 'keep_on', 'keep_off', 'remove_flag')
    ),
    lifecycle TEXT NOT NULL CHECK (
      lifecycle IN ('proposed', 'rolling_out', 'fully_on', 'fully_off', 'cleanup_pending', 'removed')
    ),
    createdAt TEXT NOT NULL,
    expiresAt TEXT CHECK (expiresAt >= createdAt),
    isKillSwitch INTEGER NOT NULL CHECK (isKillSwitch IN (0, 1)),
    killSwitchNote TEXT CHECK (length(killSwitchNote) <= 2000),
    cleanedUpAt TEXT CHECK ((cleanedUpAt IS NOT NULL) = (lifecycle = 'removed')),
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE dependencies (
    entryOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    fromFlagId TEXT NOT NULL REFERENCES flags (id) ON DELETE CASCADE,
    toFlagId TEXT NOT NULL REFERENCES flags (id) ON DELETE CASCADE CHECK (toFlagId <> fromFlagId),
    kind TEXT NOT NULL CHECK (kind IN ('requires', 'conflicts')),
    note TEXT CHECK (length(note) <= 2000),
    UNIQUE (fromFlagId, toFlagId)
  ) STRICT;
  CREATE INDEX dependenciesByToFlagId ON dependencies (toFlagId);

  CREATE TABLE branchTests (
    entryOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    flagId TEXT NOT NULL REFERENCES flags (id) ON DELETE CASCADE,
    path TEXT NOT NULL CHECK (path IN ('on', 'off')),
    status TEXT NOT NULL CHECK (status IN ('none', 'planned', 'passing', 'failing')),
    note TEXT CHECK (length(note) <= 2000),
    updatedAt TEXT NOT NULL,
    UNIQUE (flagId, path)
  ) STRICT;

  CREATE TABLE decisions (
    entryOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    flagId TEXT REFERENCES flags (id) ON DELETE SET NULL,
    type TEXT NOT NULL CHECK (
      type IN (
        'rollout_change', 'extend_expiry', 'keep_permanent', 'schedule_cleanup', 'cleanup_done', 'other'
      )
    ),
    rationale TEXT NOT NULL CHECK (rationale <> '' AND length(rationale) <= 2000),
    deciderRole TEXT NOT NULL CHECK (
      deciderRole IN ('product', 'engineering', 'qa', 'operations', 'other')
    ),
    decidedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX decisionsByFlagId ON decisions (flagId);

  CREATE TABLE importJobs (
    entryOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    fileName TEXT NOT NULL,
    rowsTotal INTEGER NOT NULL,
    rowsImported INTEGER NOT NULL,
    rowsFailed INTEGER NOT NULL,
    errors TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    entryOrder INTEGER PRIMARY KEY CHECK (entryOrder = 1),
    defaultExpiryDays INTEGER NOT NULL CHECK (defaultExpiryDays BETWEEN 1 AND 3650),
    noticeAcknowledged INTEGER NOT NULL CHECK (noticeAcknowledged IN (0, 1))
  ) STRICT;
`;

/** The migration at index N produces schema version N + 1. Append; never edit a released one. */
const MIGRATIONS = [VERSION_1_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Brings the database to `SCHEMA_VERSION` in one transaction, or throws and changes nothing. */
export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > SCHEMA_VERSION)
    throw new NewerSchemaVersionError(storedVersion, SCHEMA_VERSION);
  if (storedVersion === SCHEMA_VERSION) return;

  await runInTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(storedVersion)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
