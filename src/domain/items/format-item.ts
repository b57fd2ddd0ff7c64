import { PALETTE, type ColorKey } from '../colors/palette';
import { formatDate } from '../dates/format-date';
import { countDaysBetween, type LocalDate } from '../dates/local-date';
import { SEASON_LABELS, SEASONS, type Season } from '../dates/season';
import { formatCount } from '../text/format-count';
import { AVAILABILITY_LABELS, type AvailabilityStatus } from './item-attributes';

/** Joins capitalized `labels` in sentence case: "Black, white, olive". */
function joinLabels(labels: readonly string[]): string {
  return labels.map((label, index) => (index === 0 ? label : label.toLowerCase())).join(', ');
}

export function formatColors(colorKeys: readonly ColorKey[]): string {
  return joinLabels(colorKeys.map((colorKey) => PALETTE[colorKey].label));
}

/** Lists `seasons` in calendar order. None and all four both read "All year". */
export function formatSeasons(seasons: readonly Season[]): string {
  const orderedSeasons = SEASONS.filter((season) => seasons.includes(season));
  if (orderedSeasons.length === 0 || orderedSeasons.length === SEASONS.length) return 'All year';
  return joinLabels(orderedSeasons.map((season) => SEASON_LABELS[season]));
}

export function formatWearCount(wearCount: number): string {
  if (wearCount === 0) return 'Never worn';
  return wearCount === 1 ? 'Worn once' : `Worn ${formatCount(wearCount, 'time')}`;
}

/** Returns "Never", "Today", "Tue" within a week, "Nov 3" within a year, or else the year. */
export function formatLastWornOn(lastWornOn: LocalDate | null, today: LocalDate): string {
  if (lastWornOn === null) return 'Never';
  const dayCount = countDaysBetween(lastWornOn, today);
  if (dayCount <= 0) return 'Today';
  if (dayCount < 7) return formatDate(lastWornOn, 'EEE');
  return formatDate(lastWornOn, dayCount < 365 ? 'MMM d' : 'yyyy');
}

/** Returns undefined for `available`, which has no label in lists. */
export function formatAvailabilityHint(status: AvailabilityStatus): string | undefined {
  return status === 'available' ? undefined : AVAILABILITY_LABELS[status];
}
