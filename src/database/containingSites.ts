import { findSiteAtPoint } from '@/domain/project';

import type { Reader, Transaction } from './database';
import { readProjects } from './projects';

/**
 * Gives each registration that awaits a site the one that contains its centre, if any.
 * Call it only when the account's projects are stored.
 */
export async function assignAwaitedSites(transaction: Transaction): Promise<void> {
  // Saving an open edit would overwrite the site, so a draft keeps waiting.
  const rows = await transaction.selectRows<{ id: string; longitude: number; latitude: number }>(
    `UPDATE registrations SET awaits_site = 0
     WHERE id IN (SELECT id FROM visible_registrations WHERE awaits_site = 1 AND status != 'draft')
     RETURNING id, center_longitude AS longitude, center_latitude AS latitude`,
  );
  if (rows.length === 0) return;
  const projects = await readProjects(transaction);
  for (const { id, longitude, latitude } of rows) {
    const site = findSiteAtPoint(projects, [longitude, latitude]);
    if (!site) continue;
    await transaction.runStatement(
      'UPDATE registrations SET project_id = ?, site_id = ? WHERE id = ? AND project_id IS NULL',
      [site.projectId, site.id, id],
    );
  }
}

/**
 * Gives a site to each registration of `ids` that was made while signed out, when none could be
 * chosen: now, or with the next project download. Call it before the registration gets its owner.
 */
export async function assignContainingSites(
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  await transaction.runStatement(
    `UPDATE registrations SET awaits_site = 1
     WHERE id IN (SELECT value FROM json_each(?)) AND EXISTS (SELECT 1 FROM account)
       AND owner_id IS NULL AND project_id IS NULL AND center_longitude IS NOT NULL`,
    [JSON.stringify(ids)],
  );
  if (await transaction.selectFirstRow('SELECT 1 FROM projects LIMIT 1')) {
    await assignAwaitedSites(transaction);
  }
}

/** Lets a registration that a member saves before the first project download get its site later. */
export async function deferSiteWithoutProjects(
  transaction: Transaction,
  id: string,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE registrations SET awaits_site = 1
     WHERE id = ? AND owner_id IS NOT NULL AND project_id IS NULL
       AND NOT EXISTS (SELECT 1 FROM projects)`,
    [id],
  );
}

export async function isAwaitingSite(reader: Reader, id: string): Promise<boolean> {
  const row = await reader.selectFirstRow(
    'SELECT 1 FROM registrations WHERE id = ? AND awaits_site = 1',
    [id],
  );
  return row !== null;
}
