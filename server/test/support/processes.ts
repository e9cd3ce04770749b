import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { SERVER_DIRECTORY } from '../../src/paths.ts';

export interface CommandResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export interface ServerProcess {
  baseUrl: string;
  pid: number;
  /** Sends the signal and resolves with the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

function spawnScript(
  args: string[],
  environment: NodeJS.ProcessEnv,
): ChildProcessWithoutNullStreams {
  const loaderArgs = args[0]?.endsWith('.ts') ? ['--import', 'tsx'] : [];
  return spawn(process.execPath, [...loaderArgs, ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
}

/** Runs an entry point, such as `['src/admin.ts', 'user', 'list']`, to its end. */
export async function runScript(
  args: string[],
  environment: NodeJS.ProcessEnv,
  stdin = '',
): Promise<CommandResult> {
  const child = spawnScript(args, environment);
  child.stdin.end(stdin);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}

/** Starts the server on a free port and waits until it listens. */
export async function startServerProcess(
  environment: NodeJS.ProcessEnv,
  entryPoint = 'src/main.ts',
): Promise<ServerProcess> {
  const child = spawnScript([entryPoint], {
    ...environment,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
  });
  child.stderr.pipe(process.stderr);
  const exit = once(child, 'exit');

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  for await (const line of createInterface(child.stdout)) {
    const { port } = JSON.parse(line) as { port?: number };
    if (!port) continue;
    // Discards the remaining log, because a full pipe would block the server.
    setImmediate(() => child.stdout.resume());
    return { baseUrl: `http://127.0.0.1:${port}`, pid: child.pid!, stop };
  }
  throw new Error(`${entryPoint} exited before it listened.`);
}
