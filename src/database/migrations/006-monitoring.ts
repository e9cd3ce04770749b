/** Remeasurements that have been typed but not saved. */
export const createMonitoringTables = `
-- Until it is saved, a draft's photos have its plant_location_id as their owner_ref.
CREATE TABLE remeasurement_drafts (
  plant_location_id TEXT PRIMARY KEY,
  registration_id TEXT NOT NULL REFERENCES registrations (id) ON DELETE CASCADE,
  document TEXT NOT NULL
);
CREATE INDEX remeasurement_drafts_by_registration ON remeasurement_drafts (registration_id);
`;
