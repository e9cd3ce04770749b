/** For a query whose table, aliased `item`, has the columns `species_id` and `species_name`. */
export const NAMED_SPECIES_COLUMNS = `
  item.species_id AS speciesId, item.species_name AS speciesName,
  species.scientific_name AS scientificName,
  (SELECT alias FROM visible_user_species WHERE species_id = item.species_id) AS alias`;

export const NAMED_SPECIES_JOINS = 'LEFT JOIN species ON species.id = item.species_id';
