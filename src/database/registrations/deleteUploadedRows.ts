import type { Transaction } from '../database';
import { readUnlinkedFileNames } from '../photos';
import { rebuildTables, type TableFilter } from '../rebuildTables';
import { selectIds } from '../selectIds';
import { deleteRegistrationRows } from './deleteRegistrationRows';

const UNSENT_IDS = '(SELECT id FROM registrations WHERE platform_id IS NULL)';
const IS_KEPT_MEASUREMENT = `registration_id IN ${UNSENT_IDS} OR status NOT IN ('initial', 'uploaded')`;
const IS_KEPT_PHOTO = `registration_id IS NULL OR registration_id IN ${UNSENT_IDS} OR owner_ref IN (
  SELECT id FROM kept_measurements UNION ALL SELECT id FROM remeasurement_drafts
)`;

/** Read from the schema, so that a table of a later migration keeps its rows too. */
const CHILD_FILTERS_SQL = `
  SELECT name AS tableName, "from" || ' IN ${UNSENT_IDS}' AS condition
  FROM sqlite_schema, pragma_foreign_key_list(name) WHERE "table" = 'registrations'`;

async function rebuildWithUnsentRows(transaction: Transaction): Promise<string[]> {
  const fileNames = await selectIds(
    transaction,
    'SELECT file_name AS id FROM photos WHERE file_name IS NOT NULL',
  );
  await rebuildTables(transaction, [
    { tableName: 'registrations', condition: 'platform_id IS NULL' },
    ...(await transaction.selectRows<TableFilter>(CHILD_FILTERS_SQL)),
    { tableName: 'measurements', condition: IS_KEPT_MEASUREMENT },
    { tableName: 'photos', condition: IS_KEPT_PHOTO },
    // The triggers of registrations fill these again.
    { tableName: 'map_cells', condition: 'FALSE' },
    { tableName: 'site_totals', condition: 'FALSE' },
  ]);
  return readUnlinkedFileNames(transaction, fileNames);
}

async function deleteRowByRow(transaction: Transaction): Promise<string[]> {
  // A kept remeasurement can be uploaded before its registration is downloaded again.
  const uploadedIds = await selectIds(
    transaction,
    `SELECT id FROM registrations WHERE platform_id IS NOT NULL
     UNION SELECT registration_id FROM measurements WHERE NOT (${IS_KEPT_MEASUREMENT})`,
  );
  return deleteRegistrationRows(transaction, uploadedIds, { keepsUnsentRemeasurements: true });
}

/**
 * Deletes the uploaded registrations and remeasurements. Unsent remeasurements stay, with their
 * drafts and photos. Returns the photo file names to delete after the commit.
 */
export async function deleteUploadedRows(transaction: Transaction): Promise<string[]> {
  const row = await transaction.selectFirstRow<{ isMostlyUploaded: number }>(
    'SELECT count(platform_id) * 2 > count(*) AS isMostlyUploaded FROM registrations',
  );
  return row?.isMostlyUploaded ? rebuildWithUnsentRows(transaction) : deleteRowByRow(transaction);
}
