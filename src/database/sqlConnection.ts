/** The part of expo-sqlite's `SQLiteDatabase` that the repository uses. */
export interface SqlConnection {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: string[]) => Promise<unknown>;
  getFirstAsync: <Row>(sql: string) => Promise<Row | null>;
}

/**
 * expo-sqlite's exclusive transaction opens a second connection with foreign keys off, so
 * transactions run on the one connection instead. The caller must not let them overlap.
 */
export async function runInTransaction(
  connection: SqlConnection,
  runStatements: () => Promise<void>,
): Promise<void> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    await runStatements();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
