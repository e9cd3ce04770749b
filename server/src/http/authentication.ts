import type { Request, RequestHandler, Response } from 'express';

import type { ServerContext } from '../context.ts';
import type { Member } from '../db/sessions.ts';
import { ApiError } from '../errors.ts';
import { resumeSession } from '../services/sessions.ts';

export function getBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized', 'The Authorization header has no bearer token.');
  return token;
}

/** Put it before a body parser, so that an anonymous request is refused before it is buffered. */
export function requireMember(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    response.locals.member = await resumeSession(context, getBearerToken(request));
    response.set('Cache-Control', 'no-store');
    next();
  };
}

/** The caller of a route that runs after `requireMember`. */
export function getMember(response: Response): Member {
  return response.locals.member as Member;
}
