CREATE TABLE photos (
  -- The UUID made on the phone, which is also the photo's remote key.
  id uuid PRIMARY KEY,
  organization_id uuid NOT NULL REFERENCES organizations (id),
  content_hash bytea NOT NULL,
  -- Names the files. It is new for every write, so no two requests ever share a path.
  file_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE registrations (
  id uuid PRIMARY KEY,
  platform_id text NOT NULL CONSTRAINT registrations_platform_id_key UNIQUE,
  organization_id uuid NOT NULL REFERENCES organizations (id),
  author_id uuid NOT NULL REFERENCES users (id),
  -- SHA-256 of the normalized upload. It tells a repeat from a conflict.
  content_hash bytea NOT NULL,
  type text NOT NULL CHECK (type IN ('single', 'multiple')),
  on_site boolean NOT NULL,
  project_id uuid REFERENCES projects (id),
  site_id uuid REFERENCES sites (id),
  plant_date date NOT NULL,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  withdrawn_at timestamptz,

  -- The tree's position, or the center of the polygon's bounds.
  longitude double precision NOT NULL,
  latitude double precision NOT NULL,
  area_m2 double precision,
  tree_count bigint NOT NULL,
  plant_location_count integer NOT NULL,
  -- Trees with a remeasurement, and those of them that were alive at their latest one.
  remeasured_count integer NOT NULL,
  alive_count integer NOT NULL,

  -- An open ring of [longitude, latitude]; null for a single tree.
  polygon json,
  CHECK ((type = 'multiple') = (polygon IS NOT NULL))
);
CREATE INDEX registrations_by_organization ON registrations (organization_id);
CREATE INDEX registrations_by_project ON registrations (project_id);

-- A single-tree registration has one row with a tree_count of 1.
CREATE TABLE planted_species (
  registration_id uuid NOT NULL REFERENCES registrations (id),
  position integer NOT NULL,
  species_id text REFERENCES species (id),
  species_name text,
  tree_count integer NOT NULL CHECK (tree_count > 0),
  PRIMARY KEY (registration_id, position)
);

CREATE TABLE plant_locations (
  id uuid PRIMARY KEY,
  registration_id uuid NOT NULL REFERENCES registrations (id),
  -- Starts at 1. The tree's platform ID is the registration's, a hyphen and this number.
  position integer NOT NULL,
  longitude double precision NOT NULL,
  latitude double precision NOT NULL,
  accuracy_m double precision,
  species_id text REFERENCES species (id),
  species_name text,
  tag text,
  UNIQUE (registration_id, position)
);

CREATE TABLE measurements (
  id uuid PRIMARY KEY,
  plant_location_id uuid NOT NULL REFERENCES plant_locations (id),
  is_initial boolean NOT NULL,
  taken_at timestamptz NOT NULL,
  visit_date date NOT NULL,
  alive boolean NOT NULL,
  height_m numeric(5, 2),
  diameter_cm numeric(5, 1),
  death_cause text
);
CREATE INDEX measurements_by_tree ON measurements (plant_location_id, taken_at, id);

CREATE TABLE measurement_photos (
  measurement_id uuid NOT NULL REFERENCES measurements (id),
  position integer NOT NULL,
  photo_id uuid NOT NULL REFERENCES photos (id),
  PRIMARY KEY (measurement_id, position)
);
CREATE INDEX measurement_photos_by_photo ON measurement_photos (photo_id);

CREATE TABLE field_values (
  registration_id uuid NOT NULL REFERENCES registrations (id),
  position integer NOT NULL,
  field_id uuid NOT NULL,
  key text NOT NULL,
  label text NOT NULL,
  type text NOT NULL,
  value text NOT NULL,
  is_private boolean NOT NULL,
  PRIMARY KEY (registration_id, position)
);

-- The change feed. Every write to a registration sets its position to null, and a reader numbers
-- the committed null rows before it reads, so a late commit always lands after every cursor.
CREATE TABLE registration_changes (
  registration_id uuid PRIMARY KEY REFERENCES registrations (id),
  organization_id uuid NOT NULL,
  position bigint,
  changed_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  -- The approximate size of the feed item, which bounds the size of a page.
  byte_count integer NOT NULL
);
CREATE INDEX registration_changes_by_position ON registration_changes (organization_id, position);
