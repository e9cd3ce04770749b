import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { setKeepLocal } from '@/services/registrations';

import { useDependencies } from './useDependencies';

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
