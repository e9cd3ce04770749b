import { type ChildProcess, execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { getServerArguments, runNode, SERVER_DIRECTORY, type ServerBuild } from './commands';
import { createTemporaryDatabase } from './postgres';

export interface Credentials {
  email: string;
  password: string;
}

export interface RealServer {
  baseUrl: string;
  databaseUrl: string;
  /** Runs the admin CLI and resolves to its standard output. */
  runAdmin(args: string[], stdin?: string): Promise<string>;
  /** Creates a user, and the organization `organizationSlug` on its first use. */
  createMember(email: string, organizationSlug: string): Promise<Credentials>;
  stop(): Promise<void>;
}

const PINO_ERROR_LEVEL = 50;

/** Resolves to the port in the server's "Listening" log line, and prints its later errors. */
function waitUntilListening(child: ChildProcess): Promise<number> {
  return new Promise((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
    createInterface(child.stdout!).on('line', (line) => {
      const entry = JSON.parse(line) as { msg: string; level: number; port: number };
      if (entry.msg === 'Listening') resolve(entry.port);
      if (entry.level >= PINO_ERROR_LEVEL) process.stderr.write(`${line}\n`);
    });
  });
}

/** Starts the server as a process, with its own migrated database and photo directory. */
export async function startRealServer(build: ServerBuild = 'source'): Promise<RealServer> {
  if (build === 'production') execSync('npm run build', { cwd: SERVER_DIRECTORY });
  const database = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'rootmark-photos-'));
  const environment = {
    DATABASE_URL: database.url,
    PHOTO_DIRECTORY: photoDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
  };
  const options = { directory: SERVER_DIRECTORY, environment };

  async function deleteStorage(): Promise<void> {
    await Promise.all([database.drop(), rm(photoDirectory, { recursive: true })]);
  }
  async function handleStartFailure(error: unknown): Promise<never> {
    await deleteStorage();
    throw error;
  }

  await runNode(getServerArguments('migrate', build), options).catch(handleStartFailure);
  const child = spawn(process.execPath, getServerArguments('main', build), {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const port = await waitUntilListening(child).catch(handleStartFailure);

  const organizationSlugs = new Set<string>();
  const runAdmin: RealServer['runAdmin'] = (args, stdin) =>
    runNode([...getServerArguments('admin', build), ...args], { ...options, stdin });

  return {
    baseUrl: `http://127.0.0.1:${port}`,
    databaseUrl: database.url,
    runAdmin,
    async createMember(email, slug) {
      if (!organizationSlugs.has(slug)) {
        await runAdmin(['organization', 'create', slug, '--name', slug]);
        organizationSlugs.add(slug);
      }
      const password = crypto.randomUUID();
      await runAdmin(
        ['user', 'create', email, '--organization', slug, '--password-stdin'],
        password,
      );
      return { email, password };
    },
    async stop() {
      child.kill();
      await exit;
      await deleteStorage();
    },
  };
}
