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

function showAfterPresses(buttonNames: string[], expectedText: string): Scene['showState'] {
  return async ({ openScreen, page }) => {
    await openScreen('Tabs', { screen: 'Species' });
    for (const name of buttonNames) await page.getByRole('button', { name }).click();
    await page.getByText(expectedText).first().waitFor();
  };
}

async function seedRecentSpecies(context: TestContext): Promise<void> {
  await seedMySpecies(context);
  await seedRegistrations(context.database, [buildSingleRegistration()]);
}

function showPicker(expectedText: string): Scene['showState'] {
  return async ({ openScreen, page }) => {
    await openScreen('RegistrationFlow');
    for (const name of ['Mark the tree', 'Use my position', 'Choose a species']) {
      await page.getByRole('button', { name }).click();
    }
    await page.getByText(expectedText).waitFor();
  };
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
    name: 'searching-online',
    seed: seedMySpecies,
    startServer: startServerWith((server) => server.addFault({ type: 'slow' })),
    showState: showTab('Looking for more names online', 'musa'),
  },
  { name: 'misspelled', seed: seedMySpecies, showState: showTab('similar name', 'Prunus avum') },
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
  { name: 'offline-search', showState: showTab('No answer from the server', 'mukau') },
  {
    name: 'paused',
    seed: async (context: TestContext): Promise<void> => {
      await seedMySpecies(context);
      await seedCheckpoint(context, 53_208);
    },
    showState: showTab('Part of the catalogue is missing'),
  },
  {
    name: 'server-error',
    startServer: startServerWith((server) => server.addFault({ type: 'serverError' })),
    showState: showTab('The server is not answering'),
  },
  {
    name: 'storage-error',
    startServer: startFakeServer,
    seed: ({ device }) => device.network.setConnectionType('none'),
    async showState(phone: Phone): Promise<void> {
      await phone.setControls({ isDiskFull: true, connectionType: 'wifi' });
      await showTab('Free some storage')(phone);
    },
  },
  {
    name: 'loading',
    seed: seedCompleteCatalogue,
    async showState(phone: Phone): Promise<void> {
      await phone.blockDatabase();
      await showTab('Not in the list')(phone);
    },
  },
  {
    name: 'load-error',
    seed: async (context: TestContext): Promise<void> => {
      await seedCompleteCatalogue(context);
      await context.database.runTransaction([], (transaction) =>
        transaction.executeScript('DROP TABLE species_terms'),
      );
    },
    showState: showTab('Try again', 'prunus'),
  },
  { name: 'unlisted', showState: showAfterPresses(['Not in the list'], 'Use this name') },
  {
    name: 'unlisted-error',
    showState: showAfterPresses(['Not in the list', 'Use this name'], 'Type a name for'),
  },
  {
    name: 'entry',
    seed: seedMySpecies,
    showState: showAfterPresses(['Mwarobaini'], 'Also known as'),
  },
  {
    name: 'entry-unlisted',
    seed: seedMySpecies,
    showState: showAfterPresses(['Mukau'], 'keep the earlier name'),
  },
  {
    name: 'entry-remove',
    seed: seedMySpecies,
    showState: showAfterPresses(['Muiri', 'Remove from my species'], 'Remove Muiri?'),
  },
  {
    name: 'entry-camera-denied',
    seed: async (context: TestContext): Promise<void> => {
      await seedMySpecies(context);
      context.device.camera.access = 'blocked';
    },
    showState: showAfterPresses(['Muiri', 'Camera'], 'Skip'),
  },
  {
    name: 'entry-missing',
    async showState({ openScreen, page }: Phone): Promise<void> {
      await openScreen('UserSpecies', { userSpeciesId: buildUuid() });
      await page.getByText('no longer in your list').waitFor();
    },
  },
  { name: 'picker', seed: seedRecentSpecies, showState: showPicker('Recently used') },
  {
    name: 'picker-first-use',
    seed: seedCompleteCatalogue,
    showState: showPicker('Type the first letters'),
  },
];
