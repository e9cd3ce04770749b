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

export async function writeSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await transaction.runStatement(
      'INSERT INTO settings (key, value) VALUES (?, ?) ON CONFLICT DO UPDATE SET value = excluded.value',
      [key, JSON.stringify(value)],
    );
  }
}
