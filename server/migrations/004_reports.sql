-- Running totals for the public pages. A write only queues its registration, so uploads never
-- contend for a total. A reader folds the queue into the totals first, so they are never stale.
CREATE TABLE report_queue (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  registration_id uuid NOT NULL
);

CREATE FUNCTION queue_registration_report() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO report_queue (registration_id) VALUES (NEW.id);
  RETURN NULL;
END
$$;

-- A remeasurement, a withdrawal and a restoration each update the registration's row.
CREATE TRIGGER queue_report AFTER INSERT OR UPDATE ON registrations
  FOR EACH ROW EXECUTE FUNCTION queue_registration_report();

INSERT INTO report_queue (registration_id) SELECT id FROM registrations;

-- One row for each registration that is not withdrawn.
CREATE TABLE report_entries (
  registration_id uuid PRIMARY KEY,
  organization_id uuid NOT NULL,
  project_id uuid,
  plant_date date NOT NULL,
  tree_count bigint NOT NULL,
  -- Longitudes exceed 180 when the box crosses the antimeridian.
  bounds box NOT NULL,
  latest_photo_id uuid,
  latest_photo_date date,
  -- What the registration adds to report_totals, kept so that a change can subtract it.
  contributions jsonb NOT NULL
);
CREATE INDEX report_entries_by_organization
  ON report_entries (organization_id, plant_date, registration_id);
CREATE INDEX report_entries_by_project ON report_entries (project_id, plant_date, registration_id);
CREATE INDEX report_entries_by_bounds ON report_entries USING gist (bounds);
CREATE INDEX report_photos_by_organization ON report_entries (organization_id, latest_photo_date)
  WHERE latest_photo_id IS NOT NULL;
CREATE INDEX report_photos_by_project ON report_entries (project_id, latest_photo_date)
  WHERE latest_photo_id IS NOT NULL;

-- The sums are numeric, so that subtracting a contribution leaves no rounding residue.
CREATE TABLE report_totals (
  organization_id uuid NOT NULL,
  project_id uuid,
  dimension text NOT NULL
    CHECK (dimension IN ('site', 'species', 'typedSpecies', 'age', 'cell', 'allTimeCell')),
  -- The first day of the month of planting; -infinity for allTimeCell, which sums every month.
  plant_date date NOT NULL,
  key text NOT NULL,
  registration_count bigint NOT NULL,
  tree_count bigint NOT NULL,
  area_m2 numeric NOT NULL,
  covered_tree_count bigint NOT NULL,
  remeasured_count bigint NOT NULL,
  alive_count bigint NOT NULL,
  weighted_alive_sum numeric NOT NULL,
  squared_weight_sum numeric NOT NULL,
  growth_tree_count bigint NOT NULL,
  height_rate_sum numeric NOT NULL,
  diameter_rate_sum numeric NOT NULL,
  height_sum numeric NOT NULL,
  UNIQUE NULLS NOT DISTINCT (dimension, organization_id, project_id, plant_date, key)
) WITH (fillfactor = 70);

-- The public routes read only through these views. They avoid NOT EXISTS, because the planner
-- expects that anti-join to leave no row and then sorts a whole project instead of using its index.
CREATE VIEW public_projects AS SELECT * FROM projects WHERE NOT is_hidden;

CREATE VIEW public_registrations AS
  SELECT * FROM registrations
  WHERE withdrawn_at IS NULL
    AND (project_id IN (SELECT id FROM projects WHERE is_hidden)) IS NOT TRUE;

CREATE VIEW public_report_entries AS
  SELECT * FROM report_entries
  WHERE (project_id IN (SELECT id FROM projects WHERE is_hidden)) IS NOT TRUE;

CREATE VIEW public_report_totals AS
  SELECT * FROM report_totals
  WHERE registration_count > 0
    AND (project_id IN (SELECT id FROM projects WHERE is_hidden)) IS NOT TRUE;
