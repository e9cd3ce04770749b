import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { BEARER_SECURITY, describeJson, describeJsonBody, ERROR_RESPONSE } from './operations.ts';
import { createTextSchema, uuidSchema } from './primitives.ts';

export const MAX_PASSWORD_LENGTH = 1024;

export const emailSchema = createTextSchema(254).trim().toLowerCase().min(1);

export const loginRequestSchema = z
  .object({ email: emailSchema, password: z.string().min(1).max(MAX_PASSWORD_LENGTH) })
  .meta({ id: 'LoginRequest' });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

const loginResponseSchema = z
  .object({
    token: z.string(),
    user: z.object({ id: uuidSchema, email: z.string(), orgId: uuidSchema, orgName: z.string() }),
  })
  .meta({ id: 'LoginResponse' });
export type LoginResponse = z.infer<typeof loginResponseSchema>;

export const authOperations: RouteConfig[] = [
  {
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    summary: 'Start a session',
    request: describeJsonBody(loginRequestSchema),
    responses: {
      200: describeJson('The bearer token and its user.', loginResponseSchema),
      default: ERROR_RESPONSE,
    },
  },
  {
    method: 'post',
    path: '/auth/logout',
    operationId: 'logOut',
    summary: 'End the session',
    security: BEARER_SECURITY,
    responses: { 204: { description: 'The token is revoked.' }, default: ERROR_RESPONSE },
  },
];
