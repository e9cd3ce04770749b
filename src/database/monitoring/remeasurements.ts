import type { CalendarDate, Instant } from '@common/types.ts';

import type { RemeasurementValues } from '@/domain/monitoring/remeasurementInput';

import type { Reader, Transaction } from '../database';
import { deletePhotosOfOwner } from '../photos';
import { RESET_ATTEMPTS_SQL } from '../sync/uploadQueue';
import type { TreeReference } from './remeasurementDrafts';

interface MeasurementTime {
  takenAt: Instant;
  visitDate: CalendarDate;
}

export async function hasMeasurement(reader: Reader, id: string): Promise<boolean> {
  return (await reader.selectFirstRow('SELECT 1 FROM measurements WHERE id = ?', [id])) !== null;
}

/** Queues the remeasurement. Returns false when its tree is no longer on this phone. */
export async function insertRemeasurement(
  transaction: Transaction,
  remeasurement: RemeasurementValues & MeasurementTime & { id: string; plantLocationId: string },
): Promise<boolean> {
  const { changedRowCount } = await transaction.runStatement(
    `INSERT INTO measurements (id, taken_at, visit_date, alive, height_m, diameter_cm, death_cause,
       registration_id, plant_location_id, owner_id, status, tree_label)
     SELECT ?, ?, ?, ?, ?, ?, ?, tree.registration_id, tree.id, (SELECT user_id FROM account),
       'pending', concat_ws(' · ', coalesce(tree.tag, tree.platform_id),
         coalesce(species.scientific_name, tree.species_name))
     FROM plant_locations AS tree
     JOIN visible_registrations AS registration ON registration.id = tree.registration_id
     LEFT JOIN species ON species.id = tree.species_id
     WHERE tree.id = ?`,
    [
      remeasurement.id,
      remeasurement.takenAt,
      remeasurement.visitDate,
      Number(remeasurement.alive),
      remeasurement.heightM,
      remeasurement.diameterCm,
      remeasurement.deathCause,
      remeasurement.plantLocationId,
    ],
  );
  return changedRowCount > 0;
}

export async function readLatestTakenAt(
  reader: Reader,
  plantLocationId: string,
  visitDate: CalendarDate,
): Promise<Instant | null> {
  const row = await reader.selectFirstRow<{ takenAt: Instant | null }>(
    `SELECT max(taken_at) AS takenAt FROM visible_measurements
     WHERE plant_location_id = ? AND visit_date = ?`,
    [plantLocationId, visitDate],
  );
  return row?.takenAt ?? null;
}

/** The measurement's tree, or null when the server has, or may have, the measurement. */
export function readTreeOfEditableMeasurement(
  reader: Reader,
  id: string,
): Promise<TreeReference | null> {
  return reader.selectFirstRow<TreeReference>(
    `SELECT registration_id AS registrationId, plant_location_id AS plantLocationId
     FROM visible_measurements
     WHERE id = ? AND status IN ('pending', 'error') AND sent_payload IS NULL`,
    [id],
  );
}

/** Also queues the measurement again, because its date may be why the server refused it. */
export async function updateMeasurementTime(
  transaction: Transaction,
  id: string,
  { takenAt, visitDate }: MeasurementTime,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE measurements SET taken_at = ?, visit_date = ?, status = 'pending', ${RESET_ATTEMPTS_SQL}
     WHERE id = ?`,
    [takenAt, visitDate, id],
  );
}

/** Returns the file names of its photos, to delete after the commit. */
export async function deleteMeasurementRows(
  transaction: Transaction,
  id: string,
): Promise<string[]> {
  await transaction.runStatement('DELETE FROM measurements WHERE id = ?', [id]);
  return deletePhotosOfOwner(transaction, id);
}
