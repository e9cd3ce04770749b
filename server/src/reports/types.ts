import type {
  ExportFieldValue,
  ExportMeasurement,
  ExportRegistration,
  ExportTree,
} from '../../../common/export/types.ts';
import type { ReportTotals } from '../../../common/totals.ts';
import type { Bounds, CalendarDate } from '../../../common/types.ts';

/** `YYYY-MM`. */
export type Month = string;

/** An inclusive range of planting months. A missing end is open. */
export interface Period {
  from?: Month;
  to?: Month;
}

/** The registrations that a page or a download covers. A missing ID does not restrict it. */
export interface ReportScope extends Period {
  organizationId?: string;
  projectId?: string;
}

/** Only members get private field values and the records of hidden projects. */
export type Audience = 'public' | 'members';

export interface ReportTree extends ExportTree {
  measurements: (ExportMeasurement & { photoKeys: string[] })[];
}

export interface ReportRegistration extends ExportRegistration {
  platformId: string;
  organizationId: string;
  projectId: string | null;
  siteId: string | null;
  plantLocations: ReportTree[];
  fieldValues: (ExportFieldValue & { label: string })[];
}

/** Sums that add up across registrations. */
export interface Totals extends ReportTotals {
  treeCount: number;
  heightSum: number;
}

export interface KeyedTotals extends Totals {
  key: string;
}

/**
 * The key is a site ID (empty for none), a species ID, a typed species name, an age in months or
 * the `column,row` of a map cell. `allTimeCell` is the only dimension that is not split by month.
 */
export type Dimension = 'site' | 'species' | 'typedSpecies' | 'age' | 'cell' | 'allTimeCell';

export interface Contribution extends Partial<Totals> {
  dimension: Dimension;
  key: string;
}

export interface ReportEntry {
  registrationId: string;
  organizationId: string;
  projectId: string | null;
  plantDate: CalendarDate;
  treeCount: number;
  bounds: Bounds;
  latestPhoto: ReportPhoto | undefined;
  contributions: Contribution[];
}

export interface ReportPhoto {
  photoId: string;
  visitDate: CalendarDate;
}

/** The side of a map cell: about 1.7 km. A power of two, so that cells nest in clusters. */
export const CELL_SIZE_DEGREES = 1 / 64;
