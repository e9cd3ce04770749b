import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from 'playwright-core';

import { signIn } from '@/services/signIn';
import { closeRing } from '@common/geometry.ts';

import {
  buildAreaRegistration,
  buildPlantLocation,
  buildSquare,
  PRUNUS,
  seedRegistrations,
} from '../builders';
import { pressButton } from '../support/browser/controls';
import { setUpEndToEnd } from '../support/browser/endToEnd';
import { saveQueuedRegistration } from '../support/queuedItems';

const environment = setUpEndToEnd('production');

/** Returns the project's ID. */
async function importProject(organizationSlug: string): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'rootmark-boundary-'));
  const filePath = path.join(directory, 'sites.geojson');
  const geometry = {
    type: 'Polygon',
    coordinates: [closeRing(buildSquare([36.799, -1.301], 0.003))],
  };
  await writeFile(
    filePath,
    JSON.stringify({ type: 'Feature', properties: { name: 'North ridge' }, geometry }),
  );
  const options = ['--organization', organizationSlug, '--name', 'Karura Forest'];
  const output = await environment.server
    .runAdmin(['project', 'import', filePath, ...options])
    .finally(() => rm(directory, { recursive: true }));
  return /\/p\/(\S+)/.exec(output)![1]!;
}

/** `errors` collects the page's uncaught errors and policy violations. */
async function openHomePage(): Promise<{ page: Page; errors: string[] }> {
  const page = await environment.browser.newPage();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.goto(environment.server.baseUrl);
  return { page, errors };
}

function readFigure(page: Page, label: string): Promise<string> {
  return page.locator(`.figures dt:text-is("${label}") + dd`).innerText();
}

/** Returns the platform ID that the app shows after the upload. */
async function registerTreeOnScreen(page: Page): Promise<string> {
  await pressButton(page, 'New registration');
  await page.getByText('North ridge · you are inside this site').waitFor();
  await pressButton(page, 'Mark the tree');
  await pressButton(page, 'Use my position');
  await pressButton(page, 'Choose a species');
  await page.getByLabel('Search species').fill('pru afr');
  await pressButton(page, new RegExp(`^${PRUNUS.scientificName}`));
  await page.getByRole('textbox', { name: /^Height/ }).fill('1.236');
  await page.getByRole('textbox', { name: /^Diameter/ }).fill('2.1');
  await pressButton(page, 'Camera');
  await page.getByRole('button', { name: 'Photo 1' }).waitFor();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save & upload');
  return page
    .getByText(/^RM-\w+$/)
    .last()
    .innerText();
}

it('shows a tree that was entered on screen to a visitor who looks up its ID', async () => {
  const credentials = await environment.server.createMember('planter@eden.example.org', 'eden');
  await importProject('eden');
  const phone = await environment.openPhone({
    async seed(context) {
      await signIn(context, credentials);
      await seedRegistrations(context.database, []);
    },
  });
  await phone.setControls({ point: [36.8005, -1.2995] });
  await phone.waitForRow('SELECT id FROM sites');
  const platformId = await registerTreeOnScreen(phone.page);

  const { page, errors } = await openHomePage();
  await page.getByLabel('Find a tree or a planting by its ID').fill(platformId.toLowerCase());
  await pressButton(page, 'Find');
  await page.getByRole('heading', { level: 1, name: PRUNUS.scientificName }).waitFor();
  await page.waitForLoadState('load');

  expect(await page.locator('.hero').innerText()).toMatch(/Karura Forest.*North ridge/s);
  expect(await readFigure(page, 'Height')).toBe('1.24 m');
  expect(
    await page.locator('.photos img').evaluate((image: HTMLImageElement) => image.naturalWidth),
  ).toBeGreaterThan(0);
  expect(errors).toEqual([]);
});

it('shows the totals that the app uploaded on the public page of an imported project', async () => {
  const credentials = await environment.server.createMember('planter@example.org', 'green-belt');
  const projectId = await importProject('green-belt');
  const phone = await environment.openPhone({
    seed: async (context) => {
      await signIn(context, credentials);
      const area = buildAreaRegistration({ plantLocations: [buildPlantLocation()] });
      await saveQueuedRegistration(context, {
        ...area,
        projectId,
        status: 'pending',
        photoCount: 1,
      });
      await saveQueuedRegistration(context, { projectId });
    },
  });
  await phone.waitForRow(
    "SELECT count(*) FROM registrations HAVING count(*) FILTER (WHERE status = 'uploaded') = 2",
  );

  const { page, errors } = await openHomePage();
  await page.locator('.map .cluster').press('Enter');
  await page.locator('.map .shape-tree').first().waitFor();
  await page.getByRole('link', { name: 'green-belt' }).click();
  await page.getByRole('link', { name: 'Karura Forest' }).click();
  await page.waitForURL(`**/p/${projectId}`);
  await page.locator('.map .shape-area').waitFor();

  expect(await readFigure(page, 'Trees planted')).toBe('1,201');
  expect(await readFigure(page, 'Area planted')).toBe('1.23 ha');
  expect(await readFigure(page, 'Survival')).toBe('Not remeasured yet');
  expect(errors).toEqual([]);
});
