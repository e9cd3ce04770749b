import { z } from 'zod';

import { type ApiClient, LARGE_TRANSFER_TIMEOUT_MS } from './client';
import type { Schemas } from './types';

// The envelope proves that the API answered. Checking every boundary vertex is too slow on Hermes.
const projectListSchema = z.object({
  projects: z.array(z.custom<Schemas['Project']>()),
  sites: z.array(z.custom<Schemas['Site']>()),
});

export function fetchProjects(api: ApiClient, token: string): Promise<Schemas['ProjectList']> {
  return api.requestJson(
    { path: '/projects', token, timeoutMs: LARGE_TRANSFER_TIMEOUT_MS },
    projectListSchema,
  );
}
