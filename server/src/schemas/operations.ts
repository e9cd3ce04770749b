import type { ResponseConfig, RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { ERROR_STATUSES, type ErrorCode } from '../errors.ts';

export const errorDetailSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
    field: z.string().optional(),
  })
  .meta({ id: 'ErrorDetail' });

const errorResponseSchema = z.object({ error: errorDetailSchema }).meta({ id: 'ErrorResponse' });

export const BEARER_SECURITY: RouteConfig['security'] = [{ bearerToken: [] }];

export function describeJson(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

export function describeJsonBody(schema: z.ZodType): RouteConfig['request'] {
  return { body: { required: true, content: { 'application/json': { schema } } } };
}

/** The `default` response of every operation. */
export const ERROR_RESPONSE = describeJson('The request failed.', errorResponseSchema);
