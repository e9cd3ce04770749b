import { signIn } from '@/services/signIn';
import { withdrawRegistration } from '@/services/withdrawRegistration';
import { createSyncEngine } from '@/sync/engine';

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
import {
  pressAfter,
  seedOfflineDay,
  seedQueue,
  startServerWithFault,
  waitForText,
} from '../syncFixtures';

const { planter } = FAKE_ACCOUNTS;
const REGISTRATION_ID = 'a0000000-0000-4000-8000-000000000001';

async function seedSignedInQueue(context: TestContext): Promise<void> {
  await signIn(context, planter);
  await seedQueue(context);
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

async function seedExhaustedRetries(context: TestContext): Promise<void> {
  await signIn(context, planter);
  await saveQueuedRegistration(context, { id: REGISTRATION_ID });
  for (let attempt = 0; attempt < 4; attempt += 1) {
    await createSyncEngine(context).uploadNow();
    context.device.clock.advanceTime(30 * 60_000);
  }
}

async function seedConflict(context: TestContext): Promise<void> {
  await signIn(context, planter);
  const record = await saveQueuedRegistration(context, { id: REGISTRATION_ID });
  await createSyncEngine(context).uploadNow();
  await saveQueuedRegistration(context, { ...record, plantDate: '2026-01-01' });
}

async function seedUnconfirmedQueue(context: TestContext): Promise<void> {
  await seedQueue(context);
  await signIn(context, planter);
}

async function seedSeveralFeedPages(context: TestContext): Promise<void> {
  for (let index = 0; index < 3; index += 1) await seedUploadedTree(context);
}

/** Serves one item per page, and adds `fault` once a request to `route` has been answered. */
function startServerWithLaterFault(route: string, fault: Fault): Scene['startServer'] {
  return async () => {
    const server = await startFakeServer();
    server.state.pageSize = 1;
    void server.waitForRequest(route).then(() => server.addFault(fault));
    return server;
  };
}

function showUploads(expectedText: string) {
  return async (phone: Phone): Promise<void> => {
    await phone.openScreen('Uploads');
    await waitForText(phone, expectedText);
  };
}

async function showFullStorage(phone: Phone): Promise<void> {
  await showUploads('Waiting for Wi-Fi')(phone);
  await phone.setControls({ isDiskFull: true, connectionType: 'wifi' });
  await waitForText(phone, 'Free some storage');
}

function showDetail(expectedText: string) {
  return async (phone: Phone): Promise<void> => {
    await phone.openScreen('RegistrationDetail', { registrationId: REGISTRATION_ID });
    await waitForText(phone, expectedText);
    await phone.page.getByText(expectedText).last().scrollIntoViewIfNeeded();
  };
}

const startServer = startFakeServer;

export const scenes: Scene[] = [
  {
    name: 'idle',
    startServer,
    seed: seedTreeOfColleague,
    showState: showUploads('Download photos'),
  },
  {
    name: 'error',
    seed: ({ database }) =>
      database.runTransaction([], (transaction) =>
        transaction.executeScript('DROP VIEW queued_measurements'),
      ),
    showState: showUploads('This could not be loaded'),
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
  { name: 'refused', startServer, seed: seedRefusals, showState: showUploads('3 uploads failed') },
  {
    name: 'refused-remeasurement',
    startServer,
    seed: async (context) =>
      saveQueuedRemeasurement(context, await seedUploadedTree(context), {
        visitDate: '2062-06-15',
      }),
    showState: pressAfter(showUploads('1 upload failed'), /in the future/, 'Correct the date'),
  },
  {
    name: 'retries-exhausted',
    startServer: startServerWithFault({ type: 'serverError', route: 'POST /registrations' }),
    seed: seedExhaustedRetries,
    showState: showDetail('Retry now'),
  },
  {
    name: 'conflict',
    startServer: startServerWithFault({ type: 'offline', route: 'GET /registrations' }),
    seed: seedConflict,
    showState: pressAfter(showDetail('different version'), /platform’s version/, 'Replace'),
  },
  {
    name: 'captive-portal',
    startServer: startServerWithLaterFault('POST /auth/login', { type: 'captivePortal' }),
    seed: seedSignedInQueue,
    showState: showUploads('Rootmark keeps trying'),
  },
  {
    name: 'storage-full',
    startServer,
    seed: seedWaitForWifi,
    showState: showFullStorage,
  },
  {
    name: 'unconfirmed',
    startServer,
    seed: seedUnconfirmedQueue,
    showState: showUploads('Confirm upload'),
  },
  {
    name: 'downloading',
    startServer: startServerWithLaterFault('GET /registrations', { type: 'slow' }),
    seed: seedSeveralFeedPages,
    showState: showUploads('Downloading 1 of 3'),
  },
  {
    name: 'site-photos-failed',
    startServer: startServerWithFault({ type: 'serverError', route: 'GET /photos' }),
    seed: seedTreeOfColleague,
    showState: pressAfter(showUploads('Download photos'), 'Download photos', 'were not downloaded'),
  },
];
