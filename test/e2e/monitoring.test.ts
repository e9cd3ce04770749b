import { signIn } from '@/services/signIn';

import { buildAreaRegistration, buildPlantLocation } from '../builders';
import { setUpEndToEnd } from '../support/browser/endToEnd';
import type { Phone } from '../support/browser/phone';
import { saveQueuedRegistration } from '../support/queuedItems';

const environment = setUpEndToEnd();

const AREA = buildAreaRegistration({
  status: 'pending',
  plantLocations: [
    buildPlantLocation({ tag: 'A-101', point: [36.8002, -1.2998] }),
    buildPlantLocation({ tag: 'A-102', point: [36.8008, -1.2992] }),
  ],
});
const BOTH_UPLOADED_SQL = `SELECT count(*) FROM measurements
  WHERE status = 'uploaded' HAVING count(*) = 2`;

async function remeasureBothTrees({ page, openScreen }: Phone): Promise<void> {
  await openScreen('RegistrationDetail', { registrationId: AREA.id });
  await page.getByRole('button', { name: 'Add remeasurement' }).click();
  await page.getByText(/m north-east$/).waitFor();
  await page.getByRole('textbox', { name: 'Height' }).fill('0.62');
  await page.getByRole('textbox', { name: 'Diameter' }).fill('1.1');
  await page.getByRole('button', { name: 'Save and find next' }).click();
  await page.getByRole('heading', { name: 'Remeasure A-102' }).waitFor();
  await page.getByRole('radio', { name: 'Dead' }).click();
  await page.getByRole('button', { name: 'Grazing' }).click();
  await page.getByRole('button', { name: 'Save remeasurement' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

/** The survival text of the registration, and the history of its first tree. */
async function readResults({ page, openScreen, restartApp }: Phone): Promise<string[]> {
  await restartApp();
  await openScreen('RegistrationDetail', { registrationId: AREA.id });
  const survival = await page
    .getByText(/ of 2 alive/)
    .locator('..')
    .innerText();
  await page.getByRole('button', { name: /^A-101/ }).click();
  const history = await page.getByRole('heading', { name: 'History' }).locator('..').innerText();
  return [survival, history];
}

it('shows the same history and survival on both phones after an offline visit by a colleague', async () => {
  const { server } = environment;
  const planterLogin = await server.createMember('planter@example.org', 'green-belt');
  const colleagueLogin = await server.createMember('colleague@example.org', 'green-belt');
  const planter = await environment.openPhone({
    async seed(context) {
      await signIn(context, planterLogin);
      await saveQueuedRegistration(context, AREA);
    },
  });
  await planter.waitForRow(`SELECT id FROM registrations WHERE status = 'uploaded'`);
  const colleague = await environment.openPhone({
    seed: (context) => signIn(context, colleagueLogin),
  });
  await colleague.waitForRow('SELECT id FROM registrations');

  await colleague.setControls({ connectionType: 'none', point: [36.8, -1.3] });
  await remeasureBothTrees(colleague);
  await colleague.setControls({ connectionType: 'wifi' });
  await colleague.waitForRow(BOTH_UPLOADED_SQL);
  await planter.restartApp();
  await planter.waitForRow(BOTH_UPLOADED_SQL);

  const results = await readResults(planter);
  expect(results).toEqual([
    expect.stringMatching(/50%\s+1 of 2 alive/),
    expect.stringMatching(/0\.62\sm · 1\.1\scm.*0\.42\sm · 0\.8\scm/s),
  ]);
  expect(await readResults(colleague)).toEqual(results);
});
