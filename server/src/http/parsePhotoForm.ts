import type { RequestHandler } from 'express';
import multer from 'multer';

import { ApiError, getErrorCode } from '../errors.ts';

const MAX_PHOTO_MEGABYTES = 10;

const parseMultipart = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 1024 },
}).single('photo');

function toApiError(error: Error): ApiError {
  if (getErrorCode(error) === 'LIMIT_FILE_SIZE') {
    return new ApiError('payload_too_large', `photo exceeds ${MAX_PHOTO_MEGABYTES} MB.`, 'photo');
  }
  const field = error instanceof multer.MulterError ? error.field : undefined;
  return new ApiError('invalid_request', `Malformed multipart body: ${error.message}`, field);
}

/** Buffers the `photo` part in memory, so every failure is a fault of the request. */
export const parsePhotoForm: RequestHandler = (request, response, next) => {
  parseMultipart(request, response, (error: unknown) =>
    next(error instanceof Error ? toApiError(error) : undefined),
  );
};
