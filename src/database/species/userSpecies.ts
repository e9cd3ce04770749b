import type { NamedSpecies, SpeciesReference } from '@/domain/registration';
import type { UnlistedSpecies, UserSpecies, UserSpeciesNames } from '@/domain/species/species';

import type { Reader, Transaction } from '../database';
import { deletePhotosOfOwner, readPhotos } from '../photos';

const RECENT_REGISTRATION_COUNT = 20;
const RECENT_SPECIES_COUNT = 5;

interface UserSpeciesRow extends Omit<UserSpecies, 'commonNames' | 'photo'> {
  commonNames: string | null;
  photoId: string | null;
  fileName: string | null;
}

export async function readUserSpecies(reader: Reader): Promise<UserSpecies[]> {
  const rows = await reader.selectRows<UserSpeciesRow>(
    `SELECT entry.id, species_id AS speciesId, species_name AS speciesName, alias, family,
       scientific_name AS scientificName, common_names AS commonNames,
       photos.id AS photoId, photos.file_name AS fileName
     FROM visible_user_species AS entry
     LEFT JOIN species ON species.id = entry.species_id
     LEFT JOIN photos ON photos.owner_ref = entry.id
     GROUP BY entry.id
     ORDER BY coalesce(alias, scientific_name, species_name) COLLATE NOCASE`,
  );
  return rows.map(({ commonNames, photoId, fileName, ...entry }) => ({
    ...entry,
    commonNames: JSON.parse(commonNames ?? '[]'),
    photo: photoId === null ? null : { id: photoId, fileName, remoteKey: null },
  }));
}

/** The species of the newest registrations, most recent first. */
export function readRecentSpecies(reader: Reader): Promise<NamedSpecies[]> {
  return reader.selectRows(
    `WITH recent AS MATERIALIZED (
       SELECT id, created_at FROM visible_registrations
       ORDER BY created_at DESC LIMIT ${RECENT_REGISTRATION_COUNT}
     ), used AS (
       SELECT species_id, species_name, created_at
       FROM recent CROSS JOIN planted_species ON registration_id = recent.id
       UNION ALL
       SELECT species_id, species_name, created_at
       FROM recent CROSS JOIN plant_locations ON registration_id = recent.id
     )
     SELECT accepted.id AS speciesId, accepted.scientific_name AS scientificName,
       iif(accepted.id IS NULL, species_name, NULL) AS speciesName,
       (SELECT alias FROM visible_user_species WHERE species_id = accepted.id) AS alias
     FROM used
     LEFT JOIN species ON species.id = used.species_id
     LEFT JOIN species AS accepted ON accepted.id = coalesce(species.accepted_id, species.id)
     WHERE accepted.id IS NOT NULL OR species_name IS NOT NULL
     GROUP BY speciesId, speciesName COLLATE NOCASE
     ORDER BY max(created_at) DESC LIMIT ${RECENT_SPECIES_COUNT}`,
  );
}

/** Resolves to the ID of the entry for `species`: `id`, unless the species is already listed. */
export async function insertUserSpecies(
  transaction: Transaction,
  id: string,
  { speciesId, speciesName }: SpeciesReference,
): Promise<string> {
  const existingEntry = await transaction.selectFirstRow<{ id: string }>(
    'SELECT id FROM visible_user_species WHERE species_id = ? OR species_name = ? COLLATE NOCASE',
    [speciesId, speciesName],
  );
  if (existingEntry) return existingEntry.id;
  await transaction.runStatement(
    `INSERT INTO user_species (id, owner_id, species_id, species_name)
     VALUES (?, (SELECT user_id FROM account), ?, ?)`,
    [id, speciesId, speciesName],
  );
  return id;
}

/** Adds or renames the entry `id`, even when another entry has that name. */
export async function writeUnlistedSpecies(
  transaction: Transaction,
  { id, speciesName }: UnlistedSpecies,
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO user_species (id, owner_id, species_name)
     VALUES (?, (SELECT user_id FROM account), ?)
     ON CONFLICT DO UPDATE SET species_name = excluded.species_name`,
    [id, speciesName],
  );
}

/** Leaves the entry's picture as it is. */
export async function deleteUserSpeciesEntry(transaction: Transaction, id: string): Promise<void> {
  await transaction.runStatement('DELETE FROM user_species WHERE id = ?', [id]);
}

export async function updateUserSpeciesNames(
  transaction: Transaction,
  { id, alias, speciesName }: UserSpeciesNames,
): Promise<void> {
  await transaction.runStatement(
    'UPDATE user_species SET alias = ?, species_name = ? WHERE id = ?',
    [alias, speciesName, id],
  );
}

/** Also deletes the entry's photo rows, and resolves to the names of their files. */
export async function deleteUserSpeciesRows(
  transaction: Transaction,
  id: string,
): Promise<string[]> {
  await deleteUserSpeciesEntry(transaction, id);
  return deletePhotosOfOwner(transaction, id);
}

/** Gives the picture of `sourceId`, if it has one, to `targetId`. Resolves to the replaced files. */
export async function moveUserSpeciesPhoto(
  transaction: Transaction,
  { sourceId, targetId }: { sourceId: string; targetId: string },
): Promise<string[]> {
  if (sourceId === targetId || (await readPhotos(transaction, sourceId)).length === 0) return [];
  const replacedFileNames = await deletePhotosOfOwner(transaction, targetId);
  await transaction.runStatement('UPDATE photos SET owner_ref = ? WHERE owner_ref = ?', [
    targetId,
    sourceId,
  ]);
  return replacedFileNames;
}

/** Keeps the alias and the picture of a species that a catalogue update turned into a synonym. */
export async function moveUserSpeciesToAccepted(transaction: Transaction): Promise<void> {
  await transaction.runStatement(
    `UPDATE user_species SET species_id = coalesce(
       (SELECT accepted.id FROM species JOIN species AS accepted ON accepted.id = species.accepted_id
        WHERE species.id = user_species.species_id),
       species_id)`,
  );
}
