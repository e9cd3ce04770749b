import { readPublicFieldKeys } from '@/database/form/fieldValues';
import { readRegistrations } from '@/database/registrations/readRegistrations';
import { scanRegistrations, type ScanOptions } from '@/database/registrations/registrationChunks';
import type { ExportFile } from '@/device/types';
import { toCalendarDate } from '@/domain/calendarDate';
import { createSerializer, type ExportFormat } from '@/domain/exportFormats';
import type { Registration } from '@/domain/registration';

import type { StorageContext } from './context';

interface ExportRequest extends ScanOptions {
  format: ExportFormat;
  /** Without it, every registration except drafts is exported. */
  registrationId?: string;
}

/** Writes a temporary file in chunks, with public field values only. */
export async function exportRegistrations(
  { database, device }: StorageContext,
  { format, registrationId, ...scanOptions }: ExportRequest,
): Promise<ExportFile> {
  const serializer = createSerializer(format, await readPublicFieldKeys(database, registrationId));
  const selection = registrationId ? await readRegistrations(database, [registrationId]) : null;
  const name = selection?.[0]?.platformId ?? toCalendarDate(device.clock.getTimeMs());
  const file = await device.documents.createExportFile(
    `rootmark-${name}${serializer.fileNameEnding}`,
    serializer.mimeType,
  );
  let hasRecords = false;

  async function appendChunk(registrations: Registration[]): Promise<void> {
    const records = registrations.flatMap(serializer.serializeRecords);
    if (records.length === 0) return;
    const prefix = hasRecords ? serializer.separator : '';
    await file.appendText(prefix + records.join(serializer.separator));
    hasRecords = true;
  }

  await file.appendText(serializer.start);
  await (selection
    ? appendChunk(selection)
    : scanRegistrations(database, scanOptions, appendChunk));
  await file.appendText(serializer.end);
  return file;
}
