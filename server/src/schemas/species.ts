import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { describeJson, ERROR_RESPONSE } from './operations.ts';
import { labelSchema } from './primitives.ts';

const speciesSchema = z
  .object({
    id: z.string(),
    scientificName: z.string(),
    rank: z.string(),
    source: z.string().describe('`ncbi` or `wcvp`: the checklist that first supplied the name.'),
    family: z.string().optional(),
    commonNames: z.array(z.string()).optional(),
    acceptedId: z.string().optional().describe('Present on a synonym: its accepted species.'),
  })
  .meta({ id: 'Species' });
export type Species = z.infer<typeof speciesSchema>;

const speciesPageSchema = z
  .object({
    items: z.array(speciesSchema),
    nextCursor: z.string().nullable().describe('Null on the last page.'),
    resumeCursor: z.string().describe('Store it and send it later to get only newer changes.'),
    remainingCount: z.int().describe('The number of items after this page.'),
  })
  .meta({ id: 'SpeciesPage' });
export type SpeciesPage = z.infer<typeof speciesPageSchema>;

export const speciesQuerySchema = z.object({
  cursor: z.string().optional().describe('Opaque. Omit it to start at the beginning.'),
  q: labelSchema
    .optional()
    .describe(
      'Searches every name by word starts, and ignores `cursor`. One word needs 3 letters. ' +
        'The accepted species of each synonym found is added after the matches.',
    ),
});

export const speciesOperations: RouteConfig[] = [
  {
    method: 'get',
    path: '/species',
    operationId: 'listSpecies',
    summary: 'Page through the catalogue that phones cache, or search all names',
    request: { query: speciesQuerySchema },
    responses: {
      200: describeJson('Changed species in order of change, or matches.', speciesPageSchema),
      default: ERROR_RESPONSE,
    },
  },
];
