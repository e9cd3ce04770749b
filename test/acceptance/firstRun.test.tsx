import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

it('acceptance check 1: a fresh install shows the empty list and opens the Menu without signing in', async () => {
  await renderApp({ hasSeenIntroduction: false });
  fireEvent.press(await screen.findByRole('button', { name: 'Skip' }));

  fireEvent.press(await screen.findByRole('tab', { name: 'Registrations' }));

  expect(await screen.findByText('No registrations yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Register trees' })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('tab', { name: 'Menu' }));

  expect(await screen.findByText('Form builder')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
