import type { Database } from '@/database/database';

import { FAKE_PROJECTS, FAKE_SITES } from '../fakes/server/fixtures';

/** Stores the stand-in server's projects and sites, without a sign-in. */
export function seedProjects(
  database: Database,
  projects: { id: string; name: string; boundary: object | null }[] = Object.values(FAKE_PROJECTS),
  sites: { id: string; projectId: string; name: string; boundary: object }[] = Object.values(
    FAKE_SITES,
  ),
): Promise<void> {
  return database.runTransaction(['projects'], async (transaction) => {
    for (const { id, name, boundary } of projects) {
      const values = [id, name, boundary && JSON.stringify(boundary)];
      await transaction.runStatement('INSERT INTO projects VALUES (?, ?, ?)', values);
    }
    for (const { id, projectId, name, boundary } of sites) {
      const values = [id, projectId, name, JSON.stringify(boundary)];
      await transaction.runStatement('INSERT INTO sites VALUES (?, ?, ?, ?)', values);
    }
  });
}
