import { PALETTE, type ColorKey } from '../colors/palette';
import { SEASON_LABELS, SEASONS, type Season } from '../dates/season';
import { formatCount } from '../text/format-count';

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
