import type { Registration } from '@/domain/registration';

import type { Reader } from '../database';
import { selectIds } from '../selectIds';
import { readRegistrations } from './readRegistrations';

/** The newest ones, up to `maxCount`; with `onlyId`, that one if it is corrupt. */
export async function readCorruptRegistrations(
  reader: Reader,
  maxCount: number,
  onlyId?: string,
): Promise<Registration[]> {
  const ids = await selectIds(
    reader,
    `SELECT id FROM visible_registrations WHERE status = 'corrupt' AND id = coalesce(?, id)
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [onlyId ?? null, maxCount],
  );
  return readRegistrations(reader, ids);
}
