import { z } from 'zod';

import type { ApiClient } from './client';
import type { Schemas } from './types';

const loginResponseSchema = z.object({
  token: z.string().min(1),
  user: z.object({ id: z.string(), email: z.string(), orgId: z.string(), orgName: z.string() }),
});

export function postLogin(
  api: ApiClient,
  credentials: Schemas['LoginRequest'],
): Promise<Schemas['LoginResponse']> {
  return api.requestJson(
    { method: 'POST', path: '/auth/login', body: credentials },
    loginResponseSchema,
  );
}

export function postLogout(api: ApiClient, token: string): Promise<void> {
  return api.requestNoContent({ method: 'POST', path: '/auth/logout', token });
}
