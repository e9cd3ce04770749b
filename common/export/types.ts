import type { Observation } from '../treeState.ts';
import type {
  CalendarDate,
  DeathCause,
  FieldValueType,
  Instant,
  Position,
  RegistrationType,
  Ring,
} from '../types.ts';

/** A GeoJSON property value or a CSV cell. */
export type ExportValue = string | number | boolean | null;
export type ExportRecord = Record<string, ExportValue>;

export interface ExportSpecies {
  speciesId: string | null;
  /** The scientific name, or the typed name of a species that is not in the catalogue. */
  speciesName: string | null;
}

export interface ExportMeasurement extends Observation {
  visitDate: CalendarDate;
  deathCause: DeathCause | null;
}

export interface ExportTree extends ExportSpecies {
  id: string;
  platformId: string | null;
  point: Position | null;
  accuracyM: number | null;
  tag: string | null;
  /** The initial measurement, then the remeasurements in time order. */
  measurements: ExportMeasurement[];
}

export interface ExportFieldValue {
  key: string;
  type: FieldValueType;
  value: string;
  isPrivate: boolean;
}

/** What the app and the server both supply, so that their files have the same layout. */
export interface ExportRegistration {
  id: string;
  platformId: string | null;
  type: RegistrationType;
  status: string;
  onSite: boolean;
  projectName: string | null;
  siteName: string | null;
  point: Position | null;
  polygon: Ring | null;
  areaM2: number | null;
  treeCount: number;
  plantDate: CalendarDate;
  createdAt: Instant;
  /** Empty for `single`. */
  plantedSpecies: (ExportSpecies & { treeCount: number })[];
  plantLocations: ExportTree[];
  fieldValues: ExportFieldValue[];
}
