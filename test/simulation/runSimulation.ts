import { sumBy } from 'lodash';

import { signIn } from '@/services/signIn';

import { createRandom } from '../../dev/demo/random';
import { runRandomAction } from './actions';
import { createFaultyNetwork } from './faultyNetwork';
import { findDisagreements, findViolations } from './invariants';
import { recoverCurrentAccount, recoverKeptItems } from './recovery';
import { createSimulatedPhone } from './simulatedPhone';
import type { SimulationServer } from './simulationServer';
import type { World } from './world';

const STEP_COUNT = 60;
const KILL_PROBABILITY = 0.15;
const MAX_STATEMENTS_BEFORE_KILL = 80;

export interface SimulationResult {
  violations: string[];
  itemCount: number;
  faultCount: number;
  killCount: number;
}

async function runStep(world: World): Promise<void> {
  const { network, random } = world;
  const phone = random.pickItem(world.phones);
  const app = await phone.getApp();
  if (random.pickNumber(0, 1) < KILL_PROBABILITY) {
    phone.scheduleKill(random.pickInteger(0, MAX_STATEMENTS_BEFORE_KILL));
  }
  await runRandomAction(world, phone);

  // The next action finds this phone idle, in the middle of a request, or about to start one.
  const pause = random.pickItem(['untilIdle', 'untilUpload', 'none']);
  if (pause === 'untilIdle') await app.sync.syncRegistrations();
  if (pause === 'untilUpload')
    await Promise.race([network.waitForUpload(), app.sync.syncRegistrations()]);
}

async function recoverAndCheck(world: World): Promise<string[]> {
  const { network, phones } = world;
  network.faultRate = 0;
  await network.deliverDelayedRequests();
  await Promise.all(phones.map((phone) => recoverCurrentAccount(world, phone)));
  // Checked before any account switch, which would replace the incrementally downloaded state.
  const disagreements = await findDisagreements(world);
  await Promise.all(phones.map((phone) => recoverKeptItems(world, phone)));
  return [...disagreements, ...(await findDisagreements(world)), ...(await findViolations(world))];
}

/**
 * Drives three phones with random actions and faults, recovers, and checks the invariants. `seed`
 * fixes the random choices; the order in which real replies arrive can still vary between runs.
 */
export async function runSimulation(
  server: SimulationServer,
  seed: number,
  { isIdempotent = true } = {},
): Promise<SimulationResult> {
  // Small neighboring seeds would start with nearly the same values.
  const random = createRandom(seed * 104_729);
  const network = createFaultyNetwork(createRandom(random.pickInteger(1, 1e9)), isIdempotent);
  const members = await server.createMembers();
  const phones = members.map(() => createSimulatedPhone(server.baseUrl, network));
  const world: World = { server, random, network, members, phones, items: [], observations: [] };

  try {
    await Promise.all(
      phones.map(async (phone, index) => signIn(await phone.getApp(), members[index]!)),
    );
    network.faultRate = random.pickNumber(0.1, 0.4);
    for (let step = 0; step < STEP_COUNT; step++) await runStep(world);
    return {
      violations: await recoverAndCheck(world),
      itemCount: world.items.length,
      faultCount: network.faultCount,
      killCount: sumBy(phones, 'killCount'),
    };
  } finally {
    await Promise.all(phones.map((phone) => phone.dispose()));
  }
}
