import type {
  CalendarDate,
  DeathCause,
  FieldValueType,
  Instant,
  Position,
  RegistrationType,
  Ring,
} from '@common/types.ts';

export const REGISTRATION_STATUSES = [
  'draft',
  'local',
  'pending',
  'uploading',
  'uploaded',
  'error',
  'corrupt',
] as const;
export type RegistrationStatus = (typeof REGISTRATION_STATUSES)[number];

/** `initial` marks a tree's first measurement, which uploads inside its registration. */
export const MEASUREMENT_STATUSES = [
  'initial',
  'pending',
  'uploading',
  'uploaded',
  'error',
] as const;
export type MeasurementStatus = (typeof MEASUREMENT_STATUSES)[number];

/** A catalogue species (`speciesId`), or a typed name (`speciesName`) when it is not listed. */
export interface SpeciesReference {
  speciesId: string | null;
  speciesName: string | null;
}

/** A species reference with the names to display. */
export interface NamedSpecies extends SpeciesReference {
  /** Null for a typed name, and for an ID that the cached catalogue lacks. */
  scientificName: string | null;
  /** The user's own name for the species. */
  alias: string | null;
}

export interface Photo {
  id: string;
  /** Null while the photo exists only on the server. */
  fileName: string | null;
  remoteKey: string | null;
}

export interface Measurement {
  id: string;
  takenAt: Instant;
  visitDate: CalendarDate;
  alive: boolean;
  heightM: number | null;
  diameterCm: number | null;
  deathCause: DeathCause | null;
  status: MeasurementStatus;
  photos: Photo[];
}

export interface PlantLocation {
  id: string;
  /** Null when the stored value is unreadable. */
  point: Position | null;
  accuracyM: number | null;
  species: NamedSpecies;
  tag: string | null;
  platformId: string | null;
  /** The initial measurement, then remeasurements by `takenAt` and `id`. */
  measurements: Measurement[];
}

export interface PlantedSpecies {
  species: NamedSpecies;
  treeCount: number;
}

/** Carries a copy of its field's definition, so editing the form changes no saved record. */
export interface FieldValue {
  fieldId: string;
  key: string;
  label: string;
  type: FieldValueType;
  value: string;
  isPrivate: boolean;
  isRequired: boolean;
}

export interface Registration {
  id: string;
  /** The account that holds the record on this phone; null when it was made while signed out. */
  ownerId: string | null;
  /** The user who uploaded it; null before the upload. */
  authorId: string | null;
  type: RegistrationType;
  onSite: boolean;
  projectId: string | null;
  projectName: string | null;
  siteId: string | null;
  siteName: string | null;
  /** Null for `multiple`, and when the stored value is unreadable. */
  point: Position | null;
  /** Null for `single`, and when the stored value is unreadable. */
  polygon: Ring | null;
  areaM2: number | null;
  treeCount: number;
  plantDate: CalendarDate;
  status: RegistrationStatus;
  keepLocal: boolean;
  platformId: string | null;
  /** True while a request may have reached the server; the record must not change meanwhile. */
  isAwaitingReply: boolean;
  nextAttemptAt: Instant | null;
  errorCode: string | null;
  errorMsg: string | null;
  createdAt: Instant;
  updatedAt: Instant;
  /** Empty for `single`. */
  plantedSpecies: PlantedSpecies[];
  /** The single tree, or the sample trees. */
  plantLocations: PlantLocation[];
  fieldValues: FieldValue[];
}
