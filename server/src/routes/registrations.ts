import { Router } from 'express';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { getMember, requireMember } from '../http/authentication.ts';
import { parseJsonBody } from '../http/parseJsonBody.ts';
import { feedQuerySchema, uploadCheckSchema } from '../schemas/changeFeed.ts';
import { parseInput } from '../schemas/parseInput.ts';
import { idParamsSchema } from '../schemas/primitives.ts';
import { registrationUploadSchema } from '../schemas/registrations.ts';
import { findMissingUploads, readFeedPage } from '../services/changeFeed.ts';
import { uploadRegistration } from '../services/registrationUpload.ts';
import { withdrawOwnRegistration } from '../services/withdrawal.ts';

export function createRegistrationsRouter(context: ServerContext): Router {
  const router = Router();
  const authenticate = requireMember(context);
  const compiledUploadSchema = z.compile(registrationUploadSchema, { strict: true });

  router.post('/registrations', authenticate, parseJsonBody, async (request, response) => {
    const upload = parseInput(compiledUploadSchema, request.body);
    response.json(await uploadRegistration(context, getMember(response), upload));
  });

  router.get('/registrations', authenticate, async (request, response) => {
    const { cursor } = parseInput(feedQuerySchema, request.query);
    response.json(await readFeedPage(context, getMember(response), cursor));
  });

  router.post('/uploads/check', authenticate, parseJsonBody, async (request, response) => {
    const { ids } = parseInput(uploadCheckSchema, request.body);
    response.json({ missingIds: await findMissingUploads(context, getMember(response), ids) });
  });

  router.delete('/registrations/:id', authenticate, async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await withdrawOwnRegistration(context, getMember(response), id);
    response.sendStatus(204);
  });

  return router;
}
