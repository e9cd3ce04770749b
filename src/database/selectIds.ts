import type { SqlValue } from '@/device/types';

import type { Reader } from './database';

/** Resolves to the `id` column of the rows that `sql` returns. */
export async function selectIds(
  reader: Reader,
  sql: string,
  parameters?: SqlValue[],
): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(sql, parameters);
  return rows.map((row) => row.id);
}
