import { fetchProjects } from '@/api/projects';
import { assignAwaitedSites } from '@/database/containingSites';
import { writeProjects } from '@/database/sync/writeProjects';
import { type SessionContext, writeInSession } from '@/services/session';

/** A failure leaves the cached projects as they are. */
export async function downloadProjects(context: SessionContext): Promise<void> {
  const projectList = await fetchProjects(context.api, context.session.token);
  // Registrations show their project's and site's names.
  await writeInSession(context, ['projects', 'registrations'], async (transaction) => {
    await writeProjects(transaction, projectList);
    await assignAwaitedSites(transaction);
  });
}
