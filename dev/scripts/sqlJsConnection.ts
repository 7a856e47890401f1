import initSqlJs from 'sql.js';
import type { Database } from 'sql.js';

import type { SqlConnection } from '../../src/database/sqlConnection';

export interface SqlJsConnection extends SqlConnection {
  database: Database;
}

/** Real SQLite in memory, for Node. `fileBytes` is the content of a database file to open. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlJsConnection> {
  const database = new (await initSqlJs()).Database(fileBytes);
  const runLater = <Result>(run: () => Result): Promise<Result> => Promise.resolve().then(run);
  return {
    database,
    execAsync: (sql) => runLater(() => void database.exec(sql)),
    runAsync: (sql, parameters) => runLater(() => database.run(sql, parameters)),
    getFirstAsync: <Row>(sql: string) =>
      runLater(() => {
        const statement = database.prepare(sql);
        try {
          return statement.step() ? (statement.getAsObject() as Row) : null;
        } finally {
          statement.free();
        }
      }),
  };
}
