import type { Boundary, Bounds, Position, Ring } from '../../../../common/types.ts';
import { CELL_SIZE_DEGREES, type ReportScope } from '../../reports/types.ts';
import type { Queryable } from '../pool.ts';
import { listScopeValues, SCOPE_CONDITION } from './fragments.ts';

export interface MapPlanting {
  platformId: string;
  point: Position;
  polygon: Ring | null;
  treeCount: number;
  isDead: boolean;
}

export interface MapCluster {
  point: Position;
  treeCount: number;
  registrationCount: number;
  /** The longer side of the box around its registrations or cells. */
  spanDegrees: number;
}

export interface MapBoundary {
  /** Null for the outline of the project that the page is about. */
  name: string | null;
  boundary: Boundary;
}

/** Tests a `bounds` column against $5 to $8, and their copies one turn to the west and east. */
const VIEWPORT_CONDITION = `bounds && ANY (ARRAY[
  box(point($5, $6), point($7, $8)),
  box(point($5 - 360, $6), point($7 - 360, $8)),
  box(point($5 + 360, $6), point($7 + 360, $8))])`;

const REGISTRATION_BOUNDS = `
  SELECT bounds, tree_count, 1 AS registration_count
  FROM public_report_entries WHERE ${SCOPE_CONDITION}`;

/** Without a period, one row for each cell replaces one for each cell and month. */
const CELL_BOUNDS = `
  SELECT box(key::point, key::point + point(1, 1)) * point(${CELL_SIZE_DEGREES}, 0) AS bounds,
    sum(tree_count) AS tree_count, sum(registration_count) AS registration_count
  FROM public_report_totals
  WHERE ${SCOPE_CONDITION}
    AND dimension = CASE WHEN $3 IS NULL AND $4 IS NULL THEN 'allTimeCell' ELSE 'cell' END
  GROUP BY key`;

/** Boundaries are simplified at import, since a file can hold 20 MB of vertices. */
function createBoundarySql(table: string): string {
  return `coalesce(${table}.simplified_boundary, ${table}.boundary) AS boundary`;
}

function listViewportValues(scope: ReportScope, viewport: Bounds): unknown[] {
  return [...listScopeValues(scope), viewport.west, viewport.south, viewport.east, viewport.north];
}

/** Large areas come first, so that they are drawn below small ones and below single trees. */
export async function selectPlantings(
  database: Queryable,
  scope: ReportScope,
  viewport: Bounds,
  limit: number,
): Promise<MapPlanting[]> {
  const { rows } = await database.query<MapPlanting>(
    `SELECT platform_id AS "platformId", ARRAY[longitude, latitude] AS point, polygon,
       tree_count AS "treeCount", remeasured_count > 0 AND alive_count = 0 AS "isDead"
     FROM registrations WHERE id = ANY (ARRAY(
       SELECT registration_id FROM public_report_entries
       WHERE ${SCOPE_CONDITION} AND ${VIEWPORT_CONDITION} LIMIT $9))
     ORDER BY area_m2 DESC NULLS LAST`,
    [...listViewportValues(scope, viewport), limit],
  );
  return rows;
}

/** Groups by squares of `clusterSize` degrees. Squares that hold whole cells use the cell totals. */
export async function selectClusters(
  database: Queryable,
  scope: ReportScope,
  viewport: Bounds,
  clusterSize: number,
): Promise<MapCluster[]> {
  const source = clusterSize >= CELL_SIZE_DEGREES ? CELL_BOUNDS : REGISTRATION_BOUNDS;
  const { rows } = await database.query<MapCluster>(
    `SELECT ARRAY[avg(center[0]), avg(center[1])] AS point, sum(tree_count) AS "treeCount",
       sum(registration_count) AS "registrationCount",
       greatest(max((bounds[0])[0]) - min((bounds[1])[0]), max((bounds[0])[1]) - min((bounds[1])[1]))
         AS "spanDegrees"
     FROM (${source}) AS source, center(bounds) WHERE ${VIEWPORT_CONDITION}
     GROUP BY floor(center[0] / $9), floor(center[1] / $9) ORDER BY 2 DESC`,
    [...listViewportValues(scope, viewport), clusterSize],
  );
  return rows;
}

/** Project boundaries first, then site boundaries. */
export async function selectPublicBoundaries(
  database: Queryable,
  { organizationId, projectId }: ReportScope,
  limit: number,
): Promise<MapBoundary[]> {
  const { rows } = await database.query<MapBoundary>(
    `WITH scoped AS (
       SELECT id, name, ${createBoundarySql('public_projects')} FROM public_projects
       WHERE organization_id = $1 AND ($2::uuid IS NULL OR id = $2)
     )
     SELECT name, boundary FROM (
       SELECT 1 AS layer, CASE WHEN $2 IS NULL THEN name END AS name, boundary FROM scoped
       WHERE boundary IS NOT NULL
       UNION ALL
       SELECT 2, sites.name, ${createBoundarySql('sites')}
       FROM sites JOIN scoped ON scoped.id = project_id
     ) AS boundaries
     ORDER BY layer, name LIMIT $3`,
    [organizationId, projectId, limit],
  );
  return rows;
}

/** Returns no row for a null `siteId`. */
export async function selectSiteBoundaries(
  database: Queryable,
  siteId: string | null,
): Promise<MapBoundary[]> {
  const { rows } = await database.query<MapBoundary>(
    `SELECT name, ${createBoundarySql('sites')} FROM sites WHERE id = $1`,
    [siteId],
  );
  return rows;
}
