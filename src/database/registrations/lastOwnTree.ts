import type { Instant } from '@common/types.ts';

import type { PlantLocation } from '@/domain/registration';

import type { Reader } from '../database';
import { readRegistration } from './readRegistrations';

/** The user's newest saved single tree that was registered at or after `earliestCreatedAt`. */
export async function readLastOwnTree(
  reader: Reader,
  earliestCreatedAt: Instant,
): Promise<PlantLocation | null> {
  const row = await reader.selectFirstRow<{ id: string }>(
    `SELECT id FROM visible_registrations
     WHERE type = 'single' AND created_at >= ? AND status NOT IN ('draft', 'corrupt')
       AND (author_id IS NULL OR author_id IS (SELECT user_id FROM account))
     ORDER BY created_at DESC, id DESC LIMIT 1`,
    [earliestCreatedAt],
  );
  return (row && (await readRegistration(reader, row.id))?.plantLocations[0]) ?? null;
}
