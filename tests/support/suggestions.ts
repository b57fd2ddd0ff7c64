import { createSuggestionContext } from '../../src/domain/suggestions/suggestion-context';
import { TEST_TODAY } from './builders';

export function buildSuggestionContext(
  items,
  { season = 'spring', excludedPairs = [], wearEntries = [] } = {},
) {
  const excludedItemPairs = excludedPairs.map((itemIds) => ({ id: itemIds.join(), itemIds }));
  return createSuggestionContext({ items, wearEntries, excludedItemPairs }, TEST_TODAY, season);
}

export function buildSuggestionRequest(overrides = {}) {
  return {
    occasion: 'casual',
    climate: 'mild',
    seed: 1,
    pinnedItemIds: [],
    shownOutfits: [],
    ...overrides,
  };
}

export function getSortedIds(items) {
  return items.map((item) => item.id).sort();
}
