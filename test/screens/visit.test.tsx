import { act, screen, waitFor } from '@testing-library/react-native';

import { deleteRegistrationRows } from '@/database/registrations/deleteRegistrationRows';

import { buildAreaRegistration, seedRegistrations } from '../builders';
import type { FakeDevice } from '../fakes/device';
import { buildRemeasuredTree, buildRemeasurement } from '../monitoringBuilders';
import { pressControl, typeText } from '../support/controls';
import { movePhone } from '../support/registrationFlow';
import { renderApp } from '../support/renderApp';
import {
  REGISTRATION_ID,
  TREES,
  findTreeHeading,
  openNearTree,
  openVisit,
  readRemeasurements,
  saveSizes,
} from '../support/visit';

describe('finding trees', () => {
  it('moves on to the nearest remaining tree after a save', async () => {
    await openNearTree();

    await saveSizes();

    expect(await findTreeHeading('Middle')).toBeOnTheScreen();
  });

  it('stays on the current tree when the user passes a nearer one', async () => {
    const app = await openNearTree();

    await movePhone(app, [36.8008, -1.3]);

    expect(await screen.findByText('78 m west')).toBeOnTheScreen();
  });

  it('goes from tree to nearest tree when location is denied', async () => {
    await openVisit((device) => (device.location.access = 'denied'));
    await findTreeHeading('Far');

    await saveSizes();

    expect(await findTreeHeading('Middle')).toBeOnTheScreen();
  });

  it('switches to a tree that is found by its tag', async () => {
    await openNearTree();

    await pressControl('Choose a tree');
    await typeText('Tag, species or ID', 'far');
    await pressControl(/ · /);

    expect(await findTreeHeading('Far')).toBeOnTheScreen();
  });

  it('offers the skipped trees again in the summary', async () => {
    await openNearTree();
    for (let count = 0; count < TREES.length; count += 1) await pressControl('Skip');

    await pressControl('Measure the skipped trees');

    expect(await findTreeHeading('Near')).toBeOnTheScreen();
  });
});

describe('measuring', () => {
  it('shows the change since the last measurement', async () => {
    await openNearTree();

    await typeText(/^Height/, '0,95');

    expect(await screen.findByText('+0.53 m since Apr 2026')).toBeOnTheScreen();
  });

  it('requires the cause of a dead tree', async () => {
    await openNearTree();

    await pressControl('Dead', 'radio');
    await pressControl(/^Save/);

    expect(await screen.findByText('Choose what happened to the tree')).toBeOnTheScreen();
  });

  it('counts a tree that is not found as dead in the summary', async () => {
    await openVisit(undefined, TREES.slice(0, 2));
    await saveSizes();
    await screen.findByText('1 of 2 trees done');

    await pressControl('Dead', 'radio');
    await pressControl('Not found');
    await pressControl(/^Save/);

    expect(await screen.findByText('1 of 2 alive')).toBeOnTheScreen();
  });

  it('saves nothing when the user chooses to check an implausible height', async () => {
    const app = await openNearTree();

    await saveSizes('9');
    await pressControl('Check again');

    expect(await readRemeasurements(app)).toEqual([]);
  });

  it('saves a resprouted tree after a confirmation', async () => {
    const deadTree = buildRemeasuredTree([buildRemeasurement('2026-05-01', 'fire')]);
    const app = await openVisit(undefined, [deadTree]);

    await saveSizes();
    await pressControl('Yes, save');

    await waitFor(async () => expect(await readRemeasurements(app)).toMatchObject([{ alive: 1 }]));
  });

  it('says so and keeps the input when the disk is full', async () => {
    await openNearTree().then((app) => (app.device.disk.isFull = true));

    await saveSizes();

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('0.9')).toBeOnTheScreen();
  });
});

it('says so when the registration leaves the phone during the visit', async () => {
  const { database } = await openNearTree();

  await database.runTransaction(['registrations'], (transaction) =>
    deleteRegistrationRows(transaction, [REGISTRATION_ID], { keepsUnsentRemeasurements: true }),
  );

  expect(await screen.findByText('This is no longer on this phone')).toBeOnTheScreen();
});

it('offers Back when the stored visit cannot be read', async () => {
  const record = buildAreaRegistration({ plantLocations: TREES });
  const app = await renderApp({ seed: ({ database }) => seedRegistrations(database, [record]) });
  await app.database.runTransaction([], (writer) =>
    writer.executeScript('DROP TABLE visit_restarts'),
  );

  app.openScreen('Visit', { registrationId: record.id });

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

describe('with the clock at 2010 and trees planted in 2026', () => {
  const setClockTo2010 = (device: FakeDevice) =>
    device.clock.setTime(Date.parse('2010-01-05T12:00Z'));

  it('warns about the date', async () => {
    await openNearTree(setClockTo2010);

    expect(screen.getByText('This phone’s date looks wrong')).toBeOnTheScreen();
  });

  it('saves nothing until the date is corrected', async () => {
    const app = await openNearTree(setClockTo2010);

    await saveSizes();

    expect(await readRemeasurements(app)).toEqual([]);
  });

  it('keeps the corrected date for the following trees', async () => {
    const app = await openNearTree(setClockTo2010);
    await pressControl(/Date of this visit/);
    act(() => app.device.getOpenDatePicker().onSelect('2026-10-15'));

    await saveSizes();
    await findTreeHeading('Middle');
    await saveSizes();
    await findTreeHeading('Far');

    expect(await readRemeasurements(app)).toMatchObject([
      { visit_date: '2026-10-15' },
      { visit_date: '2026-10-15' },
    ]);
  });
});
