import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import type { Reader, Transaction } from './database';

export async function readSettings(reader: Reader): Promise<Settings> {
  const rows = await reader.selectRows<{ key: string; value: string }>(
    'SELECT key, value FROM settings WHERE key IN (SELECT value FROM json_each(?)) AND json_valid(value)',
    [JSON.stringify(Object.keys(DEFAULT_SETTINGS))],
  );
  const stored = Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value)]));
  return { ...DEFAULT_SETTINGS, ...stored };
}

/** Reads a value that the app stores for itself beside the user's settings. */
export async function readStoredValue<Value>(reader: Reader, key: string): Promise<Value | null> {
  const row = await reader.selectFirstRow<{ value: string }>(
    'SELECT value FROM settings WHERE key = ?',
    [key],
  );
  return row && (JSON.parse(row.value) as Value);
}

export async function writeStoredValue(
  transaction: Transaction,
  key: string,
  value: unknown,
): Promise<void> {
  await transaction.runStatement(
    'INSERT INTO settings (key, value) VALUES (?, ?) ON CONFLICT DO UPDATE SET value = excluded.value',
    [key, JSON.stringify(value)],
  );
}

export async function writeSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await writeStoredValue(transaction, key, value);
  }
}
