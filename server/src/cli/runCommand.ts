import { closeContext, createContext, type ServerContext } from '../context.ts';
import { hasPendingMigrations } from '../db/migrations.ts';
import { OperatorError } from '../errors.ts';
import { readSettings } from '../settings.ts';

/** Prints a failure and sets the exit code. Only an unexpected error shows its stack trace. */
export function reportFailure(error: unknown): void {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}

type ContextCommand = (context: ServerContext) => Promise<void>;

/** Runs a command with a connected context and closes it afterwards. */
export async function runWithContext(command: ContextCommand): Promise<void> {
  const context = await createContext(readSettings(process.env));
  try {
    await command(context);
  } finally {
    await closeContext(context);
  }
}

/** Like `runWithContext`, but refuses a database whose schema is out of date. */
export function runCommand(command: ContextCommand): Promise<void> {
  return runWithContext(async (context) => {
    if (await hasPendingMigrations(context.pool)) {
      throw new OperatorError(
        'The database is not migrated. Run "npm run migrate --prefix server".',
      );
    }
    await command(context);
  });
}
