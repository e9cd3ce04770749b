import { hash } from '@node-rs/argon2';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { runTransaction } from '../db/pool.ts';
import { deleteUserSessions } from '../db/sessions.ts';
import {
  findUser,
  insertUser,
  selectUsers,
  updateUser,
  type User,
  type UserChanges,
} from '../db/users.ts';
import { OperatorError } from '../errors.ts';
import { emailSchema, MAX_PASSWORD_LENGTH } from '../schemas/auth.ts';
import { getOrganization } from './organizations.ts';

const MIN_PASSWORD_LENGTH = 8;

function parseEmail(email: string): string {
  const result = emailSchema.regex(z.regexes.unicodeEmail).safeParse(email);
  if (!result.success) throw new OperatorError(`"${email}" is not an email address.`);
  return result.data;
}

/** Hashes with Argon2id, the library's default. */
function hashPassword(password: string): Promise<string> {
  if (password.length < MIN_PASSWORD_LENGTH || password.length > MAX_PASSWORD_LENGTH) {
    throw new OperatorError(
      `The password must be ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
    );
  }
  if (/[\r\n]/.test(password)) {
    throw new OperatorError('The password must be one line. The app cannot enter a line break.');
  }
  return hash(password);
}

/** Returns the new user's ID. */
export async function createUser(
  context: ServerContext,
  account: { email: string; organizationSlug: string; password: string },
): Promise<string> {
  const email = parseEmail(account.email);
  const organization = await getOrganization(context, account.organizationSlug);
  const passwordHash = await hashPassword(account.password);
  const userId = await insertUser(context.pool, {
    organizationId: organization.id,
    email,
    passwordHash,
  });
  if (!userId) throw new OperatorError(`The user ${email} already exists.`);
  return userId;
}

export async function listUsers(
  context: ServerContext,
  organizationSlug?: string,
): Promise<User[]> {
  const organization = organizationSlug ? await getOrganization(context, organizationSlug) : null;
  return selectUsers(context.pool, organization?.id ?? null);
}

async function getUser({ pool }: ServerContext, email: string): Promise<User> {
  const user = await findUser(pool, parseEmail(email));
  if (!user) throw new OperatorError(`No user has the email ${email}. See "user list".`);
  return user;
}

async function updateUserAndEndSessions(
  context: ServerContext,
  email: string,
  changes: UserChanges,
): Promise<void> {
  const { id } = await getUser(context, email);
  await runTransaction(context.pool, async (transaction) => {
    await updateUser(transaction, id, changes);
    await deleteUserSessions(transaction, id);
  });
}

export async function resetPassword(
  context: ServerContext,
  email: string,
  password: string,
): Promise<void> {
  await updateUserAndEndSessions(context, email, { passwordHash: await hashPassword(password) });
}

export async function deactivateUser(context: ServerContext, email: string): Promise<void> {
  await updateUserAndEndSessions(context, email, { isActive: false });
}

export async function activateUser(context: ServerContext, email: string): Promise<void> {
  await updateUser(context.pool, (await getUser(context, email)).id, { isActive: true });
}
