import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Reader, Topic } from '@/database/database';

import { useDependencies } from './useDependencies';

interface DatabaseQueryOptions<Result> {
  key: QueryKey;
  /** The query is read again after a commit on any of these topics. */
  topics: Topic[];
  readData: (reader: Reader) => Promise<Result>;
  enabled?: boolean;
  /** Shows the previous key's result while the next one loads. */
  keepsPreviousResult?: boolean;
}

export function useDatabaseQuery<Result>({
  key,
  topics,
  readData,
  enabled,
  keepsPreviousResult,
}: DatabaseQueryOptions<Result>): UseQueryResult<Result> {
  const { database } = useDependencies();
  return useQuery({
    queryKey: key,
    queryFn: () => readData(database),
    meta: { topics },
    enabled,
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
  });
}
