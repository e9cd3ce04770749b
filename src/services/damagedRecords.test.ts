import Papa from 'papaparse';

import { estimateSurvival } from '@common/survival.ts';

import { readFormFields } from '@/database/form/formFields';
import { readSettings } from '@/database/settings';
import { summarizeProgress } from '@/domain/monitoring/progressReport';

import { buildSingleRegistration, seedRegistrations } from '../../test/builders';
import { buildFormField, seedFormFields } from '../../test/draftBuilders';
import { FAKE_ACCOUNTS } from '../../test/fakes/server';
import { DAMAGE_KINDS, seedDamagedRecords } from '../../test/support/damagedRecords';
import { exportText } from '../../test/support/exportText';
import { readStoredRegistration, saveQueuedRegistration } from '../../test/support/queuedItems';
import { setUpSyncEnvironment } from '../../test/support/syncPhones';
import { createTestContext } from '../../test/support/testContext';
import { checkAllRegistrations } from './integrity';
import { buildProgressReport } from './progressReport';

const environment = setUpSyncEnvironment();

describe.each(Object.keys(DAMAGE_KINDS))(
  'with %s values in each column of some registration',
  (kind) => {
    const intactRecord = buildSingleRegistration({ createdAt: '2026-06-01T09:00:00.000Z' });
    let context;

    beforeAll(async () => {
      context = await createTestContext();
      await seedDamagedRecords(context.database, kind);
      await seedRegistrations(context.database, [intactRecord]);
    });

    it('exports an intact registration as GeoJSON', async () => {
      const { features } = JSON.parse(await exportText(context, { format: 'geojson' }));
      expect(features.map(({ id }) => id)).toContain(intactRecord.id);
    });

    it.each(['registrations', 'measurements'])('exports it in the CSV of %s', async (format) => {
      const { data, errors } = Papa.parse(await exportText(context, { format }), {
        header: true,
        skipEmptyLines: true,
      });
      expect(errors).toEqual([]);
      expect(data.map((row) => row.id ?? row.registrationId)).toContain(intactRecord.id);
    });

    it('reports a survival interval between 0 and 1', async () => {
      const { totals } = summarizeProgress(await buildProgressReport(context), {});
      const { rate, interval } = estimateSurvival(totals);

      const rates = [0, interval.low, rate, interval.high, 1];
      expect(rates.filter(Number.isFinite).sort((a, b) => a - b)).toEqual(rates);
    });

    it('completes the integrity check', async () => {
      expect(await checkAllRegistrations(context)).toBeGreaterThan(0);
    });

    it('uploads an intact registration and leaves none uploading', async () => {
      const phone = await environment.openPhone();
      const ownerId = FAKE_ACCOUNTS.planter.id;
      await seedDamagedRecords(phone.database, kind, { status: 'pending', ownerId });
      const record = await saveQueuedRegistration(phone, { createdAt: intactRecord.createdAt });

      await phone.sync.uploadNow();

      expect(await readStoredRegistration(phone, record)).toMatchObject({ status: 'uploaded' });
      expect(
        await phone.database.selectRows("SELECT id FROM registrations WHERE status = 'uploading'"),
      ).toEqual([]);
    });
  },
);

function runScript({ database }, sql) {
  return database.runTransaction([], (transaction) => transaction.executeScript(sql));
}

it('uploads a registration whose frozen payload is damaged', async () => {
  const phone = await environment.openPhone();
  const record = await saveQueuedRegistration(phone, { status: 'error' });
  await runScript(phone, "UPDATE registrations SET status = 'pending', sent_payload = '{'");

  await phone.sync.uploadNow();

  expect(await readStoredRegistration(phone, record)).toMatchObject({ status: 'uploaded' });
});

it('uses the default for a damaged setting', async () => {
  const context = await createTestContext();
  await runScript(context, "INSERT INTO settings VALUES ('units', '{')");

  expect(await readSettings(context.database)).toMatchObject({ units: 'metric' });
});

it('reads a form field whose options are damaged', async () => {
  const context = await createTestContext();
  await seedFormFields(context.database, [buildFormField()]);
  await runScript(context, "UPDATE form_fields SET options = '['");

  expect(await readFormFields(context.database)).toMatchObject([{ options: [] }]);
});
