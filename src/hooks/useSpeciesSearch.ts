import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchSpeciesCandidates } from '@/api/species';
import { searchSpecies } from '@/database/species/speciesSearch';
import type { SpeciesMatch } from '@/domain/species/species';
import { splitIntoWords } from '@/domain/species/speciesQuery';
import { rankByWordStarts } from '@/domain/species/speciesRanking';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDebouncedValue } from './useDebouncedValue';
import { useDependencies } from './useDependencies';

/** The server answers only a query with a word of this length. */
const MIN_SERVER_WORD_LENGTH = 3;
/** With this many cached matches the user is still narrowing the query. */
const SUFFICIENT_MATCH_COUNT = 5;
const DEBOUNCE_DELAY_MS = 300;

interface CachedSearch {
  /** The query of `matches`. It is an earlier one while the current query runs. */
  query: string;
  matches: SpeciesMatch[];
}

export function useCachedSpeciesSearch(query: string): UseQueryResult<CachedSearch> {
  return useDatabaseQuery({
    key: ['speciesSearch', query],
    topics: ['species'],
    readData: async (reader) => ({ query, matches: await searchSpecies(reader, query) }),
    keepsPreviousResult: true,
  });
}

interface ServerSearch {
  matches: SpeciesMatch[];
  isSearching: boolean;
  isError: boolean;
}

/** Asks the server once typing pauses, and only when the cached matches are few. */
export function useServerSpeciesSearch(query: string, cachedMatches: SpeciesMatch[]): ServerSearch {
  const { api } = useDependencies();
  const words = splitIntoWords(query);
  const hasTypingPaused = useDebouncedValue(query, DEBOUNCE_DELAY_MS) === query;
  const isNeeded =
    words.some(({ length }) => length >= MIN_SERVER_WORD_LENGTH) &&
    cachedMatches.filter(({ isSimilar }) => !isSimilar).length < SUFFICIENT_MATCH_COUNT;
  const { data, isPending, isError } = useQuery({
    queryKey: ['serverSpeciesSearch', words],
    enabled: isNeeded && hasTypingPaused,
    queryFn: async () => rankByWordStarts(words, await fetchSpeciesCandidates(api, query)),
  });
  return { matches: data ?? [], isSearching: isNeeded && isPending, isError };
}
