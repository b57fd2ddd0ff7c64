import { formatCount, formatNumber } from '../text/format-count';
import { MAX_COMBINATION_COUNT } from './outfit-combinations';

export function formatOutfitCount(outfitCount: number): string {
  return outfitCount < MAX_COMBINATION_COUNT
    ? formatCount(outfitCount, 'outfit')
    : `${formatNumber(MAX_COMBINATION_COUNT)}+ outfits`;
}

/** Returns "8 pieces, 10 outfits". */
export function formatCombinationSummary(itemCount: number, outfitCount: number): string {
  return `${formatCount(itemCount, 'piece')}, ${formatOutfitCount(outfitCount)}`;
}
