import type { ErrorRequestHandler, RequestHandler, Response } from 'express';

import { isDatabaseDiskFull, isDatabaseUnavailable } from '../db/failures.ts';
import { ApiError, ERROR_STATUSES, getErrorCode, type ErrorDetail } from '../errors.ts';

/** What Express, its body parser and `sendFile` throw for a request that they refuse. */
interface HttpClientError extends Error {
  status: number;
  limit?: number;
}

function isHttpClientError(error: unknown): error is HttpClientError {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  return status >= 400 && status < 500;
}

function isDiskFull(error: unknown): boolean {
  return ['ENOSPC', 'EDQUOT'].includes(getErrorCode(error) ?? '') || isDatabaseDiskFull(error);
}

function describeClientError({ status, limit, message }: HttpClientError): ErrorDetail {
  if (status === 404) return { code: 'not_found', message: 'The file does not exist.' };
  if (status === 413) {
    return { code: 'payload_too_large', message: `body exceeds ${limit} bytes.`, field: 'body' };
  }
  return { code: 'invalid_request', message: `Malformed request: ${message}` };
}

function describeError(error: unknown): ErrorDetail {
  if (error instanceof ApiError) return error.detail;
  if (isHttpClientError(error)) return describeClientError(error);
  if (isDiskFull(error)) {
    return { code: 'storage_full', message: "The server's disk is full. Nothing was stored." };
  }
  if (isDatabaseUnavailable(error)) {
    return { code: 'database_unavailable', message: 'The database is unavailable. Retry later.' };
  }
  return { code: 'internal_error', message: 'The server failed to handle the request.' };
}

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}.`);
};

/** Sets the status, the cache policy and the log fields of a failed request. */
export function applyErrorStatus(response: Response, error: unknown): ErrorDetail {
  const detail = describeError(error);
  const status = ERROR_STATUSES[detail.code];
  // pino-http logs `response.err`. A client error stays out, since it can quote the request body.
  if (status >= 500 && error instanceof Error) response.err = error;
  response.locals.errorCode = detail.code;
  response.status(status).set('Cache-Control', 'no-store');
  return detail;
}

export const sendError: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (response.headersSent) return next(error);
  const detail = applyErrorStatus(response, error);
  response.type('json').json({ error: detail });
};
