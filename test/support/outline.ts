import { screen } from '@testing-library/react-native';

import type { RegistrationRecord } from '@/domain/registrationRecord';

import { buildSingleRegistration, seedRegistrations } from '../builders';
import { pressControl } from './controls';
import { startRegistration } from './registrationFlow';
import { renderApp, type RenderedApp } from './renderApp';

/** Off site, the map opens on the last of `records`, or on the world when there is none. */
export async function openNewOutline(
  mode: 'On site' | 'Off site',
  records = [buildSingleRegistration()],
): Promise<RenderedApp> {
  const app = await startRegistration({
    seed: ({ database }) => seedRegistrations(database, records),
  });
  await pressControl(/Many trees/, 'radio');
  await pressControl(mode, 'radio');
  await pressControl('Outline the area');
  await screen.findByRole('button', {
    name: mode === 'On site' ? 'Add my position' : 'Type coordinates',
  });
  return app;
}

export async function openSavedOutline(record: RegistrationRecord): Promise<RenderedApp> {
  const app = await renderApp({ seed: ({ database }) => seedRegistrations(database, [record]) });
  app.openScreen('RegistrationFlow', { registrationId: record.id, step: 'polygon' });
  await screen.findByText('Adjust the outline');
  return app;
}
