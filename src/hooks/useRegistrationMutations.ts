import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { queueRegistration } from '@/database/sync/uploadQueue';
import { deleteRegistration, setKeepLocal } from '@/services/registrations';
import { withdrawRegistration } from '@/services/withdrawRegistration';

import { useDependencies } from './useDependencies';

export function useDeleteRegistration(): UseMutationResult<void, Error, string> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (id) => deleteRegistration(dependencies, id) });
}

export function useSetKeepLocal(): UseMutationResult<
  void,
  Error,
  { id: string; keepLocal: boolean }
> {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: ({ id, keepLocal }) => setKeepLocal(dependencies, id, keepLocal),
  });
}

/** Succeeds once the registration is queued; its status then shows how the upload goes. */
export function useUploadRegistration(): UseMutationResult<void, Error, string> {
  const { database, sync } = useDependencies();
  return useMutation({
    async mutationFn(id) {
      await database.runTransaction(['registrations'], (transaction) =>
        queueRegistration(transaction, id),
      );
      void sync.uploadNow(id);
    },
  });
}

export function useWithdrawRegistration(): UseMutationResult<void, Error, string> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (id) => withdrawRegistration(dependencies, id) });
}
