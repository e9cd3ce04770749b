import groupBy from 'lodash/groupBy';

import { DEATH_CAUSES } from '@common/types.ts';

import {
  MEASUREMENT_STATUSES,
  type Measurement,
  type NamedSpecies,
  type Photo,
  type PlantLocation,
} from '@/domain/registration';
import { toNamedSpecies } from '@/domain/species/species';

import type { Reader } from '../database';
import { NAMED_SPECIES_COLUMNS, NAMED_SPECIES_JOINS } from '../species/namedSpecies';
import { parseStoredChoice } from './storedChoices';
import { parseStoredPoint } from './storedGeometry';

type PlantLocationRow = NamedSpecies &
  Pick<PlantLocation, 'id' | 'accuracyM' | 'tag' | 'platformId'> & {
    registrationId: string;
    point: string;
  };

type MeasurementRow = Omit<Measurement, 'alive' | 'photos'> & {
  plantLocationId: string;
  alive: number;
};

async function readMeasurementsByTree(
  reader: Reader,
  idsJson: string,
): Promise<(plantLocationId: string) => Measurement[]> {
  const measurementRows = await reader.selectRows<MeasurementRow>(
    `SELECT id, plant_location_id AS plantLocationId, taken_at AS takenAt, visit_date AS visitDate,
       alive, height_m AS heightM, diameter_cm AS diameterCm, death_cause AS deathCause, status
     FROM visible_measurements WHERE registration_id IN (SELECT value FROM json_each(?))
     ORDER BY status != 'initial', taken_at, id`,
    [idsJson],
  );
  const photoRows = await reader.selectRows<Photo & { ownerRef: string }>(
    `SELECT id, owner_ref AS ownerRef, file_name AS fileName, remote_key AS remoteKey
     FROM photos WHERE registration_id IN (SELECT value FROM json_each(?)) ORDER BY position`,
    [idsJson],
  );
  const measurementsByTree = groupBy(measurementRows, 'plantLocationId');
  const photosByOwner = groupBy(photoRows, 'ownerRef');

  return (plantLocationId) =>
    (measurementsByTree[plantLocationId] ?? []).map((row) => ({
      id: row.id,
      takenAt: row.takenAt,
      visitDate: row.visitDate,
      alive: row.alive !== 0,
      heightM: row.heightM,
      diameterCm: row.diameterCm,
      deathCause: row.deathCause && parseStoredChoice(row.deathCause, DEATH_CAUSES, 'other'),
      status: parseStoredChoice(row.status, MEASUREMENT_STATUSES, 'error'),
      photos: (photosByOwner[row.id] ?? []).map(({ id, fileName, remoteKey }) => ({
        id,
        fileName,
        remoteKey,
      })),
    }));
}

/** Reads the trees of several registrations and returns a look-up by registration ID. */
export async function readPlantLocations(
  reader: Reader,
  registrationIds: string[],
): Promise<(registrationId: string) => PlantLocation[]> {
  const idsJson = JSON.stringify(registrationIds);
  const rows = await reader.selectRows<PlantLocationRow>(
    `SELECT item.id, registration_id AS registrationId, point, accuracy_m AS accuracyM, tag,
       platform_id AS platformId, ${NAMED_SPECIES_COLUMNS}
     FROM plant_locations AS item ${NAMED_SPECIES_JOINS}
     WHERE registration_id IN (SELECT value FROM json_each(?)) ORDER BY item.position`,
    [idsJson],
  );
  const getMeasurements = await readMeasurementsByTree(reader, idsJson);
  const rowsByRegistration = groupBy(rows, 'registrationId');

  return (registrationId) =>
    (rowsByRegistration[registrationId] ?? []).map((row) => ({
      id: row.id,
      point: parseStoredPoint(row.point),
      accuracyM: row.accuracyM,
      species: toNamedSpecies(row),
      tag: row.tag,
      platformId: row.platformId,
      measurements: getMeasurements(row.id),
    }));
}
