import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { Instant } from '@common/types.ts';

import { readRemeasurementDrafts } from '@/database/monitoring/remeasurementDrafts';
import { readPreviousVisitEnd, writePreviousVisitEnd } from '@/database/monitoring/visitRestarts';
import type {
  RemeasurementDraft,
  RemeasurementDrafts,
} from '@/domain/monitoring/remeasurementInput';
import {
  discardRemeasurementDraft,
  saveRemeasurement,
  saveRemeasurementDraft,
  type NewRemeasurement,
} from '@/services/remeasurements';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';

export interface StoredVisit {
  drafts: RemeasurementDrafts;
  previousVisitEnd: Instant | null;
}

export function useStoredVisit(registrationId: string): UseQueryResult<StoredVisit> {
  return useDatabaseQuery({
    key: ['storedVisit', registrationId],
    topics: ['drafts'],
    readData: async (reader) => ({
      drafts: await readRemeasurementDrafts(reader, registrationId),
      previousVisitEnd: await readPreviousVisitEnd(reader, registrationId),
    }),
  });
}

/** The variable is the `takenAt` of the last measurement that the new visit leaves out. */
export function useStartNewVisit(registrationId: string): UseMutationResult<void, Error, Instant> {
  const { database } = useDependencies();
  return useMutation({
    mutationFn: (previousVisitEnd) =>
      database.runTransaction(['drafts'], (transaction) =>
        writePreviousVisitEnd(transaction, registrationId, previousVisitEnd),
      ),
  });
}

export function useSaveRemeasurementDraft(
  plantLocationId: string,
): UseMutationResult<void, Error, RemeasurementDraft> {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (draft) => saveRemeasurementDraft(dependencies, plantLocationId, draft),
  });
}

export function useDiscardRemeasurementDraft(): UseMutationResult<void, Error, string> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (id) => discardRemeasurementDraft(dependencies, id) });
}

export function useSaveRemeasurement(): UseMutationResult<void, Error, NewRemeasurement> {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (remeasurement) => saveRemeasurement(dependencies, remeasurement),
    onSuccess: () => dependencies.device.system.playSuccessHaptic(),
  });
}
