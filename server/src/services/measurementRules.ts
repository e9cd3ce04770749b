import { DIAMETER_RANGE_CM, HEIGHT_RANGE_M, MAX_CLOCK_SKEW_MS } from '../../../common/limits.ts';
import { isDiameterInRange, isHeightInRange } from '../../../common/measurementRules.ts';
import { roundDiameter, roundHeight } from '../../../common/rounding.ts';
import { ApiError } from '../errors.ts';
import type { FeedMeasurement } from '../schemas/changeFeed.ts';
import type { MeasurementUpload } from '../schemas/measurements.ts';

const SIZE_RULES = {
  heightM: { range: HEIGHT_RANGE_M, isInRange: isHeightInRange, round: roundHeight },
  diameterCm: { range: DIAMETER_RANGE_CM, isInRange: isDiameterInRange, round: roundDiameter },
};

function createMeasurementError(field: string, requirement: string): ApiError {
  return new ApiError('invalid_measurement', `${field} ${requirement}.`, field);
}

function normalizeSize(
  upload: MeasurementUpload,
  property: keyof typeof SIZE_RULES,
  fieldPrefix: string,
): number | null {
  const { range, isInRange, round } = SIZE_RULES[property];
  const size = upload[property] ?? null;
  const field = fieldPrefix + property;
  if (!upload.alive) {
    if (size !== null) throw createMeasurementError(field, 'must be null when alive is false');
    return null;
  }
  if (size === null || !isInRange(size)) {
    throw createMeasurementError(field, `must be ${range.min} to ${range.max}, but is ${size}`);
  }
  return round(size);
}

/** Applies the measurement rules and returns the values to store. */
export function normalizeMeasurement(upload: MeasurementUpload, fieldPrefix = ''): FeedMeasurement {
  if (Date.parse(upload.takenAt) > Date.now() + MAX_CLOCK_SKEW_MS) {
    const field = `${fieldPrefix}takenAt`;
    const message = `${field} (${upload.takenAt}) is more than 24 hours ahead of the server.`;
    throw new ApiError('taken_at_in_future', message, field);
  }
  if (upload.alive && upload.deathCause) {
    throw createMeasurementError(`${fieldPrefix}deathCause`, 'must be null when alive is true');
  }
  return {
    id: upload.id,
    takenAt: upload.takenAt,
    visitDate: upload.visitDate ?? upload.takenAt.slice(0, 'YYYY-MM-DD'.length),
    alive: upload.alive,
    heightM: normalizeSize(upload, 'heightM', fieldPrefix),
    diameterCm: normalizeSize(upload, 'diameterCm', fieldPrefix),
    deathCause: upload.deathCause ?? null,
    photoKeys: upload.photoKeys ?? [],
  };
}

/** Throws `photo_not_found` for the first key that `knownPhotoKeys` lacks. */
export function assertPhotosExist(
  { photoKeys }: FeedMeasurement,
  knownPhotoKeys: Set<string>,
  fieldPrefix = '',
): void {
  const index = photoKeys.findIndex((key) => !knownPhotoKeys.has(key));
  if (index < 0) return;
  const message = `No photo has the key ${photoKeys[index]}. Upload the photo again.`;
  throw new ApiError('photo_not_found', message, `${fieldPrefix}photoKeys.${index}`);
}
