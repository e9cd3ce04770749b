import { screen, waitFor } from '@testing-library/react-native';

import { buildAreaRegistration, seedRegistrations } from '../builders';
import { SAMPLE_IMAGE } from '../fakes/camera';
import { buildRemeasuredTree, buildRemeasurement } from '../monitoringBuilders';
import { spyOnBackButton } from '../support/backButton';
import { pressControl, typeText } from '../support/controls';
import { startRemeasurementDraft } from '../support/queuedItems';
import { renderApp, type RenderedApp } from '../support/renderApp';
import {
  REGISTRATION_ID,
  TREES,
  findTreeHeading,
  openNearTree,
  readRemeasurements,
  saveSizes,
} from '../support/visit';

async function reopenVisit(app: RenderedApp): Promise<void> {
  (await app.restartApp()).openScreen('Visit', { registrationId: REGISTRATION_ID });
}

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

describe('Android’s back button', () => {
  it('closes only the list of trees while that is open', async () => {
    const pressBackButton = spyOnBackButton();
    await openNearTree();
    await pressControl('Choose a tree');

    await pressBackButton();

    expect(screen.queryByLabelText('Tag, species or ID')).toBeNull();
    expect(await findTreeHeading('Remeasure Near')).toBeOnTheScreen();
  });

  it('leaves the visit and keeps the typed text', async () => {
    const pressBackButton = spyOnBackButton();
    const app = await openNearTree();
    await typeText(/^Height/, '0.7');

    await pressBackButton();
    await screen.findByRole('tab', { name: 'Menu' });
    app.openScreen('Visit', { registrationId: REGISTRATION_ID });

    expect(await screen.findByDisplayValue('0.7')).toBeOnTheScreen();
  });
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
