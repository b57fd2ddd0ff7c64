import { calculateDayGaps, type LocalDate } from '../dates/local-date';
import { getSeason } from '../dates/season';
import type { WearStatistics } from '../wear/wear-statistics';

const LONG_WEAR_GAP_DAYS = 90;

export function calculateLongestStreak({ loggedDates }: WearStatistics): number {
  if (loggedDates.length === 0) return 0;
  let currentLength = 1;
  let longestLength = 1;
  for (const dayGap of calculateDayGaps(loggedDates)) {
    currentLength = dayGap === 1 ? currentLength + 1 : 1;
    longestLength = Math.max(longestLength, currentLength);
  }
  return longestLength;
}

export function countLoggedSeasons({ loggedDates }: WearStatistics): number {
  // Both hemispheres change season on the same dates, so the count is equal in either.
  return new Set(loggedDates.map((date) => getSeason(date, 'northern'))).size;
}

export function hasLongWearGap({ datesByItemId }: WearStatistics): boolean {
  return [...datesByItemId.values()].some((dates) =>
    calculateDayGaps(dates).some((dayGap) => dayGap >= LONG_WEAR_GAP_DAYS),
  );
}

export function getMaxDateCount(datesById: ReadonlyMap<string, readonly LocalDate[]>): number {
  return [...datesById.values()].reduce((maxCount, dates) => Math.max(maxCount, dates.length), 0);
}
