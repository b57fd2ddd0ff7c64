import type { Column } from '../table/table';
import { parseAvailabilityStatus, parseBoolean } from '../values/attributes';
import { isDate } from '../values/dates';
import { createPhraseKey, createPhraseKeys } from '../values/phrases';
import { isKnownHeader } from './headers';
import type { ImportField } from './import-field';
import { calculateShare, isCheckboxColumn } from './score-values';

/** The texts that a set and an unset cell stand for, in a column such as "Summer" or "Date sold". */
interface FlagTexts {
  setText: string;
  unsetText: string;
}

const OWNERSHIP_KEYS =
  createPhraseKeys(`own, owned, still own, still owned, still have, currently own,
  active, in closet, in wardrobe, still in closet, still in wardrobe`);

/** A date sets a flag, as under "Date sold". Returns null for other text that is not a yes or a no. */
export function parseFlag(text: string): boolean | null {
  return parseBoolean(text) ?? (isDate(text) ? true : null);
}

function calculateFlagShare(column: Column): number {
  return calculateShare(column, (value) => parseFlag(value) !== null);
}

function findStatusTexts(column: Column): FlagTexts | null {
  if (OWNERSHIP_KEYS.includes(createPhraseKey(column.header))) {
    return isCheckboxColumn(column) ? { setText: '', unsetText: 'archived' } : null;
  }
  const status = parseAvailabilityStatus(
    createPhraseKey(column.header).replace(/^date | (?:date|on|at)$/, ''),
  );
  if (status === null || status === 'available') return null;
  return calculateFlagShare(column) > 0.5 ? { setText: status, unsetText: '' } : null;
}

/** Returns null when the cells of `column` state their `field` themselves. */
export function findFlagTexts(column: Column, field: ImportField): FlagTexts | null {
  if (isKnownHeader(column.header)) return null;
  switch (field) {
    case 'availabilityStatus':
      return findStatusTexts(column);
    case 'wearCount':
      return calculateFlagShare(column) === 1 ? { setText: '1', unsetText: '' } : null;
    case 'seasons':
    case 'tags':
      return isCheckboxColumn(column) ? { setText: column.header, unsetText: '' } : null;
    default:
      return null;
  }
}
