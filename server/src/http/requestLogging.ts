import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { getErrorCode } from '../errors.ts';

const REQUEST_ID_HEADER = 'X-Request-Id';

function assignRequestId(request: Request, response: Response): string {
  const proxyRequestId = request.get(REQUEST_ID_HEADER) ?? '';
  const requestId = /^[\w-]{8,64}$/.test(proxyRequestId) ? proxyRequestId : randomUUID();
  response.set(REQUEST_ID_HEADER, requestId);
  return requestId;
}

/** Logs one line per request. It lists what may be logged: no header, query string or body. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: assignRequestId,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method, path: request.path }),
      res: (response: Response) => ({
        status: response.statusCode,
        errorCode: response.locals.errorCode,
      }),
      err: (error: Error) => ({ code: getErrorCode(error), stack: error.stack }),
    },
  });
}
