import { signIn } from '@/services/signIn';
import { withdrawRegistration } from '@/services/withdrawRegistration';

import { buildAreaRegistration, buildPlantLocation, GREVILLEA } from '../../../test/builders';
import {
  FAKE_ACCOUNTS,
  FAKE_PROJECTS,
  type Fault,
  startFakeServer,
} from '../../../test/fakes/server';
import type { Phone } from '../../../test/support/browser/phone';
import { saveQueuedRegistration, saveQueuedRemeasurement } from '../../../test/support/queuedItems';
import type { TestContext } from '../../../test/support/testContext';
import {
  seedTreeOfColleague,
  seedUploadedTree,
  seedWaitForWifi,
} from '../../../test/support/uploadSeeds';
import type { Scene } from '../scene';

const { planter } = FAKE_ACCOUNTS;

async function seedQueue(context: TestContext): Promise<void> {
  const plantLocations = [buildPlantLocation({ speciesId: GREVILLEA.id })];
  await saveQueuedRegistration(context, buildAreaRegistration({ status: 'pending' }));
  await saveQueuedRegistration(context, { plantLocations });
}

async function seedSignedInQueue(context: TestContext): Promise<void> {
  await signIn(context, planter);
  await seedQueue(context);
}

async function seedOfflineDay(context: TestContext): Promise<void> {
  await saveQueuedRemeasurement(context, await seedUploadedTree(context));
  await seedQueue(context);
  context.device.network.setConnectionType('none');
}

async function seedRefusals(context: TestContext): Promise<void> {
  const withdrawn = await seedUploadedTree(context);
  await saveQueuedRemeasurement(context, withdrawn);
  await withdrawRegistration(context, withdrawn.id);
  await saveQueuedRemeasurement(context, await seedUploadedTree(context), {
    visitDate: '2062-06-15',
  });
  await saveQueuedRegistration(context, { projectId: FAKE_PROJECTS.gazi.id });
}

function startServerWithFault(fault: Fault): Scene['startServer'] {
  return async () => {
    const server = await startFakeServer();
    server.addFault(fault);
    return server;
  };
}

function waitForText({ page }: Phone, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

function showUploads(expectedText: string) {
  return async (phone: Phone): Promise<void> => {
    await phone.openScreen('Uploads');
    await waitForText(phone, expectedText);
  };
}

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
  {
    name: 'idle',
    startServer,
    seed: seedTreeOfColleague,
    showState: showUploads('Download photos'),
  },
  { name: 'signed-out', seed: seedQueue, showState: showUploads('Waiting for sign-in') },
  {
    name: 'offline',
    startServer,
    seed: seedOfflineDay,
    showState: showUploads('Remeasurement of'),
  },
  { name: 'wifi', startServer, seed: seedWaitForWifi, showState: showUploads('Waiting for Wi-Fi') },
  {
    name: 'uploading',
    startServer: startServerWithFault({ type: 'slow', route: 'POST /registrations' }),
    seed: seedSignedInQueue,
    showState: showUploads('Next in line'),
  },
  {
    name: 'retry',
    startServer: startServerWithFault({ type: 'serverError', route: 'POST /registrations' }),
    seed: seedSignedInQueue,
    showState: showUploads('2 uploads failed'),
  },
  { name: 'refused', startServer, seed: seedRefusals, showState: showUploads('was withdrawn') },
];
