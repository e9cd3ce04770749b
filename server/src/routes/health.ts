import { Router } from 'express';

import type { ServerContext } from '../context.ts';
import { pingDatabase } from '../db/pool.ts';

export function createHealthRouter(context: ServerContext): Router {
  return Router().get('/health', async (_request, response) => {
    await pingDatabase(context.pool);
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });
}
