import { getBodySlot } from '../flat-lay/body-slot';
import { isArchived, type Item } from '../items/item';
import { sortItems } from '../items/sort-items';
import type { Outfit } from '../outfits/outfit';
import { selectRecords, type IdentifiedRecord } from '../wardrobe/records';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { LocalDate } from '../dates/local-date';
import type { WearEntry } from './wear-entry';
import { getWearStatistics, type WearStatistics } from './wear-statistics';

// Age is counted in logged days, not calendar days, so a break from logging keeps the ranking.
const MAX_SCORED_DATE_COUNT = 120;
const DECAY_PER_LOGGED_DAY = 0.95;
/** Sharing a saved outfit counts as half of the latest shared wear. */
const SAVED_OUTFIT_WEIGHT = 0.5;

type Scores = Map<string, number>;

function addScores(scores: Scores, ids: readonly string[], weight: number): void {
  for (const id of ids) scores.set(id, (scores.get(id) ?? 0) + weight);
}

/** Scores the ids of each entry on the ascending `dates`: 1 on the last date, less on each earlier. */
function addWearScores(
  scores: Scores,
  statistics: WearStatistics,
  dates: readonly LocalDate[],
  getIds: (entry: WearEntry) => readonly string[],
): void {
  const latestDates = dates.slice(-MAX_SCORED_DATE_COUNT).reverse();
  for (const [age, date] of latestDates.entries()) {
    const ids = new Set(statistics.entriesByDate.get(date)?.flatMap(getIds));
    addScores(scores, [...ids], DECAY_PER_LOGGED_DAY ** age);
  }
}

/** Sorts by descending score. Records without a score follow in their original order. */
function sortRecordsByScore<Entry extends IdentifiedRecord>(
  records: readonly Entry[],
  scores: Scores,
): Entry[] {
  const scoredRecords = records
    .filter((record) => scores.has(record.id))
    .sort((first, second) => (scores.get(second.id) ?? 0) - (scores.get(first.id) ?? 0));
  return [...scoredRecords, ...records.filter((record) => !scores.has(record.id))];
}

/** Ranks items by how often they were worn lately, then by their total wear count. */
export function rankItemsByRecentWear(items: readonly Item[], statistics: WearStatistics): Item[] {
  const scores: Scores = new Map();
  addWearScores(scores, statistics, statistics.loggedDates, (entry) => entry.itemIds);
  return sortRecordsByScore(sortItems(items, 'mostWorn', statistics), scores);
}

export function rankOutfitsByRecentWear(
  outfits: readonly Outfit[],
  statistics: WearStatistics,
): Outfit[] {
  const scores: Scores = new Map();
  addWearScores(scores, statistics, statistics.loggedDates, ({ outfitId }) =>
    outfitId === null ? [] : [outfitId],
  );
  return sortRecordsByScore(outfits, scores);
}

/**
 * Ranks the items that were worn on the same days as `selectedItems`, or saved in an outfit with
 * them. Items for a slot that is already filled come last.
 */
export function rankItemsWornTogether(wardrobe: Wardrobe, selectedItems: readonly Item[]): Item[] {
  const statistics = getWearStatistics(wardrobe.wearEntries);
  const selectedIds = new Set(selectedItems.map((item) => item.id));
  const scores: Scores = new Map();
  for (const itemId of selectedIds) {
    const dates = statistics.datesByItemId.get(itemId) ?? [];
    addWearScores(scores, statistics, dates, (entry) => entry.itemIds);
  }
  for (const { itemIds } of wardrobe.outfits) {
    const sharedCount = itemIds.filter((itemId) => selectedIds.has(itemId)).length;
    if (sharedCount > 0) addScores(scores, itemIds, sharedCount * SAVED_OUTFIT_WEIGHT);
  }

  const candidates = selectRecords(wardrobe.items, [...scores.keys()]).filter(
    (item) => !selectedIds.has(item.id) && !isArchived(item),
  );
  const filledSlots = new Set(selectedItems.map(getBodySlot));
  filledSlots.delete('accessory');
  const rankedItems = sortRecordsByScore(candidates, scores);
  return [
    ...rankedItems.filter((item) => !filledSlots.has(getBodySlot(item))),
    ...rankedItems.filter((item) => filledSlots.has(getBodySlot(item))),
  ];
}
