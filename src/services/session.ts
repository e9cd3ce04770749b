import { ApiError } from '@/api/apiError';
import { readAccount } from '@/database/account';
import type { Topic, Transaction } from '@/database/database';
import { markTokenInvalid } from '@/database/session';

import type { ServiceContext, StorageContext } from './context';

/** A token together with the account that it was issued to. */
export interface Session {
  userId: string;
  sessionId: string;
  token: string;
}

/** The context of work that belongs to one sign-in. */
export interface SessionContext extends ServiceContext {
  session: Session;
}

/** Nobody is signed in, or the session that began the work has ended. */
export class NoSessionError extends Error {
  constructor() {
    super('The operation requires a current session');
    this.name = 'NoSessionError';
  }
}

/** Keeps the account and its records, so that the queue resumes after the next sign-in. */
export async function expireSession(
  { device, database }: StorageContext,
  sessionId: string,
): Promise<void> {
  const isCurrent = await database.runTransaction(['account'], (transaction) =>
    markTokenInvalid(transaction, sessionId),
  );
  if (isCurrent) await device.tokenStorage.deleteToken();
}

async function readSession(context: StorageContext): Promise<Session> {
  const account = await readAccount(context.database);
  if (!account?.hasToken) throw new NoSessionError();
  const { userId, sessionId } = account;

  const token = await context.device.tokenStorage.readToken();
  if (token === null) await expireSession(context, sessionId);
  // A sign-in between the two reads would pair this account with another user's token.
  const isSameSession = (await readAccount(context.database))?.sessionId === sessionId;
  if (token === null || !isSameSession) throw new NoSessionError();
  return { userId, sessionId, token };
}

/** Runs `work` with the current session, which a 401 expires. Rejects with `NoSessionError`. */
export async function callWithSession<Result>(
  context: StorageContext,
  work: (session: Session) => Promise<Result>,
): Promise<Result> {
  const session = await readSession(context);
  try {
    return await work(session);
  } catch (error) {
    if (error instanceof ApiError && error.kind === 'unauthorized') {
      await expireSession(context, session.sessionId);
    }
    throw error;
  }
}

/** Like `database.runTransaction`, but rejects with `NoSessionError` once `session` has ended. */
export function writeInSession<Result>(
  { database, session }: SessionContext,
  topics: Topic[],
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(topics, async (transaction) => {
    const account = await readAccount(transaction);
    if (account?.sessionId !== session.sessionId) throw new NoSessionError();
    return work(transaction);
  });
}

/** The code that selects the text shown for `error`. */
export function getErrorCode(error: unknown): string {
  if (error instanceof ApiError) return error.code;
  return error instanceof NoSessionError ? 'unauthorized' : 'device_error';
}
