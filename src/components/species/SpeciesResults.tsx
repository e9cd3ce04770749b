import differenceBy from 'lodash/differenceBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, Note, Section, useDialogs } from '@/components/base';
import {
  MAX_SPECIES_MATCH_COUNT,
  type SpeciesMatch,
  type UserSpecies,
} from '@/domain/species/species';
import { filterUserSpecies } from '@/domain/species/speciesRanking';
import { useCacheSpeciesMatch } from '@/hooks/useSpeciesMutations';
import { useServerSpeciesSearch } from '@/hooks/useSpeciesSearch';

import { SpeciesMatchRow } from './SpeciesMatchRow';
import { UserSpeciesRow } from './UserSpeciesRow';

export interface SpeciesResultActions {
  /** What pressing a catalogue row does. */
  matchAction: 'add' | 'select';
  /** Called once the match is in the phone's catalogue. */
  onPressMatch: (match: SpeciesMatch) => void;
  onPressUserSpecies: (entry: UserSpecies) => void;
}

interface SpeciesResultsProps extends SpeciesResultActions {
  query: string;
  userSpecies: UserSpecies[];
  cachedMatches: SpeciesMatch[];
}

/** The user's species, then the cached catalogue, then the server's further names. */
export function SpeciesResults({
  query,
  userSpecies,
  cachedMatches,
  matchAction,
  onPressMatch,
  onPressUserSpecies,
}: SpeciesResultsProps): ReactElement {
  const { t } = useTranslation('species');
  const { showSaveFailure } = useDialogs();
  const cacheMatch = useCacheSpeciesMatch();
  const serverSearch = useServerSpeciesSearch(query, cachedMatches);
  const serverMatches = differenceBy(
    serverSearch.matches,
    cachedMatches,
    ({ species }) => species.id,
  );
  const allMatches = [...cachedMatches, ...serverMatches];
  const entries = filterUserSpecies(userSpecies, query, allMatches);
  const hasNoResult = query.trim() !== '' && entries.length + allMatches.length === 0;
  const hasOnlySimilarMatches =
    entries.length === 0 && allMatches.every(({ isSimilar }) => isSimilar);

  function pressServerMatch(match: SpeciesMatch): void {
    cacheMatch.mutate(match, {
      onSuccess: () => onPressMatch(match),
      onError: showSaveFailure,
    });
  }

  function renderMatches(title: string, matches: SpeciesMatch[], onPress: typeof onPressMatch) {
    const rows = matches
      .filter(({ species }) => !entries.some(({ speciesId }) => speciesId === species.id))
      .map((match) => (
        <SpeciesMatchRow
          key={match.species.id}
          match={match}
          query={query}
          action={matchAction}
          onPress={() => onPress(match)}
        />
      ));
    return rows.length === 0 ? null : (
      <Section title={title}>
        <ListGroup>{rows}</ListGroup>
      </Section>
    );
  }

  return (
    <>
      {entries.length > 0 && (
        <Section title={t('sections.mine')}>
          <ListGroup>
            {entries.map((entry) => (
              <UserSpeciesRow
                key={entry.id}
                entry={entry}
                query={query}
                onPress={() => onPressUserSpecies(entry)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {renderMatches(t('sections.catalogue'), cachedMatches, onPressMatch)}
      {renderMatches(t('sections.server'), serverMatches, pressServerMatch)}
      {hasNoResult && !serverSearch.isSearching && (
        <Banner
          tone="neutral"
          icon="magnify"
          title={t('search.noMatchTitle')}
          message={t('search.noMatchMessage')}
        />
      )}
      {cachedMatches.length === MAX_SPECIES_MATCH_COUNT && (
        <Note icon="filter-outline" text={t('search.truncated')} />
      )}
      {hasOnlySimilarMatches && serverSearch.isSearching && (
        <Note icon="cloud-search-outline" text={t('search.serverPending')} />
      )}
      {hasOnlySimilarMatches && serverSearch.isError && (
        <Note icon="cloud-off-outline" text={t('search.serverFailed')} />
      )}
    </>
  );
}
