import { Router } from 'express';

import type { ServerContext } from '../context.ts';
import { getMember, requireMember } from '../http/authentication.ts';
import { parseJsonBody } from '../http/parseJsonBody.ts';
import { measurementBatchSchema } from '../schemas/measurements.ts';
import { parseInput } from '../schemas/parseInput.ts';
import { uploadRemeasurements } from '../services/remeasurements.ts';

export function createMeasurementsRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/measurements', requireMember(context), parseJsonBody, async (request, response) => {
    const batch = parseInput(measurementBatchSchema, request.body);
    response.json({ results: await uploadRemeasurements(context, getMember(response), batch) });
  });

  return router;
}
