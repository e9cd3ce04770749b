import uniqBy from 'lodash/uniqBy';

import { getSpeciesKey, isKnownSpecies } from '@/domain/namedSpecies';
import type { NamedSpecies } from '@/domain/registration';

import type { Reader } from './database';
import { readRegistrations } from './readRegistrations';

const REGISTRATION_COUNT = 10;

/** What the latest registrations used, newest first. */
export interface RecentEntries {
  species: NamedSpecies[];
  tags: string[];
}

export async function readRecentEntries(
  reader: Reader,
  excludedId: string,
): Promise<RecentEntries> {
  const rows = await reader.selectRows<{ id: string }>(
    `SELECT id FROM visible_registrations WHERE id != ?
     ORDER BY created_at DESC, id DESC LIMIT ${REGISTRATION_COUNT}`,
    [excludedId],
  );
  const registrations = await readRegistrations(
    reader,
    rows.map((row) => row.id),
  );
  const trees = registrations.flatMap(({ plantLocations }) => [...plantLocations].reverse());
  const planted = registrations.flatMap(({ plantedSpecies }) => plantedSpecies);
  const species = [...trees, ...planted].map((item) => item.species).filter(isKnownSpecies);
  return { species: uniqBy(species, getSpeciesKey), tags: trees.flatMap((tree) => tree.tag ?? []) };
}
