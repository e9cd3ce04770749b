export const createFormTables = `
CREATE TABLE form_fields (
  id TEXT PRIMARY KEY,
  owner_id TEXT,
  page INTEGER NOT NULL,
  position INTEGER NOT NULL,
  type TEXT NOT NULL,
  label TEXT NOT NULL,
  key TEXT NOT NULL,
  default_value TEXT,
  is_required INTEGER NOT NULL,
  is_public INTEGER NOT NULL,
  is_static INTEGER NOT NULL,
  static_value TEXT,
  -- A JSON array of strings.
  options TEXT NOT NULL
);

CREATE VIEW visible_form_fields AS
  SELECT * FROM form_fields
  WHERE owner_id IS NULL OR owner_id = (SELECT user_id FROM account);

-- Fields that were made private. The server still sends their earlier values as public.
CREATE TABLE concealed_fields (field_id TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TRIGGER conceal_field_value AFTER INSERT ON field_values
WHEN NEW.is_private = 0 AND NEW.field_id IN (SELECT field_id FROM concealed_fields)
BEGIN
  UPDATE field_values SET is_private = 1
  WHERE registration_id = NEW.registration_id AND position = NEW.position;
END;
`;
