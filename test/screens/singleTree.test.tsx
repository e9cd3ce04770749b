import { act, screen } from '@testing-library/react-native';

import { buildPlantLocation, buildSingleRegistration, seedRegistrations } from '../builders';
import { buildSingleDraft, buildTreeDraft } from '../draftBuilders';
import { pressControl, typeText } from '../support/controls';
import { tapMap } from '../support/map';
import {
  fillTreeForm,
  markTreeOnSite,
  movePhone,
  openStoredDraft,
  saveFromTreeForm,
  startRegistration,
  waitForSavedRegistrations,
} from '../support/registrationFlow';

function openTreeForm(tree = {}, options = {}) {
  return openStoredDraft(
    buildSingleDraft({ step: 'tree', singleTree: buildTreeDraft(tree) }),
    options,
  );
}

describe('position', () => {
  it('stores the fix with its accuracy', async () => {
    const app = await startRegistration();
    await movePhone(app, [36.9, -1.1], 7);
    await markTreeOnSite();
    await fillTreeForm();

    const { plantLocations } = await saveFromTreeForm(app);

    expect(plantLocations[0]).toMatchObject({ point: [36.9, -1.1], accuracyM: 7 });
  });

  it('warns about a fix that is worse than 30 m, and continues when it is accepted', async () => {
    const app = await startRegistration();
    await movePhone(app, [36.9, -1.1], 48);
    await markTreeOnSite();
    expect(screen.getByText('The GPS signal is weak')).toBeOnTheScreen();

    await pressControl('Use this position');

    expect(await screen.findByText('Measure the tree')).toBeOnTheScreen();
  });

  it('searches again instead of reusing a fix after 2 minutes without one', async () => {
    const app = await startRegistration();
    await pressControl('Mark the tree');
    await screen.findByText(/GPS is good/);

    app.device.location.hasSignal = false;
    await act(async () => app.device.clock.advanceTime(120_000));

    expect(screen.getByText('Searching for GPS…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use my position' })).toBeDisabled();
  });

  it("opens the phone's location settings when location is switched off", async () => {
    const app = await startRegistration({
      seed: ({ device }) => (device.location.access = 'servicesDisabled'),
    });

    await pressControl('Open Settings');

    expect(app.device.system.locationSettingsOpenCount).toBe(1);
  });

  it('zooms in instead of placing the tree when the map shows the world', async () => {
    await openStoredDraft(
      buildSingleDraft({
        step: 'point',
        onSite: false,
        singleTree: buildTreeDraft({ point: null }),
      }),
    );
    await screen.findByText('Tap to zoom in');

    await tapMap({ x: 375, y: 600 });

    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  it('places the tree at a tap near the last registration', async () => {
    await startRegistration({
      seed: ({ database }) => seedRegistrations(database, [buildSingleRegistration()]),
    });
    await pressControl('Off site', 'radio');
    await pressControl('Mark the tree');
    await screen.findByText('Tap where it stands');

    await tapMap({ x: 375, y: 600 });

    expect(await screen.findByText(/^-1\.29\d+, 36\.80\d+$/)).toBeOnTheScreen();
  });

  it('stores typed coordinates off site', async () => {
    const app = await startRegistration();
    await pressControl('Off site', 'radio');
    await pressControl('Mark the tree');
    await pressControl('Type coordinates');
    await typeText('Latitude', '-1,2921');
    await typeText('Longitude', '36.8219');
    await pressControl(/^Use/);
    await pressControl('Continue');
    await fillTreeForm();

    expect(await saveFromTreeForm(app)).toMatchObject({ onSite: false, point: [36.8219, -1.2921] });
  });
});

describe('sizes', () => {
  it('keeps text that is typed key by key, and stores 1.05', async () => {
    const app = await openTreeForm({ heightText: '' });
    for (const text of ['1', '1,', '1,0', '1,05']) {
      await typeText(/^Height/, text);
      expect(screen.getByLabelText(/^Height/)).toHaveDisplayValue(text);
    }

    const { plantLocations } = await saveFromTreeForm(app);

    expect(plantLocations[0].measurements[0].heightM).toBe(1.05);
  });

  it.each([
    ['1,2.3', 'Use digits, with one point or comma'],
    ['', 'Enter a number'],
    ['151', 'Must be 0.01 m to 150.00 m'],
  ])('refuses the height %p beside the field', async (heightText, expectedMessage) => {
    await openTreeForm({ heightText });

    await pressControl('Continue');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stays on the form when a tall and thin tree is not confirmed', async () => {
    await openTreeForm({ heightText: '6', diameterText: '0.5' });
    await pressControl('Continue');

    await pressControl('Change them');

    expect(screen.getByText('Measure the tree')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('offers no sixth photo', async () => {
    await openTreeForm();
    for (let number = 1; number <= 5; number += 1) {
      await pressControl('Camera');
      await screen.findByRole('button', { name: `Photo ${number}` });
    }

    expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  });

  it('offers the gallery when the camera is denied', async () => {
    const app = await openTreeForm();
    app.device.camera.access = 'blocked';
    await pressControl('Camera');

    await pressControl('Choose from gallery');

    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });
});

describe('review', () => {
  it('marks only the tree as incomplete when its height is missing', async () => {
    await openStoredDraft(buildSingleDraft({ singleTree: buildTreeDraft({ heightText: '' }) }));

    expect(await screen.findAllByText('Incomplete · tap to finish')).toHaveLength(1);
  });

  it('offers no upload for a registration that is kept on the device', async () => {
    await openStoredDraft(buildSingleDraft());

    await pressControl(/Keep only on this device/, 'switch');

    expect(screen.queryByRole('button', { name: 'Save & upload' })).toBeNull();
  });

  it('keeps the entries and says so when the disk is full', async () => {
    const app = await openStoredDraft(buildSingleDraft());
    await screen.findByText('Review');
    app.device.disk.isFull = true;
    await pressControl('Save');
    await screen.findByText(/could not be saved/);

    app.device.disk.isFull = false;
    await pressControl('Save');

    expect(await waitForSavedRegistrations(app)).toHaveLength(1);
  });

  it('registers the next tree in four taps, with the same species and the next tag', async () => {
    const singleTree = buildTreeDraft({ tag: 'A-114' });
    const app = await openStoredDraft(buildSingleDraft({ singleTree }));
    await pressControl(/Register another tree next/, 'switch');
    await pressControl('Save & upload');

    await pressControl('Use my position');
    await typeText(/^Height/, '1');
    await typeText(/^Diameter/, '2');
    await pressControl('Continue');
    await pressControl('Save & upload');

    const [, next] = await waitForSavedRegistrations(app, 2);
    expect(next.plantLocations[0]).toMatchObject({ tag: 'A-115', species: singleTree.species });
  });
});

it('offers the tag that follows the most recent one', async () => {
  const previous = buildSingleRegistration({
    plantLocations: [buildPlantLocation({ tag: 'B-09' })],
  });
  await openTreeForm({}, { seed: ({ database }) => seedRegistrations(database, [previous]) });

  await pressControl('Use B-10');

  expect(screen.getByLabelText('Tag (optional)')).toHaveDisplayValue('B-10');
});

it("continues the user's own tags when a colleague's tag is more recent", async () => {
  const registrations = [
    buildSingleRegistration({
      createdAt: '2026-01-01T08:00:00.000Z',
      plantLocations: [buildPlantLocation({ tag: 'B-09' })],
    }),
    buildSingleRegistration({
      authorId: 'colleague',
      createdAt: '2026-01-02T08:00:00.000Z',
      plantLocations: [buildPlantLocation({ tag: 'A-7' })],
    }),
  ];

  await openTreeForm({}, { seed: ({ database }) => seedRegistrations(database, registrations) });

  expect(await screen.findByRole('button', { name: 'Use B-10' })).toBeOnTheScreen();
});

it('labels the marker on Review as the tree being registered', async () => {
  await openStoredDraft(buildSingleDraft({ step: 'review' }));

  expect(await screen.findByLabelText('The tree that you are registering')).toBeOnTheScreen();
});
