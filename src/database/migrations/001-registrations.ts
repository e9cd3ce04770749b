/**
 * Accounts, projects, registrations and everything that belongs to a registration. STRICT refuses
 * a value of the wrong type, so the readers need to handle only wrong content.
 */
export const createRegistrationTables = `
CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) WITHOUT ROWID;

-- At most one row. It outlives a 401, so that new records still belong to the account.
CREATE TABLE account (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  user_id TEXT NOT NULL,
  email TEXT NOT NULL,
  organization_id TEXT NOT NULL,
  organization_name TEXT NOT NULL,
  -- Changes at every sign-in, so that a late reply to an earlier session can be discarded.
  session_id TEXT NOT NULL,
  has_token INTEGER NOT NULL,
  feed_cursor TEXT
);

CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  boundary TEXT
);

CREATE TABLE sites (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  boundary TEXT NOT NULL
);

-- project_id and site_id have no foreign key: a kept registration outlives the purged projects.
CREATE TABLE registrations (
  id TEXT PRIMARY KEY,
  owner_id TEXT,
  author_id TEXT,
  type TEXT NOT NULL,
  on_site INTEGER NOT NULL,
  project_id TEXT,
  site_id TEXT,
  plant_date TEXT NOT NULL,
  status TEXT NOT NULL,
  keep_local INTEGER NOT NULL DEFAULT 0,
  platform_id TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,

  attempt_count INTEGER NOT NULL DEFAULT 0,
  next_attempt_at TEXT,
  error_code TEXT,
  error_message TEXT,

  -- Derived from the geometry by writeRegistrations.
  area_m2 REAL,
  center_longitude REAL,
  center_latitude REAL,
  west REAL,
  south REAL,
  east REAL,
  north REAL,

  -- Derived from the child rows by refreshRegistrationSummaries.
  tree_count INTEGER NOT NULL DEFAULT 0,
  species_count INTEGER NOT NULL DEFAULT 0,
  plant_location_count INTEGER NOT NULL DEFAULT 0,
  remeasured_count INTEGER NOT NULL DEFAULT 0,
  alive_count INTEGER NOT NULL DEFAULT 0,
  next_visit_date TEXT,

  -- Large values come last, so that reading the other columns skips their overflow pages.
  point TEXT,
  polygon TEXT,
  -- The request body, from just before it is sent until the server accepts or refuses it.
  sent_payload TEXT
) STRICT;
CREATE INDEX registrations_by_creation ON registrations (created_at, id);
CREATE INDEX registrations_by_status ON registrations (status, created_at, id);
CREATE INDEX registrations_by_site ON registrations (site_id);

CREATE VIEW visible_registrations AS
  SELECT * FROM registrations
  WHERE owner_id IS NULL OR owner_id = (SELECT user_id FROM account);

-- The text as typed. A row exists exactly while its registration's status is 'draft'.
CREATE TABLE registration_drafts (
  registration_id TEXT PRIMARY KEY REFERENCES registrations (id) ON DELETE CASCADE,
  document TEXT NOT NULL
);

CREATE TABLE planted_species (
  registration_id TEXT NOT NULL REFERENCES registrations (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  species_id TEXT,
  species_name TEXT,
  tree_count INTEGER NOT NULL,
  PRIMARY KEY (registration_id, position)
) STRICT, WITHOUT ROWID;

CREATE TABLE plant_locations (
  id TEXT PRIMARY KEY,
  registration_id TEXT NOT NULL REFERENCES registrations (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  point TEXT NOT NULL,
  accuracy_m REAL,
  species_id TEXT,
  species_name TEXT,
  tag TEXT,
  platform_id TEXT
) STRICT;
CREATE INDEX plant_locations_by_registration ON plant_locations (registration_id, position);

-- No foreign keys: an unsent remeasurement outlives its purged or withdrawn registration.
CREATE TABLE measurements (
  id TEXT PRIMARY KEY,
  registration_id TEXT NOT NULL,
  plant_location_id TEXT NOT NULL,
  -- Set only on an unsent remeasurement that was made under an account.
  owner_id TEXT,
  taken_at TEXT NOT NULL,
  visit_date TEXT NOT NULL,
  alive INTEGER NOT NULL,
  height_m REAL,
  diameter_cm REAL,
  death_cause TEXT,
  status TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  next_attempt_at TEXT,
  error_code TEXT,
  error_message TEXT,
  -- Names the tree in the upload list after its registration has left the phone.
  tree_label TEXT,
  sent_payload TEXT
) STRICT;
CREATE INDEX measurements_by_tree ON measurements (plant_location_id, taken_at, id);
CREATE INDEX measurements_by_registration ON measurements (registration_id);
CREATE INDEX unsent_measurements ON measurements (status)
  WHERE status IN ('pending', 'uploading', 'error');

CREATE VIEW visible_measurements AS
  SELECT * FROM measurements
  WHERE owner_id IS NULL OR owner_id = (SELECT user_id FROM account);

-- owner_ref is the ID of a measurement (possibly still in a draft) or of a user species.
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  owner_ref TEXT NOT NULL,
  -- During an edit of the registration: owner_ref as it was saved. Null for a photo added since.
  saved_owner_ref TEXT,
  registration_id TEXT,
  position INTEGER NOT NULL,
  file_name TEXT,
  remote_key TEXT,
  width INTEGER,
  height INTEGER
) STRICT;
CREATE INDEX photos_by_owner ON photos (owner_ref, position);
CREATE INDEX photos_by_registration ON photos (registration_id);

CREATE TABLE field_values (
  registration_id TEXT NOT NULL REFERENCES registrations (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  field_id TEXT NOT NULL,
  key TEXT NOT NULL,
  label TEXT NOT NULL,
  type TEXT NOT NULL,
  value TEXT NOT NULL,
  is_private INTEGER NOT NULL,
  is_required INTEGER NOT NULL,
  PRIMARY KEY (registration_id, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX field_values_by_field ON field_values (field_id);
CREATE INDEX public_field_values ON field_values (key) WHERE is_private = 0;
`;
