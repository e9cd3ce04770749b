import type { RegistrationRecord } from '@/domain/registrationRecord';
import { addPhoto } from '@/services/photos';

import { startFakeServer } from '../../../test/fakes/server';
import type { Phone } from '../../../test/support/browser/phone';
import { startRemeasurementDraft } from '../../../test/support/queuedItems';
import type { TestContext } from '../../../test/support/testContext';
import {
  SINGLE_TREE,
  buildArea,
  dropTable,
  pressButton,
  scrollToText,
  seedAccount,
  type SceneAction,
} from '../monitoringFixtures';
import type { Scene } from '../scene';

const AREA = buildArea();
const HALF_VISITED_AREA = buildArea(4);
const UNSENT = { status: 'local', platformId: null } as const;

function createScene(
  name: string,
  record: RegistrationRecord,
  route: 'RegistrationDetail' | 'Visit',
  interact?: SceneAction,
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

const typeSizes = (height: string, diameter: string) => async (phone: Phone) => {
  await phone.page.getByRole('textbox', { name: /Height/ }).fill(height);
  await phone.page.getByRole('textbox', { name: /Diameter/ }).fill(diameter);
};

function createMissingScene(name: string, expectedText: string): Scene {
  return {
    name,
    async showState({ openScreen, page }) {
      await openScreen('RegistrationDetail', { registrationId: 'missing' });
      await page.getByText(expectedText, { exact: true }).waitFor();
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
  createScene('detail-due', buildArea(0, { plantDate: '2025-06-01' }), 'RegistrationDetail'),
  createScene('detail-all-trees', AREA, 'RegistrationDetail', pressButton('Show all 12 trees')),
  createMissingScene('detail-missing', 'This is no longer on this phone'),
  { ...createMissingScene('detail-error', 'Try again'), seed: dropTable('field_values') },
  {
    name: 'detail-loading',
    async showState({ blockDatabase, openScreen }: Phone): Promise<void> {
      await blockDatabase();
      await openScreen('RegistrationDetail', { registrationId: AREA.id });
    },
  },
  createScene('tree-dead', AREA, 'RegistrationDetail', pressButton(/A-104/)),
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
  createScene('visit-no-match', AREA, 'Visit', async (phone) => {
    await pressButton('Choose a tree')(phone);
    await phone.page.getByLabel('Tag, species or ID').fill('B-7');
  }),
  createScene('visit-no-signal', AREA, 'Visit', undefined, ({ device }) => {
    device.location.hasSignal = false;
  }),
  createScene('visit-disk-full', AREA, 'Visit', async (phone) => {
    await phone.setControls({ isDiskFull: true });
    await typeSizes('1.62', '2.8')(phone);
    await phone.page.getByText(/could not be saved/).waitFor();
  }),
  createScene('visit-skipped', buildArea(11), 'Visit', pressButton('Skip')),
];
