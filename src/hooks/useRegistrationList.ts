import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import {
  countRegistrationsWithStatus,
  readListPage,
  type ListCursor,
  type ListPage,
} from '@/database/registrations/registrationList';
import type { ListEntry } from '@/domain/listEntry';
import type { RegistrationFilter } from '@/domain/registrationFilter';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';

function flattenPages({ pages }: InfiniteData<ListPage>): ListEntry[] {
  return pages.flatMap((page) => page.entries);
}

export function useRegistrationList(
  filter: RegistrationFilter,
): UseInfiniteQueryResult<ListEntry[]> {
  const { database } = useDependencies();
  return useInfiniteQuery({
    queryKey: ['registrationList', filter],
    queryFn: ({ pageParam }) => readListPage(database, filter, pageParam),
    initialPageParam: null as ListCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    // The tab stays mounted, and would read all its loaded pages again after every commit.
    enabled: useIsFocused(),
    meta: { topics: ['registrations', 'photos', 'projects', 'species'] },
  });
}

export function useRefreshRegistrations(): UseMutationResult<void, Error, void> {
  const { sync } = useDependencies();
  return useMutation({ mutationFn: () => sync.syncRegistrations() });
}

export function useCorruptRegistrationCount(): number {
  const query = useDatabaseQuery({
    key: ['corruptRegistrationCount'],
    topics: ['registrations'],
    readData: (reader) => countRegistrationsWithStatus(reader, 'corrupt'),
  });
  return query.data ?? 0;
}
