import { normalizeSearchText } from './search-text';

/** Orders by UTF-16 code unit, which is correct for ids, ISO dates and sort keys. */
export function compareCodeUnits(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

const PADDED_NUMBER_LENGTH = 8;

/**
 * Returns a key whose code unit order ignores case and accents and puts "2" before "10".
 * On Hermes each `Intl.Collator` comparison is a call into the platform; a key is computed once.
 */
export function createSortKey(text: string): string {
  return normalizeSearchText(text).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  );
}
