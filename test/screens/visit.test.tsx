import { act, screen, waitFor } from '@testing-library/react-native';

import { deleteRegistrationRows } from '@/database/registrations/deleteRegistrationRows';
import type { PlantLocationRecord } from '@/domain/registrationRecord';

import { buildAreaRegistration, buildPlantLocation, seedRegistrations } from '../builders';
import { SAMPLE_IMAGE } from '../fakes/camera';
import type { FakeDevice } from '../fakes/device';
import { buildRemeasuredTree, buildRemeasurement } from '../monitoringBuilders';
import { pressControl, typeText } from '../support/controls';
import { startRemeasurementDraft } from '../support/queuedItems';
import { movePhone } from '../support/registrationFlow';
import { renderApp, type RenderedApp } from '../support/renderApp';

/** The phone starts at 36.8, -1.3: Near is 11 m east of it, Middle 44 m and Far 89 m. */
const TREES = [
  buildPlantLocation({ tag: 'Far', point: [36.8008, -1.3] }),
  buildPlantLocation({ tag: 'Near', point: [36.8001, -1.3] }),
  buildPlantLocation({ tag: 'Middle', point: [36.8004, -1.3] }),
];
const REGISTRATION_ID = buildAreaRegistration().id;

async function openVisit(
  prepareDevice?: (device: FakeDevice) => void,
  plantLocations: PlantLocationRecord[] = TREES,
): Promise<RenderedApp> {
  const record = buildAreaRegistration({ id: REGISTRATION_ID, plantLocations });
  const app = await renderApp({
    async seed({ database, device }) {
      await seedRegistrations(database, [record]);
      prepareDevice?.(device);
    },
  });
  app.openScreen('Visit', { registrationId: REGISTRATION_ID });
  await screen.findByText('How is the tree?');
  return app;
}

async function openNearTree(prepareDevice?: (device: FakeDevice) => void): Promise<RenderedApp> {
  const app = await openVisit(prepareDevice);
  await screen.findByText('11 m east');
  return app;
}

async function reopenVisit(app: RenderedApp): Promise<void> {
  (await app.restartApp()).openScreen('Visit', { registrationId: REGISTRATION_ID });
}

async function saveSizes(height = '0.9', diameter = '1.4'): Promise<void> {
  await typeText(/^Height/, height);
  await typeText(/^Diameter/, diameter);
  await pressControl(/^Save/);
}

const findTreeHeading = (name: string) => screen.findByRole('heading', { name });
const readRemeasurements = ({ database }: RenderedApp) =>
  database.selectRows(`SELECT * FROM measurements WHERE status = 'pending'`);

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
    await typeText('Search by tag, species or ID', 'far');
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

  it('saves nothing when the user wants to check an implausible height', async () => {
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

describe('after the app is killed', () => {
  it('resumes with the finished trees counted', async () => {
    const app = await openNearTree();
    await saveSizes();
    await findTreeHeading('Middle');

    await reopenVisit(app);

    await findTreeHeading('Middle');
    expect(screen.getByText('1 of 3 trees done')).toBeOnTheScreen();
  });

  it('restores half-typed text on its tree', async () => {
    const app = await openNearTree();
    await pressControl('Skip');
    await typeText(/^Height/, '1,');
    await readRemeasurements(app);

    await reopenVisit(app);

    expect(await screen.findByDisplayValue('1,')).toBeOnTheScreen();
    expect(await findTreeHeading('Middle')).toBeOnTheScreen();
  });

  it('restores the photo that was being taken', async () => {
    const app = await openNearTree();
    const takePhoto = jest.fn(() => new Promise<never>(() => undefined));
    app.device.camera.takePhoto = takePhoto;
    await pressControl('Camera');
    await waitFor(() => expect(takePhoto).toHaveBeenCalled());
    app.device.camera.pendingPhoto = SAMPLE_IMAGE;

    await reopenVisit(app);

    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });
});

it('says so when the registration leaves the phone during the visit', async () => {
  const { database } = await openNearTree();

  await database.runTransaction(['registrations'], (transaction) =>
    deleteRegistrationRows(transaction, [REGISTRATION_ID], { keepsUnsentRemeasurements: true }),
  );

  expect(await screen.findByText('This is no longer on this phone')).toBeOnTheScreen();
});

describe('a second visit within 14 days', () => {
  async function startSecondVisit(): Promise<RenderedApp> {
    const plantLocations = TREES.map(({ tag, point }) =>
      buildRemeasuredTree([buildRemeasurement('2026-06-10', 0.8)], { tag, point }),
    );
    const record = buildAreaRegistration({ id: REGISTRATION_ID, plantLocations });
    const app = await renderApp({ seed: ({ database }) => seedRegistrations(database, [record]) });
    app.openScreen('Visit', { registrationId: REGISTRATION_ID });
    await pressControl('Start a new visit');
    await pressControl('Start visit');
    return app;
  }

  it('offers every tree again and resumes after a restart', async () => {
    const app = await startSecondVisit();
    await screen.findByText('11 m east');
    await saveSizes();
    await findTreeHeading('Middle');

    await reopenVisit(app);

    await findTreeHeading('Middle');
    expect(screen.getByText('1 of 3 trees done')).toBeOnTheScreen();
  });
});

it('dates the draft of an earlier day, and clears it on "Start over"', async () => {
  const record = buildAreaRegistration({ plantLocations: TREES });
  const app = await renderApp({
    async seed(context) {
      await seedRegistrations(context.database, [record]);
      await startRemeasurementDraft(context, record, '2026-05-02');
    },
  });
  app.openScreen('Visit', { registrationId: record.id });
  await screen.findByText(/^Started on .*2026/);

  await pressControl('Start over');
  await pressControl('Delete');

  await waitFor(() => expect(screen.queryByDisplayValue('1,3')).toBeNull());
  expect(app.device.photoStorage.files.size).toBe(0);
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
