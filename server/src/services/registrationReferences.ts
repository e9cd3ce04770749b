import { lockPhotos } from '../db/photos.ts';
import type { Transaction } from '../db/pool.ts';
import type { KnownReferences } from '../db/registrationLookup.ts';
import type { RegistrationContent } from '../db/registrationWrites.ts';
import { ApiError } from '../errors.ts';
import { assertPhotosExist } from './measurementRules.ts';

export function listSpeciesIds(content: RegistrationContent): string[] {
  const references = [...content.plantedSpecies, ...content.plantLocations];
  return [...new Set(references.flatMap(({ speciesId }) => speciesId ?? []))];
}

/** Another organization's project or site gives the same error as one that does not exist. */
export function assertReferencesExist(content: RegistrationContent, known: KnownReferences): void {
  if (content.projectId && !known.hasProject) {
    const message = `The organization has no project ${content.projectId}.`;
    throw new ApiError('project_not_found', message, 'projectId');
  }
  if (content.siteId && !known.hasSite) {
    const message = `The project ${content.projectId} has no site ${content.siteId}.`;
    throw new ApiError('site_not_found', message, 'siteId');
  }
  for (const property of ['plantedSpecies', 'plantLocations'] as const) {
    content[property].forEach(({ speciesId }, index) => {
      if (speciesId === null || known.speciesIds.includes(speciesId)) return;
      const message = `The catalogue has no species "${speciesId}".`;
      throw new ApiError('species_not_found', message, `${property}.${index}.speciesId`);
    });
  }
}

/** Locks the registration's photos, and throws `photo_not_found` when one is missing. */
export async function lockReferencedPhotos(
  transaction: Transaction,
  organizationId: string,
  { plantLocations }: RegistrationContent,
): Promise<void> {
  const photoKeys = plantLocations
    .flatMap((tree) => tree.measurements)
    .flatMap((measurement) => measurement.photoKeys);
  const knownPhotoKeys = await lockPhotos(transaction, organizationId, photoKeys);
  plantLocations.forEach((tree, treeIndex) =>
    tree.measurements.forEach((measurement, index) => {
      const fieldPrefix = `plantLocations.${treeIndex}.measurements.${index}.`;
      assertPhotosExist(measurement, knownPhotoKeys, fieldPrefix);
    }),
  );
}
