import pLimit from 'p-limit';

import type { SqliteConnection, SqlValue, Unsubscribe } from '@/device/types';

/** A group of tables. A write names the topics it changes; a query names the topics it reads. */
export type Topic =
  'account' | 'settings' | 'projects' | 'registrations' | 'drafts' | 'photos' | 'species' | 'forms';

export interface Reader {
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  selectFirstRow<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends Reader {
  runStatement(sql: string, parameters?: SqlValue[]): Promise<{ changedRowCount: number }>;
  executeScript(sql: string): Promise<void>;
}

export interface Database extends Reader {
  /**
   * Runs `work` in one transaction and notifies the change listeners after the commit.
   * `work` holds the queue: it must use `transaction`, never this object, and make no request.
   */
  runTransaction<Result>(
    topics: Topic[],
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  watchChanges(listener: (topics: Topic[]) => void): Unsubscribe;
  close(): Promise<void>;
}

function wrapConnection(connection: SqliteConnection): Transaction {
  return {
    selectRows: (sql, parameters = []) => connection.selectRows(sql, parameters),
    selectFirstRow: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      (await connection.selectRows<Row>(sql, parameters))[0] ?? null,
    runStatement: (sql, parameters = []) => connection.runStatement(sql, parameters),
    executeScript: (sql) => connection.executeScript(sql),
  };
}

/** Puts all statements on one queue, so that none lands inside another caller's transaction. */
export function createDatabase(connection: SqliteConnection): Database {
  const enqueue = pLimit(1);
  const statements = wrapConnection(connection);
  const listeners = new Set<(topics: Topic[]) => void>();

  async function runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await work(statements);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK fails.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    selectRows: (sql, parameters) => enqueue(() => statements.selectRows(sql, parameters)),
    selectFirstRow: (sql, parameters) => enqueue(() => statements.selectFirstRow(sql, parameters)),
    async runTransaction(topics, work) {
      const result = await enqueue(() => runTransaction(work));
      listeners.forEach((listener) => listener(topics));
      return result;
    },
    watchChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
}
