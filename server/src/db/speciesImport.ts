import type { Transaction } from './pool.ts';

export interface StagedName {
  wcvpId: string;
  /** `otherRank` is an accepted genus, subspecies or variety. It only leads to its species. */
  kind: 'accepted' | 'synonym' | 'otherRank';
  scientificName: string;
  searchName: string;
  family: string | null;
  isWoody: boolean;
  /** The `wcvpId` of a synonym's accepted taxon, or of any other name's parent. */
  targetId: string;
}

interface ResolvedNameCounts {
  speciesCount: number;
  woodyCount: number;
  synonymCount: number;
}

export async function createStagingTable(transaction: Transaction): Promise<void> {
  await transaction.query(
    `CREATE TEMPORARY TABLE staged_names (
       wcvp_id text COLLATE "C", kind text, scientific_name text, search_name text COLLATE "C",
       family text, is_woody boolean, target_id text COLLATE "C"
     ) ON COMMIT DROP`,
  );
}

export async function insertStagedNames(
  transaction: Transaction,
  names: StagedName[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO staged_names SELECT * FROM json_to_recordset($1) AS row (
       "wcvpId" text, kind text, "scientificName" text, "searchName" text, family text,
       "isWoody" boolean, "targetId" text)`,
    [JSON.stringify(names)],
  );
}

/**
 * Fills the temporary table `resolved_names` with one row per name. An accepted species wins over
 * a synonym of the same name. A synonym of several species is ambiguous and is left out.
 */
export async function resolveStagedNames(transaction: Transaction): Promise<ResolvedNameCounts> {
  await transaction.query(
    `SET LOCAL work_mem = '32MB';
     ANALYZE staged_names;

     CREATE TEMPORARY TABLE resolved_names ON COMMIT DROP AS
       SELECT DISTINCT ON (search_name) wcvp_id, scientific_name, search_name, family, is_woody,
         NULL::text COLLATE "C" AS accepted_name
       FROM staged_names WHERE kind = 'accepted'
       ORDER BY search_name, is_woody DESC, wcvp_id;
     ANALYZE resolved_names;

     INSERT INTO resolved_names
       SELECT min(synonym.wcvp_id), min(synonym.scientific_name), synonym.search_name,
         min(accepted.family), false, min(accepted.search_name)
       FROM staged_names AS synonym
       LEFT JOIN staged_names AS variety
         ON variety.wcvp_id = synonym.target_id AND variety.kind = 'otherRank'
       JOIN staged_names AS accepted
         ON accepted.wcvp_id = coalesce(variety.target_id, synonym.target_id)
         AND accepted.kind = 'accepted'
       WHERE synonym.kind = 'synonym'
         AND NOT EXISTS (SELECT FROM resolved_names WHERE search_name = synonym.search_name)
       GROUP BY synonym.search_name
       HAVING min(accepted.search_name) = max(accepted.search_name);
     ANALYZE resolved_names`,
  );
  const { rows } = await transaction.query<ResolvedNameCounts>(
    `SELECT count(*) - count(accepted_name) AS "speciesCount",
       count(*) FILTER (WHERE is_woody) AS "woodyCount", count(accepted_name) AS "synonymCount"
     FROM resolved_names`,
  );
  return rows[0] ?? { speciesCount: 0, woodyCount: 0, synonymCount: 0 };
}
