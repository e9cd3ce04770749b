import type { UploadInspection, UploadReferences } from '../db/registrationLookup.ts';
import type { RegistrationContent } from '../db/registrationWrites.ts';
import { ApiError } from '../errors.ts';
import { assertPhotosExist } from './measurementRules.ts';

export function listReferences(content: RegistrationContent): UploadReferences {
  const { projectId, siteId, plantedSpecies, plantLocations } = content;
  const speciesIds = [...plantedSpecies, ...plantLocations].flatMap((item) => item.speciesId ?? []);
  const measurements = plantLocations.flatMap((tree) => tree.measurements);
  return {
    projectId,
    siteId,
    speciesIds: [...new Set(speciesIds)],
    photoKeys: measurements.flatMap((measurement) => measurement.photoKeys),
  };
}

/** What belongs to another organization gives the same error as what does not exist. */
export function assertReferencesExist(
  content: RegistrationContent,
  inspection: UploadInspection,
): void {
  if (content.projectId && !inspection.hasProject) {
    const message = `The organization has no project ${content.projectId}.`;
    throw new ApiError('project_not_found', message, 'projectId');
  }
  if (content.siteId && !inspection.hasSite) {
    const message = `The project ${content.projectId} has no site ${content.siteId}.`;
    throw new ApiError('site_not_found', message, 'siteId');
  }
  for (const property of ['plantedSpecies', 'plantLocations'] as const) {
    content[property].forEach(({ speciesId }, index) => {
      if (speciesId === null || inspection.knownSpeciesIds.includes(speciesId)) return;
      const message = `The catalogue has no species "${speciesId}".`;
      throw new ApiError('species_not_found', message, `${property}.${index}.speciesId`);
    });
  }
  const knownPhotoKeys = new Set(inspection.knownPhotoKeys);
  content.plantLocations.forEach((tree, treeIndex) =>
    tree.measurements.forEach((measurement, index) => {
      const fieldPrefix = `plantLocations.${treeIndex}.measurements.${index}.`;
      assertPhotosExist(measurement, knownPhotoKeys, fieldPrefix);
    }),
  );
}
