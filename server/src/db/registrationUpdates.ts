import type { Transaction } from './pool.ts';

/** Recounts survivors after a remeasurement, as `countSurvivors` in common/ does. */
export async function updateSurvivalCounts(
  transaction: Transaction,
  registrationIds: string[],
): Promise<void> {
  await transaction.query(
    `UPDATE registrations SET (remeasured_count, alive_count) = (
       SELECT count(*), count(*) FILTER (WHERE latest.alive)
       FROM plant_locations, LATERAL (
         SELECT alive FROM measurements
         WHERE plant_location_id = plant_locations.id AND NOT is_initial
         ORDER BY taken_at DESC, id DESC LIMIT 1
       ) AS latest
       WHERE registration_id = registrations.id
     ) WHERE id = ANY ($1)`,
    [registrationIds],
  );
}

/** Returns false when the registration is already in that state. */
export async function updateWithdrawal(
  transaction: Transaction,
  id: string,
  isWithdrawn: boolean,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `UPDATE registrations SET withdrawn_at = CASE WHEN $2 THEN now() END
     WHERE id = $1 AND (withdrawn_at IS NOT NULL) <> $2`,
    [id, isWithdrawn],
  );
  return rowCount === 1;
}
