/** Limits that the app and the server both enforce. */

export const HEIGHT_RANGE_M = { min: 0.01, max: 150 } as const;
export const DIAMETER_RANGE_CM = { min: 0.1, max: 1000 } as const;

export const MIN_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 2000;
export const MAX_AREA_HECTARES = 10_000;

export const MAX_SAMPLE_TREE_COUNT = 1000;
export const MAX_PLANTED_SPECIES_COUNT = 200;
export const MAX_TREES_PER_SPECIES = 100_000_000;
export const MAX_PHOTOS_PER_MEASUREMENT = 5;

export const MAX_FORM_FIELD_COUNT = 200;
export const MAX_FIELD_KEY_LENGTH = 40;
export const FIELD_KEY_PATTERN = new RegExp(`^[a-z0-9_]{1,${MAX_FIELD_KEY_LENGTH}}$`);
export const MAX_TEXT_VALUE_LENGTH = 5000;
/** Applies to labels, tags and typed species names. */
export const MAX_LABEL_LENGTH = 200;

export const MAX_MEASUREMENTS_PER_REQUEST = 500;
export const MAX_UPLOAD_CHECK_ID_COUNT = 2000;
/** How far ahead of the server's clock a measurement's `takenAt` may be. */
export const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

/** The long edge of a stored photo. */
export const MAX_PHOTO_EDGE_PX = 1600;
