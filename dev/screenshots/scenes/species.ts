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
  return database.write([], (transaction) =>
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
  return async ({ navigate, page }: Phone): Promise<void> => {
    await navigate('Tabs', { screen: 'Species' });
    if (query) await page.getByLabel('Search species').fill(query);
    await page.getByText(expectedText).first().waitFor();
  };
}

function showRowTarget(rowName: string, expectedText: string): Scene['show'] {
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

async function showPicker({ navigate, page }: Phone): Promise<void> {
  await navigate('RegistrationFlow');
  for (const name of ['Mark the tree', 'Use my position', 'Choose a species']) {
    await page.getByRole('button', { name }).click();
  }
  await page.getByText('Recently used').waitFor();
}

export const scenes: Scene[] = [
  { name: 'empty', seed: seedCompleteCatalogue, show: showTab('Keep your species at hand') },
  { name: 'mine', seed: seedMySpecies, show: showTab('Muiri') },
  { name: 'search', seed: seedMySpecies, show: showTab('Apricot', 'pru a') },
  { name: 'synonym', seed: seedMySpecies, show: showTab('Current name of', 'Acacia senegal') },
  { name: 'no-match', seed: seedMySpecies, show: showTab('No answer from the server', 'baobab') },
  {
    name: 'found-online',
    seed: seedMySpecies,
    startServer: startServerWith(({ state }) => {
      state.uncachedSpecies = [buildSpecies('Musa acuminata', { family: 'Musaceae' })];
    }),
    show: showTab('Found online', 'musa'),
  },
  {
    name: 'downloading',
    seed: (context) => seedCheckpoint(context, 53_208),
    startServer: startServerWith((server) => server.addFault({ type: 'slow' })),
    show: showTab('Downloading the catalogue'),
  },
  { name: 'offline', show: showTab('The catalogue is not on this phone yet') },
  {
    name: 'server-error',
    startServer: startServerWith((server) => server.addFault({ type: 'serverError' })),
    show: showTab('The server is not answering'),
  },
  { name: 'unlisted', show: showRowTarget('Not in the list', 'Use this name') },
  { name: 'entry', seed: seedMySpecies, show: showRowTarget('Mwarobaini', 'Also known as') },
  { name: 'picker', seed: seedRecentSpecies, show: showPicker },
];
