import type { UseQueryResult } from '@tanstack/react-query';

import { readAccount } from '@/database/account';
import type { Account } from '@/domain/account';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useAccountQuery(): UseQueryResult<Account | null> {
  return useDatabaseQuery({ key: ['account'], topics: ['account'], readData: readAccount });
}

/** Null when signed out. The navigator renders only after the account has loaded. */
export function useAccount(): Account | null {
  return useAccountQuery().data ?? null;
}
