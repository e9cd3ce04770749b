/** The state of a monitoring visit that is not derived from its measurements. */
export const createMonitoringTables = `
-- A remeasurement that is typed but not saved. Its id is the owner_ref of its photos and becomes
-- the measurement's. No foreign key: like an unsent measurement, it outlives its registration.
CREATE TABLE remeasurement_drafts (
  id TEXT PRIMARY KEY,
  registration_id TEXT NOT NULL,
  plant_location_id TEXT NOT NULL,
  owner_id TEXT,
  start_date TEXT NOT NULL,
  document TEXT NOT NULL
);
CREATE INDEX remeasurement_drafts_by_registration ON remeasurement_drafts (registration_id);

CREATE VIEW visible_remeasurement_drafts AS
  SELECT * FROM remeasurement_drafts
  WHERE owner_id IS NULL OR owner_id = (SELECT user_id FROM account);

-- Measurements up to previous_visit_end do not count for the visit that the user has started.
CREATE TABLE visit_restarts (
  registration_id TEXT PRIMARY KEY REFERENCES registrations (id) ON DELETE CASCADE,
  previous_visit_end TEXT NOT NULL
) WITHOUT ROWID;
`;
