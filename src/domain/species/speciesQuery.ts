import { normalizeSpeciesName } from '@common/speciesNames.ts';

const EDIT_CHARACTERS = [...'abcdefghijklmnopqrstuvwxyz '];

export interface TextSegment {
  text: string;
  isMatched: boolean;
}

export function splitIntoWords(text: string): string[] {
  return normalizeSpeciesName(text).split(' ').filter(Boolean);
}

/** `['a', 'b', 'c']` rotated to index 1 is `['b', 'c', 'a']`. */
export function rotateWords(words: string[], startIndex: number): string[] {
  return [...words.slice(startIndex), ...words.slice(0, startIndex)];
}

export function matchesWordStarts(queryWords: string[], nameWords: string[]): boolean {
  return queryWords.every((queryWord) => nameWords.some((word) => word.startsWith(queryWord)));
}

/** Every text that is one deletion, transposition, substitution or insertion away from `text`. */
export function listSingleEdits(text: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index < text.length; index += 1) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    const rest = tail.slice(1);
    edits.push(head + rest, head + rest.charAt(0) + tail.charAt(0) + rest.slice(1));
    for (const character of EDIT_CHARACTERS) {
      edits.push(head + character + rest, head + character + tail);
    }
  }
  return edits;
}

/** Splits `name` so that the word starts which `query` matches can be highlighted. */
export function segmentByMatch(name: string, query: string): TextSegment[] {
  const queryWords = splitIntoWords(query);
  return name
    .split(/([\s-]+)/)
    .flatMap((word) => {
      const normalizedWord = normalizeSpeciesName(word);
      const matchedWords = queryWords.filter((queryWord) => normalizedWord.startsWith(queryWord));
      const matchedLength = Math.max(0, ...matchedWords.map(({ length }) => length));
      return [
        { text: word.slice(0, matchedLength), isMatched: true },
        { text: word.slice(matchedLength), isMatched: false },
      ];
    })
    .filter(({ text }) => text !== '');
}
