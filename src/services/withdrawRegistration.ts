import { deleteRemoteRegistration } from '@/api/registrations';
import { deleteRegistrationRows } from '@/database/registrations/deleteRegistrationRows';

import type { ServiceContext } from './context';
import { deletePhotoFiles } from './photos';
import { callWithSession, writeInSession } from './session';

/** Needs a connection: the registration leaves this phone only after the server has withdrawn it. */
export function withdrawRegistration(context: ServiceContext, id: string): Promise<void> {
  return callWithSession(context, async (session) => {
    await deleteRemoteRegistration(context.api, session.token, id);
    const fileNames = await writeInSession(
      { ...context, session },
      ['registrations', 'photos'],
      (transaction) =>
        deleteRegistrationRows(transaction, [id], { keepsUnsentRemeasurements: true }),
    );
    await deletePhotoFiles(context, fileNames);
  });
}
