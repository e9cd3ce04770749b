import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

it('acceptance check 1: a fresh install shows the empty list and opens the Menu without signing in', async () => {
  await renderApp({ hasSeenIntroduction: false });
  await pressControl('Skip');

  await pressControl('Registrations', 'tab');

  expect(await screen.findByText('No registrations yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Register trees' })).toBeOnTheScreen();

  await pressControl('Menu', 'tab');

  expect(await screen.findByText('Form builder')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
