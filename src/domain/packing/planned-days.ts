import { DAYS_PER_WEEK } from '../dates/calendar-month';
import { formatDate } from '../dates/format-date';
import { countDaysBetween, type LocalDate } from '../dates/local-date';
import { formatCount } from '../text/format-count';
import type { PlannedOutfit } from '../wear/planned-outfit';
import type { PackingList } from './packing-list';

const MAX_FULL_WEEKDAY_COUNT = 2;
const MAX_LISTED_DAY_COUNT = 4;

/**
 * Maps each item id to the days on which the list's planned outfits use it: "Tuesday, Friday".
 * Dates replace weekdays when a weekday occurs twice between `startDate` and `endDate`. A
 * longer enumeration becomes "Every day" or "6 days".
 */
export function formatPlannedDays(
  { id, startDate, endDate }: Pick<PackingList, 'id' | 'startDate' | 'endDate'>,
  plannedOutfits: readonly Pick<PlannedOutfit, 'packingListId' | 'itemIds' | 'date'>[],
): ReadonlyMap<string, string> {
  const datesByItemId = new Map<string, Set<LocalDate>>();
  for (const { packingListId, itemIds, date } of plannedOutfits) {
    if (packingListId !== id) continue;
    for (const itemId of itemIds) {
      datesByItemId.set(itemId, (datesByItemId.get(itemId) ?? new Set<LocalDate>()).add(date));
    }
  }

  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const repeatsWeekdays = dayCount > DAYS_PER_WEEK;
  function formatDates(dates: LocalDate[]): string {
    if (dates.length === dayCount && dayCount > MAX_FULL_WEEKDAY_COUNT) return 'Every day';
    if (dates.length > MAX_LISTED_DAY_COUNT) return formatCount(dates.length, 'day');
    const weekdayPattern = dates.length > MAX_FULL_WEEKDAY_COUNT ? 'EEE' : 'EEEE';
    return dates
      .map((date) => formatDate(date, repeatsWeekdays ? 'MMM d' : weekdayPattern))
      .join(', ');
  }
  return new Map(
    [...datesByItemId].map(([itemId, dates]) => [itemId, formatDates([...dates].sort())]),
  );
}
