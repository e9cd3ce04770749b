import type { Database } from '@/database/database';
import { insertPhoto } from '@/database/photos';
import type { RegistrationRecord } from '@/domain/registrationRecord';

import {
  buildAreaRegistration,
  buildFieldValue,
  buildMeasurement,
  buildPlantLocation,
  buildSingleRegistration,
  buildUuid,
  seedRegistrations,
} from '../builders';

/** An SQL literal for each column type. */
export const DAMAGE_KINDS = {
  missing: { TEXT: 'NULL', INTEGER: 'NULL', REAL: 'NULL' },
  empty: { TEXT: "''", INTEGER: '0', REAL: '0' },
  truncated: { TEXT: "'[{'", INTEGER: '-1', REAL: '-1' },
  implausible: { TEXT: "'[[0,0]]'", INTEGER: '1e15', REAL: '1e300' },
};
type DamageKind = keyof typeof DAMAGE_KINDS;

interface Column {
  tableName: string;
  name: string;
  type: 'TEXT' | 'INTEGER' | 'REAL';
}

const TABLE_NAMES = [
  'registrations',
  'planted_species',
  'plant_locations',
  'measurements',
  'photos',
  'field_values',
];

function buildRecords(overrides: Partial<RegistrationRecord>): RegistrationRecord[] {
  const visit = { takenAt: '2026-06-01T09:00:00.000Z', visitDate: '2026-06-01' };
  return [buildSingleRegistration, buildAreaRegistration].map((buildRegistration) => {
    const measurements = [buildMeasurement(), buildMeasurement({ ...visit, status: 'pending' })];
    const plantLocations = [buildPlantLocation({ measurements })];
    return buildRegistration({ plantLocations, fieldValues: [buildFieldValue()], ...overrides });
  });
}

async function damageColumn(
  database: Database,
  record: RegistrationRecord,
  { tableName, name, type }: Column,
  kind: DamageKind,
): Promise<void> {
  const idColumn = tableName === 'registrations' ? 'id' : 'registration_id';
  const ownerRef = record.plantLocations[0]!.measurements[0]!.id;
  const photo = { id: buildUuid(), fileName: 'photo.jpg', width: 1, height: 1, ownerRef };
  await database.runTransaction([], async (transaction) => {
    if (tableName === 'photos') {
      await insertPhoto(transaction, { ...photo, registrationId: record.id });
    }
    await transaction.runStatement(
      `UPDATE OR IGNORE ${tableName} SET ${name} = ${DAMAGE_KINDS[kind][type]} WHERE ${idColumn} = ?`,
      [record.id],
    );
  });
}

/** Stores a tree and an area for every column but the registration's ID, with that column damaged. */
export async function seedDamagedRecords(
  database: Database,
  kind: DamageKind,
  overrides: Partial<RegistrationRecord> = {},
): Promise<void> {
  const columns = await database.selectRows<Column>(
    `SELECT tables.value AS tableName, name, columns.type
     FROM json_each(?) AS tables, pragma_table_info(tables.value) AS columns
     WHERE name != iif(tables.value = 'registrations', 'id', 'registration_id')`,
    [JSON.stringify(TABLE_NAMES)],
  );
  for (const column of columns) {
    const records = buildRecords(overrides);
    await seedRegistrations(database, records);
    for (const record of records) {
      await damageColumn(database, record, column, kind);
    }
  }
}
