import { reportFailure, runWithContext } from './cli/runCommand.ts';
import { applyMigrations } from './db/migrations.ts';
import { loadIncludedCatalogue } from './services/catalogue.ts';

await runWithContext(async (context) => {
  for (const name of await applyMigrations(context.pool)) {
    console.log(`Applied migration ${name}.`);
  }
  await loadIncludedCatalogue(context);
  console.log('The database is up to date.');
}).catch(reportFailure);
