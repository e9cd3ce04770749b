import type { Position } from '@common/types.ts';

import type { RegistrationRecord } from '@/domain/registrationRecord';
import { addPhoto } from '@/services/photos';
import { signIn } from '@/services/signIn';
import { downloadProjects } from '@/sync/download/downloadProjects';
import { callWithSession } from '@/services/session';

import {
  GREVILLEA,
  PRUNUS,
  buildAreaRegistration,
  buildFieldValue,
  buildSingleRegistration,
  seedRegistrations,
} from '../../../test/builders';
import { FAKE_ACCOUNTS, FAKE_SITES, startFakeServer } from '../../../test/fakes/server';
import { buildRemeasuredTree, buildRemeasurement } from '../../../test/monitoringBuilders';
import type { Phone } from '../../../test/support/browser/phone';
import { startRemeasurementDraft } from '../../../test/support/queuedItems';
import type { TestContext } from '../../../test/support/testContext';
import type { Scene } from '../scene';

/** The scenes run on 2026-06-15. */
const PLANT_DATE = '2025-04-12';

/** Hundredths of the way across the square at 36.8, -1.3. */
const toPoint = (x: number, y: number): Position => [36.8 + x / 1e5, -1.3 + y / 1e5];

function buildSample(index: number, isVisitedToday = false) {
  const isDead = index % 5 === 3;
  const tree = buildRemeasuredTree(
    [
      buildRemeasurement('2025-10-14', (72 + index * 2) / 100),
      buildRemeasurement('2026-04-10', isDead ? 'drought' : (120 + index * 3) / 100),
      ...(isVisitedToday
        ? [buildRemeasurement('2026-06-15', isDead ? 'drought' : 1.52, { status: 'pending' })]
        : []),
    ],
    {
      tag: `A-${101 + index}`,
      platformId: `RM-7K4Q2M-${index + 1}`,
      speciesId: index % 3 === 2 ? GREVILLEA.id : PRUNUS.id,
      point: toPoint(24 + ((index * 37) % 80), 18 + ((index * index * 17) % 59)),
    },
  );
  Object.assign(tree.measurements[0] ?? {}, {
    visitDate: PLANT_DATE,
    takenAt: `${PLANT_DATE}T09:00:00.000Z`,
  });
  return tree;
}

function buildArea(visitedCount = 0, overrides: Partial<RegistrationRecord> = {}) {
  return buildAreaRegistration({
    status: 'uploaded',
    platformId: 'RM-7K4Q2M',
    projectId: FAKE_SITES.northRidge.projectId,
    siteId: FAKE_SITES.northRidge.id,
    plantDate: PLANT_DATE,
    polygon: [toPoint(10, 12), toPoint(98, 0), toPoint(132, 54), toPoint(84, 100), toPoint(0, 80)],
    plantedSpecies: [
      { speciesId: PRUNUS.id, speciesName: null, treeCount: 700 },
      { speciesId: GREVILLEA.id, speciesName: null, treeCount: 380 },
      { speciesId: null, speciesName: 'Mukinduri', treeCount: 120 },
    ],
    plantLocations: Array.from({ length: 12 }, (_, index) =>
      buildSample(index, index < visitedCount),
    ),
    fieldValues: [
      buildFieldValue(),
      buildFieldValue({ label: 'Landowner', value: 'Parcel 12 cooperative', isPrivate: true }),
    ],
    ...overrides,
  });
}

const AREA = buildArea();
const HALF_VISITED_AREA = buildArea(4);
const UNSENT = { status: 'local', platformId: null } as const;
const SINGLE_TREE = buildSingleRegistration({
  status: 'pending',
  plantDate: PLANT_DATE,
  plantLocations: [{ ...buildSample(0, true), platformId: null }],
});

async function seedAccount(context: TestContext, records: RegistrationRecord[]): Promise<void> {
  await signIn(context, FAKE_ACCOUNTS.planter);
  await callWithSession(context, (session) => downloadProjects({ ...context, session }));
  await seedRegistrations(context.database, records);
  context.device.network.setConnectionType('none');
  context.device.location.setPosition(toPoint(4, 50));
}

function createScene(
  name: string,
  record: RegistrationRecord,
  route: 'RegistrationDetail' | 'Visit',
  interact?: (phone: Phone) => Promise<unknown>,
  adjustSeed?: (context: TestContext) => unknown,
): Scene {
  return {
    name,
    startServer: startFakeServer,
    async seed(context) {
      await seedAccount(context, [record]);
      await adjustSeed?.(context);
    },
    async showState(phone) {
      await phone.openScreen(route, { registrationId: record.id });
      const text = route === 'Visit' ? /trees done/ : 'Details';
      await phone.page.getByText(text, { exact: true }).waitFor();
      await interact?.(phone);
    },
  };
}

const pressButton = (name: string | RegExp) => (phone: Phone) =>
  phone.page.getByRole('button', { name }).first().click();

const scrollToText = (text: string) => (phone: Phone) =>
  phone.page
    .getByText(text, { exact: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));

const typeSizes = (height: string, diameter: string) => async (phone: Phone) => {
  await phone.page.getByRole('textbox', { name: /Height/ }).fill(height);
  await phone.page.getByRole('textbox', { name: /Diameter/ }).fill(diameter);
};

function createReportScene(name: string, interact?: (phone: Phone) => Promise<unknown>): Scene {
  const records = [
    AREA,
    buildArea(0, { siteId: FAKE_SITES.riverBend.id, plantLocations: [] }),
    SINGLE_TREE,
  ];
  return {
    name,
    startServer: startFakeServer,
    seed: (context) => seedAccount(context, records),
    async showState(phone) {
      await phone.openScreen('ProgressReport');
      await phone.page.getByText('trees planted').waitFor();
      await interact?.(phone);
    },
  };
}

export const scenes: Scene[] = [
  createScene('detail-area', AREA, 'RegistrationDetail'),
  createScene('detail-trees', AREA, 'RegistrationDetail', scrollToText('Sample trees')),
  createScene('detail-data', AREA, 'RegistrationDetail', scrollToText('Form answers')),
  createScene('detail-single', SINGLE_TREE, 'RegistrationDetail'),
  createScene(
    'detail-no-samples',
    buildArea(0, { ...UNSENT, plantLocations: [] }),
    'RegistrationDetail',
  ),
  createScene('detail-local', buildArea(0, UNSENT), 'RegistrationDetail'),
  createScene(
    'detail-damaged',
    buildArea(0, { ...UNSENT, status: 'corrupt' }),
    'RegistrationDetail',
    undefined,
    ({ database }) =>
      database.runTransaction([], (writer) =>
        writer.executeScript(`UPDATE registrations SET polygon = '[['`),
      ),
  ),
  {
    name: 'detail-missing',
    showState: async ({ openScreen, page }: Phone): Promise<void> => {
      await openScreen('RegistrationDetail', { registrationId: 'missing' });
      await page.getByText('This is no longer on this phone').waitFor();
    },
  },
  createScene('tree', HALF_VISITED_AREA, 'RegistrationDetail', pressButton(/A-101/)),
  createScene(
    'tree-history',
    HALF_VISITED_AREA,
    'RegistrationDetail',
    async (phone) => {
      await pressButton(/A-101/)(phone);
      await scrollToText('History')(phone);
    },
    (context) => {
      const ownerRef = HALF_VISITED_AREA.plantLocations[0]?.measurements[2]?.id ?? '';
      return addPhoto(context, { ownerRef, registrationId: HALF_VISITED_AREA.id }, 'camera');
    },
  ),
  createScene('visit', HALF_VISITED_AREA, 'Visit', typeSizes('1.62', '2.8')),
  createScene('visit-dead', HALF_VISITED_AREA, 'Visit', async (phone) => {
    await phone.page.getByRole('radio', { name: 'Dead' }).click();
    await pressButton('Save and find next')(phone);
  }),
  createScene('visit-implausible', HALF_VISITED_AREA, 'Visit', async (phone) => {
    await typeSizes('16.2', '2.8')(phone);
    await pressButton('Save and find next')(phone);
  }),
  createScene('visit-trees', HALF_VISITED_AREA, 'Visit', pressButton('Choose a tree')),
  createScene('visit-denied', AREA, 'Visit', undefined, ({ device }) => {
    device.location.access = 'denied';
  }),
  createScene('visit-earlier-draft', AREA, 'Visit', undefined, async (context) => {
    await startRemeasurementDraft(context, AREA, '2026-05-02');
  }),
  createScene('visit-wrong-clock', buildArea(0, { plantDate: '2027-04-12' }), 'Visit'),
  createScene('visit-summary', buildArea(12), 'Visit'),
  createReportScene('report'),
  createReportScene('report-breakdown', scrollToText('By species')),
  createReportScene('report-offline', async (phone) => {
    await pressButton(/Download registrations/)(phone);
    await scrollToText('The file could not be downloaded')(phone);
  }),
  {
    name: 'report-empty',
    showState: async ({ openScreen, page }: Phone): Promise<void> => {
      await openScreen('ProgressReport');
      await page.getByText('Nothing to report yet').waitFor();
    },
  },
  {
    name: 'report-loading',
    showState: async ({ blockDatabase, openScreen }: Phone): Promise<void> => {
      await blockDatabase();
      await openScreen('ProgressReport');
    },
  },
];
