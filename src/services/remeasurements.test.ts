import { readRemeasurementDrafts } from '@/database/monitoring/remeasurementDrafts';
import { readRegistration } from '@/database/registrations/readRegistrations';

import {
  buildPlantLocation,
  buildSingleRegistration,
  seedRegistrations,
} from '../../test/builders';
import { startRemeasurementDraft } from '../../test/support/queuedItems';
import { createTestContext } from '../../test/support/testContext';
import { deleteRegistration } from './registrations';
import {
  MeasurementLockedError,
  correctMeasurementDate,
  deleteUnsentMeasurement,
  saveRemeasurement,
  saveRemeasurementDraft,
  type NewRemeasurement,
} from './remeasurements';

const DEAD = { alive: false, heightM: null, diameterCm: null, deathCause: 'fire' } as const;

async function setUpTree() {
  const context = await createTestContext();
  const plantLocation = buildPlantLocation({ tag: 'A-101' });
  const record = buildSingleRegistration({ plantLocations: [plantLocation] });
  await seedRegistrations(context.database, [record]);
  const tree = { registrationId: record.id, plantLocationId: plantLocation.id };
  const values = { alive: true, heightM: 0.9, diameterCm: 1.2, deathCause: null };

  return {
    context,
    tree,
    async remeasureTree(overrides: Partial<NewRemeasurement> = {}) {
      const { id = context.device.system.createUuid(), visitDate = '2026-06-15' } = overrides;
      await saveRemeasurement(context, { ...tree, ...values, ...overrides, id, visitDate });
      return id;
    },
    startDraft: () => startRemeasurementDraft(context, record),
    updateRows: (sql: string) =>
      context.database.runTransaction([], (transaction) => transaction.executeScript(sql)),
    readRow: (id: string) =>
      context.database.selectFirstRow('SELECT * FROM measurements WHERE id = ?', [id]),
    readMeasurements: async () =>
      (await readRegistration(context.database, record.id))?.plantLocations[0]?.measurements,
  };
}

describe('saveRemeasurement', () => {
  it('queues the remeasurement with a label that names its tree', async () => {
    const { remeasureTree, readRow } = await setUpTree();

    expect(await readRow(await remeasureTree())).toMatchObject({
      status: 'pending',
      taken_at: '2026-06-15T09:00:00.000Z',
      tree_label: 'A-101 · Prunus africana',
    });
  });

  it('assigns the remeasurement to the account, even after its token has expired', async () => {
    const { remeasureTree, readRow, updateRows } = await setUpTree();
    await updateRows(`INSERT INTO account VALUES (1, 'user-1', 'a@b.c', 'o', 'O', 's', 0, NULL)`);

    expect(await readRow(await remeasureTree())).toMatchObject({ owner_id: 'user-1' });
  });

  it('makes a second entry of the same day the latest one', async () => {
    const { context, remeasureTree, readMeasurements } = await setUpTree();
    await remeasureTree();
    context.device.clock.setTime(context.device.clock.getTimeMs() - 60_000);

    await remeasureTree(DEAD);

    expect((await readMeasurements())?.at(-1)).toMatchObject(DEAD);
  });

  it('takes the time from the chosen date when the clock says 2010', async () => {
    const { context, remeasureTree, readRow } = await setUpTree();
    context.device.clock.setTime(Date.parse('2010-01-01T09:00:00Z'));

    expect(await readRow(await remeasureTree({ visitDate: '2026-10-15' }))).toMatchObject({
      taken_at: expect.stringMatching(/^2026-10-1/),
    });
  });

  it('attaches the photos of the draft', async () => {
    const { context, tree, remeasureTree, startDraft } = await setUpTree();
    const { id } = await startDraft();

    await remeasureTree({ id });

    const registration = await readRegistration(context.database, tree.registrationId);
    expect(registration?.plantLocations[0]?.measurements[1]?.photos).toHaveLength(1);
  });

  it('deletes the draft, which a late write does not restore', async () => {
    const { context, tree, remeasureTree, startDraft } = await setUpTree();
    const draft = await startDraft();

    await remeasureTree({ id: draft.id });
    await saveRemeasurementDraft(context, tree.plantLocationId, draft);

    expect(await readRemeasurementDrafts(context.database, tree.registrationId)).toEqual({});
  });

  it('stores one measurement when the same draft is saved twice', async () => {
    const { context, remeasureTree, startDraft } = await setUpTree();
    const { id } = await startDraft();

    await Promise.all([remeasureTree({ id }), remeasureTree({ id })]);

    expect(
      await context.database.selectRows(`SELECT id FROM measurements WHERE status = 'pending'`),
    ).toEqual([{ id }]);
  });

  it('rejects when the tree has left the phone', async () => {
    const { context, tree, remeasureTree } = await setUpTree();
    await deleteRegistration(context, tree.registrationId);

    await expect(remeasureTree()).rejects.toThrow('does not exist');
  });
});

describe('an unsent remeasurement', () => {
  it('is queued again when its refused date is corrected', async () => {
    const { context, remeasureTree, readRow, updateRows } = await setUpTree();
    const id = await remeasureTree({ visitDate: '2036-06-15' });
    await updateRows(
      `UPDATE measurements SET status = 'error', error_code = 'taken_at_in_future' WHERE id = '${id}'`,
    );

    await correctMeasurementDate(context, id, '2026-06-14');

    expect(await readRow(id)).toMatchObject({
      status: 'pending',
      visit_date: '2026-06-14',
      error_code: null,
    });
  });

  it('makes its visit due again when it is deleted', async () => {
    const { context, remeasureTree } = await setUpTree();

    await deleteUnsentMeasurement(context, await remeasureTree({ visitDate: '2026-10-12' }));

    expect(await context.database.selectRows('SELECT next_visit_date FROM registrations')).toEqual([
      { next_visit_date: '2026-10-12' },
    ]);
  });

  it('is deleted together with its photo files', async () => {
    const { context, remeasureTree, startDraft } = await setUpTree();
    const { id } = await startDraft();

    await deleteUnsentMeasurement(context, await remeasureTree({ id }));

    expect(await context.device.photoStorage.listFileNames()).toEqual([]);
  });

  it.each([`sent_payload = '{}'`, `status = 'uploading'`, `status = 'uploaded'`])(
    'cannot be deleted with %s',
    async (assignment) => {
      const { context, remeasureTree, updateRows } = await setUpTree();
      const id = await remeasureTree();
      await updateRows(`UPDATE measurements SET ${assignment} WHERE id = '${id}'`);

      await expect(deleteUnsentMeasurement(context, id)).rejects.toThrow(MeasurementLockedError);
    },
  );
});
