import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { BEARER_SECURITY, describeJson, ERROR_RESPONSE } from './operations.ts';
import { idParamsSchema, uuidSchema } from './primitives.ts';

const binarySchema = z.string().meta({ format: 'binary' });

export const photoParamsSchema = z.object({ key: uuidSchema });

export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type PhotoSize = z.infer<typeof photoQuerySchema>['size'];

const photoReceiptSchema = z.object({ remoteKey: uuidSchema }).meta({ id: 'PhotoReceipt' });
export type PhotoReceipt = z.infer<typeof photoReceiptSchema>;

export const photoOperations: RouteConfig[] = [
  {
    method: 'post',
    path: '/photos',
    operationId: 'uploadPhoto',
    summary: 'Upload a JPEG, PNG or WebP photo',
    description: 'Idempotent on `id`. The limits are 10 MB and 25 megapixels.',
    security: BEARER_SECURITY,
    request: {
      body: {
        required: true,
        content: {
          'multipart/form-data': { schema: idParamsSchema.extend({ photo: binarySchema }) },
        },
      },
    },
    responses: {
      200: describeJson('The photo is stored.', photoReceiptSchema),
      default: ERROR_RESPONSE,
    },
  },
  {
    method: 'get',
    path: '/photos/{key}',
    operationId: 'getPhoto',
    summary: 'Download a photo or its thumbnail',
    security: BEARER_SECURITY,
    request: { params: photoParamsSchema, query: photoQuerySchema },
    responses: {
      200: {
        description: 'An upright JPEG without metadata.',
        content: { 'image/jpeg': { schema: binarySchema } },
      },
      default: ERROR_RESPONSE,
    },
  },
];
