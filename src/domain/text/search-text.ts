const COMBINING_MARKS = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES = /[\u2018\u2019]/g;

/** Lowercases `text`, removes accents, and straightens the apostrophes that iOS keyboards type. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .toLowerCase();
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query)
    .split(/\s+/)
    .filter((word) => word !== '');
}

export function containsAllWords(normalizedText: string, words: readonly string[]): boolean {
  return words.every((word) => normalizedText.includes(word));
}
