import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Keeps Expo's CLI off the network. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
export const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');

interface NodeOptions {
  directory?: string;
  /** Added to this process's environment. */
  environment?: Record<string, string | undefined>;
  stdin?: string;
}

/** Runs Node and resolves to its standard output. A failure rejects with its standard error. */
export async function runNode(args: string[], options: NodeOptions = {}): Promise<string> {
  const execution = promisify(execFile)(process.execPath, args, {
    cwd: options.directory ?? ROOT_DIRECTORY,
    env: { ...process.env, ...options.environment },
    maxBuffer: Infinity,
  });
  execution.child.stdin?.end(options.stdin);
  return (await execution).stdout;
}

export type ServerBuild = 'source' | 'production';

/** Node's arguments for one of the server's entry points, relative to `SERVER_DIRECTORY`. */
export function getServerArguments(
  entryPoint: 'main' | 'migrate' | 'admin',
  build: ServerBuild = 'source',
): string[] {
  return build === 'production'
    ? [`dist/server/src/${entryPoint}.js`]
    : ['--import', 'tsx', `src/${entryPoint}.ts`];
}
