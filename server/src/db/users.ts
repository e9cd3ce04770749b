import type { Queryable } from './pool.ts';

export interface User {
  id: string;
  email: string;
  passwordHash: string;
  isActive: boolean;
  organizationId: string;
  organizationSlug: string;
  organizationName: string;
}

const SELECT_USERS = `
  SELECT users.id, email, password_hash AS "passwordHash", is_active AS "isActive",
    organization_id AS "organizationId", slug AS "organizationSlug", name AS "organizationName"
  FROM users JOIN organizations ON organizations.id = users.organization_id`;

export async function findUser(database: Queryable, email: string): Promise<User | undefined> {
  const { rows } = await database.query<User>(`${SELECT_USERS} WHERE email = $1`, [email]);
  return rows[0];
}

/** Selects the users of every organization when `organizationId` is null. */
export async function selectUsers(
  database: Queryable,
  organizationId: string | null,
): Promise<User[]> {
  const { rows } = await database.query<User>(
    `${SELECT_USERS} WHERE $1::uuid IS NULL OR organization_id = $1 ORDER BY slug, email`,
    [organizationId],
  );
  return rows;
}

/** Returns the new user's ID, or undefined when the email is taken. */
export async function insertUser(
  database: Queryable,
  user: Pick<User, 'organizationId' | 'email' | 'passwordHash'>,
): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO users (organization_id, email, password_hash) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING RETURNING id`,
    [user.organizationId, user.email, user.passwordHash],
  );
  return rows[0]?.id;
}

export type UserChanges = Partial<Pick<User, 'passwordHash' | 'isActive'>>;

export async function updateUser(
  database: Queryable,
  userId: string,
  changes: UserChanges,
): Promise<void> {
  await database.query(
    `UPDATE users
     SET password_hash = coalesce($2, password_hash), is_active = coalesce($3, is_active)
     WHERE id = $1`,
    [userId, changes.passwordHash, changes.isActive],
  );
}
