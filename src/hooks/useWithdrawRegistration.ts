import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { withdrawRegistration } from '@/services/withdrawRegistration';

import { useDependencies } from './useDependencies';

export function useWithdrawRegistration(): UseMutationResult<void, Error, string> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (id) => withdrawRegistration(dependencies, id) });
}
