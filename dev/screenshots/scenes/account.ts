import { signIn } from '@/services/signIn';

import { FAKE_ACCOUNTS, startFakeServer } from '../../../test/fakes/server';
import type { Phone } from '../../../test/support/browser/phone';
import { seedUploadedTree } from '../../../test/support/uploadSeeds';
import type { Scene } from '../scene';
import {
  pressAfter,
  seedOfflineDay,
  seedQueue,
  startServerWithFault,
  waitForText,
} from '../syncFixtures';

const { planter } = FAKE_ACCOUNTS;

function showMenu(expectedText: string, buttonName?: string) {
  return async (phone: Phone): Promise<void> => {
    await phone.openScreen('Tabs', { screen: 'Menu' });
    if (buttonName) await phone.page.getByRole('button', { name: buttonName }).click();
    await waitForText(phone, expectedText);
    await phone.page.getByText(expectedText).last().scrollIntoViewIfNeeded();
  };
}

function showSignIn(password: string | null, expectedText: string) {
  return async (phone: Phone): Promise<void> => {
    const { openScreen, page } = phone;
    await openScreen('SignIn');
    if (password !== null) {
      await page.getByLabel('Email').fill(planter.email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await page.keyboard.press('Enter');
    }
    await waitForText(phone, expectedText);
  };
}

const startServer = startFakeServer;

export const scenes: Scene[] = [
  { name: 'sign-in', showState: showSignIn(null, 'Join your organization') },
  {
    name: 'sign-in-incomplete',
    showState: pressAfter(
      showSignIn(null, 'Join your organization'),
      'Sign in',
      'Enter your password',
    ),
  },
  {
    name: 'sign-in-again',
    startServer: startServerWithFault({ type: 'unauthorized', route: 'GET /projects' }),
    seed: (context) => signIn(context, planter),
    showState: showSignIn(null, 'Your session has ended'),
  },
  { name: 'sign-in-refused', startServer, showState: showSignIn('wrong', 'Could not sign in') },
  {
    name: 'sign-in-offline',
    seed: ({ device }) => device.network.setConnectionType('none'),
    showState: showSignIn(null, 'You are offline'),
  },
  {
    name: 'confirm-upload',
    startServer,
    seed: seedQueue,
    showState: showSignIn(planter.password, 'Not now'),
  },
  {
    name: 'sign-out',
    startServer,
    seed: seedOfflineDay,
    showState: showMenu('Keep on device', 'Sign out'),
  },
  {
    name: 'sign-out-delete',
    startServer,
    seed: seedOfflineDay,
    showState: pressAfter(showMenu('Keep on device', 'Sign out'), 'Delete', 'for good'),
  },
  {
    name: 'sign-out-all-uploaded',
    startServer,
    seed: seedUploadedTree,
    showState: showMenu('They stay on the platform', 'Sign out'),
  },
  {
    name: 'session-expired',
    startServer: startServerWithFault({ type: 'unauthorized', route: 'GET /projects' }),
    seed: (context) => signIn(context, planter),
    showState: showMenu('Your session has ended'),
  },
  {
    name: 'projects-failed',
    startServer: startServerWithFault({ type: 'serverError', route: 'GET /projects' }),
    seed: (context) => signIn(context, planter),
    showState: showMenu('The platform had a problem'),
  },
];
