import { createContext, type ServerContext } from '../context.ts';
import { OperatorError } from '../errors.ts';
import { readSettings } from '../settings.ts';

/** Prints a failure and sets the exit code. Only an unexpected error shows its stack trace. */
export function reportFailure(error: unknown): void {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}

/** Runs a command with a connected context and closes the pool afterwards. */
export async function runCommand(
  command: (context: ServerContext) => Promise<void>,
): Promise<void> {
  const context = await createContext(readSettings(process.env));
  try {
    await command(context);
  } finally {
    await context.pool.end();
  }
}
