/** The upload queue is a view of the registrations and measurements, so saving is queuing. */
export const createSyncTables = `
CREATE VIEW queued_registrations AS
  SELECT * FROM visible_registrations
  WHERE status IN ('pending', 'uploading', 'error') AND NOT keep_local;

-- A remeasurement joins the queue once its registration is uploaded or has left the phone.
CREATE VIEW queued_measurements AS
  SELECT * FROM visible_measurements AS measurement
  WHERE status IN ('pending', 'uploading', 'error') AND NOT EXISTS (
    SELECT 1 FROM registrations WHERE id = measurement.registration_id AND platform_id IS NULL
  );

-- Remeasurements made while signed out go to the account that takes their registration.
CREATE TRIGGER adopt_remeasurements AFTER UPDATE OF owner_id ON registrations
WHEN old.owner_id IS NULL AND new.owner_id IS NOT NULL
BEGIN
  UPDATE measurements SET owner_id = new.owner_id
  WHERE registration_id = new.id AND owner_id IS NULL AND status = 'pending';
  UPDATE remeasurement_drafts SET owner_id = new.owner_id
  WHERE registration_id = new.id AND owner_id IS NULL;
END;
`;
