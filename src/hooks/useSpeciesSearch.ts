import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchSpeciesCandidates } from '@/api/species';
import { searchSpecies } from '@/database/speciesSearch';
import type { SpeciesMatch } from '@/domain/species';
import { splitIntoWords } from '@/domain/speciesQuery';
import { rankByWordStarts } from '@/domain/speciesRanking';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDependencies } from './useDependencies';

/** The server answers only a query with a word of this length. */
const MIN_SERVER_WORD_LENGTH = 3;
/** With this many cached matches the user is still narrowing the query. */
const SUFFICIENT_MATCH_COUNT = 5;
const DEBOUNCE_DELAY_MS = 300;

export function useCachedSpeciesSearch(query: string): UseQueryResult<SpeciesMatch[]> {
  return useDatabaseQuery({
    key: ['speciesSearch', query],
    topics: ['species'],
    read: (reader) => searchSpecies(reader, query),
    keepsPreviousResult: true,
  });
}

/** Asks the server only when the cached matches are few. */
export function useServerSpeciesSearch(
  query: string,
  cachedMatches: SpeciesMatch[],
): UseQueryResult<SpeciesMatch[]> {
  const { api } = useDependencies();
  const words = splitIntoWords(query);
  return useQuery({
    queryKey: ['serverSpeciesSearch', words],
    enabled:
      words.some(({ length }) => length >= MIN_SERVER_WORD_LENGTH) &&
      cachedMatches.filter(({ isSimilar }) => !isSimilar).length < SUFFICIENT_MATCH_COUNT,
    queryFn: async ({ signal }) => {
      // The next keystroke changes the key, which aborts `signal` before a request is sent.
      await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_DELAY_MS));
      if (signal.aborted) return [];
      return rankByWordStarts(words, await fetchSpeciesCandidates(api, query));
    },
  });
}
