import type { Queryable } from './pool.ts';

/**
 * A value that changes with every way of restoring a backup: `pg_restore` creates a new table,
 * a copied database has a new OID, and restored files need a start of PostgreSQL.
 */
export async function selectDatabaseEpoch(database: Queryable): Promise<string> {
  const { rows } = await database.query(
    `SELECT md5(concat_ws(' ', 'registrations'::regclass::oid, oid,
       extract(epoch FROM pg_postmaster_start_time()))) AS epoch
     FROM pg_database WHERE datname = current_database()`,
  );
  return rows[0].epoch;
}

/** Those of `ids` that name no registration or measurement of the organization, even a withdrawn one. */
export async function selectMissingIds(
  database: Queryable,
  organizationId: string,
  ids: string[],
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT unnest($1::uuid[]) AS id
     EXCEPT SELECT id FROM registrations WHERE id = ANY ($1) AND organization_id = $2
     EXCEPT SELECT measurements.id FROM measurements
       JOIN plant_locations ON plant_locations.id = plant_location_id
       JOIN registrations ON registrations.id = registration_id
       WHERE measurements.id = ANY ($1) AND organization_id = $2`,
    [ids, organizationId],
  );
  return rows.map((row) => row.id);
}
