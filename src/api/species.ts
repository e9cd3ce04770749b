import { z } from 'zod';

import type { SpeciesCandidate } from '@/domain/species/species';

import type { ApiClient } from './client';
import type { Schemas } from './types';

/** A page is about 130 kB compressed, which takes a minute on a 2G connection. */
const PAGE_TIMEOUT_MS = 120_000;
const SEARCH_TIMEOUT_MS = 10_000;

const speciesPageSchema = z.object({
  items: z.array(
    z.object({
      id: z.string(),
      scientificName: z.string(),
      rank: z.string(),
      source: z.string(),
      family: z.string().optional(),
      commonNames: z.array(z.string()).optional(),
      acceptedId: z.string().optional(),
    }),
  ),
  nextCursor: z.string().nullable(),
  resumeCursor: z.string(),
  remainingCount: z.number(),
});

export type SpeciesPage = Schemas['SpeciesPage'];

export function fetchSpeciesPage(api: ApiClient, cursor?: string): Promise<SpeciesPage> {
  return api.requestJson(
    { path: '/species', query: { cursor }, timeoutMs: PAGE_TIMEOUT_MS },
    speciesPageSchema,
  );
}

/** Searches every name on the server. The reply includes the accepted species of each synonym. */
export async function fetchSpeciesCandidates(
  api: ApiClient,
  query: string,
): Promise<SpeciesCandidate[]> {
  const { items } = await api.requestJson(
    { path: '/species', query: { q: query }, timeoutMs: SEARCH_TIMEOUT_MS },
    speciesPageSchema.pick({ items: true }),
  );
  return items.map((found) => ({
    found,
    accepted: items.find(({ id }) => id === found.acceptedId) ?? found,
  }));
}
