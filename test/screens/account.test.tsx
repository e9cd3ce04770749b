import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readAccount } from '@/database/account';
import { signIn } from '@/services/signIn';
import { createSyncEngine } from '@/sync/engine';

import { FAKE_ACCOUNTS, type FakeServer, startFakeServer } from '../fakes/server';
import { pressControl } from '../support/controls';
import { saveQueuedRegistration, saveQueuedRemeasurement } from '../support/queuedItems';
import { renderApp } from '../support/renderApp';
import { submitSignIn } from '../support/signInForm';
import { createTestContext, type PhoneOptions, type TestContext } from '../support/testContext';
import { seedUploadedTree } from '../support/uploadSeeds';

const { planter } = FAKE_ACCOUNTS;
let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer();
});
afterEach(() => server.stop());

async function openSignIn(seed?: PhoneOptions['seed']) {
  const app = await renderApp({ apiBaseUrl: server.baseUrl, seed });
  app.openScreen('SignIn');
  return app;
}

async function openMenu(seed: PhoneOptions['seed']) {
  const app = await renderApp({ apiBaseUrl: server.baseUrl, seed });
  app.openScreen('Tabs', { screen: 'Menu' });
  return app;
}

async function seedUnsentWorkOffline(context: TestContext): Promise<void> {
  await signIn(context, planter);
  const uploaded = await saveQueuedRegistration(context);
  await createSyncEngine(context).uploadNow();
  context.device.network.setConnectionType('none');
  await saveQueuedRemeasurement(context, uploaded);
  await saveQueuedRegistration(context);
}

describe('signing in', () => {
  it('shows each missing value beside its field and sends nothing', async () => {
    await openSignIn();

    await submitSignIn({ email: 'planter', password: '' });

    expect(await screen.findByText('Enter an address like name@example.org')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(server.countRequests('POST /auth/login')).toBe(0);
  });

  it('explains a wrong password and keeps the email', async () => {
    await openSignIn();

    await submitSignIn({ ...planter, password: 'wrong' });

    expect(await screen.findByText(/don’t match an account/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(planter.email);
  });

  it("after a 401 says what happens to the work when another user's email is typed", async () => {
    await openSignIn(async (context) => {
      await signIn(context, planter);
      server.state.accountsByToken.clear();
      await createSyncEngine(context).downloadNow();
    });
    await screen.findByText(/uploads after you sign in/);

    fireEvent.changeText(screen.getByLabelText('Email'), FAKE_ACCOUNTS.colleague.email);

    expect(screen.getByText(/hidden from other accounts/)).toBeOnTheScreen();
  });

  it('uploads what was saved while signed out after one confirmation', async () => {
    await openSignIn(async (context) => {
      await saveQueuedRegistration(context);
      await saveQueuedRegistration(context);
    });

    await submitSignIn(planter);
    await screen.findByText('Upload 2 registrations?');
    await pressControl('Upload');

    await waitFor(() => expect(server.state.registrations.size).toBe(2));
  });
});

describe('the Menu', () => {
  it('asks for a new sign-in after a 401', async () => {
    await openMenu(async (context) => {
      await signIn(context, planter);
      server.state.accountsByToken.clear();
    });

    expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  });

  it('downloads the latest registration of a colleague on "Sync projects"', async () => {
    const app = await openMenu((context) => signIn(context, FAKE_ACCOUNTS.colleague));
    await app.sync.syncRegistrations();
    const { id } = await seedUploadedTree(await createTestContext({ apiBaseUrl: server.baseUrl }));

    await pressControl(/Sync projects/);

    await screen.findByText('Projects are up to date');
    expect(await app.database.selectRows('SELECT id FROM registrations')).toEqual([{ id }]);
  });

  it('says so when "Sync projects" cannot download the registrations', async () => {
    await openMenu((context) => signIn(context, planter));
    await screen.findByText('1 project on this phone');
    server.addFault({ type: 'serverError', route: 'GET /registrations' });

    await pressControl(/Sync projects/);

    expect(await screen.findByText(/registrations could not be downloaded/)).toBeOnTheScreen();
  });

  it('shows a banner and keeps the projects when their sync fails', async () => {
    await openMenu((context) => signIn(context, planter));
    await screen.findByText('1 project on this phone');
    server.addFault({ type: 'serverError', route: 'GET /projects' });

    await pressControl(/Sync projects/);

    expect(await screen.findByText('Projects could not be synced')).toBeOnTheScreen();
    expect(screen.getByText('1 project on this phone')).toBeOnTheScreen();
  });
});

describe('signing out offline with unsent work', () => {
  it('counts the work, and keeps it with "Keep on device"', async () => {
    const { database } = await openMenu(seedUnsentWorkOffline);

    await pressControl('Sign out');
    await screen.findByText(/1 registration\s+• 1 remeasurement/);
    await pressControl('Keep on device');

    await screen.findByText('Share your work');
    expect(
      await database.selectRows("SELECT id FROM measurements WHERE status = 'pending'"),
    ).toHaveLength(1);
  });

  it('deletes the work after a second confirmation', async () => {
    const { database } = await openMenu(seedUnsentWorkOffline);

    await pressControl('Sign out');
    await pressControl('Delete');
    await pressControl('Delete and sign out');

    await screen.findByText('Share your work');
    expect(await database.selectRows('SELECT id FROM measurements')).toEqual([]);
  });

  it('stays signed in when the deletion is cancelled', async () => {
    const { database } = await openMenu(seedUnsentWorkOffline);

    await pressControl('Sign out');
    await pressControl('Delete');
    await screen.findByText('Delete this work for good?');
    await pressControl('Cancel');

    await waitFor(() => expect(screen.queryByText('Delete this work for good?')).toBeNull());
    expect(await readAccount(database)).not.toBeNull();
  });
});
