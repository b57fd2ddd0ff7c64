import type { ColorKey } from '../../colors/palette';
import { MAX_COLOR_COUNT, type ItemFields } from '../../items/item';
import type { Pattern } from '../../items/item-attributes';
import type { Template } from '../../templates/template';
import { quoteExcerpt } from '../table/cell-text';
import { findPattern } from '../values/attributes';
import { findColors } from '../values/colors';
import { splitSegments } from '../values/phrases';
import type { RowReader } from './row-reader';

function readColors(reader: RowReader): readonly ColorKey[] {
  const text = reader.getText('colors');
  const colors = findColors(text);
  const unknownColor = splitSegments(text).find((segment) => findColors(segment).length === 0);
  if (colors.length > MAX_COLOR_COUNT) {
    reader.copyToNotes('colors');
    reader.addWarning(
      `An item has up to ${MAX_COLOR_COUNT} colors. The full list is kept in the notes.`,
    );
  } else if (unknownColor !== undefined) {
    reader.copyToNotes('colors');
    reader.addWarning(
      `Couldn't match ${quoteExcerpt(unknownColor)} to a color, so it's kept in the notes.`,
    );
  }
  return colors;
}

function readPattern(reader: RowReader): Pattern | null {
  const text = reader.getText('pattern');
  const pattern = findPattern(text);
  // Text such as "Leopard" is more specific than the pattern `print`.
  if (pattern === null || (pattern === 'print' && !/^print(?:ed)?$/i.test(text))) {
    reader.copyToNotes('pattern');
  }
  return pattern;
}

/** Reads the colors and pattern of a row. `description` is the fallback for each. */
export function readAppearance(
  reader: RowReader,
  description: string,
  template: Template | null,
): Pick<ItemFields, 'colors' | 'pattern'> {
  const colorText = reader.getText('colors');
  const colors = colorText === '' ? findColors(description) : readColors(reader);
  return {
    colors: colors.slice(0, MAX_COLOR_COUNT),
    pattern:
      readPattern(reader) ??
      findPattern(colorText) ??
      findPattern(description) ??
      template?.defaultPattern ??
      'solid',
  };
}
