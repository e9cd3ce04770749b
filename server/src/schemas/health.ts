import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { describeJson, ERROR_RESPONSE } from './operations.ts';

export const healthOperations: RouteConfig[] = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check the server and its database',
    responses: {
      200: describeJson('The database is reachable.', z.object({ status: z.literal('ok') })),
      default: ERROR_RESPONSE,
    },
  },
];
