import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { SqliteConnection, SqlValue } from '@/device/types';

import type { FakeDisk } from './disk';

/** One database file on SQLite's WebAssembly build, which is the phone's SQLite version. */
export interface FakeSqlite {
  /** Closes the previous connection first, as the end of the app's process does. */
  openConnection(): Promise<SqliteConnection>;
  /** Closes the connection. An open transaction rolls back, and later statements reject. */
  disconnect(): void;
  /** Called with the SQL before each statement. It can throw, or call `disconnect`. */
  onBeforeStatement: ((sql: string) => void) | null;
  /** Returns the file's content, or null while a transaction is open. */
  exportFile(): Uint8Array<ArrayBuffer> | null;
  replaceFile(bytes: Uint8Array): Promise<void>;
}

let fileCount = 0;

/** Like expo-sqlite, it runs only the first statement of `sql`. */
function runPreparedStatement(
  { capi }: Sqlite3Static,
  database: Database,
  sql: string,
  parameters: SqlValue[],
): object[] {
  const statement = database.prepare(sql);
  try {
    parameters.forEach((value, index) => {
      // iOS binds every number as a double, which changes division and the conversion to text.
      if (typeof value === 'number') capi.sqlite3_bind_double(statement, index + 1, value);
      else statement.bind(index + 1, value);
    });
    const rows: object[] = [];
    while (statement.step()) rows.push(statement.get({}));
    return rows;
  } finally {
    statement.finalize();
  }
}

export function createFakeSqlite(
  loadSqlite: () => Promise<Sqlite3Static>,
  disk: FakeDisk,
): FakeSqlite {
  const filePath = `/database-${++fileCount}.db`;
  let current: { sqlite3: Sqlite3Static; database: Database } | null = null;

  function createConnection(sqlite3: Sqlite3Static, database: Database): SqliteConnection {
    async function executeSql(sql: string, parameters?: SqlValue[]): Promise<object[]> {
      // Every call crosses the bridge on a phone, so other work can run between two statements.
      await Promise.resolve();
      fakeSqlite.onBeforeStatement?.(sql);
      if (!database.isOpen()) throw new Error('Access to closed resource');
      if (disk.isFull && /^\s*COMMIT\b/i.test(sql)) {
        // In WAL mode the pages are written at commit, and SQLite rolls back when that fails.
        database.exec('ROLLBACK');
        throw new Error('Error code 13: database or disk is full');
      }
      try {
        if (parameters) return runPreparedStatement(sqlite3, database, sql, parameters);
        database.exec(sql);
        return [];
      } catch (error) {
        // Errors come from outside Jest's realm, so they are recreated here.
        throw new Error(`${(error as Error).message}\n${sql}`);
      }
    }

    return {
      executeScript: async (sql) => void (await executeSql(sql)),
      async runStatement(sql, parameters) {
        await executeSql(sql, parameters);
        return { changedRowCount: database.isOpen() ? database.changes() : 0 };
      },
      selectRows: <Row>(sql: string, parameters: SqlValue[]) =>
        executeSql(sql, parameters) as Promise<Row[]>,
      close: async () => database.close(),
    };
  }

  const fakeSqlite: FakeSqlite = {
    onBeforeStatement: null,
    async openConnection() {
      const sqlite3 = await loadSqlite();
      fakeSqlite.disconnect();
      current = { sqlite3, database: new sqlite3.oo1.DB(filePath, 'c') };
      return createConnection(sqlite3, current.database);
    },
    disconnect: () => current?.database.close(),
    exportFile() {
      if (!current?.database.isOpen()) return null;
      const { capi } = current.sqlite3;
      const isInTransaction = capi.sqlite3_txn_state(current.database, 'main') !== 0;
      return isInTransaction
        ? null
        : (capi.sqlite3_js_db_export(current.database) as Uint8Array<ArrayBuffer>);
    },
    async replaceFile(bytes) {
      const { capi } = await loadSqlite();
      fakeSqlite.disconnect();
      capi.sqlite3_js_posix_create_file(filePath, bytes);
    },
  };
  return fakeSqlite;
}
