import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Position } from '@common/types.ts';

import type { RegistrationRecord } from '@/domain/registrationRecord';

import { seedRegistrations } from '../builders';
import { renderApp, type RenderedApp } from './renderApp';

export async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function openNewOutline(mode: 'On site' | 'Off site'): Promise<RenderedApp> {
  const app = await renderApp();
  await pressButton('New registration');
  fireEvent.press(await screen.findByRole('radio', { name: /Many trees/ }));
  fireEvent.press(await screen.findByRole('radio', { name: mode }));
  await pressButton('Outline the area');
  await screen.findByRole('button', {
    name: mode === 'On site' ? 'Add my position' : 'Type coordinates',
  });
  return app;
}

export async function openSavedOutline(record: RegistrationRecord): Promise<RenderedApp> {
  const app = await renderApp({ seed: ({ database }) => seedRegistrations(database, [record]) });
  app.navigate('RegistrationFlow', { registrationId: record.id, step: 'polygon' });
  await screen.findByText('Adjust the outline');
  return app;
}

export function walkTo({ device }: RenderedApp, point: Position, accuracyM = 4): Promise<void> {
  return act(async () => device.location.setPosition(point, accuracyM));
}
