import type { ServerContext } from '../context.ts';
import { pingDatabase } from '../db/pool.ts';

/** Rejects while the database is unreachable. */
export async function checkHealth({ pool }: ServerContext): Promise<{ status: 'ok' }> {
  await pingDatabase(pool);
  return { status: 'ok' };
}
