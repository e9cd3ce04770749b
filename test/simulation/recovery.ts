import { readAccount } from '@/database/account';
import {
  queueRegistration,
  readUploadQueue,
  requeueFailedItems,
} from '@/database/sync/uploadQueue';
import { createDraftSession } from '@/services/drafts/draftSession';
import { openDraft } from '@/services/drafts/openDraft';
import { correctMeasurementDate } from '@/services/remeasurements';
import { signIn } from '@/services/signIn';

import type { AppProcess, SimulatedPhone } from './simulatedPhone';
import type { World } from './world';

/** A kill can leave an edit open, which keeps its registration out of the queue. */
async function saveOpenEdits(app: AppProcess): Promise<void> {
  const rows = await app.database.selectRows<{ registrationId: string }>(
    `SELECT id AS registrationId FROM visible_registrations WHERE status = 'draft'`,
  );
  for (const row of rows)
    await createDraftSession(app, await openDraft(app, row)).saveRegistration('pending');
}

/** Does what a user would: uploads everything, retries, and corrects a date that was refused. */
async function uploadEverything(app: AppProcess): Promise<void> {
  const { database, sync } = app;
  // A request that met a fault before the recovery can still be in flight.
  await sync.syncRegistrations();
  await saveOpenEdits(app);
  await database.runTransaction([], async (transaction) => {
    const rows = await transaction.selectRows<{ id: string }>(
      'SELECT id FROM visible_registrations WHERE platform_id IS NULL',
    );
    for (const { id } of rows) await queueRegistration(transaction, id);
    await requeueFailedItems(transaction);
  });
  await sync.uploadNow();

  for (const { id, errorCode } of await readUploadQueue(database)) {
    if (errorCode === 'taken_at_in_future') await correctMeasurementDate(app, id, '2026-06-15');
  }
  await sync.uploadNow();
}

/** Ends all faults. The phone keeps its account, and so its feed cursor, when it has one. */
export async function recoverCurrentAccount(world: World, phone: SimulatedPhone): Promise<void> {
  phone.scheduleKill(Infinity);
  phone.device.network.setConnectionType('wifi');
  const app = await phone.getApp();
  await app.sync.syncRegistrations();
  const account = await readAccount(app.database);
  if (!account?.hasToken) {
    await signIn(app, world.members.find(({ id }) => id === account?.userId) ?? world.members[0]!);
  }
  await uploadEverything(app);
}

/** Signs in as each member who has kept items that can be uploaded, until none has. */
export async function recoverKeptItems({ members }: World, phone: SimulatedPhone): Promise<void> {
  const app = await phone.getApp();
  // One member's remeasurement can wait for another member's registration.
  for (const member of [...members, ...members]) {
    const keptItem = await app.database.selectFirstRow(
      `SELECT id FROM registrations WHERE owner_id = ?1 AND platform_id IS NULL AND NOT keep_local
       UNION ALL
       SELECT id FROM measurements WHERE owner_id = ?1
         AND coalesce(error_code, '') NOT IN ('registration_withdrawn', 'plant_location_not_found')
         AND registration_id NOT IN (SELECT id FROM registrations WHERE keep_local)`,
      [member.id],
    );
    if (!keptItem) continue;
    await signIn(app, member);
    await uploadEverything(app);
  }
}
