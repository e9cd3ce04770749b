/** One index per filter of the registrations list, in the list's order, and those of its search. */
export const createListIndexes = `
CREATE INDEX registrations_by_type ON registrations (type, created_at, id);
CREATE INDEX registrations_by_project ON registrations (project_id, created_at, id);
CREATE INDEX registrations_by_next_visit ON registrations (next_visit_date, id);

CREATE INDEX registrations_by_platform_id ON registrations (platform_id);
CREATE INDEX plant_locations_by_tag ON plant_locations (tag) WHERE tag IS NOT NULL;
CREATE INDEX plant_locations_by_species ON plant_locations (species_id, species_name);
CREATE INDEX planted_species_by_species ON planted_species (species_id, species_name);
`;
