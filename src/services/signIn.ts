import { postLogin } from '@/api/auth';
import type { Schemas } from '@/api/types';
import { readAccount } from '@/database/account';
import { refreshAccountSummaries } from '@/database/accountPurge';
import { writeAccount } from '@/database/session';

import type { ServiceContext } from './context';
import { signOut } from './signOut';

/** Another user's account is first signed out, keeping its unsent items. */
export async function signIn(
  context: ServiceContext,
  { email, password }: Schemas['LoginRequest'],
): Promise<void> {
  const { api, database, device } = context;
  const { token, user } = await postLogin(api, { email: email.trim(), password });

  const previous = await readAccount(database);
  if (previous && (previous.userId !== user.id || previous.organizationId !== user.orgId)) {
    await signOut(context, 'keep');
  }
  // The token is stored first: without an account row, a stored token is never used.
  await device.tokenStorage.writeToken(token);
  await database.runTransaction(['account'], async (transaction) => {
    await writeAccount(transaction, {
      userId: user.id,
      email: user.email,
      organizationId: user.orgId,
      organizationName: user.orgName,
      sessionId: device.system.createUuid(),
      hasToken: true,
    });
    await refreshAccountSummaries(transaction);
  });
}
