/** WGS84 degrees in GeoJSON order. */
export type Position = [longitude: number, latitude: number];

/** An open ring: the first vertex is not repeated at the end. */
export type Ring = Position[];

/** A project or site boundary, as GeoJSON with closed rings. */
export type Boundary =
  | { type: 'Polygon'; coordinates: Position[][] }
  | { type: 'MultiPolygon'; coordinates: Position[][][] };

/** `east` exceeds 180 when the box crosses the antimeridian, so `west <= east` always holds. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** `YYYY-MM-DD`. It never passes through a time zone. */
export type CalendarDate = string;

/** An ISO 8601 timestamp in UTC with milliseconds, so text order equals time order. */
export type Instant = string;

export const REGISTRATION_TYPES = ['single', 'multiple'] as const;
export type RegistrationType = (typeof REGISTRATION_TYPES)[number];

export const DEATH_CAUSES = [
  'drought',
  'fire',
  'flood',
  'grazing',
  'disease',
  'not_found',
  'other',
] as const;
export type DeathCause = (typeof DEATH_CAUSES)[number];

/** The form field types that hold a value. A `gap` field is layout only. */
export const FIELD_VALUE_TYPES = ['text', 'number', 'yesno', 'dropdown', 'date'] as const;
export type FieldValueType = (typeof FIELD_VALUE_TYPES)[number];
