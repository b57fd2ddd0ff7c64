import { PALETTE, type ColorKey } from '../colors/palette';
import { findColorByName } from '../csv/values/colors';
import type { Season } from '../dates/season';
import { normalizeSearchText, splitSearchWords } from '../text/search-text';
import { memoizeByReference } from '../wardrobe/memoize-by-reference';
import type { Category } from './category';
import { isArchived, isInSeason, type Item } from './item';
import type { AvailabilityStatus } from './item-attributes';
import { splitFibers } from './item-values';

/** Values combine with OR inside one field, and fields with AND. An empty field matches all. */
export interface ItemFilter {
  query: string;
  categories: readonly Category[];
  colors: readonly ColorKey[];
  seasons: readonly Season[];
  /** Each matches any fiber of a blend. */
  materials: readonly string[];
  tags: readonly string[];
  /** Empty matches every status except `archived`. */
  availabilityStatuses: readonly AvailabilityStatus[];
  isFavoriteOnly: boolean;
  isWithoutPhotoOnly: boolean;
}

export const EMPTY_ITEM_FILTER: ItemFilter = {
  query: '',
  categories: [],
  colors: [],
  seasons: [],
  materials: [],
  tags: [],
  availabilityStatuses: [],
  isFavoriteOnly: false,
  isWithoutPhotoOnly: false,
};

const getSearchText = memoizeByReference((item: Item) => {
  const colorLabels = item.colors.map((colorKey) => PALETTE[colorKey].label);
  return normalizeSearchText(
    [item.name, item.brand ?? '', ...colorLabels, ...item.tags, item.notes].join(' '),
  );
});
/** For the name "Navy T-shirt", returns `['t-shirts', 'tshirts']`. */
const getPluralNouns = memoizeByReference((item: Item) => {
  const noun = splitSearchWords(item.name).at(-1) ?? '';
  const plural = noun + (/(ss|ch|sh)$/.test(noun) ? 'es' : 's');
  return [plural, plural.replaceAll('-', '')];
});
const getNormalizedFibers = memoizeByReference((item: Item) =>
  splitFibers(item.material).map(normalizeSearchText),
);
const getNormalizedTags = memoizeByReference((item: Item) => item.tags.map(normalizeSearchText));

function createWordMatcher(word: string): (item: Item) => boolean {
  const colorKey = findColorByName(word);
  return (item) =>
    getSearchText(item).includes(word) ||
    getPluralNouns(item).some((noun) => noun.startsWith(word)) ||
    (colorKey !== undefined && item.colors.includes(colorKey));
}

export function filterItems(items: readonly Item[], filter: ItemFilter): Item[] {
  const { categories, colors, seasons, availabilityStatuses: statuses } = filter;
  const wordMatchers = splitSearchWords(filter.query).map(createWordMatcher);
  const fibers = filter.materials.map(normalizeSearchText);
  const tags = filter.tags.map(normalizeSearchText);
  return items.filter(
    (item) =>
      (statuses.length === 0 ? !isArchived(item) : statuses.includes(item.availabilityStatus)) &&
      (!filter.isFavoriteOnly || item.favorite) &&
      (!filter.isWithoutPhotoOnly || item.photoFileName === null) &&
      (categories.length === 0 || categories.includes(item.category)) &&
      (colors.length === 0 || colors.some((colorKey) => item.colors.includes(colorKey))) &&
      (seasons.length === 0 || seasons.some((season) => isInSeason(item, season))) &&
      (fibers.length === 0 || fibers.some((fiber) => getNormalizedFibers(item).includes(fiber))) &&
      (tags.length === 0 || tags.some((tag) => getNormalizedTags(item).includes(tag))) &&
      wordMatchers.every((matchesWord) => matchesWord(item)),
  );
}
