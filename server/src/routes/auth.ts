import { Router } from 'express';

import type { ServerContext } from '../context.ts';
import { getBearerToken } from '../http/authentication.ts';
import { parseSmallJsonBody } from '../http/parseJsonBody.ts';
import { loginRequestSchema } from '../schemas/auth.ts';
import { parseInput } from '../schemas/parseInput.ts';
import { logIn } from '../services/login.ts';
import { createLoginThrottle } from '../services/loginThrottle.ts';
import { endSession } from '../services/sessions.ts';

export function createAuthRouter(context: ServerContext): Router {
  const router = Router();
  const throttleLogin = createLoginThrottle(context);

  router.post('/auth/login', parseSmallJsonBody, async (request, response) => {
    const credentials = parseInput(loginRequestSchema, request.body);
    const attempt = { email: credentials.email, address: request.ip ?? '' };
    const session = await throttleLogin(attempt, () => logIn(context, credentials));
    response.set('Cache-Control', 'no-store').json(session);
  });

  // An unknown token succeeds too, so that a logout can be repeated.
  router.post('/auth/logout', async (request, response) => {
    await endSession(context, getBearerToken(request));
    response.sendStatus(204);
  });

  return router;
}
