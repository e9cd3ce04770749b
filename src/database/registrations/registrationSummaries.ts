import type { CalendarDate } from '@common/types.ts';
import { calculateNextVisitDate } from '@common/visitSchedule.ts';

import type { Transaction } from '../database';

/** `species_count`, `remeasured_count` and `alive_count` are unused; dropping them rewrites the table. */
const REFRESH_COUNTS_SQL = `
  UPDATE registrations SET
    tree_count = iif(type = 'single', 1, (
      SELECT coalesce(sum(tree_count), 0) FROM planted_species WHERE registration_id = registrations.id
    )),
    plant_location_count = (
      SELECT count(*) FROM plant_locations WHERE registration_id = registrations.id
    )
  WHERE id IN (SELECT value FROM json_each(?))`;

const VISIT_DATES_SQL = `
  SELECT id, plant_date AS plantDate,
    (SELECT max(visit_date) FROM visible_measurements WHERE registration_id = registrations.id)
      AS lastVisitDate
  FROM registrations
  WHERE id IN (SELECT value FROM json_each(?)) AND plant_location_count > 0`;

/**
 * Recomputes the columns that lists, the map and reports read instead of the child rows.
 * Call it in every transaction that changes the trees or measurements of `ids`.
 */
export async function refreshRegistrationSummaries(
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  const idsJson = JSON.stringify(ids);
  await transaction.runStatement(REFRESH_COUNTS_SQL, [idsJson]);

  const rows = await transaction.selectRows<{
    id: string;
    plantDate: CalendarDate;
    lastVisitDate: CalendarDate | null;
  }>(VISIT_DATES_SQL, [idsJson]);
  const dueDates = new Map(
    rows.map((row) => [row.id, calculateNextVisitDate(row.plantDate, row.lastVisitDate)]),
  );
  // A registration without trees has nothing to remeasure, so it is never due.
  await transaction.runStatement(
    `UPDATE registrations SET next_visit_date = due.value ->> 1
     FROM json_each(?) AS due WHERE registrations.id = due.value ->> 0`,
    [JSON.stringify(ids.map((id) => [id, dueDates.get(id) ?? null]))],
  );
}
