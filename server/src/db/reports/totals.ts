import type { KeyedTotals, Month, ReportScope } from '../../reports/types.ts';
import type { Queryable } from '../pool.ts';
import { listScopeValues, listTotalColumns, SCOPE_CONDITION } from './fragments.ts';

const SUMS = listTotalColumns((column, property) => `sum(${column}) AS ${property}`);

/** Every registration is in exactly one `site` row, so that dimension gives the overall sums. */
const GROUPINGS = {
  organization: { dimension: 'site', key: 'organization_id::text' },
  project: { dimension: 'site', key: `coalesce(project_id::text, '')` },
  site: { dimension: 'site', key: 'key' },
  month: { dimension: 'site', key: 'left(plant_date::text, 7)' },
  age: { dimension: 'age', key: 'key' },
};

export async function selectPublicTotals(
  database: Queryable,
  scope: ReportScope,
  grouping: keyof typeof GROUPINGS,
): Promise<KeyedTotals[]> {
  const { dimension, key } = GROUPINGS[grouping];
  const { rows } = await database.query<KeyedTotals>(
    `SELECT ${key} AS key, ${SUMS} FROM public_report_totals
     WHERE dimension = $5 AND ${SCOPE_CONDITION} GROUP BY 1 ORDER BY 1`,
    [...listScopeValues(scope), dimension],
  );
  return rows;
}

/** The key is the accepted or typed name, most planted first. Synonyms are resolved on reading. */
export async function selectPublicSpeciesTotals(
  database: Queryable,
  scope: ReportScope,
): Promise<KeyedTotals[]> {
  const { rows } = await database.query<KeyedTotals>(
    `WITH recorded AS (
       SELECT dimension, key, ${listTotalColumns((column) => `sum(${column}) AS ${column}`)}
       FROM public_report_totals
       WHERE dimension IN ('species', 'typedSpecies') AND ${SCOPE_CONDITION} GROUP BY 1, 2
     ), named AS (
       SELECT recorded.*, (
         SELECT accepted.scientific_name
         FROM species JOIN species accepted ON accepted.id = coalesce(species.accepted_id, species.id)
         WHERE dimension = 'species' AND species.id = key
       ) AS accepted_name
       FROM recorded
     )
     SELECT coalesce(min(accepted_name), min(key)) AS key, ${SUMS} FROM named
     GROUP BY lower(coalesce(accepted_name, key)) ORDER BY "treeCount" DESC, 1`,
    listScopeValues(scope),
  );
  return rows;
}

export async function selectPublicPlantMonths(
  database: Queryable,
  scope: ReportScope,
): Promise<Month[]> {
  const { rows } = await database.query<{ plant_date: string }>(
    `SELECT DISTINCT plant_date FROM public_report_totals
     WHERE dimension = 'site' AND ${SCOPE_CONDITION} ORDER BY 1`,
    listScopeValues(scope),
  );
  return rows.map((row) => row.plant_date.slice(0, 7));
}
