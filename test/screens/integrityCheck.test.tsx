import { screen } from '@testing-library/react-native';

import { insertPhoto } from '@/database/photos';

import {
  buildAreaRegistration,
  buildFieldValue,
  buildPlantLocation,
  buildSingleRegistration,
  seedRegistrations,
} from '../builders';
import { pressControl, typeText } from '../support/controls';
import { waitForSavedRegistrations } from '../support/registrationFlow';
import { renderApp } from '../support/renderApp';

async function checkRecord(record, damageRecord?) {
  const app = await renderApp({
    async seed({ database }) {
      await seedRegistrations(database, [record]);
      if (damageRecord) await database.runTransaction([], damageRecord);
    },
  });
  app.openScreen('IntegrityCheck');
  return app;
}

it('returns a registration to local once its empty required answer is filled in', async () => {
  const fieldValues = [buildFieldValue({ value: '', isRequired: true })];
  const app = await checkRecord(buildSingleRegistration({ status: 'pending', fieldValues }));
  await pressControl(/A required answer is missing/);
  await typeText('Soil', 'loam');

  await pressControl('Save');

  expect(await screen.findByText('Everything is in order')).toBeOnTheScreen();
  expect(await waitForSavedRegistrations(app)).toMatchObject([{ status: 'local' }]);
});

it.each([
  {
    record: buildSingleRegistration({
      fieldValues: [buildFieldValue({ value: '', isRequired: true })],
    }),
    problemText: /A required answer is missing/,
    errorText: 'This needs an answer',
  },
  {
    record: buildSingleRegistration({
      plantLocations: [buildPlantLocation({ speciesId: 'unlisted' })],
    }),
    problemText: /The species is missing/,
    errorText: 'Every tree needs a species',
  },
  {
    record: buildAreaRegistration({
      plantLocations: [buildPlantLocation({ speciesId: 'unlisted' })],
    }),
    problemText: /The species is missing/,
    errorText: 'Every tree needs a species',
  },
  {
    record: buildAreaRegistration({ plantedSpecies: [] }),
    problemText: /The number of trees planted is missing/,
    errorText: 'Add at least one species',
  },
])(
  'shows $errorText as soon as the problem of a $record.type registration is opened',
  async ({ record, problemText, errorText }) => {
    await checkRecord(record);

    await pressControl(problemText);

    expect(await screen.findByText(errorText)).toBeOnTheScreen();
  },
);

it('removes a photo whose file was deleted from its registration', async () => {
  const record = buildSingleRegistration();
  const ownerRef = record.plantLocations[0].measurements[0].id;
  const photo = { id: 'photo', fileName: 'deleted.jpg', width: 1, height: 1 };
  await checkRecord(record, (transaction) =>
    insertPhoto(transaction, { ...photo, ownerRef, registrationId: record.id }),
  );
  await pressControl(/A photo is no longer on this phone/);

  await pressControl('Go without this photo');

  expect(await screen.findByText('Everything is in order')).toBeOnTheScreen();
});

it('deletes a corrupt registration after a confirmation', async () => {
  const plantLocations = [buildPlantLocation({ speciesId: 'unlisted' })];
  const app = await checkRecord(buildSingleRegistration({ plantLocations }));
  await pressControl('Delete');

  await pressControl('Delete');

  expect(await waitForSavedRegistrations(app, 0)).toEqual([]);
});

it('starts with a damaged status on the map, and the check restores it', async () => {
  const app = await checkRecord(buildAreaRegistration(), (transaction) =>
    transaction.runStatement("UPDATE registrations SET status = 'lpcal'"),
  );

  expect(await screen.findByText('Everything is in order')).toBeOnTheScreen();
  expect(await app.database.selectRows('SELECT status FROM registrations')).toEqual([
    { status: 'local' },
  ]);
});
