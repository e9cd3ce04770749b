import { ApiError } from '@/api/apiError';
import { isServerHealthy } from '@/api/health';
import type { ExportFile } from '@/device/types';
import { toCalendarDate } from '@/domain/calendarDate';
import { CSV_MIME_TYPE } from '@/domain/exportFormats';

import type { ServiceContext } from './context';
import { callWithSession } from './session';

export type OrganizationTable = 'registrations' | 'measurements';

/**
 * Downloads the whole organization's table, private values included, to a temporary file. It can
 * be hundreds of megabytes, so it does not pass through `api`, which holds a reply in memory.
 */
export function downloadOrganizationCsv(
  context: ServiceContext & { apiBaseUrl: string },
  table: OrganizationTable,
): Promise<ExportFile> {
  const { api, apiBaseUrl, device } = context;
  const url = `${apiBaseUrl}/reports/${table}.csv`;
  const fileName = `rootmark-organization-${table}-${toCalendarDate(device.clock.getTimeMs())}.csv`;

  return callWithSession(context, async ({ token }) => {
    // The native download would save a captive portal's page as the file.
    if (!(await isServerHealthy(api))) {
      throw new ApiError('unreachable', 'no_connection', `GET /health failed before GET ${url}`);
    }
    const source = { url, headers: { Authorization: `Bearer ${token}` } };
    return device.documents
      .downloadExportFile(fileName, CSV_MIME_TYPE, source)
      .catch((error: unknown) => {
        throw new ApiError('transient', 'download_failed', `GET ${url}: ${String(error)}`);
      });
  });
}
