import type { Schemas } from '@/api/types';

import type { Transaction } from '../database';
import { upsertRows } from '../upsertRows';

/** Replaces every project and site. */
export async function writeProjects(
  transaction: Transaction,
  { projects, sites }: Schemas['ProjectList'],
): Promise<void> {
  await transaction.runStatement('DELETE FROM projects');
  await upsertRows(
    transaction,
    'projects',
    projects.map(({ id, name, boundary }) => ({
      id,
      name,
      boundary: boundary && JSON.stringify(boundary),
    })),
  );
  await upsertRows(
    transaction,
    'sites',
    sites.map(({ id, projectId, name, boundary }) => ({
      id,
      project_id: projectId,
      name,
      boundary: JSON.stringify(boundary),
    })),
  );
}
