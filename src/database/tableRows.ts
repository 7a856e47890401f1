/**
 * Reads and writes whole tables. Rows cross to SQLite as one JSON value, because every call and
 * every bound parameter is a separate trip to native code.
 */
import type {
  BranchTest,
  Decision,
  Dependency,
  Flag,
  ImportJob,
  RegisterSettings,
} from '../domain/records';
import type { SqlConnection } from './sqlConnection';

interface RowTypes {
  flags: Flag;
  dependencies: Dependency;
  branchTests: BranchTest;
  decisions: Decision;
  importJobs: ImportJob;
  settings: RegisterSettings;
}

export type TableName = keyof RowTypes;
type ColumnType = 'scalar' | 'boolean' | 'json';

const COLUMN_TYPES: { [Table in TableName]: Record<keyof RowTypes[Table], ColumnType> } = {
  flags: {
    id: 'scalar',
    key: 'scalar',
    name: 'scalar',
    description: 'scalar',
    ownerName: 'scalar',
    team: 'scalar',
    tags: 'json',
    environment: 'scalar',
    rolloutPercent: 'scalar',
    currentValue: 'scalar',
    permanentState: 'scalar',
    lifecycle: 'scalar',
    createdAt: 'scalar',
    expiresAt: 'scalar',
    isKillSwitch: 'boolean',
    killSwitchNote: 'scalar',
    cleanedUpAt: 'scalar',
    updatedAt: 'scalar',
  },
  dependencies: {
    id: 'scalar',
    fromFlagId: 'scalar',
    toFlagId: 'scalar',
    kind: 'scalar',
    note: 'scalar',
  },
  branchTests: {
    id: 'scalar',
    flagId: 'scalar',
    path: 'scalar',
    status: 'scalar',
    note: 'scalar',
    updatedAt: 'scalar',
  },
  decisions: {
    id: 'scalar',
    flagId: 'scalar',
    type: 'scalar',
    rationale: 'scalar',
    deciderRole: 'scalar',
    decidedAt: 'scalar',
  },
  importJobs: {
    id: 'scalar',
    fileName: 'scalar',
    rowsTotal: 'scalar',
    rowsImported: 'scalar',
    rowsFailed: 'scalar',
    errors: 'json',
    createdAt: 'scalar',
  },
  settings: { defaultExpiryDays: 'scalar', noticeAcknowledged: 'boolean' },
};

function buildJsonExpression(column: string, type: ColumnType): string {
  if (type === 'boolean') return `json(iif(${column}, 'true', 'false'))`;
  return type === 'json' ? `json(${column})` : column;
}

/** Returns every row of `table`: flags in key order, and other rows in entry order. */
export async function selectRows<Table extends TableName>(
  connection: SqlConnection,
  table: Table,
): Promise<RowTypes[Table][]> {
  const members = Object.entries<ColumnType>(COLUMN_TYPES[table]).map(
    ([column, type]) => `'${column}', ${buildJsonExpression(column, type)}`,
  );
  const result = await connection.getFirstAsync<{ rowsJson: string }>(
    `SELECT json_group_array(json_object(${members.join(', ')})) AS rowsJson
     FROM (SELECT * FROM ${table} ORDER BY ${table === 'flags' ? 'key' : 'entryOrder'})`,
  );
  if (!result) throw new Error(`Aggregate query on table ${table} returned no row`);
  return JSON.parse(result.rowsJson) as RowTypes[Table][];
}

/** Inserts `rows` into `table`. A row whose `id` is stored is updated and keeps its entry order. */
export async function upsertRows<Table extends TableName>(
  connection: SqlConnection,
  table: Table,
  rows: RowTypes[Table][] = [],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.keys(COLUMN_TYPES[table]) as (keyof RowTypes[Table] & string)[];
  const values = columns.map((_column, index) => `row ->> '$[${index}]'`);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  const conflictClause =
    'id' in COLUMN_TYPES[table] ? `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}` : '';
  // Materialising each row as JSONB parses it once, in place of once per column.
  // `WHERE true` stops the parser from reading `ON CONFLICT` as a join condition.
  await connection.runAsync(
    `WITH input AS MATERIALIZED (SELECT jsonb(value) AS row FROM json_each(?))
     INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${values.join(', ')} FROM input WHERE true ${conflictClause}`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}
