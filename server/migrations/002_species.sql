-- Up Migration

CREATE SEQUENCE species_feed_positions;

CREATE TABLE species (
  id text PRIMARY KEY,
  scientific_name text NOT NULL,
  -- normalizeSpeciesName(scientific_name). Imports match on it.
  search_name text COLLATE "C" NOT NULL UNIQUE,
  rank text NOT NULL DEFAULT 'species',
  source text NOT NULL,
  family text,
  common_names text[] NOT NULL DEFAULT '{}',
  -- The normalized words of common_names.
  search_common_names text NOT NULL DEFAULT '',
  -- Set on a synonym. It always refers to a row whose own accepted_id is null.
  accepted_id text REFERENCES species (id),
  -- Null while phones do not cache the row. Every change assigns a new position.
  feed_position bigint
);

CREATE INDEX species_by_feed_position ON species (feed_position) WHERE feed_position IS NOT NULL;
CREATE INDEX species_by_word ON species
  USING gin (to_tsvector('simple', search_name || ' ' || search_common_names));

-- Down Migration

DROP TABLE species;
DROP SEQUENCE species_feed_positions;
