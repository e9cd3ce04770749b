import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { updateUserSpeciesNames } from '@/database/userSpecies';
import type { SpeciesMatch, UserSpeciesNames } from '@/domain/species';
import {
  addCatalogueSpecies,
  addUnlistedSpecies,
  cacheSpeciesMatch,
  removeUserSpecies,
} from '@/services/userSpecies';

import { useDependencies } from './useDependencies';

type Mutation<Input> = UseMutationResult<void, Error, Input>;

export function useCacheSpeciesMatch(): Mutation<SpeciesMatch> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (match) => cacheSpeciesMatch(dependencies, match) });
}

export function useAddCatalogueSpecies(): Mutation<string> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (speciesId) => addCatalogueSpecies(dependencies, speciesId) });
}

export function useAddUnlistedSpecies(): Mutation<{ id: string; speciesName: string }> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (entry) => addUnlistedSpecies(dependencies, entry) });
}

export function useRenameUserSpecies(): Mutation<UserSpeciesNames> {
  const { database } = useDependencies();
  return useMutation({
    mutationFn: (names) =>
      database.write(['species'], (transaction) => updateUserSpeciesNames(transaction, names)),
  });
}

export function useRemoveUserSpecies(): Mutation<string> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (id) => removeUserSpecies(dependencies, id) });
}
