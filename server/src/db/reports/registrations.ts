import type { ExportSpecies } from '../../../../common/export/types.ts';
import type { Audience, ReportRegistration } from '../../reports/types.ts';
import type { Queryable } from '../pool.ts';
import { selectRegistrations } from '../registrationReads.ts';

type Details = Pick<
  ReportRegistration,
  'id' | 'organizationId' | 'projectName' | 'siteName' | 'areaM2' | 'treeCount'
>;

async function selectDetails(database: Queryable, ids: string[]): Promise<Map<string, Details>> {
  const { rows } = await database.query<Details>(
    `SELECT id, organization_id AS "organizationId", area_m2 AS "areaM2", tree_count AS "treeCount",
       (SELECT name FROM projects WHERE projects.id = project_id) AS "projectName",
       (SELECT name FROM sites WHERE sites.id = site_id) AS "siteName"
     FROM registrations WHERE id = ANY ($1)`,
    [ids],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

async function selectSpeciesNames(
  database: Queryable,
  references: ExportSpecies[],
): Promise<Map<string | null, string>> {
  const { rows } = await database.query<{ id: string; scientific_name: string }>(
    'SELECT id, scientific_name FROM species WHERE id = ANY ($1)',
    [[...new Set(references.map((reference) => reference.speciesId))]],
  );
  return new Map(rows.map((row) => [row.id, row.scientific_name]));
}

/** Whole registrations with their display names, without the withdrawn ones. */
export async function selectReportRegistrations(
  database: Queryable,
  ids: string[],
  audience: Audience,
): Promise<ReportRegistration[]> {
  const registrations = await selectRegistrations(database, ids);
  const detailsById = await selectDetails(database, ids);
  const speciesNames = await selectSpeciesNames(
    database,
    registrations.flatMap((item) => [...item.plantedSpecies, ...item.plantLocations]),
  );
  const addSpeciesName = <Row extends ExportSpecies>(row: Row): Row => ({
    ...row,
    speciesName: speciesNames.get(row.speciesId) ?? row.speciesName,
  });

  return registrations.map((item) => ({
    ...item,
    ...detailsById.get(item.id)!,
    status: 'uploaded',
    plantedSpecies: item.plantedSpecies.map(addSpeciesName),
    plantLocations: item.plantLocations.map(addSpeciesName),
    fieldValues: item.fieldValues.filter((field) => audience === 'members' || !field.isPrivate),
  }));
}
