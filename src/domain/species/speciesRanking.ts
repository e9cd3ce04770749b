import { distance } from 'fastest-levenshtein';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { SpeciesCandidate, SpeciesMatch, UserSpecies } from './species';
import { matchesWordStarts, splitIntoWords } from './speciesQuery';

const MAX_SIMILAR_EDIT_COUNT = 3;
const MIN_MISSPELLED_ALIAS_LENGTH = 4;

/** Lower is better. Infinity means that the name does not match. */
type NameScorer = (queryWords: string[], nameWords: string[]) => number;

function scoreWordStarts(queryWords: string[], nameWords: string[]): number {
  if (!matchesWordStarts(queryWords, nameWords)) return Infinity;
  if (queryWords.join(' ') === nameWords.join(' ')) return 0;
  const hasWholeWords = queryWords.every((word) => nameWords.includes(word));
  const hasSameStart = matchesWordStarts(queryWords.slice(0, 1), nameWords.slice(0, 1));
  return 1 + (hasWholeWords ? 0 : 2) + (hasSameStart ? 0 : 1);
}

function scoreSpelling(queryWords: string[], nameWords: string[]): number {
  const query = queryWords.join(' ');
  const name = nameWords.join(' ');
  // The query may be one word of the name, or its unfinished start. Both rank after a whole name.
  const parts = [...nameWords, name.slice(0, query.length)];
  const partScore = Math.min(...parts.map((part) => distance(query, part))) + 0.5;
  const score = Math.min(distance(query, name), partScore);
  return score <= MAX_SIMILAR_EDIT_COUNT ? score : Infinity;
}

function rankCandidates(
  queryWords: string[],
  candidates: SpeciesCandidate[],
  scoreName: NameScorer,
): Omit<SpeciesMatch, 'isSimilar'>[] {
  const scoredMatches = candidates.map(({ found, accepted }) => {
    const scoreText = (name: string) => scoreName(queryWords, splitIntoWords(name));
    const scientificScore = scoreText(found.scientificName);
    const closestCommonName = minBy(found.commonNames, scoreText);
    const commonScore = closestCommonName ? scoreText(closestCommonName) : Infinity;
    const commonName =
      commonScore < scientificScore ? closestCommonName : accepted.commonNames?.[0];
    const synonym = found.id === accepted.id ? null : found;
    return {
      score: Math.min(scientificScore, commonScore),
      match: { species: accepted, commonName: commonName ?? null, synonym },
    };
  });
  const sortedMatches = sortBy(
    scoredMatches.filter(({ score }) => score !== Infinity),
    ({ score }) => score,
    ({ match }) => match.synonym !== null,
    // A species with a common name is more often the one that is meant.
    ({ match }) => match.commonName === null,
    // One word lists a genus alphabetically. With more, a shorter name is a closer match.
    ({ match }) => (queryWords.length > 1 ? match.species.scientificName.length : 0),
    ({ match }) => match.species.scientificName,
  ).map(({ match }) => match);
  return uniqBy(sortedMatches, ({ species }) => species.id);
}

/** Returns one match per accepted species, best first. */
export function rankByWordStarts(
  queryWords: string[],
  candidates: SpeciesCandidate[],
): SpeciesMatch[] {
  const matches = rankCandidates(queryWords, candidates, scoreWordStarts);
  return matches.map((match) => ({ ...match, isSimilar: false }));
}

/** Returns one match per accepted species, fewest edits first. */
export function rankBySpelling(
  queryWords: string[],
  candidates: SpeciesCandidate[],
): SpeciesMatch[] {
  const matches = rankCandidates(queryWords, candidates, scoreSpelling);
  return matches.map((match) => ({ ...match, isSimilar: true }));
}

/** `matches` adds the entries that the catalogue found through a synonym or a misspelling. */
export function filterUserSpecies(
  entries: UserSpecies[],
  query: string,
  matches: SpeciesMatch[],
): UserSpecies[] {
  const queryWords = splitIntoWords(query);
  const queryText = queryWords.join(' ');
  return entries.filter(({ speciesId, alias, speciesName, scientificName, commonNames }) => {
    const nameWords = splitIntoWords(
      [alias, speciesName, scientificName, ...commonNames].join(' '),
    );
    const ownName = splitIntoWords(alias ?? speciesName ?? '').join(' ');
    return (
      matchesWordStarts(queryWords, nameWords) ||
      matches.some(({ species }) => species.id === speciesId) ||
      (queryText.length >= MIN_MISSPELLED_ALIAS_LENGTH && distance(queryText, ownName) <= 1)
    );
  });
}
