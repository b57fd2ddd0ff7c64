import { formatDate } from '../../dates/format-date';
import type { LocalDate } from '../../dates/local-date';
import type { ItemFields } from '../../items/item';
import type { DetectedFormats } from '../mapping/value-formats';
import { quoteExcerpt } from '../table/cell-text';
import { detectDateOrder, parseDate, type DateOrder } from '../values/dates';
import {
  detectDecimalSeparator,
  findCurrency,
  parsePrice,
  parseWearCount,
  removeRemarks,
} from '../values/numbers';
import type { RowReader } from './row-reader';

function readPrice(reader: RowReader, formats: DetectedFormats): number | null {
  const text = reader.getText('price');
  const price = reader.readValue('price', () => parsePrice(text, formats.decimalSeparator));
  if (price === null) return null;
  if (formats.decimalSeparator === null && detectDecimalSeparator(text) === 'ambiguous') {
    reader.addWarning(
      `The price ${quoteExcerpt(text)} is ambiguous: its separator could mark thousands or decimals. It was read as ${price}.`,
    );
  }
  const hasOwnCurrency = formats.hasMixedCurrencies && findCurrency(text) !== null;
  if (hasOwnCurrency || removeRemarks(text) !== text) reader.copyToNotes('price');
  return price;
}

function readWearCount(reader: RowReader): number {
  const text = reader.getText('wearCount');
  const wearCount = reader.readValue('wearCount', parseWearCount);
  if (wearCount !== null && removeRemarks(text) !== text) reader.copyToNotes('wearCount');
  return wearCount ?? 0;
}

function readDate(
  reader: RowReader,
  field: 'purchasedOn' | 'lastWornOn',
  dateOrder: DateOrder | null,
  today: LocalDate,
): LocalDate | null {
  const text = reader.getText(field);
  if (text === '' || /^never$/i.test(text)) return null;
  if (dateOrder === null && detectDateOrder(text) === 'ambiguous') {
    reader.copyToNotes(field);
    reader.addWarning(
      `The date ${quoteExcerpt(text)} is ambiguous: it could be day-first or month-first. It's kept in the notes until you choose.`,
    );
    return null;
  }

  const parsedDate = reader.readValue(field, () => parseDate(text, dateOrder));
  if (parsedDate === null) return null;
  if (parsedDate.isPartial) {
    reader.copyToNotes(field);
    reader.addWarning(
      `The date ${quoteExcerpt(text)} has no day, so it was read as ${formatDate(parsedDate.date)}.`,
    );
  }
  if (parsedDate.date > today) {
    reader.addWarning(`The date ${quoteExcerpt(text)} is in the future.`);
  }
  return parsedDate.date;
}

/** Reads the purchase and the wear history of a row. */
export function readHistory(
  reader: RowReader,
  formats: DetectedFormats,
  today: LocalDate,
): Pick<ItemFields, 'price' | 'purchasedOn' | 'importedWearCount' | 'importedLastWornOn'> {
  return {
    price: readPrice(reader, formats),
    purchasedOn: readDate(reader, 'purchasedOn', formats.dateOrder, today),
    importedWearCount: readWearCount(reader),
    importedLastWornOn: readDate(reader, 'lastWornOn', formats.dateOrder, today),
  };
}
