import { existsSync } from 'node:fs';
import path from 'node:path';

import { getServerArguments, runNode, SERVER_DIRECTORY } from '../test/support/commands';
import { createDatabaseIfMissing, getDatabaseUrl } from '../test/support/postgres';

/**
 * Creates and migrates the development database. Resolves to null when the server can start,
 * and otherwise to a message that says what to do.
 */
export async function prepareDatabase(): Promise<string | null> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    return "The server's packages are missing. Run: npm ci --prefix server";
  }
  try {
    await createDatabaseIfMissing(getDatabaseUrl());
  } catch (error) {
    return (error as Error).message;
  }
  console.log('Migrating the database…');
  return runNode(getServerArguments('migrate'), { directory: SERVER_DIRECTORY }).then(
    () => null,
    (error: Error) => error.message,
  );
}
