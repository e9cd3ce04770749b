import { z } from 'zod';

import { errorDetailSchema } from './apiError';
import type { ApiClient } from './client';
import type { Schemas } from './types';

const resultSchema = z.discriminatedUnion('status', [
  z.object({ id: z.string(), status: z.literal('stored') }),
  z.object({ id: z.string(), status: z.literal('rejected'), error: errorDetailSchema }),
]);

/** Resolves to one result per item of `measurements`. */
export async function postMeasurements(
  api: ApiClient,
  token: string,
  measurements: Schemas['RemeasurementUpload'][],
): Promise<z.infer<typeof resultSchema>[]> {
  const { results } = await api.requestJson(
    { method: 'POST', path: '/measurements', body: { measurements }, token },
    z.object({ results: z.array(resultSchema).length(measurements.length) }),
  );
  return results;
}
