import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { queueRegistration } from '@/database/uploadQueue';

import { useDependencies } from './useDependencies';

/** Succeeds once the registration is queued; its status then shows how the upload goes. */
export function useUploadRegistration(): UseMutationResult<void, Error, string> {
  const { database, sync } = useDependencies();
  return useMutation({
    async mutationFn(id) {
      await database.write(['registrations'], (transaction) => queueRegistration(transaction, id));
      void sync.uploadNow(id);
    },
  });
}
