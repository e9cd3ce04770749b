import type { InsertOutcome, RegistrationContent } from '../db/registrationInsert.ts';
import { ApiError } from '../errors.ts';
import { assertPhotosExist } from './measurementRules.ts';

/** What belongs to another organization gives the same error as what does not exist. */
export function assertReferencesExist(content: RegistrationContent, outcome: InsertOutcome): void {
  if (!outcome.isProjectValid) {
    const message = `The organization has no project ${content.projectId}.`;
    throw new ApiError('project_not_found', message, 'projectId');
  }
  if (!outcome.isSiteValid) {
    const message = `The project ${content.projectId} has no site ${content.siteId}.`;
    throw new ApiError('site_not_found', message, 'siteId');
  }
  for (const property of ['plantedSpecies', 'plantLocations'] as const) {
    content[property].forEach(({ speciesId }, index) => {
      if (speciesId === null || outcome.knownSpeciesIds.includes(speciesId)) return;
      const message = `The catalogue has no species "${speciesId}".`;
      throw new ApiError('species_not_found', message, `${property}.${index}.speciesId`);
    });
  }
  const knownPhotoKeys = new Set(outcome.knownPhotoKeys);
  content.plantLocations.forEach((tree, treeIndex) =>
    tree.measurements.forEach((measurement, index) => {
      const fieldPrefix = `plantLocations.${treeIndex}.measurements.${index}.`;
      assertPhotosExist(measurement, knownPhotoKeys, fieldPrefix);
    }),
  );
}
