import { postLogout } from '@/api/auth';
import { deleteUnsentItems, purgeAccount } from '@/database/accountPurge';

import type { ServiceContext } from './context';
import { deletePhotoFiles } from './photos';

export type UnsentItemChoice = 'keep' | 'delete';

/** Works offline. Kept items stay hidden until the same user signs in again. */
export async function signOut(context: ServiceContext, choice: UnsentItemChoice): Promise<void> {
  const { api, database, device } = context;
  const token = await device.tokenStorage.readToken();
  const fileNames = await database.runTransaction(['account'], async (transaction) => [
    ...(choice === 'delete' ? await deleteUnsentItems(transaction) : []),
    ...(await purgeAccount(transaction)),
  ]);
  await device.tokenStorage.deleteToken();
  // Not awaited, and its failure is ignored: signing out must not depend on the network.
  if (token !== null) postLogout(api, token).catch(() => undefined);
  await deletePhotoFiles(context, fileNames);
}
