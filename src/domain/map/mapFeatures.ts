import type { Position, Ring } from '@common/types.ts';

import type { RegistrationStatus } from '../registration';
import type { CellGroup } from './clustering';

/** The registrations in a viewport. Each one is in exactly one of the three lists. */
export interface MapFeatures {
  shapes: { id: string; status: RegistrationStatus; ring: Ring; center: Position }[];
  markers: { id: string; kind: RegistrationStatus; point: Position }[];
  clusters: CellGroup[];
}
