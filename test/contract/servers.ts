import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FAKE_ACCOUNTS, FAKE_PROJECTS, FAKE_SITES, startFakeServer } from '../fakes/server';
import type { LocalServer } from '../support/localServer';
import { type Credentials, type RealServer, startRealServer } from '../support/realServer';

/** `author` and `colleague` share an organization that has one project. */
export interface ContractServer extends LocalServer {
  author: Credentials;
  colleague: Credentials;
  outsider: Credentials;
}

async function importProject(server: RealServer, organizationSlug: string): Promise<void> {
  const { name, boundary } = FAKE_SITES.northRidge;
  const directory = await mkdtemp(path.join(tmpdir(), 'rootmark-contract-'));
  const filePath = path.join(directory, 'sites.geojson');
  await writeFile(
    filePath,
    JSON.stringify({ type: 'Feature', properties: { name }, geometry: boundary }),
  );
  const options = ['--organization', organizationSlug, '--name', FAKE_PROJECTS.kijabe.name];
  await server
    .runAdmin(['project', 'import', filePath, ...options])
    .finally(() => rm(directory, { recursive: true }));
}

async function startPreparedRealServer(): Promise<ContractServer> {
  const server = await startRealServer();
  const author = await server.createMember('author@example.org', 'highlands');
  const [colleague, outsider] = await Promise.all([
    server.createMember('colleague@example.org', 'highlands'),
    server.createMember('outsider@example.org', 'coast'),
    importProject(server, 'highlands'),
  ]);
  return { ...server, author, colleague, outsider };
}

async function startPreparedFakeServer(): Promise<ContractServer> {
  const { planter, colleague, outsider } = FAKE_ACCOUNTS;
  return {
    ...(await startFakeServer()),
    author: planter,
    colleague: colleague,
    outsider: outsider,
  };
}

export const CONTRACT_SERVERS = [
  { name: 'stand-in', startServer: startPreparedFakeServer },
  { name: 'real', startServer: startPreparedRealServer },
];
