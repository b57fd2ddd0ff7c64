import { SEASON_LABELS } from '../dates/season';
import type { Item } from '../items/item';
import { compareByNewest } from '../items/sort-items';
import { containsAllWords, normalizeSearchText, splitSearchWords } from '../text/search-text';
import { memoizeByReference } from '../wardrobe/memoize-by-reference';
import { filterRecords, selectRecords } from '../wardrobe/records';
import { OCCASION_LABELS, type Outfit } from './outfit';

export interface OutfitFilter {
  query: string;
  isFavoriteOnly: boolean;
}

export const EMPTY_OUTFIT_FILTER: OutfitFilter = { query: '', isFavoriteOnly: false };

/** Returns the labels of the occasions and the season of `outfit`. */
export function listOutfitLabels({ occasions, season }: Outfit): string[] {
  const occasionLabels = occasions.map((occasion) => OCCASION_LABELS[occasion]);
  return season === null ? occasionLabels : [...occasionLabels, SEASON_LABELS[season]];
}

/** Returns a function that gives the cached search text of an outfit of `items`. */
const getSearchTextReader = memoizeByReference((items: readonly Item[]) =>
  memoizeByReference((outfit: Outfit) => {
    const itemNames = selectRecords(items, outfit.itemIds).map((item) => item.name);
    const texts = [outfit.name, outfit.notes, ...listOutfitLabels(outfit), ...itemNames];
    return normalizeSearchText(texts.join(' '));
  }),
);

/** Every word of the query must occur in the name, notes, occasions, season or item names. */
export function filterOutfits(
  outfits: readonly Outfit[],
  items: readonly Item[],
  { query, isFavoriteOnly }: OutfitFilter,
): readonly Outfit[] {
  const words = splitSearchWords(query);
  const getSearchText = getSearchTextReader(items);
  return filterRecords(
    outfits,
    (outfit) =>
      (outfit.favorite || !isFavoriteOnly) &&
      (words.length === 0 || containsAllWords(getSearchText(outfit), words)),
  );
}

export const sortOutfitsByNewest = memoizeByReference(
  (outfits: readonly Outfit[]): readonly Outfit[] => [...outfits].sort(compareByNewest),
);
