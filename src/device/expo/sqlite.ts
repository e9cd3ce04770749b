import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '../types';

export async function openSqlite(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('rootmark.db', {
    // A cached connection could still be inside the transaction of a reloaded JavaScript context.
    useNewConnection: true,
    // FTS5 finalizes its own statements on close, and a second finalization crashes.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters) {
      const { changes } = await database.runAsync(sql, parameters);
      return { changedRowCount: changes };
    },
    selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
