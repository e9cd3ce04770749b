import { ApiError } from '@/api/apiError';
import type { UploadFailure } from '@/domain/sync/uploadState';

/** An error of the phone itself counts as transient, so that one record cannot block the queue. */
export function toUploadFailure(id: string, error: unknown): UploadFailure {
  return error instanceof ApiError
    ? { id, kind: error.kind, code: error.code, message: error.message }
    : { id, kind: 'transient', code: 'device_error', message: String(error) };
}
