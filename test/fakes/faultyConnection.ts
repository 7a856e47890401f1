import type { SqlJsConnection } from '../../dev/scripts/sqlJsConnection';

/** Wraps real SQLite, recording each statement and failing a chosen one before it runs. */
export function createFaultyConnection(connection: SqlJsConnection) {
  const statements: string[] = [];
  let failingIndex = -1;

  function intercept(run) {
    return async (sql: string, parameters?: string[]) => {
      statements.push(sql);
      if (statements.length - 1 === failingIndex) throw new Error('disk I/O error');
      return run(sql, parameters);
    };
  }

  return {
    database: connection.database,
    execAsync: intercept(connection.execAsync),
    runAsync: intercept(connection.runAsync),
    getFirstAsync: intercept(connection.getFirstAsync),
    statements,
    /** Fails the statement `offset` statements from now; 0 is the next one. */
    failStatement: (offset: number) => {
      failingIndex = statements.length + offset;
    },
  };
}
