import type { Reader } from '@/database/database';
import { deleteUnsentRegistrationRows } from '@/database/registrations/deleteRegistrationRows';
import { readRegistration } from '@/database/registrations/readRegistrations';
import { writeRegistrationState } from '@/database/registrations/registrationState';
import { EditBlockedError, findEditBlocker } from '@/domain/editability';
import type { Registration } from '@/domain/registration';
import { isWaitingInQueue } from '@/domain/sync/uploadState';

import type { ServiceContext, StorageContext } from './context';
import { deletePhotoFiles } from './photos';

/** Call it inside the transaction that makes the change: the queue can claim a record at any time. */
export async function readEditableRegistration(reader: Reader, id: string): Promise<Registration> {
  const registration = await readRegistration(reader, id);
  if (!registration) throw new EditBlockedError(id, 'missing');
  const blocker = findEditBlocker(registration);
  if (blocker) throw new EditBlockedError(id, blocker);
  return registration;
}

/** Deletes an unsent registration or a draft, with its measurements and photos. */
export async function deleteRegistration(context: StorageContext, id: string): Promise<void> {
  const fileNames = await context.database.runTransaction(
    ['registrations', 'drafts', 'photos'],
    async (transaction) => {
      await readEditableRegistration(transaction, id);
      return deleteUnsentRegistrationRows(transaction, [id]);
    },
  );
  await deletePhotoFiles(context, fileNames);
}

/** Keeping a queued registration on the device takes it out of the queue. */
export function setKeepLocal(
  { database }: Pick<ServiceContext, 'database'>,
  id: string,
  keepLocal: boolean,
): Promise<void> {
  return database.runTransaction(['registrations'], async (transaction) => {
    const { status } = await readEditableRegistration(transaction, id);
    await writeRegistrationState(transaction, id, {
      status: isWaitingInQueue(status) && keepLocal ? 'local' : status,
      keepLocal,
    });
  });
}
