import type { Registration } from '@/domain/registration';

import type { Reader } from '../database';
import { readRegistrations } from './readRegistrations';

const MAX_CHUNK_REGISTRATION_COUNT = 100;
const MAX_CHUNK_TREE_COUNT = 1000;

export interface ScanOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

interface KeyRow {
  id: string;
  createdAt: string;
}

export async function countSavedRegistrations(reader: Reader): Promise<number> {
  const row = await reader.selectFirstRow<{ count: number }>(
    'SELECT sum(registration_count) AS count FROM visible_site_totals',
  );
  return row?.count ?? 0;
}

function readChunkKeys(reader: Reader, after: KeyRow | undefined): Promise<KeyRow[]> {
  return reader.selectRows<KeyRow>(
    `SELECT id, createdAt FROM (
       SELECT id, createdAt,
         sum(treeCount) OVER (ORDER BY createdAt, id) - treeCount AS precedingTreeCount
       FROM (
         SELECT id, created_at AS createdAt, plant_location_count AS treeCount
         FROM visible_registrations WHERE (created_at, id) > (?, ?) AND status != 'draft'
         ORDER BY created_at, id LIMIT ${MAX_CHUNK_REGISTRATION_COUNT}
       )
     ) WHERE precedingTreeCount < ${MAX_CHUNK_TREE_COUNT} ORDER BY createdAt, id`,
    [after?.createdAt ?? '', after?.id ?? ''],
  );
}

/**
 * Visits every registration except drafts, oldest first. Small chunks keep memory flat and let
 * saves run between them on the database queue. It rejects once `signal` is aborted.
 */
export async function scanRegistrations(
  reader: Reader,
  { signal, onProgress }: ScanOptions,
  visitChunk: (registrations: Registration[]) => Promise<void>,
): Promise<void> {
  const totalCount = await countSavedRegistrations(reader);
  let visitedCount = 0;
  let keys = await readChunkKeys(reader, undefined);
  while (keys.length > 0) {
    if (signal?.aborted) throw new Error('The scan of the registrations was aborted');
    const ids = keys.map((key) => key.id);
    await visitChunk(await readRegistrations(reader, ids));
    visitedCount += keys.length;
    onProgress?.(Math.min(1, visitedCount / totalCount));
    keys = await readChunkKeys(reader, keys.at(-1));
  }
}
