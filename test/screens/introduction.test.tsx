import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('opens the tabs after the last page', async () => {
  await renderApp({ hasSeenIntroduction: false });

  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Get started');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

it('stays away after a restart once it was skipped', async () => {
  const app = await renderApp({ hasSeenIntroduction: false });
  await pressButton('Skip');
  await screen.findByRole('tab', { name: 'Map' });

  await app.restartApp();

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});
