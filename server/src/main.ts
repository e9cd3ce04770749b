import { once } from 'node:events';

import { reportFailure, runCommand } from './cli/runCommand.ts';
import { startHttpServer } from './httpServer.ts';
import { preparePhotoDirectory } from './services/photoFiles.ts';
import { refreshReportTotalsUntilAborted } from './services/reportTotals.ts';
import { readSettings } from './settings.ts';

await runCommand(async (context) => {
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await preparePhotoDirectory(context.photoDirectory);
  const server = await startHttpServer(context, readSettings(process.env));
  context.logger.info({ port: server.port }, 'Listening');
  const shutdown = new AbortController();
  const reportRefresh = refreshReportTotalsUntilAborted(context, shutdown.signal);

  await shutdownSignal;
  context.logger.info('Shutting down');
  shutdown.abort();
  await Promise.all([server.close(), reportRefresh]);
}).catch(reportFailure);
