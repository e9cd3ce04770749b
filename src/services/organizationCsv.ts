import type { ExportFile } from '@/device/types';
import { toCalendarDate } from '@/domain/calendarDate';
import { BYTE_ORDER_MARK, CSV_MIME_TYPE } from '@/domain/exportFormats';

import type { ServiceContext } from './context';
import { callWithSession } from './session';

export type OrganizationTable = 'registrations' | 'measurements';

const DOWNLOAD_TIMEOUT_MS = 5 * 60 * 1000;

/** Downloads the whole organization's table, private values included, to a temporary file. */
export async function downloadOrganizationCsv(
  context: ServiceContext,
  table: OrganizationTable,
): Promise<ExportFile> {
  const { api, device } = context;
  const path = `/reports/${table}.csv`;
  const text = await callWithSession(context, ({ token }) =>
    api.requestText({ path, token, timeoutMs: DOWNLOAD_TIMEOUT_MS }, CSV_MIME_TYPE),
  );
  const fileName = `rootmark-organization-${table}-${toCalendarDate(device.clock.getTimeMs())}.csv`;
  const file = await device.documents.createExportFile(fileName, CSV_MIME_TYPE);
  // Decoding the reply can drop the mark, without which spreadsheets misread accents.
  await file.appendText(text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text);
  return file;
}
