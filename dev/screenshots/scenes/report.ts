import { seedRegistrations } from '../../../test/builders';
import { FAKE_SITES, startFakeServer } from '../../../test/fakes/server';
import type { Phone } from '../../../test/support/browser/phone';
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

const UNVISITED_AREA = buildArea(0, { siteId: FAKE_SITES.riverBend.id, plantLocations: [] });
const RECORDS = [buildArea(), UNVISITED_AREA, SINGLE_TREE];

function createScene(name: string, interact?: SceneAction, records = RECORDS): Scene {
  return {
    name,
    startServer: startFakeServer,
    seed: (context) => seedAccount(context, records),
    async showState(phone) {
      await showText('trees planted')(phone);
      await interact?.(phone);
    },
  };
}

function showText(expectedText: string): SceneAction {
  return async ({ openScreen, page }) => {
    await openScreen('ProgressReport');
    await page.getByText(expectedText, { exact: true }).waitFor();
  };
}

async function startDownload(phone: Phone): Promise<void> {
  await phone.setControls({ connectionType: 'wifi' });
  await pressButton(/Download measurements/)(phone);
}

export const scenes: Scene[] = [
  createScene('filled'),
  createScene('not-remeasured', undefined, [UNVISITED_AREA]),
  createScene('breakdown', scrollToText('By species')),
  createScene('offline', async (phone) => {
    await pressButton(/Download registrations/)(phone);
    await scrollToText('The file could not be downloaded')(phone);
  }),
  createScene('downloading', async (phone) => {
    await phone.page
      .evaluate(`void (window.preview.dependencies.device.documents.downloadExportFile =
      (fileName, mimeType, source, { onProgress }) => new Promise(() => onProgress(12_400_000)))`);
    await startDownload(phone);
    await scrollToText('12.4 MB so far')(phone);
  }),
  createScene('downloaded', async (phone) => {
    await startDownload(phone);
    await phone.page.getByText('The file is ready').waitFor();
  }),
  createScene('expired', async (phone) => {
    await phone.page.evaluate(() => window.preview.dependencies.device.tokenStorage.deleteToken());
    await pressButton(/Download measurements/)(phone);
    await scrollToText('Sign in again')(phone);
  }),
  { name: 'empty', showState: showText('Nothing to report yet') },
  {
    name: 'error',
    async seed(context: TestContext): Promise<void> {
      await seedRegistrations(context.database, RECORDS);
      await dropTable('planted_species')(context);
    },
    showState: showText('Try again'),
  },
  {
    name: 'loading',
    async showState({ blockDatabase, openScreen }: Phone): Promise<void> {
      await blockDatabase();
      await openScreen('ProgressReport');
    },
  },
];
