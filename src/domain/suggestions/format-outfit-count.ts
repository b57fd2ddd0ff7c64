import { formatCount, formatNumber } from '../text/format-count';
import { MAX_COMBINATION_COUNT } from './outfit-combinations';
import { countRequiredOutfits, countPackingDays, type PackingParameters } from './packing-outfits';

function formatOutfitCount(outfitCount: number): string {
  return outfitCount < MAX_COMBINATION_COUNT
    ? formatCount(outfitCount, 'outfit')
    : `${formatNumber(MAX_COMBINATION_COUNT)}+ outfits`;
}

/** Returns "8 pieces, 10 outfits", with a no-break space so that the text wraps at the comma. */
export function formatCombinationSummary(itemCount: number, outfitCount: number): string {
  const outfitText = formatOutfitCount(outfitCount).replace(' ', '\u00A0');
  return `${formatCount(itemCount, 'piece')}, ${outfitText}`;
}

/** Formats the number of days of `packingList` that `dailyOutfitCount` outfits cover. */
export function formatDayCoverage(
  dailyOutfitCount: number,
  packingList: PackingParameters,
): string {
  const dayCount = countPackingDays(packingList);
  const requiredCount = countRequiredOutfits(packingList);
  if (dailyOutfitCount < requiredCount) {
    const period =
      dayCount > requiredCount ? 'every 7 days' : `your ${formatCount(dayCount, 'day')}`;
    return `Enough for ${dailyOutfitCount} of ${period}, with no top worn more than twice.`;
  }
  if (dayCount > requiredCount)
    return 'A different outfit each day for a week. They repeat after laundry.';
  return dayCount === 1
    ? 'An outfit for the day.'
    : `A different outfit for each of your ${dayCount} days.`;
}
