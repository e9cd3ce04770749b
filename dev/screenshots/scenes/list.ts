import type { Ring } from '@common/types.ts';

import { readAccount } from '@/database/account';
import { writeProjects } from '@/database/sync/writeProjects';
import { signIn } from '@/services/signIn';

import {
  buildAreaRegistration,
  buildMeasurement,
  buildPlantLocation,
  buildSingleRegistration,
  GREVILLEA,
  PRUNUS,
  seedRegistrations,
} from '../../../test/builders';
import {
  FAKE_ACCOUNTS,
  FAKE_PROJECTS,
  FAKE_SITES,
  startFakeServer,
} from '../../../test/fakes/server';
import type { Phone } from '../../../test/support/browser/phone';
import type { TestContext } from '../../../test/support/testContext';
import type { Scene } from '../scene';

const MS_PER_HOUR = 3_600_000;
const PENTAGON: Ring = [
  [36.8, -1.2994],
  [36.8006, -1.2992],
  [36.801, -1.2998],
  [36.8007, -1.3003],
  [36.8001, -1.3002],
];
const NORTH_RIDGE = {
  projectId: FAKE_SITES.northRidge.projectId,
  siteId: FAKE_SITES.northRidge.id,
};

async function seedList({ database, device }: TestContext): Promise<void> {
  const ownerId = (await readAccount(database))?.userId ?? null;
  const buildOrigin = (ageHours: number) => ({
    ownerId,
    createdAt: new Date(device.clock.getTimeMs() - ageHours * MS_PER_HOUR).toISOString(),
  });
  const plantedSpecies = [PRUNUS, GREVILLEA].map(({ id }) => ({
    speciesId: id,
    speciesName: null,
    treeCount: 600,
  }));
  const measurements = [buildMeasurement({ heightM: 1.24, diameterCm: 2.1 })];
  const unlistedSpecies = {
    speciesId: null,
    speciesName: 'Red-barked tree from the nursery behind the primary school',
  };
  return seedRegistrations(database, [
    buildAreaRegistration({
      ...buildOrigin(0),
      ...NORTH_RIDGE,
      status: 'pending',
      polygon: PENTAGON,
      plantedSpecies,
      plantLocations: [buildPlantLocation(), buildPlantLocation()],
    }),
    buildSingleRegistration({
      ...buildOrigin(0.5),
      plantLocations: [buildPlantLocation({ tag: 'A-114', measurements })],
    }),
    buildSingleRegistration({
      ...buildOrigin(24),
      status: 'corrupt',
      plantLocations: [buildPlantLocation({ speciesId: null })],
    }),
    buildAreaRegistration({
      ...buildOrigin(24.5),
      ...NORTH_RIDGE,
      status: 'uploaded',
      platformId: 'RM-7K4Q2M',
      plantDate: '2025-05-20',
      plantLocations: [buildPlantLocation()],
    }),
    buildSingleRegistration({
      ...buildOrigin(96),
      keepLocal: true,
      plantLocations: [buildPlantLocation(unlistedSpecies)],
    }),
    buildAreaRegistration({ ...buildOrigin(97), status: 'draft', plantedSpecies: [] }),
  ]);
}

/** Opens the list, then presses the buttons in order. */
function showList(...buttonNames: string[]): (phone: Phone) => Promise<void> {
  return async ({ page, openScreen }) => {
    await openScreen('Tabs', { screen: 'Registrations' });
    for (const name of buttonNames) await page.getByRole('button', { name }).first().click();
  };
}

function showSearch(text: string): (phone: Phone) => Promise<void> {
  return async (phone) => {
    await showList('Search registrations')(phone);
    await phone.page.getByRole('searchbox').fill(text);
    await phone.page.getByText('1,200 trees · 2 species').waitFor({ state: 'hidden' });
  };
}

export const scenes: Scene[] = [
  { name: 'empty', showState: showList() },
  {
    name: 'loading',
    showState: async (phone: Phone): Promise<void> => {
      await phone.blockDatabase();
      await showList()(phone);
    },
  },
  {
    name: 'error',
    seed: ({ database }) =>
      database.runTransaction([], (transaction) =>
        transaction.executeScript('DROP TABLE field_values'),
      ),
    showState: showList(),
  },
  { name: 'filled', seed: seedList, showState: showList() },
  {
    name: 'offline',
    startServer: startFakeServer,
    seed: async (context: TestContext): Promise<void> => {
      await signIn(context, FAKE_ACCOUNTS.planter);
      await context.database.runTransaction(['projects'], (transaction) =>
        writeProjects(transaction, {
          projects: [FAKE_PROJECTS.kijabe],
          sites: [FAKE_SITES.northRidge],
        }),
      );
      await seedList(context);
      context.device.network.setConnectionType('none');
    },
    showState: showList(),
  },
  {
    name: 'scrolled',
    seed: seedList,
    async showState(phone: Phone): Promise<void> {
      await showList()(phone);
      await phone.page.getByText('Today').hover();
      await phone.page.mouse.wheel(0, 10_000);
      await phone.page.getByText('Tap to continue').scrollIntoViewIfNeeded();
    },
  },
  { name: 'status-filter', seed: seedList, showState: showList('Status') },
  { name: 'due', seed: seedList, showState: showList('Due for a visit') },
  { name: 'search', seed: seedList, showState: showSearch('a-114') },
  { name: 'no-match', seed: seedList, showState: showSearch('baobab') },
  { name: 'actions', seed: seedList, showState: showList('Actions for') },
  { name: 'delete', seed: seedList, showState: showList('Actions for', 'Delete') },
];
