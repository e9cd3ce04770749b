import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import type { Bounds } from '../../../common/types.ts';
import type { Period } from '../reports/types.ts';
import { BEARER_SECURITY, ERROR_RESPONSE } from './operations.ts';

export const CSV_TABLE_NAMES = ['registrations', 'measurements'] as const;

/** The period form submits an empty value for an open end. */
const monthSchema = z
  .string()
  .regex(/^((?!0000)\d{4}-(0[1-9]|1[0-2]))?$/, 'must be a month in the form YYYY-MM')
  .transform((month) => month || undefined)
  .optional();

export const periodQuerySchema = z
  .object({ from: monthSchema, to: monthSchema })
  .transform(({ from, to }): Period =>
    from && to && from > to ? { from: to, to: from } : { from, to },
  );

export const pageQuerySchema = z.object({ page: z.coerce.number().int().min(1).default(1) });

export const lookupQuerySchema = z.object({ id: z.string().default('') });

const degreesSchema = z.coerce.number<string>().min(-1e6).max(1e6);

export const viewportQuerySchema = z.object({
  bbox: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.tuple([degreesSchema, degreesSchema, degreesSchema, degreesSchema]))
    .transform(([west, south, east, north]): Bounds => ({ west, south, east, north }))
    .refine(
      ({ west, south, east, north }) => west <= east && south <= north,
      'must be west,south,east,north',
    ),
});

export const reportOperations: RouteConfig[] = CSV_TABLE_NAMES.map((tableName) => ({
  method: 'get',
  path: `/reports/${tableName}.csv`,
  operationId: `${tableName}Report`,
  summary: `Download all of the organization's ${tableName}`,
  description: 'Includes private field values and hidden projects, but no withdrawn registration.',
  security: BEARER_SECURITY,
  responses: {
    200: {
      description: 'UTF-8 with a byte order mark.',
      content: { 'text/csv': { schema: z.string() } },
    },
    default: ERROR_RESPONSE,
  },
}));
