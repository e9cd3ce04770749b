import type { Schemas } from '@/api/types';
import type { Measurement, PlantLocation, Registration } from '@/domain/registration';

function toMeasurementUpload(measurement: Measurement): Schemas['MeasurementUpload'] {
  const { id, takenAt, visitDate, alive, heightM, diameterCm, deathCause, photos } = measurement;
  // A photo without a key is named by its ID, so that the server refuses instead of omitting it.
  const photoKeys = photos.map((photo) => photo.remoteKey ?? photo.id);
  return { id, takenAt, visitDate, alive, heightM, diameterCm, deathCause, photoKeys };
}

function toPlantLocationUpload(tree: PlantLocation): Schemas['PlantLocationUpload'] {
  if (!tree.point) throw new Error(`Plant location ${tree.id} has no readable point`);
  return {
    id: tree.id,
    point: tree.point,
    accuracyM: tree.accuracyM,
    speciesId: tree.species.speciesId,
    speciesName: tree.species.speciesName,
    tag: tree.tag,
    // Remeasurements have their own queue state, so that one refusal cannot block the registration.
    measurements: tree.measurements
      .filter(({ status }) => status === 'initial')
      .map(toMeasurementUpload),
  };
}

export function buildRegistrationPayload(
  registration: Registration,
): Schemas['RegistrationUpload'] {
  const { id, type, onSite, projectId, siteId, point, polygon, plantDate, createdAt } =
    registration;
  return {
    id,
    type,
    onSite,
    projectId,
    siteId,
    point,
    polygon,
    plantDate,
    createdAt,
    plantedSpecies: registration.plantedSpecies.map(({ species, treeCount }) => ({
      speciesId: species.speciesId,
      speciesName: species.speciesName,
      treeCount,
    })),
    plantLocations: registration.plantLocations.map(toPlantLocationUpload),
    fieldValues: registration.fieldValues.map(
      ({ fieldId, key, label, type, value, isPrivate }) => ({
        fieldId,
        key,
        label,
        type,
        value,
        isPrivate,
      }),
    ),
  };
}

/** A stored payload may never have arrived, so a value that has since become private goes as such. */
export function applyCurrentPrivacy(
  payload: Schemas['RegistrationUpload'],
  { fieldValues }: Registration,
): Schemas['RegistrationUpload'] {
  const privateIds = fieldValues.filter(({ isPrivate }) => isPrivate).map(({ fieldId }) => fieldId);
  return {
    ...payload,
    fieldValues: payload.fieldValues.map((fieldValue) =>
      privateIds.includes(fieldValue.fieldId) ? { ...fieldValue, isPrivate: true } : fieldValue,
    ),
  };
}
