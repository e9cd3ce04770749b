import type { Position } from '@common/types.ts';

import type { Measurement, Registration, SpeciesReference } from './registration';

export type MeasurementRecord = Omit<Measurement, 'photos'>;

export interface PlantLocationRecord extends SpeciesReference {
  id: string;
  point: Position;
  accuracyM: number | null;
  tag: string | null;
  platformId: string | null;
  measurements: MeasurementRecord[];
}

/** What is written for a registration; `Registration` adds derived values and display names. */
export interface RegistrationRecord extends Pick<
  Registration,
  | 'id'
  | 'ownerId'
  | 'authorId'
  | 'type'
  | 'onSite'
  | 'projectId'
  | 'siteId'
  | 'point'
  | 'polygon'
  | 'plantDate'
  | 'status'
  | 'keepLocal'
  | 'platformId'
  | 'createdAt'
  | 'updatedAt'
  | 'fieldValues'
> {
  plantedSpecies: (SpeciesReference & { treeCount: number })[];
  plantLocations: PlantLocationRecord[];
}
