import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readRegistration } from '@/database/registrations/readRegistrations';
import type { RegistrationRecord } from '@/domain/registrationRecord';

import {
  buildAreaRegistration,
  buildMeasurement,
  buildPlantLocation,
  buildSingleRegistration,
  seedRegistrations,
} from '../builders';
import { FAKE_PROJECTS } from '../fakes/server/fixtures';
import { spyOnActionSheet } from '../support/actionSheet';
import { spyOnBackButton } from '../support/backButton';
import { pressControl } from '../support/controls';
import { seedProjects } from '../support/projects';
import { renderApp, type RenderedApp } from '../support/renderApp';

const TREE_TITLE = 'Prunus africana';
const AREA_TITLE = '1,200 trees · 1 species';

async function renderList(records: RegistrationRecord[]): Promise<RenderedApp> {
  const app = await renderApp({ seed: ({ database }) => seedRegistrations(database, records) });
  app.openScreen('Tabs', { screen: 'Registrations' });
  return app;
}

async function chooseTreeAction(label: string): Promise<void> {
  const actionSheet = spyOnActionSheet();
  await pressControl(`Actions for ${TREE_TITLE}`);
  await actionSheet.chooseOption(label);
}

async function expectOnlyRow(title: string): Promise<void> {
  await waitFor(() =>
    expect(screen.getByLabelText(/^Actions for/)).toHaveAccessibleName(`Actions for ${title}`),
  );
}

describe('rows', () => {
  it('shows the latest sizes and the tag of a tree', async () => {
    const remeasurement = buildMeasurement({
      status: 'pending',
      takenAt: '2026-06-01T09:00:00.000Z',
      heightM: 1.24,
      diameterCm: 2.1,
    });
    const tree = buildPlantLocation({
      tag: 'A-114',
      measurements: [buildMeasurement(), remeasurement],
    });

    await renderList([buildSingleRegistration({ plantLocations: [tree] })]);

    expect(await screen.findByText('1.24 m · 2.1 cm · tag A-114')).toBeOnTheScreen();
  });

  it('shows the platform ID of an uploaded registration', async () => {
    await renderList([buildAreaRegistration({ status: 'uploaded', platformId: 'RM-7K4Q2M' })]);

    expect(await screen.findByText('RM-7K4Q2M')).toBeOnTheScreen();
  });

  it('shows one header for the registrations of one day', async () => {
    const createdAt = '2026-06-15T09:00:00.000Z';

    await renderList([
      buildSingleRegistration({ createdAt }),
      buildAreaRegistration({ createdAt }),
    ]);

    expect(await screen.findAllByText('Today')).toHaveLength(1);
  });

  it('lists a registration with unreadable geometry and warns about it', async () => {
    const { database } = await renderList([buildAreaRegistration()]);

    await database.runTransaction(['registrations'], (transaction) =>
      transaction.runStatement("UPDATE registrations SET status = 'corrupt', polygon = '[[1,'"),
    );

    expect(await screen.findByText('1 registration needs fixing')).toBeOnTheScreen();
    expect(await screen.findByText('Needs fixing')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('shows only planted areas when that type is chosen', async () => {
    await renderList([buildSingleRegistration(), buildAreaRegistration()]);

    await pressControl('Type');
    await pressControl('Planted area', 'radio');

    await expectOnlyRow(AREA_TITLE);
  });

  it('shows only pending registrations when that status is chosen', async () => {
    await renderList([buildSingleRegistration({ status: 'pending' }), buildAreaRegistration()]);

    await pressControl('Status');
    await pressControl('Pending', 'radio');

    await expectOnlyRow(TREE_TITLE);
  });

  it('shows only the registrations of the chosen project', async () => {
    const { id: projectId, name } = FAKE_PROJECTS.gazi;
    const app = await renderList([buildSingleRegistration(), buildAreaRegistration({ projectId })]);
    await seedProjects(app.database);

    await pressControl('Project');
    await pressControl(name, 'radio');

    await expectOnlyRow(AREA_TITLE);
  });

  it('shows only overdue registrations when "Due for a visit" is on', async () => {
    await renderList([
      buildSingleRegistration({ plantDate: '2025-06-01' }),
      buildAreaRegistration(),
    ]);

    await pressControl('Due for a visit');

    await expectOnlyRow(TREE_TITLE);
  });

  it('shows only the tree whose tag is searched for', async () => {
    const plantLocations = [buildPlantLocation({ tag: 'A-114' })];
    await renderList([buildSingleRegistration({ plantLocations }), buildAreaRegistration()]);

    await pressControl('Search registrations');
    fireEvent.changeText(await screen.findByRole('searchbox'), 'a-11');

    await expectOnlyRow(TREE_TITLE);
  });

  it("closes the search when Android's back button is pressed", async () => {
    const pressBackButton = spyOnBackButton();
    await renderList([buildSingleRegistration()]);
    await pressControl('Search registrations');

    await pressBackButton();

    expect(await screen.findByRole('button', { name: 'Search registrations' })).toBeOnTheScreen();
  });

  it('shows a visit that became due while "Due for a visit" stayed on', async () => {
    const app = await renderList([buildSingleRegistration({ plantDate: '2025-12-16' })]);
    await pressControl('Due for a visit');
    await screen.findByText('No visits are due');
    app.openScreen('Tabs', { screen: 'Menu' });

    app.device.clock.setTime(Date.parse('2026-06-16T09:00:00.000Z'));
    app.openScreen('Tabs', { screen: 'Registrations' });

    expect(await screen.findByText('Due today')).toBeOnTheScreen();
  });

  it('restores the rows through "Show all" when nothing matches', async () => {
    await renderList([buildSingleRegistration()]);
    await pressControl('Status');
    await pressControl('Uploaded', 'radio');

    await pressControl('Show all');

    await expectOnlyRow(TREE_TITLE);
  });
});

describe('actions', () => {
  it('deletes a registration after the confirmation', async () => {
    await renderList([buildSingleRegistration()]);

    await chooseTreeAction('Delete');
    await pressControl('Delete');

    expect(await screen.findByText('No registrations yet')).toBeOnTheScreen();
  });

  it('keeps a registration when its deletion is cancelled', async () => {
    const record = buildSingleRegistration();
    const { database } = await renderList([record]);

    await chooseTreeAction('Delete');
    await pressControl('Cancel');

    await expectOnlyRow(TREE_TITLE);
    expect(await readRegistration(database, record.id)).not.toBeNull();
  });

  it('explains why Delete waits while a reply is awaited', async () => {
    const { database } = await renderList([buildSingleRegistration()]);
    await database.runTransaction(['registrations'], (transaction) =>
      transaction.runStatement("UPDATE registrations SET status = 'error', sent_payload = '{}'"),
    );
    await screen.findByText('Upload failed');

    await chooseTreeAction('Delete');

    expect(await screen.findByText('Waiting for the platform')).toBeOnTheScreen();
  });

  it('queues a registration when Upload is chosen', async () => {
    await renderList([buildSingleRegistration()]);

    await chooseTreeAction('Upload');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('takes a pending registration out of the queue when it is kept on the device', async () => {
    await renderList([buildSingleRegistration({ status: 'pending' })]);

    await chooseTreeAction('Keep only on this device');

    expect(await screen.findByText('Never uploads')).toBeOnTheScreen();
  });
});
