import { groupValues } from '../collections/group-values';
import type { LocalDate } from '../dates/local-date';
import type { Item } from '../items/item';
import { memoizeByReference } from '../wardrobe/memoize-by-reference';
import type { WearEntry } from './wear-entry';

/** Every date list is ascending and has no duplicates. */
export interface WearStatistics {
  loggedDates: readonly LocalDate[];
  entriesByDate: ReadonlyMap<LocalDate, readonly WearEntry[]>;
  datesByItemId: ReadonlyMap<string, readonly LocalDate[]>;
  datesByOutfitId: ReadonlyMap<string, readonly LocalDate[]>;
}

function appendDate(datesById: Map<string, LocalDate[]>, id: string, date: LocalDate): void {
  const dates = datesById.get(id);
  if (!dates) datesById.set(id, [date]);
  else if (dates[dates.length - 1] !== date) dates.push(date);
}

export const getWearStatistics = memoizeByReference(
  (wearEntries: readonly WearEntry[]): WearStatistics => {
    const entriesByDate = groupValues(wearEntries, (entry) => entry.date);

    const loggedDates = [...entriesByDate.keys()].sort();
    const datesByItemId = new Map<string, LocalDate[]>();
    const datesByOutfitId = new Map<string, LocalDate[]>();
    for (const date of loggedDates) {
      for (const entry of entriesByDate.get(date) ?? []) {
        for (const itemId of entry.itemIds) appendDate(datesByItemId, itemId, date);
        if (entry.outfitId !== null) appendDate(datesByOutfitId, entry.outfitId, date);
      }
    }
    return { loggedDates, entriesByDate, datesByItemId, datesByOutfitId };
  },
);

/** Returns the number of days on which `item` was worn, plus its `importedWearCount`. */
export function getItemWearCount(item: Item, statistics: WearStatistics): number {
  return item.importedWearCount + (statistics.datesByItemId.get(item.id)?.length ?? 0);
}

/** Returns the later of the last logged date and `importedLastWornOn`, or null without either. */
export function getItemLastWornOn(item: Item, statistics: WearStatistics): LocalDate | null {
  const lastLoggedOn = statistics.datesByItemId.get(item.id)?.at(-1);
  if (lastLoggedOn === undefined) return item.importedLastWornOn;
  if (item.importedLastWornOn === null) return lastLoggedOn;
  return lastLoggedOn > item.importedLastWornOn ? lastLoggedOn : item.importedLastWornOn;
}
