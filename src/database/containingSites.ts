import { findSiteAtPoint } from '@/domain/project';

import type { Transaction } from './database';
import { readProjects } from './projects';

/**
 * Gives each registration of `ids` that was made while signed out, when no site could be chosen,
 * the site that contains its centre. Call it before the registration gets its owner.
 */
export async function assignContainingSites(
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  const rows = await transaction.selectRows<{ id: string; longitude: number; latitude: number }>(
    `SELECT id, center_longitude AS longitude, center_latitude AS latitude FROM registrations
     WHERE id IN (SELECT value FROM json_each(?))
       AND owner_id IS NULL AND project_id IS NULL AND center_longitude IS NOT NULL`,
    [JSON.stringify(ids)],
  );
  if (rows.length === 0) return;
  const projects = await readProjects(transaction);
  for (const { id, longitude, latitude } of rows) {
    const site = findSiteAtPoint(projects, [longitude, latitude]);
    if (!site) continue;
    await transaction.runStatement(
      'UPDATE registrations SET project_id = ?, site_id = ? WHERE id = ?',
      [site.projectId, site.id, id],
    );
  }
}
