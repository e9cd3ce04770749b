import type { RegistrationRecord } from '@/domain/registrationRecord';

import type { Transaction } from '../database';
import { upsertRows } from '../upsertRows';
import {
  toFieldValueRows,
  toMeasurementRows,
  toPlantedSpeciesRows,
  toPlantLocationRows,
  toRegistrationRow,
} from './registrationRows';
import { refreshRegistrationSummaries } from './registrationSummaries';

/**
 * Inserts or replaces `records` and resets their upload state, with a fixed number of statements.
 * Photos, and measurements that a record does not list, are left as they are.
 */
export async function writeRegistrations(
  transaction: Transaction,
  records: RegistrationRecord[],
): Promise<void> {
  const ids = records.map((record) => record.id);
  for (const tableName of ['planted_species', 'plant_locations', 'field_values']) {
    await transaction.runStatement(
      `DELETE FROM ${tableName} WHERE registration_id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    );
  }
  await upsertRows(transaction, 'registrations', records.map(toRegistrationRow));
  await upsertRows(transaction, 'planted_species', records.flatMap(toPlantedSpeciesRows));
  await upsertRows(transaction, 'plant_locations', records.flatMap(toPlantLocationRows));
  await upsertRows(transaction, 'measurements', records.flatMap(toMeasurementRows));
  await upsertRows(transaction, 'field_values', records.flatMap(toFieldValueRows));
  await refreshRegistrationSummaries(transaction, ids);
}
