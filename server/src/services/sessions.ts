import { randomBytes } from 'node:crypto';

import type { ServerContext } from '../context.ts';
import { deleteSession, findSessionMember, insertSession, type Member } from '../db/sessions.ts';
import { ApiError } from '../errors.ts';
import { computeSha256 } from './hashing.ts';

/** Returns a new bearer token. Only its hash is stored. */
export async function startSession({ pool }: ServerContext, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(pool, computeSha256(token), userId);
  return token;
}

export async function resumeSession({ pool }: ServerContext, token: string): Promise<Member> {
  const member = await findSessionMember(pool, computeSha256(token));
  if (!member) throw new ApiError('unauthorized', 'The bearer token is unknown or has expired.');
  return member;
}

export async function endSession({ pool }: ServerContext, token: string): Promise<void> {
  await deleteSession(pool, computeSha256(token));
}
