import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';

import concurrently from 'concurrently';

import { startCorsProxy } from '../test/support/browser/corsProxy';
import {
  EXPO_ENVIRONMENT,
  getServerArguments,
  runNode,
  SERVER_DIRECTORY,
} from '../test/support/commands';
import { DEMO_ACCOUNTS } from './demo/demoAccounts';
import { seedDemoOrganization } from './demo/seedDemoOrganization';
import { prepareDatabase } from './prepareDatabase';

const {
  PORT = '3000',
  METRO_PORT = '8081',
  PREVIEW_PORT = '8082',
  LOG_LEVEL = 'warn',
} = process.env;
const SERVER_URL = `http://127.0.0.1:${PORT}`;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 300;

async function waitUntilResponding(url: string): Promise<void> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!(await fetch(url, { signal }).catch(() => null))?.ok) {
    if (signal.aborted) throw new Error(`${url} did not respond within ${START_TIMEOUT_MS} ms`);
    await delay(POLL_INTERVAL_MS);
  }
}

async function loadDemoOrganization(): Promise<void> {
  await waitUntilResponding(`${SERVER_URL}/health`);
  await seedDemoOrganization({
    apiBaseUrl: SERVER_URL,
    runAdmin: (args, stdin) =>
      runNode([...getServerArguments('admin'), ...args], { directory: SERVER_DIRECTORY, stdin }),
  });
}

function printAddresses(serverProblem: string | null): void {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  const serverLines = [
    `  Server and public pages  ${SERVER_URL}`,
    ...DEMO_ACCOUNTS.map(
      ({ email, password }) => `  Test login               ${email} / ${password}`,
    ),
  ];
  const lines = [
    'Rootmark is running. Press Ctrl+C to stop it.',
    `  Browser preview          ${PREVIEW_URL}`,
    `  Development build        http://${lanInterface?.address ?? 'localhost'}:${METRO_PORT}`,
    ...(serverProblem
      ? ['', 'The server is not running, so the app is offline.', serverProblem]
      : serverLines),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function startDevelopment(): Promise<void> {
  const serverProblem = await prepareDatabase();
  const apiProxy = await startCorsProxy(serverProblem ? undefined : SERVER_URL);
  const serverCommand = {
    name: 'server',
    command: 'npm run --silent dev',
    cwd: SERVER_DIRECTORY,
    env: { LOG_LEVEL },
  };

  const { commands, result } = concurrently(
    [
      ...(serverProblem ? [] : [serverCommand]),
      {
        name: 'phone',
        command: `expo start --dev-client --port ${METRO_PORT}`,
        env: EXPO_ENVIRONMENT,
      },
      {
        name: 'preview',
        // Dragging list rows fails in an unminified web bundle.
        command: `expo start dev --web --minify --port ${PREVIEW_PORT}`,
        env: {
          ...EXPO_ENVIRONMENT,
          BROWSER: 'none',
          EXPO_PUBLIC_PREVIEW_API_URL: apiProxy.baseUrl,
        },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );

  Promise.all([
    waitUntilResponding(PREVIEW_URL),
    serverProblem ? null : loadDemoOrganization(),
  ]).then(
    () => printAddresses(serverProblem),
    (error: unknown) => {
      console.error(error);
      commands.forEach((command) => command.kill());
    },
  );
  await result;
}

// The processes have printed their own errors by the time `result` rejects.
startDevelopment().then(
  () => process.exit(0),
  () => process.exit(1),
);
