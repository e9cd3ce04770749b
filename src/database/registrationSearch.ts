import type { SqlValue } from '@/device/types';
import { splitIntoWords } from '@/domain/speciesQuery';

const PLATFORM_ID_PREFIX = 'RM-';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

// GLOB with a bound pattern uses no index, so each prefix is also given as a range.
const SEARCH_SQL = `id IN (
  WITH search (like_pattern, first_word, term_pattern, id_prefix) AS (VALUES (?, ?, ?, ?)),
  found_species AS (
    SELECT species_id FROM search CROSS JOIN species_terms
    WHERE is_first_word IN (0, 1) AND term >= first_word AND term < first_word || char(1114111)
      AND term GLOB term_pattern
    UNION
    SELECT species_id FROM search, visible_user_species WHERE alias LIKE like_pattern ESCAPE '\\'
  )
  SELECT registrations.id FROM search CROSS JOIN registrations
  WHERE platform_id >= id_prefix AND platform_id < id_prefix || char(1114111)
  UNION ALL
  SELECT registration_id FROM search CROSS JOIN plant_locations INDEXED BY plant_locations_by_tag
  WHERE tag IS NOT NULL AND tag LIKE like_pattern ESCAPE '\\'
  ${['plant_locations', 'planted_species']
    .map(
      (table) => `
  UNION ALL
  SELECT registration_id FROM ${table} WHERE species_id IN found_species
  UNION ALL
  SELECT registration_id FROM search CROSS JOIN ${table}
  WHERE species_id IS NULL AND species_name LIKE like_pattern ESCAPE '\\'`,
    )
    .join('')}
)`;

/** Accepts a registration's ID with or without its prefix, and a tree's ID such as RM-7K4Q2M-1. */
function toPlatformIdPrefix(text: string): string {
  const upperCaseText = text.toUpperCase();
  const code = upperCaseText.replace(/^RM-/, '').replace(/(\w)-\d*$/, '$1');
  return PLATFORM_ID_PREFIX + code;
}

/**
 * A condition on `registrations.id`. It matches any part of a tag, an alias or a typed species
 * name, the word starts of a catalogue name, and the start of a platform ID.
 */
export function buildSearchCondition(text: string): SqlCondition {
  const words = splitIntoWords(text);
  return {
    sql: SEARCH_SQL,
    parameters: [
      `%${text.replace(/[\\%_]/g, '\\$&')}%`,
      words[0] ?? null,
      `${words.join('* ')}*`,
      toPlatformIdPrefix(text),
    ],
  };
}
