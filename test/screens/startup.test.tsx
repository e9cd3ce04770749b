import { screen } from '@testing-library/react-native';

import { readSettings, writeSettings } from '@/database/settings';

import { renderApp } from '../support/renderApp';

it('shows the tabs when the server is unreachable', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Menu' })).toBeOnTheScreen();
});

it('keeps the settings when the app restarts', async () => {
  const app = await renderApp();
  await app.database.runTransaction(['settings'], (transaction) =>
    writeSettings(transaction, { units: 'imperial' }),
  );

  const { database } = await app.restartApp();

  expect(await readSettings(database)).toMatchObject({ units: 'imperial' });
});
