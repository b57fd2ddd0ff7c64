import { normalizeSearchText } from '../../text/search-text';
import { memoizeByText } from './memoize-by-text';

/** Maps a phrase key, from `createPhraseKey`, to its meaning. */
export type PhraseIndex<Value> = ReadonlyMap<string, Value>;

export interface PhraseMatch<Value> {
  key: string;
  value: Value;
  /** Word indexes; `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
}

const MAX_PHRASE_WORD_COUNT = 4;
const MAX_SEARCHED_LENGTH = 200;
const PLURAL_ENDING = /(ss|ch|sh|x)es\b|([a-rt-z])s\b/g;

export function splitCamelCase(text: string): string {
  return text.replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2');
}

/** Returns the stems of the English words in `text`: "Hoodies" and "hoody" give the same stem. */
export const splitWords = memoizeByText((text): readonly string[] => {
  return (
    normalizeSearchText(splitCamelCase(text.slice(0, MAX_SEARCHED_LENGTH).normalize('NFKC')))
      .replace(PLURAL_ENDING, '$1$2')
      .replace(/ie\b/g, 'y')
      .match(/[a-z]+|\d+/g) ?? []
  );
});

export function createPhraseKey(text: string): string {
  return splitWords(text).join(' ');
}

/** Returns the key of each phrase in the comma-separated `phraseList`. */
export function createPhraseKeys(phraseList: string): string[] {
  return phraseList.split(',').map(createPhraseKey);
}

/** `phraseLists` has the comma-separated phrases of each value. */
export function createPhraseIndex<Value extends string>(
  phraseLists: Record<Value, string>,
): PhraseIndex<Value> {
  const index = new Map<string, Value>();
  for (const value in phraseLists) {
    for (const key of createPhraseKeys(phraseLists[value])) index.set(key, value);
  }
  return index;
}

function findLongestPhrase<Value>(
  words: readonly string[],
  endIndex: number,
  index: PhraseIndex<Value>,
): PhraseMatch<Value> | null {
  const minStartIndex = Math.max(0, endIndex - MAX_PHRASE_WORD_COUNT);
  for (let startIndex = minStartIndex; startIndex < endIndex; startIndex += 1) {
    const key = words.slice(startIndex, endIndex).join(' ');
    const value = index.get(key);
    if (value !== undefined) return { key, value, startIndex, endIndex };
  }
  return null;
}

/**
 * Returns the phrases of `index` in `text`, in reading order and without overlap. It scans from the
 * end, because an English compound ends in its head noun: a "shirt dress" is a dress.
 */
export function findPhrases<Value>(text: string, index: PhraseIndex<Value>): PhraseMatch<Value>[] {
  const words = splitWords(text);
  const matches: PhraseMatch<Value>[] = [];
  let endIndex = words.length;
  while (endIndex > 0) {
    const match = findLongestPhrase(words, endIndex, index);
    if (match) matches.unshift(match);
    endIndex = match ? match.startIndex : endIndex - 1;
  }
  return matches;
}

/** True when every word of `text`, other than "and", belongs to a phrase of `index`. */
export function hasOnlyPhrases<Value>(text: string, index: PhraseIndex<Value>): boolean {
  const matches = findPhrases(text, index);
  return (
    matches.length > 0 &&
    splitWords(text).every(
      (word, wordIndex) =>
        word === 'and' ||
        matches.some(({ startIndex, endIndex }) => wordIndex >= startIndex && wordIndex < endIndex),
    )
  );
}

const SEGMENT_SEPARATOR = /[,;:|/&+>()\n]|\s[-–—]\s|\s(?:and|with|in|for|by|from)\s/i;

/** Splits a list or a qualified name into its parts: "Skirt with belt" gives "Skirt" and "belt". */
export const splitSegments = memoizeByText((text): readonly string[] => {
  return text
    .split(SEGMENT_SEPARATOR)
    .map((segment) => segment.trim())
    .filter((segment) => segment !== '');
});
