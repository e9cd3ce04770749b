import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { readRemeasurementDrafts, type TreeReference } from '@/database/remeasurementDrafts';
import type { RemeasurementDrafts, RemeasurementInput } from '@/domain/remeasurementInput';
import {
  saveRemeasurement,
  saveRemeasurementDraft,
  type NewRemeasurement,
} from '@/services/remeasurements';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';

export function useRemeasurementDrafts(
  registrationId: string,
): UseQueryResult<RemeasurementDrafts> {
  return useDatabaseQuery({
    key: ['remeasurementDrafts', registrationId],
    topics: ['drafts', 'photos'],
    read: (reader) => readRemeasurementDrafts(reader, registrationId),
  });
}

export function useSaveRemeasurementDraft(
  tree: TreeReference,
): UseMutationResult<void, Error, RemeasurementInput> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (input) => saveRemeasurementDraft(dependencies, tree, input) });
}

export function useSaveRemeasurement(): UseMutationResult<string, Error, NewRemeasurement> {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (remeasurement) => saveRemeasurement(dependencies, remeasurement),
    onSuccess: () => dependencies.device.system.playSuccessHaptic(),
  });
}
