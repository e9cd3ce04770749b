/** The cached catalogue, its search index and the user's own species. */
export const createSpeciesTables = `
CREATE TABLE species (
  id TEXT PRIMARY KEY,
  scientific_name TEXT NOT NULL,
  rank TEXT NOT NULL DEFAULT 'species',
  source TEXT NOT NULL DEFAULT '',
  family TEXT,
  -- A JSON array.
  common_names TEXT NOT NULL DEFAULT '[]',
  -- Set on a synonym. No foreign key: the accepted species can arrive in a later page.
  accepted_id TEXT
) WITHOUT ROWID;

-- One row per word of each name: the normalized name, rotated to start at that word.
CREATE TABLE species_terms (
  is_first_word INTEGER NOT NULL,
  term TEXT NOT NULL,
  species_id TEXT NOT NULL,
  PRIMARY KEY (is_first_word, term, species_id)
) WITHOUT ROWID;

CREATE TABLE catalogue_download (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  cursor TEXT NOT NULL,
  downloaded_count INTEGER NOT NULL,
  remaining_count INTEGER NOT NULL
);

-- Either species_id, or the typed species_name of a species that is not in the catalogue.
CREATE TABLE user_species (
  id TEXT PRIMARY KEY,
  owner_id TEXT,
  species_id TEXT,
  species_name TEXT,
  alias TEXT
);
CREATE INDEX user_species_by_species ON user_species (species_id);

-- At most one row per species_id: the account's, before one that was made while signed out.
CREATE VIEW visible_user_species AS
  SELECT * FROM user_species AS entry
  WHERE (owner_id IS NULL OR owner_id = (SELECT user_id FROM account))
    AND (species_id IS NULL OR id = (
      SELECT id FROM user_species
      WHERE species_id = entry.species_id
        AND (owner_id IS NULL OR owner_id = (SELECT user_id FROM account))
      ORDER BY owner_id IS NULL, rowid
      LIMIT 1
    ));
`;
