import { readPhotos } from '@/database/photos';
import { readRegistration } from '@/database/registrations/readRegistrations';
import { claimItems } from '@/database/sync/uploadQueue';
import type { RegistrationRecord } from '@/domain/registrationRecord';

import { buildSingleRegistration, seedRegistrations } from '../../../test/builders';
import { buildSingleDraft, seedDraft } from '../../../test/draftBuilders';
import { createTestContext, type TestContext } from '../../../test/support/testContext';
import { addPhoto, deletePhoto } from '../photos';
import { createDraftSession } from './draftSession';
import { openDraft } from './openDraft';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

async function openSession(registrationId: string) {
  return createDraftSession(context, await openDraft(context, { registrationId }));
}

async function openNewDraft(overrides = {}) {
  const draft = buildSingleDraft(overrides);
  await seedDraft(context.database, draft);
  return { id: draft.id, session: await openSession(draft.id) };
}

function claimRegistration(id: string) {
  return context.database.runTransaction([], (transaction) =>
    claimItems(transaction, 'registrations', [id]),
  );
}

describe('a new draft', () => {
  it('refuses a second save, which would reset the running upload', async () => {
    const { id, session } = await openNewDraft();
    await session.saveRegistration('pending');
    await claimRegistration(id);

    await expect(session.saveRegistration('local')).rejects.toThrow('already ended');

    expect(await readRegistration(context.database, id)).toMatchObject({ status: 'uploading' });
  });

  it('is not deleted by a discard that follows its save', async () => {
    const { id, session } = await openNewDraft();

    await Promise.allSettled([session.saveRegistration('local'), session.discardDraft()]);

    expect(await readRegistration(context.database, id)).toMatchObject({ status: 'local' });
  });

  it('is not queued when it is kept only on the device', async () => {
    const { id, session } = await openNewDraft({ keepLocal: true });

    await session.saveRegistration('pending');

    expect(await readRegistration(context.database, id)).toMatchObject({ status: 'local' });
  });
});

describe('an edit', () => {
  let record: RegistrationRecord;
  let owner;
  const listPhotoIds = async () =>
    (await readPhotos(context.database, owner.ownerRef)).map(({ id }) => id);

  beforeEach(async () => {
    record = buildSingleRegistration({ status: 'pending' });
    owner = { registrationId: record.id, ownerRef: record.plantLocations[0].measurements[0].id };
    await seedRegistrations(context.database, [record]);
    await addPhoto(context, owner, 'camera');
  });

  it('keeps the queue from claiming the registration', async () => {
    await openSession(record.id);

    expect(await claimRegistration(record.id)).toEqual([]);
  });

  it('does not start once the queue has claimed the registration', async () => {
    await claimRegistration(record.id);

    await expect(openSession(record.id)).rejects.toMatchObject({ blocker: 'awaitingReply' });
  });

  async function saveAtTime(now: string) {
    context.device.clock.setTime(Date.parse(now));
    await (await openSession(record.id)).saveRegistration('pending');
    const saved = await readRegistration(context.database, record.id);
    return saved.plantLocations[0].measurements[0].takenAt;
  }

  it('keeps the measurement time while the clock is at 2010', async () => {
    expect(await saveAtTime('2010-01-01T00:00:00.000Z')).toBe('2026-04-12T09:00:00.000Z');
  });

  it('replaces a measurement time that the server refused as future', async () => {
    await context.database.runTransaction([], (transaction) =>
      transaction.runStatement(
        "UPDATE registrations SET status = 'error', error_code = 'taken_at_in_future'",
      ),
    );

    expect(await saveAtTime('2026-04-01T00:00:00.000Z')).toBe('2026-04-01T00:00:00.000Z');
  });

  it('counts an added photo as a change', async () => {
    const session = await openSession(record.id);
    expect(await session.hasChanges()).toBe(false);

    await addPhoto(context, owner, 'camera');

    expect(await session.hasChanges()).toBe(true);
  });

  it('restores the saved photos when it is discarded after being kept as a draft', async () => {
    const [savedId] = await listPhotoIds();
    const session = await openSession(record.id);
    await deletePhoto(context, savedId);
    await addPhoto(context, owner, 'camera');
    await session.keepDraft();

    await (await openSession(record.id)).discardDraft();

    expect(await listPhotoIds()).toEqual([savedId]);
    expect(await context.device.photoStorage.listFileNames()).toEqual([`${savedId}.jpg`]);
  });

  it('deletes a removed photo and keeps an added one when it is saved', async () => {
    const [savedId] = await listPhotoIds();
    const session = await openSession(record.id);
    await deletePhoto(context, savedId);
    await addPhoto(context, owner, 'camera');
    const [addedId] = await listPhotoIds();

    await session.saveRegistration('pending');

    expect(await listPhotoIds()).toEqual([addedId]);
    expect(await context.device.photoStorage.listFileNames()).toEqual([`${addedId}.jpg`]);
  });
});
