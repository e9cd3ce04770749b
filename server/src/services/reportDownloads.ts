import { stringify } from 'csv-stringify/sync';

import { createFeatures, FEATURE_COLLECTION } from '../../../common/export/features.ts';
import { createCsvTable, type CsvTableName } from '../../../common/export/tables.ts';
import type { ExportFieldValue } from '../../../common/export/types.ts';
import type { ServerContext } from '../context.ts';
import { selectEntryPage, selectFieldKeys, type EntryCursor } from '../db/reports/entries.ts';
import { selectReportRegistrations } from '../db/reports/registrations.ts';
import type { Audience, ReportRegistration, ReportScope } from '../reports/types.ts';
import { refreshReportTotals } from './reportTotals.ts';

export interface DownloadSource {
  batches: AsyncIterable<ReportRegistration[]> | ReportRegistration[][];
  readFields(): Promise<Pick<ExportFieldValue, 'key' | 'isPrivate'>[]>;
}

const BATCH_SIZE = 100;
/** Excel needs the byte order mark to read UTF-8. A cell with a lone CR or LF needs quotes too. */
const CSV_OPTIONS = { record_delimiter: 'windows', quoted_match: /[\r\n]/ } as const;

/** Each batch is its own query, so a slow client holds no database connection. */
async function* readBatches(
  { reportPool }: ServerContext,
  scope: ReportScope,
  audience: Audience,
): AsyncGenerator<ReportRegistration[]> {
  let cursor: EntryCursor | undefined;
  do {
    const page = await selectEntryPage(reportPool, scope, audience, { cursor, limit: BATCH_SIZE });
    const ids = page.map((entry) => entry.id);
    yield await selectReportRegistrations(reportPool, ids, audience);
    cursor = page[BATCH_SIZE - 1];
  } while (cursor);
}

export async function openScopeSource(
  context: ServerContext,
  scope: ReportScope,
  audience: Audience,
): Promise<DownloadSource> {
  await refreshReportTotals(context);
  return {
    batches: readBatches(context, scope, audience),
    readFields: () => selectFieldKeys(context.reportPool, scope, audience),
  };
}

export function createRegistrationSource(registration: ReportRegistration): DownloadSource {
  return { batches: [[registration]], readFields: async () => registration.fieldValues };
}

export async function* generateCsv(
  source: DownloadSource,
  tableName: CsvTableName,
): AsyncGenerator<string> {
  const table = createCsvTable(tableName, await source.readFields());
  yield stringify([table.header], { ...CSV_OPTIONS, bom: true });
  for await (const registrations of source.batches) {
    for (const registration of registrations) {
      yield stringify(table.createRows(registration), CSV_OPTIONS);
    }
  }
}

export async function* generateGeoJson(source: DownloadSource): AsyncGenerator<string> {
  yield FEATURE_COLLECTION.start;
  let separator = '';
  for await (const registrations of source.batches) {
    for (const registration of registrations) {
      const features = createFeatures(registration).map((feature) => JSON.stringify(feature));
      yield separator + features.join(FEATURE_COLLECTION.separator);
      separator = FEATURE_COLLECTION.separator;
    }
  }
  yield FEATURE_COLLECTION.end;
}
