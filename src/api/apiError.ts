import { z } from 'zod';

import type { FailureKind } from '@/domain/sync/uploadState';

export class ApiError extends Error {
  constructor(
    readonly kind: FailureKind,
    /** The server's error code, or `no_connection`, `invalid_reply`, `timeout`, `server_error`. */
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export const errorDetailSchema = z.object({ code: z.string(), message: z.string() });
const errorReplySchema = z.object({ error: errorDetailSchema });

/** Classifies a reply whose status is not 2xx. */
export function createReplyError(status: number, body: unknown): ApiError {
  const detail = errorReplySchema.safeParse(body).data?.error;
  const message = detail?.message ?? `HTTP status ${status} without an API error body`;

  if (status === 507) return new ApiError('transient', 'storage_full', message);
  // 511 is the status that a captive portal uses to ask for its own sign-in.
  if (status === 408 || status === 429 || (status >= 500 && status !== 511)) {
    const code = status === 429 ? 'too_many_requests' : 'server_error';
    return new ApiError('transient', code, message);
  }
  // A reverse proxy refuses an oversized body with its own HTML page.
  if (status === 413) return new ApiError('refused', detail?.code ?? 'payload_too_large', message);
  if (!detail) return new ApiError('unreachable', 'invalid_reply', message);
  return new ApiError(status === 401 ? 'unauthorized' : 'refused', detail.code, message);
}
