import { z } from 'zod';

import { type ApiClient, LARGE_TRANSFER_TIMEOUT_MS } from './client';
import type { Schemas } from './types';

const receiptSchema = z.object({
  platformId: z.string().min(1),
  plantLocations: z.array(z.object({ id: z.string(), platformId: z.string().min(1) })),
});

// The envelope proves that the API answered. Checking every item is too slow on Hermes.
const feedPageSchema = z.object({
  items: z.array(z.custom<Schemas['FeedPage']['items'][number]>()),
  nextCursor: z.string().nullable(),
  resumeCursor: z.string(),
  remainingCount: z.number(),
  // A server without `POST /uploads/check` sends none.
  databaseEpoch: z.string().default(''),
});

export function postRegistration(
  api: ApiClient,
  token: string,
  body: Schemas['RegistrationUpload'],
): Promise<Schemas['RegistrationReceipt']> {
  return api.requestJson(
    { method: 'POST', path: '/registrations', body, token, timeoutMs: LARGE_TRANSFER_TIMEOUT_MS },
    receiptSchema,
  );
}

export function deleteRemoteRegistration(api: ApiClient, token: string, id: string): Promise<void> {
  return api.requestNoContent({ method: 'DELETE', path: `/registrations/${id}`, token });
}

export function fetchFeedPage(
  api: ApiClient,
  token: string,
  cursor?: string,
): Promise<Schemas['FeedPage']> {
  return api.requestJson(
    { path: '/registrations', query: { cursor }, token, timeoutMs: LARGE_TRANSFER_TIMEOUT_MS },
    feedPageSchema,
  );
}

/** Resolves to those of `ids` that name no registration or remeasurement on the server. */
export async function fetchMissingIds(
  api: ApiClient,
  token: string,
  ids: string[],
): Promise<string[]> {
  const { missingIds } = await api.requestJson(
    {
      method: 'POST',
      path: '/uploads/check',
      body: { ids },
      token,
      timeoutMs: LARGE_TRANSFER_TIMEOUT_MS,
    },
    z.object({ missingIds: z.array(z.string()) }),
  );
  return missingIds;
}
