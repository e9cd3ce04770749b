import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { countUnsentItems } from '@/database/accountPurge';
import type { UnsentCounts } from '@/domain/account';
import { signIn } from '@/services/signIn';
import { signOut, type UnsentItemChoice } from '@/services/signOut';

import { useDependencies } from './useDependencies';

export function useSignIn(): UseMutationResult<void, Error, Schemas['LoginRequest']> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (credentials) => signIn(dependencies, credentials) });
}

/** `askUser` gets the current counts, and resolves to null to cancel. Resolves to false then. */
export function useSignOut(
  askUser: (counts: UnsentCounts) => Promise<UnsentItemChoice | null>,
): UseMutationResult<boolean, Error, void> {
  const dependencies = useDependencies();
  return useMutation({
    async mutationFn() {
      const choice = await askUser(await countUnsentItems(dependencies.database));
      if (choice) await signOut(dependencies, choice);
      return choice !== null;
    },
  });
}
