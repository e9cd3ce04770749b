import { screen } from '@testing-library/react-native';

import { readProjects } from '@/database/projects';
import { signIn } from '@/services/signIn';

import { FAKE_ACCOUNTS, type FakeServer, startFakeServer } from '../fakes/server';
import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { submitSignIn } from '../support/signInForm';

let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer();
});
afterEach(() => server.stop());

it("acceptance check 11: shows none of A's projects after B signs in", async () => {
  const app = await renderApp({
    apiBaseUrl: server.baseUrl,
    seed: (context) => signIn(context, FAKE_ACCOUNTS.planter),
  });
  await pressControl('Menu', 'tab');
  await screen.findByText('1 project on this phone');
  expect(await readProjects(app.database)).toMatchObject([{ name: 'Kijabe Escarpment' }]);

  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');
  await screen.findByText('Share your work');
  await pressControl('Sign in');
  await submitSignIn(FAKE_ACCOUNTS.outsider);
  await screen.findByText('1 project on this phone');
  await pressControl('Map', 'tab');
  await pressControl(/Go to a project or site/);

  expect(await screen.findByText('Western creek')).toBeOnTheScreen();
  expect(screen.queryByText(/Kijabe|North ridge/, { includeHiddenElements: true })).toBeNull();
});
