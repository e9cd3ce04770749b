import type { Queryable } from './pool.ts';

/** The authenticated caller. */
export interface Member {
  userId: string;
  organizationId: string;
}

/** A session ends after this long without a request, so it outlasts any season offline. */
const SESSION_IDLE_TIMEOUT = '180 days';

export async function insertSession(
  database: Queryable,
  tokenHash: Buffer,
  userId: string,
): Promise<void> {
  await database.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [
    tokenHash,
    userId,
  ]);
}

/** Finds the member of a live session. It renews the session at most once a day. */
export async function findSessionMember(
  database: Queryable,
  tokenHash: Buffer,
): Promise<Member | undefined> {
  const { rows } = await database.query<Member>({
    name: 'findSessionMember',
    text: `
      WITH live_session AS (
        SELECT user_id FROM sessions WHERE token_hash = $1 AND last_used_at > now() - $2::interval
      ), renewal AS (
        UPDATE sessions SET last_used_at = now()
        WHERE token_hash = $1 AND last_used_at < now() - interval '1 day'
          AND EXISTS (SELECT FROM live_session)
      )
      SELECT users.id AS "userId", users.organization_id AS "organizationId"
      FROM live_session JOIN users ON users.id = live_session.user_id
      WHERE users.is_active`,
    values: [tokenHash, SESSION_IDLE_TIMEOUT],
  });
  return rows[0];
}

export async function deleteSession(database: Queryable, tokenHash: Buffer): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}
