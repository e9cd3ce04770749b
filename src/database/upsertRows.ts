import type { Transaction } from './database';

export type TableRow = Record<string, string | number | boolean | null>;

/**
 * Inserts or updates `rows` with one statement, because each statement crosses the native bridge.
 * Every row must have the same keys, which are column names written in code, never user input.
 */
export async function upsertRows(
  transaction: Transaction,
  tableName: string,
  rows: TableRow[],
): Promise<void> {
  if (rows[0] === undefined) return;
  const columns = Object.keys(rows[0]);
  const values = rows.map((row) => columns.map((column) => row[column]));
  // `WHERE true` stops SQLite from parsing ON CONFLICT as a join constraint.
  await transaction.runStatement(
    `INSERT INTO ${tableName} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')}
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    [JSON.stringify(values)],
  );
}
