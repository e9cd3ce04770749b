import { z } from 'zod';

import { type ApiClient, LARGE_TRANSFER_TIMEOUT_MS } from './client';
import type { Schemas } from './types';

/** Android's HTTP client allows five requests per host; one stays free for other work. */
export const MAX_PARALLEL_PHOTO_TRANSFERS = 4;

export type PhotoSize = 'thumbnail' | 'full';

const photoReceiptSchema = z.object({ remoteKey: z.string() });

export function postPhoto(
  api: ApiClient,
  token: string,
  photo: { id: string; part: Blob },
): Promise<Schemas['PhotoReceipt']> {
  const body = new FormData();
  body.append('id', photo.id);
  body.append('photo', photo.part);
  return api.requestJson(
    { method: 'POST', path: '/photos', body, token, timeoutMs: LARGE_TRANSFER_TIMEOUT_MS },
    photoReceiptSchema,
  );
}

export function fetchPhoto(
  api: ApiClient,
  token: string,
  { remoteKey, size }: { remoteKey: string; size: PhotoSize },
): Promise<Uint8Array> {
  return api.requestBytes(
    { path: `/photos/${remoteKey}`, query: { size }, token, timeoutMs: LARGE_TRANSFER_TIMEOUT_MS },
    'image/jpeg',
  );
}
