import { Router } from 'express';

import type { ServerContext } from '../context.ts';
import { checkHealth } from '../services/health.ts';

export function createHealthCheckRouter(context: ServerContext): Router {
  return Router().get('/health', async (_request, response) => {
    response.set('Cache-Control', 'no-store').json(await checkHealth(context));
  });
}
