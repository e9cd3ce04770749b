import type { Transaction } from './database';

/** A table, and the SQL condition of the rows to keep. Both are written in code, never user input. */
export interface TableFilter {
  tableName: string;
  condition: string;
}

/**
 * Copies the rows to keep, drops the tables, and creates and fills them again. A DELETE updates
 * every index and runs every trigger per row, so this is much faster when few rows are kept.
 * `filters` lists a parent table before its children. The insert triggers run for the kept rows.
 * A condition can read the kept rows of an earlier table as `kept_<tableName>`.
 */
export async function rebuildTables(
  transaction: Transaction,
  filters: TableFilter[],
): Promise<void> {
  const tableNames = filters.map(({ tableName }) => tableName);
  const definitions = await transaction.selectRows<{ sql: string }>(
    `SELECT sql FROM sqlite_schema
     WHERE tbl_name IN (SELECT value FROM json_each(?)) AND sql IS NOT NULL ORDER BY type != 'table', rowid`,
    [JSON.stringify(tableNames)],
  );
  const statements = [
    ...filters.map(
      ({ tableName, condition }) =>
        `CREATE TEMP TABLE kept_${tableName} AS SELECT * FROM ${tableName} WHERE ${condition}`,
    ),
    // Dropping a parent before its children would delete its rows one by one.
    ...[...tableNames].reverse().map((name) => `DROP TABLE ${name}`),
    ...definitions.map(({ sql }) => sql),
    ...tableNames.map((name) => `INSERT INTO ${name} SELECT * FROM kept_${name}`),
    ...tableNames.map((name) => `DROP TABLE kept_${name}`),
  ];
  await transaction.executeScript(statements.join(';\n'));
}
