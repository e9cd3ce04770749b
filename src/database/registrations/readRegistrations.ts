import groupBy from 'lodash/groupBy';

import { FIELD_KEY_PATTERN } from '@common/limits.ts';
import { FIELD_VALUE_TYPES, REGISTRATION_TYPES } from '@common/types.ts';

import { createKeyFromLabel } from '@/domain/form/fieldKeys';
import type { FieldValue, NamedSpecies, Registration } from '@/domain/registration';
import { toNamedSpecies } from '@/domain/species/species';

import type { Reader } from '../database';
import { NAMED_SPECIES_COLUMNS, NAMED_SPECIES_JOINS } from '../species/namedSpecies';
import { readPlantLocations } from './readPlantLocations';
import { parseStoredChoice, parseStoredStatus } from './storedChoices';
import { parseStoredPoint, parseStoredRing } from './storedGeometry';

type FlagName = 'onSite' | 'keepLocal' | 'isAwaitingReply';
type GeometryName = 'point' | 'polygon';
type ChildName = 'plantedSpecies' | 'plantLocations' | 'fieldValues';
type RegistrationRow = Omit<Registration, FlagName | GeometryName | ChildName> &
  Record<FlagName, number> &
  Record<GeometryName, string | null>;

type PlantedSpeciesRow = NamedSpecies & { registrationId: string; treeCount: number };

type FieldValueRow = Omit<FieldValue, 'isPrivate' | 'isRequired'> & {
  registrationId: string;
  isPrivate: number;
  isRequired: number;
};

const REGISTRATIONS_SQL = `
  SELECT registration.id, owner_id AS ownerId, author_id AS authorId, registration.type,
    on_site AS onSite, registration.project_id AS projectId, projects.name AS projectName,
    site_id AS siteId, sites.name AS siteName, point, polygon, area_m2 AS areaM2,
    tree_count AS treeCount, plant_date AS plantDate, status, keep_local AS keepLocal,
    platform_id AS platformId, sent_payload IS NOT NULL AS isAwaitingReply,
    next_attempt_at AS nextAttemptAt, error_code AS errorCode, error_message AS errorMsg,
    created_at AS createdAt, updated_at AS updatedAt
  FROM json_each(?) AS requested
  CROSS JOIN visible_registrations AS registration ON registration.id = requested.value
  LEFT JOIN projects ON projects.id = registration.project_id
  LEFT JOIN sites ON sites.id = registration.site_id
  ORDER BY requested.key`;

const PLANTED_SPECIES_SQL = `
  SELECT registration_id AS registrationId, tree_count AS treeCount, ${NAMED_SPECIES_COLUMNS}
  FROM planted_species AS item ${NAMED_SPECIES_JOINS}
  WHERE registration_id IN (SELECT value FROM json_each(?)) ORDER BY item.position`;

const FIELD_VALUES_SQL = `
  SELECT registration_id AS registrationId, field_id AS fieldId, key, label, type, value,
    is_private AS isPrivate, is_required AS isRequired
  FROM field_values
  WHERE registration_id IN (SELECT value FROM json_each(?)) ORDER BY position`;

/** No step edits a saved value's definition, so a damaged one is derived from what is left. */
function toFieldValue(row: FieldValueRow): FieldValue {
  const { fieldId, key, label, type, value } = row;
  return {
    fieldId,
    key: FIELD_KEY_PATTERN.test(key) ? key : createKeyFromLabel(label, new Set()),
    label: label || key,
    type: parseStoredChoice(type, FIELD_VALUE_TYPES, 'text'),
    value,
    isPrivate: row.isPrivate !== 0,
    isRequired: row.isRequired === 1,
  };
}

/** Reads the visible registrations among `ids`, in that order, with a fixed number of queries. */
export async function readRegistrations(reader: Reader, ids: string[]): Promise<Registration[]> {
  const parameters = [JSON.stringify(ids)];
  const rows = await reader.selectRows<RegistrationRow>(REGISTRATIONS_SQL, parameters);
  const plantedRows = await reader.selectRows<PlantedSpeciesRow>(PLANTED_SPECIES_SQL, parameters);
  const valueRows = await reader.selectRows<FieldValueRow>(FIELD_VALUES_SQL, parameters);
  const getPlantLocations = await readPlantLocations(reader, ids);
  const plantedByRegistration = groupBy(plantedRows, 'registrationId');
  const valuesByRegistration = groupBy(valueRows, 'registrationId');

  return rows.map((row) => ({
    ...row,
    type: parseStoredChoice(row.type, REGISTRATION_TYPES, row.polygon ? 'multiple' : 'single'),
    status: parseStoredStatus(row.status),
    onSite: row.onSite !== 0,
    keepLocal: row.keepLocal !== 0,
    isAwaitingReply: row.isAwaitingReply === 1,
    point: parseStoredPoint(row.point),
    polygon: parseStoredRing(row.polygon),
    plantedSpecies: (plantedByRegistration[row.id] ?? []).map((planted) => ({
      species: toNamedSpecies(planted),
      treeCount: planted.treeCount,
    })),
    plantLocations: getPlantLocations(row.id),
    fieldValues: (valuesByRegistration[row.id] ?? []).map(toFieldValue),
  }));
}

export async function readRegistration(reader: Reader, id: string): Promise<Registration | null> {
  const [registration] = await readRegistrations(reader, [id]);
  return registration ?? null;
}
