import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { updateUserSpeciesNames, writeUnlistedSpecies } from '@/database/species/userSpecies';
import type { SpeciesMatch, UnlistedSpecies, UserSpeciesNames } from '@/domain/species/species';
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

export function useAddUnlistedSpecies(): Mutation<UnlistedSpecies> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (entry) => addUnlistedSpecies(dependencies, entry) });
}

export function useStoreProvisionalSpecies(): Mutation<UnlistedSpecies> {
  const { database } = useDependencies();
  return useMutation({
    mutationFn: (entry) =>
      database.runTransaction(['species'], (transaction) =>
        writeUnlistedSpecies(transaction, entry),
      ),
  });
}

export function useRenameUserSpecies(): Mutation<UserSpeciesNames> {
  const { database } = useDependencies();
  return useMutation({
    mutationFn: (names) =>
      database.runTransaction(['species'], (transaction) =>
        updateUserSpeciesNames(transaction, names),
      ),
  });
}

export function useRemoveUserSpecies(): Mutation<string> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (id) => removeUserSpecies(dependencies, id) });
}
