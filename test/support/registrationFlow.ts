import { act, screen, waitFor } from '@testing-library/react-native';

import type { Position } from '@common/types.ts';

import { readRegistrations } from '@/database/registrations/readRegistrations';
import type { RegistrationDraft } from '@/domain/draft/registrationDraft';
import type { Registration } from '@/domain/registration';

import { PRUNUS, seedRegistrations } from '../builders';
import { seedDraft } from '../draftBuilders';
import { pressControl, typeText } from './controls';
import { renderApp, type RenderedApp } from './renderApp';
import type { PhoneOptions } from './testContext';

export async function movePhone(app: RenderedApp, point: Position, accuracyM = 4): Promise<void> {
  await act(async () => app.device.location.setPosition(point, accuracyM));
}

/** Opens a new registration on a phone whose catalogue holds the builders' species. */
export async function startRegistration(options: PhoneOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({
    ...options,
    async seed(context) {
      await seedRegistrations(context.database, []);
      await options.seed?.(context);
    },
  });
  app.openScreen('RegistrationFlow');
  await screen.findByText('What did you plant?');
  return app;
}

export async function openStoredDraft(
  draft: RegistrationDraft,
  options: PhoneOptions = {},
): Promise<RenderedApp> {
  const app = await renderApp({
    ...options,
    async seed(context) {
      await seedDraft(context.database, draft);
      await options.seed?.(context);
    },
  });
  app.openScreen('RegistrationFlow', { registrationId: draft.id });
  return app;
}

/** From the first step to the form of a single tree, at the phone's position. */
export async function markTreeOnSite(): Promise<void> {
  await pressControl('Mark the tree');
  await pressControl('Use my position');
}

export async function chooseSpecies(buttonName = 'Choose a species'): Promise<void> {
  await pressControl(buttonName);
  await typeText('Search species', PRUNUS.scientificName);
  await pressControl(new RegExp(`^${PRUNUS.scientificName}`));
}

export async function fillTreeForm({ height = '1.2', diameter = '2.1' } = {}): Promise<void> {
  await chooseSpecies();
  await typeText(/^Height/, height);
  await typeText(/^Diameter/, diameter);
}

/** Resolves to the saved registrations, oldest first, once there are `count` of them. */
export async function waitForSavedRegistrations(
  app: RenderedApp,
  count = 1,
): Promise<Registration[]> {
  return await waitFor(async () => {
    const rows = await app.database.selectRows<{ id: string }>(
      "SELECT id FROM registrations WHERE status != 'draft' ORDER BY rowid",
    );
    expect(rows).toHaveLength(count);
    return readRegistrations(
      app.database,
      rows.map((row) => row.id),
    );
  });
}

/** From the filled form of a single tree to the phone's only saved registration. */
export async function saveFromTreeForm(app: RenderedApp): Promise<Registration> {
  await pressControl('Continue');
  await pressControl('Save');
  const [registration] = await waitForSavedRegistrations(app);
  return registration!;
}
