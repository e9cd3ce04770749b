import { Router } from 'express';

import type { ServerContext } from '../context.ts';
import { getMember, requireMember } from '../http/authentication.ts';
import { sendDownload } from '../http/sendDownload.ts';
import { CSV_TABLE_NAMES } from '../schemas/reports.ts';
import { generateCsv, openScopeSource } from '../services/reportDownloads.ts';

export function createReportsRouter(context: ServerContext): Router {
  const router = Router();
  for (const tableName of CSV_TABLE_NAMES) {
    router.get(`/reports/${tableName}.csv`, requireMember(context), async (_request, response) => {
      const { organizationId } = getMember(response);
      const source = await openScopeSource(context, { organizationId }, 'members');
      await sendDownload(response, `${tableName}.csv`, generateCsv(source, tableName));
    });
  }
  return router;
}
