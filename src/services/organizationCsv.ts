import type { CsvTableName } from '@common/export/tables.ts';

import { ApiError } from '@/api/apiError';
import { fetchProjects } from '@/api/projects';
import type { DownloadOptions, ExportFile } from '@/device/types';
import { toCalendarDate } from '@/domain/calendarDate';
import { CSV_MIME_TYPE } from '@/domain/exportFormats';

import type { ServiceContext } from './context';
import { callWithSession } from './session';

/**
 * Downloads the whole organization's table, private values included, to a temporary file. It can
 * be hundreds of megabytes, so it does not pass through `api`, which holds a reply in memory.
 */
export function downloadOrganizationCsv(
  context: ServiceContext & { apiBaseUrl: string },
  tableName: CsvTableName,
  options: DownloadOptions,
): Promise<ExportFile> {
  const { api, apiBaseUrl, device } = context;
  const url = `${apiBaseUrl}/reports/${tableName}.csv`;
  const date = toCalendarDate(device.clock.getTimeMs());
  const fileName = `rootmark-organization-${tableName}-${date}.csv`;

  return callWithSession(context, async ({ token }) => {
    // The native download reports no status code, and would save a captive portal's page as the
    // file. An authenticated API request detects both a 401 and the portal first.
    await fetchProjects(api, token);
    const source = { url, headers: { Authorization: `Bearer ${token}` } };
    return device.documents
      .downloadExportFile(fileName, CSV_MIME_TYPE, source, options)
      .catch((error: unknown) => {
        throw new ApiError('transient', 'download_failed', `GET ${url}: ${String(error)}`);
      });
  });
}
