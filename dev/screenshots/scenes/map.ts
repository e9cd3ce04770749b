import { closeRing } from '@common/geometry.ts';
import type { Position, Ring } from '@common/types.ts';

import { readAccount } from '@/database/account';
import { signIn } from '@/services/signIn';

import {
  buildAreaRegistration,
  buildSingleRegistration,
  seedRegistrations,
} from '../../../test/builders';
import { FAKE_ACCOUNTS, startFakeServer } from '../../../test/fakes/server';
import type { Phone } from '../../../test/support/browser/phone';
import { seedProjects } from '../../../test/support/projects';
import type { TestContext } from '../../../test/support/testContext';
import type { Scene } from '../scene';

/** `east` and `south` are in units of about 1.1 m from the site's north-west corner. */
function getSitePosition(east: number, south: number): Position {
  return [36.8 + east / 1e5, -1.3 - south / 1e5];
}

function createRing(...offsets: [number, number][]): Ring {
  return offsets.map(([east, south]) => getSitePosition(east, south));
}

async function seedSite({ database, device }: TestContext): Promise<void> {
  const siteRing = createRing([0, 50], [180, 0], [370, 65], [376, 390], [255, 490], [20, 450]);
  const ownerId = (await readAccount(database))?.userId ?? null;
  const origin = { ownerId, projectId: 'kijabe', siteId: 'ridge' };
  await seedProjects(
    database,
    [{ id: 'kijabe', name: 'Kijabe Escarpment', boundary: null }],
    [
      {
        id: 'ridge',
        projectId: 'kijabe',
        name: 'North ridge',
        boundary: { type: 'Polygon', coordinates: [closeRing(siteRing)] },
      },
    ],
  );
  const createArea = (status: 'uploaded' | 'local', ...offsets: [number, number][]) =>
    buildAreaRegistration({ ...origin, status, polygon: createRing(...offsets) });
  const createTree = (status: 'uploaded' | 'local' | 'error', point: Position) =>
    buildSingleRegistration({ ...origin, status, point });
  await seedRegistrations(database, [
    createArea('uploaded', [36, 120], [138, 92], [176, 160], [126, 226], [48, 206]),
    createArea('local', [206, 95], [298, 86], [334, 158], [244, 186]),
    createArea('uploaded', [106, 298], [202, 270], [240, 350], [180, 416], [94, 380]),
    createTree('local', getSitePosition(215, 225)),
    createTree('uploaded', getSitePosition(284, 258)),
    createTree('error', getSitePosition(52, 278)),
    ...['RM-7K4Q2M', 'RM-C9D3XW', 'RM-H5T8NB'].map((platformId) => ({
      ...createTree('uploaded', getSitePosition(312, 350)),
      platformId,
    })),
  ]);
  device.location.setPosition(getSitePosition(258, 416), 28);
}

async function openPicker({ page }: Phone): Promise<void> {
  await page.getByRole('button', { name: /Go to a project or site/ }).click();
  await page.getByRole('dialog').waitFor();
}

async function showSite(phone: Phone): Promise<void> {
  await openPicker(phone);
  await phone.page.getByRole('radio', { name: /North ridge/ }).click();
  await phone.page.getByRole('img', { name: '3 registrations' }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'empty' },
  { name: 'site', seed: seedSite, showState: showSite },
  { name: 'picker', seed: seedSite, showState: openPicker },
  {
    name: 'legend',
    seed: seedSite,
    showState: ({ page }) => page.getByRole('button', { name: 'Layers and legend' }).click(),
  },
  {
    name: 'same-position',
    seed: seedSite,
    async showState(phone: Phone): Promise<void> {
      await showSite(phone);
      await phone.page.getByRole('img', { name: '3 registrations' }).click({ force: true });
      await phone.page.getByText('3 registrations here').waitFor();
    },
  },
  {
    name: 'region',
    seed: seedSite,
    async showState({ page }: Phone): Promise<void> {
      await page.getByRole('img', { name: 'Your position' }).waitFor();
      for (let step = 0; step < 12; step += 1) {
        await page.getByRole('button', { name: 'Zoom out' }).click();
      }
    },
  },
  {
    name: 'offline',
    startServer: startFakeServer,
    async seed(context: TestContext): Promise<void> {
      await signIn(context, FAKE_ACCOUNTS.planter);
      await seedSite(context);
      context.device.network.setConnectionType('none');
      await context.database.runTransaction([], (transaction) =>
        transaction.runStatement(
          "UPDATE registrations SET status = 'pending' WHERE status = 'error'",
        ),
      );
    },
  },
  { name: 'permission-prompt', seed: ({ device }) => (device.location.access = 'undetermined') },
  {
    name: 'denied',
    async seed(context: TestContext): Promise<void> {
      await seedSite(context);
      context.device.location.access = 'blocked';
    },
  },
  {
    name: 'error',
    seed: ({ database }) =>
      database.runTransaction([], (transaction) =>
        transaction.executeScript('DROP VIEW visible_map_cells'),
      ),
    showState: ({ page }) => page.getByText('The registrations could not be drawn').waitFor(),
  },
];
