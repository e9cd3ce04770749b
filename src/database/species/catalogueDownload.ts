import type { Reader, Transaction } from '../database';

export interface CatalogueCheckpoint {
  cursor: string;
  downloadedCount: number;
  remainingCount: number;
}

/** Resolves to null before the first page has been stored. */
export function readCatalogueCheckpoint(reader: Reader): Promise<CatalogueCheckpoint | null> {
  return reader.selectFirstRow(
    `SELECT cursor, downloaded_count AS downloadedCount, remaining_count AS remainingCount
     FROM catalogue_download`,
  );
}

export async function writeCatalogueCheckpoint(
  transaction: Transaction,
  { cursor, downloadedCount, remainingCount }: CatalogueCheckpoint,
): Promise<void> {
  await transaction.runStatement('REPLACE INTO catalogue_download VALUES (1, ?, ?, ?)', [
    cursor,
    downloadedCount,
    remainingCount,
  ]);
}
