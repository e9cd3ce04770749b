import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteRegistration } from '@/services/registrations';

import { useDependencies } from './useDependencies';

export function useDeleteRegistration(): UseMutationResult<void, Error, string> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (id) => deleteRegistration(dependencies, id) });
}
