import type { Page } from 'playwright-core';

import type { Position } from '@common/types.ts';

import { signIn } from '@/services/signIn';

import { POINT_INSIDE_SQUARE, PRUNUS, seedRegistrations, SQUARE } from '../builders';
import { buildSingleDraft, seedDraft } from '../draftBuilders';
import { pressButton } from '../support/browser/controls';
import { setUpEndToEnd } from '../support/browser/endToEnd';
import type { Phone } from '../support/browser/phone';

const environment = setUpEndToEnd();

const SAMPLE_POINTS: Position[] = [
  [36.8002, -1.2993],
  [36.8007, -1.2992],
  [36.8008, -1.2997],
];

async function openOfflinePhone(organizationSlug: string): Promise<Phone> {
  const email = `planter@${organizationSlug}.example.org`;
  const credentials = await environment.server.createMember(email, organizationSlug);
  return environment.openPhone({
    async seed(context) {
      await signIn(context, credentials);
      await seedRegistrations(context.database, []);
      context.device.network.setConnectionType('none');
    },
  });
}

async function chooseSpecies(page: Page, buttonName: string): Promise<void> {
  await pressButton(page, buttonName);
  await page.getByLabel('Search species').fill('pru afr');
  await pressButton(page, new RegExp(`^${PRUNUS.scientificName}`));
}

async function measureTree(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: /^Height/ }).fill('1.236');
  await page.getByRole('textbox', { name: /^Diameter/ }).fill('2.1');
  await pressButton(page, 'Camera');
  await page.getByRole('button', { name: 'Photo 1' }).waitFor();
}

/** Waits until the app shows the new fix, which the distinct `accuracyM` identifies. */
async function walkTo(phone: Phone, point: Position, accuracyM: number): Promise<void> {
  await phone.setControls({ point, accuracyM });
  await phone.page.getByText(new RegExp(`(^|within\\s)${accuracyM}\\sm$`)).waitFor();
}

async function readServerRegistration(phone: Phone) {
  const token = await phone.page.evaluate(() =>
    window.preview.dependencies.device.tokenStorage.readToken(),
  );
  const requestPath = (path: string) =>
    fetch(environment.server.baseUrl + path, { headers: { Authorization: `Bearer ${token}` } });
  const { items } = await (await requestPath('/registrations')).json();
  expect(items).toHaveLength(1);
  return { registration: items[0], requestPath };
}

it('uploads a tree and its photo that were registered offline before a restart', async () => {
  const phone = await openOfflinePhone('single');
  const { page } = phone;
  await pressButton(page, 'New registration');
  await pressButton(page, 'Mark the tree');
  await pressButton(page, 'Use my position');
  await chooseSpecies(page, 'Choose a species');
  await measureTree(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save & upload');
  await page.getByRole('button', { name: 'Add remeasurement' }).waitFor();

  await phone.restartApp();
  await phone.setControls({ connectionType: 'wifi' });
  await page.getByRole('tab', { name: 'Registrations' }).click();

  const platformId = await page.getByText(/^RM-\w+$/).innerText();
  const { registration, requestPath } = await readServerRegistration(phone);
  const [measurement] = registration.plantLocations[0].measurements;
  const photo = await requestPath(`/photos/${measurement.photoKeys[0]}`);
  expect(registration.platformId).toBe(platformId);
  expect(measurement.heightM).toBe(1.24);
  expect(photo.headers.get('content-type')).toBe('image/jpeg');
});

it('uploads an area with 3 sample trees that was walked offline across a restart', async () => {
  const phone = await openOfflinePhone('area');
  const { page } = phone;
  await pressButton(page, 'New registration');
  await page.getByRole('radio', { name: 'Many trees' }).click();
  await pressButton(page, 'Outline the area');
  for (const [index, corner] of SQUARE.entries()) {
    await walkTo(phone, corner, 11 + index);
    await pressButton(page, 'Add my position');
  }
  await pressButton(page, 'Save');
  await chooseSpecies(page, 'Add a species');
  await page.getByRole('textbox', { name: /^Number of trees/ }).fill('1,200');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Add a sample tree');

  for (const [index, point] of SAMPLE_POINTS.entries()) {
    await measureTree(page);
    if (index === 1) {
      await phone.restartApp();
      await pressButton(page, 'Continue');
    }
    await walkTo(phone, point, 21 + index);
    await pressButton(page, index < 2 ? 'Save and add next' : 'Save');
  }
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save & upload');
  await phone.setControls({ connectionType: 'wifi' });

  await page.getByText(/RM-\w+-3/).waitFor();
  const { registration } = await readServerRegistration(phone);
  expect(await page.getByText(/RM-\w+-\d/).count()).toBe(3);
  expect(registration).toMatchObject({
    polygon: SQUARE,
    plantedSpecies: [{ treeCount: 1200 }],
    plantLocations: SAMPLE_POINTS.map((point) => ({
      point,
      measurements: [{ photoKeys: [expect.any(String)] }],
    })),
  });
});

describe('the second tap of a double tap', () => {
  async function openDraftAt(step: 'point' | 'tree', accuracyM = 4): Promise<Phone> {
    const draft = buildSingleDraft({ step });
    const phone = await environment.openPhone({
      seed({ device, database }) {
        device.location.setPosition(POINT_INSIDE_SQUARE, accuracyM);
        return seedDraft(database, draft);
      },
    });
    await phone.openScreen('RegistrationFlow', { registrationId: draft.id });
    return phone;
  }

  it('does not press Save & upload after Continue', async () => {
    const { page, waitForRow } = await openDraftAt('tree');

    await page.getByRole('button', { name: 'Continue' }).dblclick();

    await pressButton(page, 'Save');
    expect(await waitForRow("SELECT status FROM registrations WHERE status != 'draft'")).toEqual({
      status: 'local',
    });
  });

  it('does not accept the weak fix that the first tap warned about', async () => {
    const { page } = await openDraftAt('point', 48);

    await page.getByRole('button', { name: 'Use my position' }).dblclick();

    await pressButton(page, 'Try again');
    expect(await page.getByText('Stand next to it').isVisible()).toBe(true);
  });
});
