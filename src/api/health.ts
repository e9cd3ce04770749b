import { z } from 'zod';

import type { ApiClient } from './client';

const healthSchema = z.object({ status: z.literal('ok') });

export function isServerHealthy(api: ApiClient): Promise<boolean> {
  return api.requestJson({ path: '/health' }, healthSchema).then(
    () => true,
    () => false,
  );
}
