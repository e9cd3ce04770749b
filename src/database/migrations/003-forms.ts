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
`;
