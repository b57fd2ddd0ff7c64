import type { LocalDate } from '../dates/local-date';
import { compareCodeUnits } from '../text/compare-text';
import type { PackingDates } from './generate-rows';
import type { PackingList } from './packing-list';

const SCHEDULE_STATUSES = ['current', 'upcoming', 'past'] as const;
export type ScheduleStatus = (typeof SCHEDULE_STATUSES)[number];

export function getScheduleStatus(
  { startDate, endDate }: PackingDates,
  today: LocalDate,
): ScheduleStatus {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'past' : 'current';
}

/** Returns the non-empty groups. Past lists are sorted latest first, the others earliest first. */
export function groupPackingLists(
  packingLists: readonly PackingList[],
  today: LocalDate,
): { status: ScheduleStatus; packingLists: PackingList[] }[] {
  const sortedLists = [...packingLists].sort(
    (first, second) =>
      compareCodeUnits(first.startDate, second.startDate) ||
      compareCodeUnits(first.createdAt, second.createdAt),
  );
  return SCHEDULE_STATUSES.map((status) => {
    const lists = sortedLists.filter((list) => getScheduleStatus(list, today) === status);
    return { status, packingLists: status === 'past' ? lists.reverse() : lists };
  }).filter((group) => group.packingLists.length > 0);
}
