import { ApiError } from '../errors.ts';

interface UploadIdentity {
  id: string;
  organizationId: string;
  contentHash: Buffer;
}

export function createIdConflictError(id: string, field = 'id'): ApiError {
  return new ApiError('id_conflict', `The ID ${id} is already stored with other content.`, field);
}

/** Throws `id_conflict` unless `received` repeats `stored`. */
export function assertSameUpload(stored: UploadIdentity, received: UploadIdentity): void {
  const isRepeat =
    stored.organizationId === received.organizationId &&
    stored.contentHash.equals(received.contentHash);
  if (!isRepeat) throw createIdConflictError(received.id);
}
