import { writeSpecies } from '@/database/species/species';
import {
  deleteUserSpeciesEntry,
  deleteUserSpeciesRows,
  insertUserSpecies,
  moveUserSpeciesPhoto,
} from '@/database/species/userSpecies';
import type { SpeciesMatch, UnlistedSpecies } from '@/domain/species/species';

import type { ServiceContext, StorageContext } from './context';
import { deletePhotoFiles } from './photos';

/** Stores a result of the server's search, so that the phone can name and find it offline. */
export function cacheSpeciesMatch(
  { database }: Pick<ServiceContext, 'database'>,
  { species, synonym }: SpeciesMatch,
): Promise<void> {
  return database.runTransaction(['species'], (transaction) =>
    writeSpecies(transaction, synonym ? [species, synonym] : [species]),
  );
}

export async function addCatalogueSpecies(
  { database, device }: StorageContext,
  speciesId: string,
): Promise<void> {
  await database.runTransaction(['species'], (transaction) =>
    insertUserSpecies(transaction, device.system.createUuid(), { speciesId, speciesName: null }),
  );
}

/** `id` owns the picture that the form took. A name that is already listed reuses its entry. */
export async function addUnlistedSpecies(
  context: StorageContext,
  { id, speciesName }: UnlistedSpecies,
): Promise<void> {
  const fileNames = await context.database.runTransaction(
    ['species', 'photos'],
    async (transaction) => {
      // The form stored the entry provisionally if it opened the camera.
      await deleteUserSpeciesEntry(transaction, id);
      const targetId = await insertUserSpecies(transaction, id, { speciesId: null, speciesName });
      return moveUserSpeciesPhoto(transaction, { sourceId: id, targetId });
    },
  );
  await deletePhotoFiles(context, fileNames);
}

/** Deletes the entry and its picture. Registrations keep their species. */
export async function removeUserSpecies(context: StorageContext, id: string): Promise<void> {
  const fileNames = await context.database.runTransaction(['species', 'photos'], (transaction) =>
    deleteUserSpeciesRows(transaction, id),
  );
  await deletePhotoFiles(context, fileNames);
}
