import type { Bounds } from '@common/types.ts';

import type { SqlValue } from '@/device/types';
import type { SiteTotals } from '@/domain/map/siteTotals';

import type { Reader } from '../database';
import { selectIds } from '../selectIds';

const CENTER_IN_BOUNDS = `center_latitude >= ? AND center_latitude < ?
  AND center_longitude >= ? AND center_longitude < ?`;

function getBoundsParameters({ south, north, west, east }: Bounds): SqlValue[] {
  return [south, north, west, east];
}

function selectExtent(
  reader: Reader,
  condition: string,
  parameters: SqlValue[],
): Promise<Bounds | null> {
  return reader.selectFirstRow<Bounds>(
    `SELECT min(west) AS west, min(south) AS south, max(east) AS east, max(north) AS north
    FROM visible_registrations WHERE ${condition} HAVING count(west) > 0`,
    parameters,
  );
}

/** The box around the registrations whose centers lie in `bounds`. */
export function readClusterExtent(reader: Reader, bounds: Bounds): Promise<Bounds | null> {
  return selectExtent(reader, CENTER_IN_BOUNDS, getBoundsParameters(bounds));
}

/** The box around a project's registrations, or around all of them when `projectId` is null. */
export function readProjectExtent(
  reader: Reader,
  projectId: string | null,
): Promise<Bounds | null> {
  return projectId === null
    ? selectExtent(reader, 'TRUE', [])
    : selectExtent(reader, 'project_id = ?', [projectId]);
}

/** The registrations whose centers lie in `bounds`, newest first. */
export function readClusterMemberIds(reader: Reader, bounds: Bounds): Promise<string[]> {
  return selectIds(
    reader,
    `SELECT id FROM visible_registrations WHERE ${CENTER_IN_BOUNDS} ORDER BY created_at DESC`,
    getBoundsParameters(bounds),
  );
}

/** The box around the newest registration that has a position. */
export function readLastRegistrationBounds(reader: Reader): Promise<Bounds | null> {
  return reader.selectFirstRow<Bounds>(
    `SELECT west, south, east, north FROM visible_registrations
    WHERE west IS NOT NULL ORDER BY created_at DESC, id DESC LIMIT 1`,
  );
}

/** One row per project and site that has a saved registration. */
export function readSiteTotals(reader: Reader): Promise<SiteTotals[]> {
  return reader.selectRows<SiteTotals>(
    `SELECT nullif(project_id, '') AS projectId, nullif(site_id, '') AS siteId,
      sum(tree_count) AS treeCount, total(area_cm2) / 1e4 AS areaM2
    FROM visible_site_totals GROUP BY project_id, site_id`,
  );
}
