import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { RegistrationReceipt } from '../../src/schemas/registrations.ts';
import { buildPlantedArea, buildRemeasurement, buildTrees } from './builders.ts';
import type { TemporaryContext } from './context.ts';
import { countRows, createAccount, insertTestSpecies } from './fixtures.ts';
import { startServerProcess } from './processes.ts';

const TREES_PER_UPLOAD = 5;
const PHONE_COUNT = 10;
const RETRY_DELAY_MS = 50;
const MAX_ATTEMPT_COUNT = 600;

export interface DuplicateUploadOutcome {
  /** Each distinct platform ID that a client was given. */
  acknowledgedIds: string[];
  storedIds: string[];
  rowCounts: { trees: number; measurements: number };
  expectedRowCounts: { trees: number; measurements: number };
  retryCount: number;
}

/**
 * Sends every upload and one remeasurement of it to two server processes at once. After a third of
 * the uploads it kills one process and calls `interruptDatabase`.
 */
export async function runDuplicateUploads(
  { context, environment }: TemporaryContext,
  uploadCount: number,
  interruptDatabase: () => Promise<void>,
): Promise<DuplicateUploadOutcome> {
  const [remainingServer, killedServer] = await Promise.all([
    startServerProcess(environment),
    startServerProcess(environment),
  ]);
  await insertTestSpecies(context);
  const { token } = await createAccount(context);
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  const acknowledgedIds = new Set<string>();
  const progress = new EventEmitter();
  let startedCount = 0;
  let retryCount = 0;

  /** Retries on the surviving process after a lost connection or a 503, and after nothing else. */
  async function postUntilStored(firstUrl: string, path: string, body: object): Promise<unknown> {
    const request = { method: 'POST', headers, body: JSON.stringify(body) };
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const reply = await fetch(
        (attempt === 0 ? firstUrl : remainingServer.baseUrl) + path,
        request,
      )
        .then(async (response) => ({ status: response.status, text: await response.text() }))
        .catch(() => null);
      if (reply?.status === 200) return JSON.parse(reply.text);
      if (reply && reply.status !== 503) throw new Error(`${path}: ${reply.status} ${reply.text}`);
      retryCount++;
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error(`${path} failed ${MAX_ATTEMPT_COUNT} times.`);
  }

  function postToBoth(path: string, body: object): Promise<unknown[]> {
    return Promise.all(
      [killedServer, remainingServer].map(({ baseUrl }) => postUntilStored(baseUrl, path, body)),
    );
  }

  async function runPhone(): Promise<void> {
    while (startedCount < uploadCount) {
      if (++startedCount === Math.ceil(uploadCount / 3)) progress.emit('faultDue');
      const plantLocations = buildTrees(TREES_PER_UPLOAD);
      const receipts = await postToBoth('/registrations', buildPlantedArea({ plantLocations }));
      for (const receipt of receipts as RegistrationReceipt[]) {
        acknowledgedIds.add(receipt.platformId);
      }
      const measurements = plantLocations.map((tree) => buildRemeasurement(tree.id));
      await postToBoth('/measurements', { measurements });
    }
  }

  async function injectFaults(): Promise<void> {
    await once(progress, 'faultDue');
    await Promise.all([killedServer.stop('SIGKILL'), interruptDatabase()]);
  }

  try {
    await Promise.all([injectFaults(), ...Array.from({ length: PHONE_COUNT }, runPhone)]);
  } finally {
    await Promise.all([remainingServer.stop(), killedServer.stop()]);
  }

  const { rows } = await context.pool.query('SELECT platform_id FROM registrations');
  const treeCount = uploadCount * TREES_PER_UPLOAD;
  return {
    acknowledgedIds: [...acknowledgedIds].sort(),
    storedIds: rows.map((row) => row.platform_id).sort(),
    rowCounts: {
      trees: await countRows(context, 'plant_locations'),
      measurements: await countRows(context, 'measurements'),
    },
    expectedRowCounts: { trees: treeCount, measurements: 2 * treeCount },
    retryCount,
  };
}
