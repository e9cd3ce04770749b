import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from 'playwright-core';

import { signIn } from '@/services/signIn';
import { closeRing } from '@common/geometry.ts';

import { buildAreaRegistration, buildPlantLocation, buildSquare } from '../builders';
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

function readFigure(page: Page, label: string): Promise<string> {
  return page.locator(`.figures dt:text-is("${label}") + dd`).innerText();
}

it('shows the totals that the app uploaded on the public page of an imported project', async () => {
  const { browser, server } = environment;
  const credentials = await server.createMember('planter@example.org', 'green-belt');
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

  const page = await browser.newPage();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.goto(server.baseUrl);
  await page.getByRole('link', { name: 'green-belt' }).click();
  await page.getByRole('link', { name: 'Karura Forest' }).click();
  await page.waitForURL(`**/p/${projectId}`);
  await page.locator('.map .shape-area').waitFor();

  expect(await readFigure(page, 'Trees planted')).toBe('1,201');
  expect(await readFigure(page, 'Area planted')).toBe('1.23 ha');
  expect(await readFigure(page, 'Survival')).toBe('Not remeasured yet');
  expect(errors).toEqual([]);
});
