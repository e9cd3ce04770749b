import { MIN_VERTEX_COUNT } from '@common/limits.ts';
import type { Bounds, Position } from '@common/types.ts';

import {
  chooseCellLevel,
  getCellRanges,
  groupCells,
  subtractCenters,
  type Cell,
} from '@/domain/map/clustering';
import type { MapFeatures } from '@/domain/map/mapFeatures';
import { getWorldSize, MAX_FEATURE_COUNT } from '@/domain/map/mercator';

import type { Reader } from '../database';
import { parseStoredStatus } from '../registrations/storedChoices';
import { parseStoredRing } from '../registrations/storedGeometry';

interface CenterRow {
  id: string;
  status: string;
  longitude: number;
  latitude: number;
}

const CENTER_COLUMNS = 'id, status, center_longitude AS longitude, center_latitude AS latitude';
/** A polygon that is smaller on screen, in points, is drawn as a marker. */
const MIN_SHAPE_EXTENT = 20;

/** Sums the nearest stored level into cells of `level`: at most 16 rows each, or all of level 7. */
function readCells(reader: Reader, bounds: Bounds, level: number): Promise<Cell[]> {
  return reader.selectRows<Cell>(
    `WITH stored AS (SELECT min(level) AS level FROM map_cell_levels WHERE level >= ?1),
      ranges AS MATERIALIZED (
        SELECT level, level - ?1 AS shift, value ->> 'minX' AS min_x, value ->> 'maxX' AS max_x,
          value ->> 'minY' AS min_y, value ->> 'maxY' AS max_y
        FROM stored, json_each(?2))
    SELECT x >> shift AS x, y >> shift AS y, sum(registration_count) AS count,
      sum(longitude_sum) / 1e7 AS longitudeSum, sum(latitude_sum) / 1e7 AS latitudeSum
    FROM ranges CROSS JOIN visible_map_cells cells
    WHERE cells.level = ranges.level
      AND cells.x >= min_x << shift AND cells.x < (max_x + 1) << shift
      AND cells.y >= min_y << shift AND cells.y < (max_y + 1) << shift
    GROUP BY 1, 2`,
    [level, JSON.stringify(getCellRanges(bounds, level))],
  );
}

/** The largest polygons that touch `bounds`. One that cannot be drawn stays in its cell. */
async function readShapes(
  reader: Reader,
  bounds: Bounds,
  zoom: number,
  maxCount: number,
): Promise<MapFeatures['shapes']> {
  const minExtentDegrees = (MIN_SHAPE_EXTENT / getWorldSize(zoom)) * 360;
  const rows = await reader.selectRows<CenterRow & { polygon: string | null }>(
    `SELECT ${CENTER_COLUMNS}, polygon FROM visible_registrations
    WHERE east > west AND max(east - west, north - south) >= ?1
      AND north >= ?2 AND south <= ?3
      AND (east >= ?4 AND west <= ?5 OR east - 360 >= ?4 OR west + 360 <= ?5)
    ORDER BY max(east - west, north - south) DESC LIMIT ?6`,
    [minExtentDegrees, bounds.south, bounds.north, bounds.west, bounds.east, maxCount],
  );
  return rows.flatMap(({ id, status, longitude, latitude, polygon }) => {
    const ring = parseStoredRing(polygon);
    const isDrawable = ring !== null && ring.length >= MIN_VERTEX_COUNT;
    return isDrawable
      ? [{ id, status: parseStoredStatus(status), ring, center: [longitude, latitude] }]
      : [];
  });
}

/** A group of one lies at its registration's center, to within the rounding of the cell sums. */
async function readMarkers(
  reader: Reader,
  points: Position[],
  shapeIds: string[],
): Promise<MapFeatures['markers']> {
  const rows = await reader.selectRows<CenterRow>(
    // With min(), SQLite takes the other columns from the nearest row.
    `WITH points AS (SELECT key, value ->> 0 AS x, value ->> 1 AS y FROM json_each(?1))
    SELECT ${CENTER_COLUMNS}, min(abs(center_longitude - x) + abs(center_latitude - y))
    FROM points CROSS JOIN visible_registrations
    WHERE center_latitude BETWEEN y - 2e-5 AND y + 2e-5
      AND center_longitude BETWEEN x - 2e-5 AND x + 2e-5
      AND id NOT IN (SELECT value FROM json_each(?2))
    GROUP BY points.key`,
    [JSON.stringify(points), JSON.stringify(shapeIds)],
  );
  return rows.map(({ id, status, longitude, latitude }) => ({
    id,
    kind: parseStoredStatus(status),
    point: [longitude, latitude],
  }));
}

/** Every registration in `bounds`, as at most MAX_FEATURE_COUNT polygons, markers and clusters. */
export async function readMapFeatures(
  reader: Reader,
  bounds: Bounds,
  zoom: number,
): Promise<MapFeatures> {
  const level = chooseCellLevel(bounds, zoom);
  const cells = await readCells(reader, bounds, level);
  const shapes = await readShapes(reader, bounds, zoom, MAX_FEATURE_COUNT - cells.length);
  const centers = shapes.map((shape) => shape.center);
  const groups = groupCells(subtractCenters(cells, centers, level), level, zoom);
  const markers = await readMarkers(
    reader,
    groups.filter((group) => group.count === 1).map((group) => group.point),
    shapes.map((shape) => shape.id),
  );
  return { shapes, markers, clusters: groups.filter((group) => group.count > 1) };
}
