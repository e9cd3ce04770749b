import type { UseQueryResult } from '@tanstack/react-query';

import { readRecentSpecies, readUserSpecies } from '@/database/species/userSpecies';
import type { NamedSpecies } from '@/domain/registration';
import type { UserSpecies } from '@/domain/species/species';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useUserSpecies(): UseQueryResult<UserSpecies[]> {
  return useDatabaseQuery({
    key: ['userSpecies'],
    topics: ['species', 'photos'],
    readData: readUserSpecies,
  });
}

export function useRecentSpecies(): NamedSpecies[] {
  const query = useDatabaseQuery({
    key: ['recentSpecies'],
    topics: ['species', 'registrations'],
    readData: readRecentSpecies,
  });
  return query.data ?? [];
}
