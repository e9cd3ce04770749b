import { hash, verify } from '@node-rs/argon2';

import type { ServerContext } from '../context.ts';
import { findUser, type User } from '../db/users.ts';
import { ApiError } from '../errors.ts';
import type { LoginRequest, LoginResponse } from '../schemas/auth.ts';
import { startSession } from './sessions.ts';

async function verifyPassword(user: User | undefined, password: string): Promise<boolean> {
  if (user) return verify(user.passwordHash, password);
  // An unknown email costs one hash too, so the response time does not reveal who has an account.
  await hash(password);
  return false;
}

export async function logIn(
  context: ServerContext,
  { email, password }: LoginRequest,
): Promise<LoginResponse> {
  const user = await findUser(context.pool, email);
  const isPasswordCorrect = await verifyPassword(user, password);
  if (!isPasswordCorrect || !user?.isActive) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect.');
  }
  return {
    token: await startSession(context, user.id),
    user: {
      id: user.id,
      email: user.email,
      orgId: user.organizationId,
      orgName: user.organizationName,
    },
  };
}
