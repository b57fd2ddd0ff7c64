import { hasLetter } from '../table/cell-text';
import type { Column } from '../table/table';
import {
  findPattern,
  hasMaterialWord,
  isWishListName,
  parseAvailabilityStatus,
  parseBoolean,
  parseFormalityLevel,
  parseWarmthLevel,
} from '../values/attributes';
import {
  findCategoryTerms,
  hasGarmentWord,
  isCategoryName,
  isCategoryOrGarmentName,
} from '../values/categories';
import { findColors } from '../values/colors';
import { isDate } from '../values/dates';
import { findCurrency, parsePrice, parseWearCount } from '../values/numbers';
import { splitSegments, splitWords } from '../values/phrases';
import { isSeasonName, parseSeasons } from '../values/seasons';
import type { ImportField } from './import-field';

type ValuePredicates = Partial<Record<ImportField, (value: string) => boolean>>;

/** An inventory code: "T01", "TOP-12". */
const CODE_PATTERN = /^[a-z]{1,4}[-_]?\d+$/i;
/** "2x" is not among these, because it is also a size and a quantity. */
const WEAR_UNIT = /wear|worn|time|\d\d ?[x×]$/i;

/** True for "dusty rose" and "80% wool, 20% nylon", but not for an item name or a sentence. */
function isAttributeList(value: string): boolean {
  return (
    !hasGarmentWord(value) && splitSegments(value).every((part) => splitWords(part).length <= 3)
  );
}

/** Whether a field can hold a value. A field that is absent here can hold any text. */
const COMPATIBLE_VALUES: ValuePredicates = {
  name: (value) => hasLetter(value) && !CODE_PATTERN.test(value),
  category: (value) => findCategoryTerms(value).length > 0,
  garmentType: (value) => findCategoryTerms(value).length > 0,
  colors: hasLetter,
  seasons: (value) => parseSeasons(value) !== null,
  price: (value) => parsePrice(value, null) !== null,
  purchasedOn: isDate,
  wearCount: (value) => parseWearCount(value) !== null,
  lastWornOn: isDate,
  favorite: (value) => parseBoolean(value) !== null,
  availabilityStatus: (value) => parseAvailabilityStatus(value) !== null || isWishListName(value),
  warmthLevel: (value) => parseWarmthLevel(value) !== null,
  formalityLevel: (value) => parseFormalityLevel(value) !== null,
};

/** Whether a value identifies its field without a header. */
const DISTINCTIVE_VALUES: ValuePredicates = {
  name: (value) => hasGarmentWord(value) && !isCategoryOrGarmentName(value),
  category: isCategoryName,
  garmentType: (value) => hasGarmentWord(value) && isCategoryOrGarmentName(value),
  colors: (value) => findColors(value).length > 0 && isAttributeList(value),
  pattern: (value) =>
    findPattern(value) !== null && parseBoolean(value) === null && isAttributeList(value),
  seasons: isSeasonName,
  material: (value) => hasMaterialWord(value) && isAttributeList(value),
  size: (value) => /^(?:x{0,3}[sl]|m|\dxl|one size|(?:uk|us|eu) ?\d+)$/i.test(value),
  price: (value) => findCurrency(value) !== null || /^\d+[.,]\d\d$/.test(value),
  purchasedOn: (value) => parsePrice(value, null) === null && isDate(value),
  wearCount: (value) => WEAR_UNIT.test(value) && parseWearCount(value) !== null,
};

export function calculateShare(
  { sampleValues }: Column,
  isMatch: (value: string) => boolean,
): number {
  return sampleValues.filter(isMatch).length / sampleValues.length;
}

/** Returns the fraction of the values of `column` that `field` can hold. */
export function calculateCompatibleShare(column: Column, field: ImportField): number {
  const isCompatible = COMPATIBLE_VALUES[field];
  return isCompatible ? calculateShare(column, isCompatible) : 1;
}

/** Returns the fraction of the values of `column` that are typical of `field`. */
export function calculateDistinctiveShare(column: Column, field: ImportField): number {
  const isDistinctive = DISTINCTIVE_VALUES[field];
  return isDistinctive ? calculateShare(column, isDistinctive) : 0;
}

/** True when every value is a yes or a no, as in a checkbox column named "Summer". */
export function isCheckboxColumn(column: Column): boolean {
  return column.header !== '' && calculateCompatibleShare(column, 'favorite') === 1;
}

/** True when the header is a currency, such as "£", or a value has one. */
export function hasCurrency({ header, sampleValues }: Column): boolean {
  return [`${header}1`, ...sampleValues].some((value) => findCurrency(value) !== null);
}
