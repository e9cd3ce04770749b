import { act, screen, waitFor } from '@testing-library/react-native';

import { searchSpecies } from '@/database/species/speciesSearch';
import { addUnlistedSpecies } from '@/services/userSpecies';

import { PRUNUS } from '../builders';
import { startFakeServer, type FakeServer } from '../fakes/server';
import { buildSpecies, seedCatalogue, seedUserSpecies } from '../speciesBuilders';
import { pressControl, typeText } from '../support/controls';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { waitForUserSpecies } from '../support/userSpecies';

let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer();
});
afterEach(() => server.stop());

async function openSpeciesTab(options: Parameters<typeof renderApp>[0] = {}): Promise<RenderedApp> {
  const app = await renderApp({ seed: ({ database }) => seedCatalogue(database), ...options });
  app.openScreen('Tabs', { screen: 'Species' });
  return app;
}

async function openWithMuiri(): Promise<RenderedApp> {
  return openSpeciesTab({
    seed: async ({ database }) => {
      await seedCatalogue(database);
      await seedUserSpecies(database, PRUNUS.id, 'Muiri');
    },
  });
}

function typeQuery(query: string): Promise<void> {
  return typeText('Search species', query);
}

describe('search', () => {
  it('adds a catalogue species to my species while offline', async () => {
    const app = await openSpeciesTab();

    await typeQuery('pru afr');
    await pressControl('Add Prunus africana to my species');

    expect(await screen.findByText('My species')).toBeVisible();
    await waitForUserSpecies(app, [{ speciesId: PRUNUS.id }]);
  });

  it.each(['muir', 'muirri', 'pru afr', 'Prunus afrikana'])(
    'finds my species for "%s"',
    async (query) => {
      await openWithMuiri();
      await typeQuery('grevillea');
      await screen.findByText('Grevillea robusta');

      await typeQuery(query);

      expect(await screen.findByText('Muiri')).toBeVisible();
    },
  );

  it('names the synonym that matched', async () => {
    await openSpeciesTab();

    await typeQuery('Acacia senegal');

    expect(await screen.findByText('Current name of Acacia senegal')).toBeVisible();
  });

  it('caches a species that only the server found when it is chosen', async () => {
    server.state.uncachedSpecies.push(buildSpecies('Bellis perennis'));
    const app = await openSpeciesTab({ apiBaseUrl: server.baseUrl });

    await typeQuery('bellis');
    await pressControl('Add Bellis perennis to my species');

    await waitForUserSpecies(app, [{ scientificName: 'Bellis perennis' }]);
    expect(await searchSpecies(app.database, 'bel per')).toHaveLength(1);
  });

  it('reports no missing species while the first search is still running', async () => {
    const { database } = await openWithMuiri();
    await screen.findByText('Muiri');
    let releaseDatabase;
    void database.runTransaction([], () => new Promise((resolve) => (releaseDatabase = resolve)));

    await typeQuery('g');
    const banner = screen.queryByText('No species found');
    await act(async () => releaseDatabase());

    expect(banner).toBeNull();
  });

  it('says that only the phone was searched when the server is unreachable', async () => {
    await openSpeciesTab();

    await typeQuery('bellis');

    expect(await screen.findByText(/only the species on this phone/)).toBeVisible();
    expect(screen.getByText('No species found')).toBeVisible();
  });
});

it('downloads the missing catalogue when the connection returns', async () => {
  const { device } = await openSpeciesTab({
    apiBaseUrl: server.baseUrl,
    seed: (context) => context.device.network.setConnectionType('none'),
  });
  await screen.findByText('The catalogue is not on this phone yet');

  act(() => device.network.setConnectionType('wifi'));

  expect(await screen.findByText('The catalogue is saved for offline use')).toBeVisible();
});

describe('a species that is not in the list', () => {
  it('is saved with its name and picture on a phone without a catalogue', async () => {
    const app = await openSpeciesTab({ seed: undefined });

    await pressControl(/Not in the list/);
    await typeText('Species name', ' Mukau  tree ');
    await pressControl('Gallery');
    await waitFor(() => expect(screen.queryByText('Gallery')).toBeNull());
    await pressControl('Use this name');

    await waitForUserSpecies(app, [
      { speciesName: 'Mukau tree', photo: { id: expect.any(String) } },
    ]);
  });

  it('keeps one entry, with the new picture, when its name is typed again', async () => {
    const app = await openSpeciesTab({
      seed: (context) => addUnlistedSpecies(context, { id: 'first', speciesName: 'Mukau' }),
    });

    await pressControl(/Not in the list/);
    await typeText('Species name', 'mukau');
    await pressControl('Gallery');
    await waitFor(() => expect(screen.queryByText('Gallery')).toBeNull());
    await pressControl('Use this name');

    await waitForUserSpecies(app, [{ id: 'first', photo: { id: expect.any(String) } }]);
  });

  it('is refused without a name', async () => {
    await openSpeciesTab();

    await pressControl(/Not in the list/);
    await pressControl('Use this name');

    expect(await screen.findByText('Type a name for this species')).toBeVisible();
  });
});

describe('one of my species', () => {
  async function openEntry(): Promise<RenderedApp> {
    const app = await openWithMuiri();
    await pressControl(/Muiri/);
    await screen.findByLabelText('Your name for it');
    return app;
  }

  it('shows its new alias in the list after saving', async () => {
    await openEntry();

    await typeText('Your name for it', 'Red stinkwood');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: /Red stinkwood/ })).toBeVisible();
  });

  it('keeps the typed alias and says so when the save fails', async () => {
    const { device } = await openEntry();
    device.disk.isFull = true;

    await typeText('Your name for it', 'Red stinkwood');
    await pressControl('Save');

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Red stinkwood')).toBeOnTheScreen();
  });

  it('asks before leaving with an unsaved alias', async () => {
    await openEntry();

    await typeText('Your name for it', 'Red stinkwood');
    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is removed with its picture file after a confirmation', async () => {
    const app = await openEntry();
    await pressControl('Gallery');
    await waitForUserSpecies(app, [{ photo: { id: expect.any(String) } }]);

    await pressControl('Remove from my species');
    await pressControl('Remove');

    expect(await screen.findByText('Keep your species at hand')).toBeOnTheScreen();
    expect(await app.device.photoStorage.listFileNames()).toEqual([]);
  });
});
