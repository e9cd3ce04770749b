import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

it('opens the tabs after the last page', async () => {
  await renderApp({ hasSeenIntroduction: false });

  await pressControl('Next');
  await pressControl('Next');
  await pressControl('Get started');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

it('is not shown after a restart once it was skipped', async () => {
  const app = await renderApp({ hasSeenIntroduction: false });
  await pressControl('Skip');
  await screen.findByRole('tab', { name: 'Map' });

  await app.restartApp();

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});
