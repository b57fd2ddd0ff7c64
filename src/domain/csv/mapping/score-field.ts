import type { Column } from '../table/table';
import { hasGarmentWord } from '../values/categories';
import { findFlagTexts } from './flag-columns';
import { isKnownHeader, isListPriceHeader, isUnrelatedHeader, scoreHeader } from './headers';
import type { ImportField } from './import-field';
import { calculateCompatibleShare, calculateDistinctiveShare, hasCurrency } from './score-values';

/** Below this share of usable values a header is misleading, like a "Cost" that holds "cheap". */
const MIN_COMPATIBLE_SHARE = 0.2;
/** Higher, because the 1 of a rating from 1 to 5 also reads as a yes. */
const MIN_FAVORITE_SHARE = 0.75;
/** From this share on, values identify their field without a header. */
export const MIN_DISTINCTIVE_SHARE = 0.5;
const MAX_LEVEL = 5;

/** True for an "Amount" column that contains quantities instead of prices. */
function isQuantityColumn({ header, sampleValues }: Column): boolean {
  return /^(?:amount|amt)$/i.test(header) && sampleValues.every((value) => /^1?\d$/.test(value));
}

/** True for a warmth or a formality from 1 to 10, whose numbers are not the app's levels. */
function hasOtherScale({ sampleValues }: Column, field: ImportField): boolean {
  const isLevel = field === 'warmthLevel' || field === 'formalityLevel';
  return isLevel && sampleValues.some((value) => Number(value) > MAX_LEVEL);
}

/** True for the "Name" of a family's sheet, which repeats a few values that are not garments. */
function isOwnerColumn({ sampleValues }: Column): boolean {
  return (
    new Set(sampleValues).size <= sampleValues.length / 2 && !sampleValues.some(hasGarmentWord)
  );
}

/** Separates the fields that share headers such as "Item", "Type" and "Price". */
function calculateTieBreaker(column: Column, field: ImportField): number {
  if (field === 'price') return isListPriceHeader(column.header) ? -1 : 0;
  if (field === 'name' && isOwnerColumn(column)) return -0.5;
  // "Item" is the name even when it holds only garment words; "Color name" is not.
  if (field === 'name') return isKnownHeader(column.header) ? 1 : -0.5;
  return field === 'category' || field === 'garmentType'
    ? calculateDistinctiveShare(column, field)
    : 0;
}

function scoreValues(column: Column, field: ImportField): number {
  if (field === 'price' && hasCurrency(column)) return calculateCompatibleShare(column, field);
  // Under an English header that matches neither field, numbers and dates have another meaning.
  if ((field === 'price' || field === 'purchasedOn') && /[a-z]/i.test(column.header)) return 0;
  return calculateDistinctiveShare(column, field);
}

/** Returns 0 when `column` cannot be `field`. Any match of the header outranks one of values only. */
export function scoreField(column: Column, field: ImportField): number {
  const { header } = column;
  if (field === 'availabilityStatus' && findFlagTexts(column, field)) return 1;
  if (isUnrelatedHeader(header) || isQuantityColumn(column) || hasOtherScale(column, field)) {
    return 0;
  }

  const headerScore = scoreHeader(header, field);
  if (headerScore > 0) {
    const compatibleShare = calculateCompatibleShare(column, field);
    const minShare = field === 'favorite' ? MIN_FAVORITE_SHARE : MIN_COMPATIBLE_SHARE;
    if (compatibleShare < minShare) return 0;
    return headerScore + compatibleShare + calculateTieBreaker(column, field);
  }
  const valueScore = isKnownHeader(header) ? 0 : scoreValues(column, field);
  return valueScore >= MIN_DISTINCTIVE_SHARE ? valueScore : 0;
}
