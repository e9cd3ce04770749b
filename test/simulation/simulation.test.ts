import { runSimulation } from './runSimulation';
import { type SimulationServer, startSimulationServer } from './simulationServer';

const MAX_SEED = 100;
const SEARCH_TIMEOUT_MS = 600_000;
let server: SimulationServer;

beforeAll(async () => {
  server = await startSimulationServer();
});

afterAll(() => server.stop());

it.each([1, 2, 3, 4, 5])('loses, duplicates and leaks nothing with seed %i', async (seed) => {
  const { violations } = await runSimulation(server, seed);

  expect(violations).toEqual([]);
});

it(
  'finds a duplicate when a repeated upload is stored as a new one',
  async () => {
    let duplicate: string | undefined;
    // Only a run in which a registration is delivered twice can show it.
    for (let seed = 1; seed <= MAX_SEED && !duplicate; seed++) {
      const { violations } = await runSimulation(server, seed, { isIdempotent: false });
      duplicate = violations.find((violation) => violation.includes('is a duplicate'));
    }

    expect(duplicate).toBeDefined();
  },
  SEARCH_TIMEOUT_MS,
);
