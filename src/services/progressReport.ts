import {
  countRegistrationRows,
  readChunkEnd,
  readProgressGroups,
  type CreationKey,
} from '@/database/monitoring/progressReport';
import { sumTotals, type ProgressGroup } from '@/domain/monitoring/progressReport';

import type { ServiceContext } from './context';

/** Short statements let saves and uploads run between them on the database queue. */
const DEFAULT_CHUNK_SIZE = 500;

interface ProgressReportOptions {
  chunkSize?: number;
  /** Stops the aggregation after the current chunk. The result is then incomplete. */
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Memory grows with the number of sites and species, not with the number of registrations. */
export async function buildProgressReport(
  { database }: Pick<ServiceContext, 'database'>,
  { chunkSize = DEFAULT_CHUNK_SIZE, signal, onProgress }: ProgressReportOptions = {},
): Promise<ProgressGroup[]> {
  const rowCount = await countRegistrationRows(database);
  const groups = new Map<string, ProgressGroup>();
  let after: CreationKey = { createdAt: '', id: '' };

  for (let chunkCount = 1; !signal?.aborted; chunkCount += 1) {
    const end = await readChunkEnd(database, after, chunkSize);
    if (!end) break;
    for (const group of await readProgressGroups(database, after, end)) {
      const key = JSON.stringify([group.projectId, group.siteId, group.speciesKey]);
      const earlier = groups.get(key);
      groups.set(key, earlier ? { ...earlier, ...sumTotals([earlier, group]) } : group);
    }
    onProgress?.(Math.min(1, (chunkCount * chunkSize) / rowCount));
    after = end;
  }
  return [...groups.values()];
}
