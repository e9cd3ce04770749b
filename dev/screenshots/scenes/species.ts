import { writeCatalogueCheckpoint } from '@/database/species/catalogueDownload';
import { addPhoto } from '@/services/photos';
import { addUnlistedSpecies } from '@/services/userSpecies';

import {
  buildSingleRegistration,
  buildUuid,
  GREVILLEA,
  PRUNUS,
  seedRegistrations,
} from '../../../test/builders';
import { startFakeServer, type FakeServer } from '../../../test/fakes/server';
import { buildSpecies, seedCatalogue, seedUserSpecies } from '../../../test/speciesBuilders';
import type { Phone } from '../../../test/support/browser/phone';
import type { TestContext } from '../../../test/support/testContext';
import type { Scene } from '../scene';

function seedCheckpoint({ database }: TestContext, remainingCount: number): Promise<void> {
  return database.runTransaction([], (transaction) =>
    writeCatalogueCheckpoint(transaction, { cursor: '3', downloadedCount: 40_000, remainingCount }),
  );
}

async function seedCompleteCatalogue(context: TestContext): Promise<void> {
  await seedCatalogue(context.database);
  await seedCheckpoint(context, 0);
}

async function seedMySpecies(context: TestContext): Promise<void> {
  await seedCompleteCatalogue(context);
  await seedUserSpecies(context.database, PRUNUS.id, 'Muiri');
  await seedUserSpecies(context.database, GREVILLEA.id);
  const ownerRef = await seedUserSpecies(context.database, 'Azadirachta indica', 'Mwarobaini');
  await addPhoto(context, { ownerRef, registrationId: null }, 'gallery');
  await addUnlistedSpecies(context, { id: buildUuid(), speciesName: 'Mukau' });
}

function startServerWith(configure: (server: FakeServer) => void): Scene['startServer'] {
  return async () => {
    const server = await startFakeServer();
    configure(server);
    return server;
  };
}

function showTab(expectedText: string, query = '') {
  return async ({ openScreen, page }: Phone): Promise<void> => {
    await openScreen('Tabs', { screen: 'Species' });
    if (query) await page.getByLabel('Search species').fill(query);
    await page.getByText(expectedText).first().waitFor();
  };
}

function showRowTarget(rowName: string, expectedText: string): Scene['showState'] {
  return async (phone) => {
    await showTab(rowName)(phone);
    await phone.page.getByRole('button', { name: rowName }).click();
    await phone.page.getByText(expectedText).first().waitFor();
  };
}

async function seedRecentSpecies(context: TestContext): Promise<void> {
  await seedMySpecies(context);
  await seedRegistrations(context.database, [buildSingleRegistration()]);
}

async function showPicker({ openScreen, page }: Phone): Promise<void> {
  await openScreen('RegistrationFlow');
  for (const name of ['Mark the tree', 'Use my position', 'Choose a species']) {
    await page.getByRole('button', { name }).click();
  }
  await page.getByText('Recently used').waitFor();
}

export const scenes: Scene[] = [
  { name: 'empty', seed: seedCompleteCatalogue, showState: showTab('Keep your species at hand') },
  { name: 'mine', seed: seedMySpecies, showState: showTab('Muiri') },
  { name: 'search', seed: seedMySpecies, showState: showTab('Apricot', 'pru a') },
  { name: 'synonym', seed: seedMySpecies, showState: showTab('Current name of', 'Acacia senegal') },
  {
    name: 'no-match',
    seed: seedMySpecies,
    showState: showTab('No answer from the server', 'baobab'),
  },
  {
    name: 'found-online',
    seed: seedMySpecies,
    startServer: startServerWith(({ state }) => {
      state.uncachedSpecies = [buildSpecies('Musa acuminata', { family: 'Musaceae' })];
    }),
    showState: showTab('Found online', 'musa'),
  },
  {
    name: 'downloading',
    seed: (context) => seedCheckpoint(context, 53_208),
    startServer: startServerWith((server) => server.addFault({ type: 'slow' })),
    showState: showTab('Downloading the catalogue'),
  },
  { name: 'offline', showState: showTab('The catalogue is not on this phone yet') },
  {
    name: 'server-error',
    startServer: startServerWith((server) => server.addFault({ type: 'serverError' })),
    showState: showTab('The server is not answering'),
  },
  { name: 'unlisted', showState: showRowTarget('Not in the list', 'Use this name') },
  { name: 'entry', seed: seedMySpecies, showState: showRowTarget('Mwarobaini', 'Also known as') },
  { name: 'picker', seed: seedRecentSpecies, showState: showPicker },
];
