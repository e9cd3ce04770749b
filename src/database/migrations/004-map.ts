/** Adds `sign` registrations at the center of the trigger's `row` to one cell of every level. */
function updateCells(row: 'NEW' | 'OLD', sign: 1 | -1): string {
  return `
  INSERT INTO map_cells
    SELECT
      level,
      CAST((${row}.center_longitude + 180) / 360 * (1 << level) AS INTEGER) % (1 << level),
      CAST((${row}.center_latitude + 90) / 360 * (1 << level) AS INTEGER),
      coalesce(${row}.owner_id, ''),
      ${sign},
      ${sign} * round(${row}.center_longitude * 1e7),
      ${sign} * round(${row}.center_latitude * 1e7)
    FROM map_cell_levels
    WHERE ${row}.center_longitude IS NOT NULL AND ${row}.center_latitude IS NOT NULL
  ON CONFLICT DO UPDATE SET
    registration_count = registration_count + excluded.registration_count,
    longitude_sum = longitude_sum + excluded.longitude_sum,
    latitude_sum = latitude_sum + excluded.latitude_sum;`;
}

/** Adds `sign` times the trigger's `row` to its site's totals, unless it is a draft. */
function updateSiteTotals(row: 'NEW' | 'OLD', sign: 1 | -1): string {
  return `
  INSERT INTO site_totals
    SELECT
      coalesce(${row}.project_id, ''),
      coalesce(${row}.site_id, ''),
      coalesce(${row}.owner_id, ''),
      ${sign},
      ${sign} * ${row}.tree_count,
      ${sign} * round(coalesce(${row}.area_m2, 0) * 1e4)
    WHERE ${row}.status <> 'draft'
  ON CONFLICT DO UPDATE SET
    registration_count = registration_count + excluded.registration_count,
    tree_count = tree_count + excluded.tree_count,
    area_cm2 = area_cm2 + excluded.area_cm2;`;
}

/** The home map's indexes, and running sums that make its queries independent of the row count. */
export const createMapIndexes = `
CREATE INDEX registrations_by_center ON registrations (center_latitude, center_longitude);

CREATE INDEX polygons_by_extent
  ON registrations (max(east - west, north - south), south, north, west, east, owner_id)
  WHERE east > west;

CREATE TABLE map_cell_levels (level INTEGER PRIMARY KEY);
INSERT INTO map_cell_levels VALUES (7), (10), (13), (16), (19), (22);

-- A cell is a square of 360 / 2^level degrees, numbered from the south-west. The sums are whole
-- units of 1e-7 degrees, so that adding and removing a registration leaves no rounding error.
CREATE TABLE map_cells (
  level INTEGER NOT NULL,
  x INTEGER NOT NULL,
  y INTEGER NOT NULL,
  owner_id TEXT NOT NULL,
  registration_count INTEGER NOT NULL,
  longitude_sum INTEGER NOT NULL,
  latitude_sum INTEGER NOT NULL,
  PRIMARY KEY (level, x, y, owner_id)
) WITHOUT ROWID;

CREATE VIEW visible_map_cells AS
  SELECT * FROM map_cells WHERE owner_id = '' OR owner_id = (SELECT user_id FROM account);

CREATE TRIGGER add_to_map_cells AFTER INSERT ON registrations
BEGIN ${updateCells('NEW', 1)} END;

CREATE TRIGGER remove_from_map_cells AFTER DELETE ON registrations
BEGIN ${updateCells('OLD', -1)} END;

CREATE TRIGGER move_in_map_cells
AFTER UPDATE OF center_longitude, center_latitude, owner_id ON registrations
WHEN (OLD.center_longitude, OLD.center_latitude, OLD.owner_id)
  IS NOT (NEW.center_longitude, NEW.center_latitude, NEW.owner_id)
BEGIN ${updateCells('OLD', -1)} ${updateCells('NEW', 1)} END;

CREATE TRIGGER delete_empty_map_cell AFTER UPDATE ON map_cells
WHEN NEW.registration_count = 0
BEGIN
  DELETE FROM map_cells
  WHERE level = NEW.level AND x = NEW.x AND y = NEW.y AND owner_id = NEW.owner_id;
END;

-- An empty ID stands for none. The area is a whole number, so that it too leaves no rounding error.
CREATE TABLE site_totals (
  project_id TEXT NOT NULL,
  site_id TEXT NOT NULL,
  owner_id TEXT NOT NULL,
  registration_count INTEGER NOT NULL,
  tree_count INTEGER NOT NULL,
  area_cm2 INTEGER NOT NULL,
  PRIMARY KEY (project_id, site_id, owner_id)
) WITHOUT ROWID;

CREATE VIEW visible_site_totals AS
  SELECT * FROM site_totals WHERE owner_id = '' OR owner_id = (SELECT user_id FROM account);

CREATE TRIGGER add_to_site_totals AFTER INSERT ON registrations
BEGIN ${updateSiteTotals('NEW', 1)} END;

CREATE TRIGGER remove_from_site_totals AFTER DELETE ON registrations
BEGIN ${updateSiteTotals('OLD', -1)} END;

CREATE TRIGGER change_site_totals
AFTER UPDATE OF project_id, site_id, owner_id, status, tree_count, area_m2 ON registrations
BEGIN ${updateSiteTotals('OLD', -1)} ${updateSiteTotals('NEW', 1)} END;

CREATE TRIGGER delete_empty_site_totals AFTER UPDATE ON site_totals
WHEN NEW.registration_count = 0
BEGIN
  DELETE FROM site_totals
  WHERE project_id = NEW.project_id AND site_id = NEW.site_id AND owner_id = NEW.owner_id;
END;
`;
