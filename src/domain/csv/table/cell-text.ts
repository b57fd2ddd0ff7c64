import { truncateText } from '../../text/truncate-text';

const PLACEHOLDER_PATTERN =
  /^(?:[-–—_?./]*|#?n[./]?a\.?|none|null|nil|nan|unknown|tb[acd]|no brand|unbranded|\(blank\))$/i;
const NON_PRINTABLE_ASCII = /[^ -~]/;
const INVISIBLE_CHARACTER = /(?![\n\t])[\p{Cc}\u200b\ufeff]/gu;
/** Notion appends the page address to each value of a relation property. */
const NOTION_LINK = / \(https:\/\/www\.notion\.so\/[^()]*\)/g;
/** Normalization takes quadratic time in a run of combining marks. No script needs more than 30. */
const EXCESS_COMBINING_MARKS = /(\p{M}{30})\p{M}+/gu;
const MAX_EXCERPT_LENGTH = 48;

/** True for an empty cell and for text that stands for one, such as "n/a". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

export function isFormulaError(text: string): boolean {
  return /^#(?:DIV\/0!|VALUE!|REF!|NUM!|NAME\?)$/i.test(text);
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

/** Removes Notion links and invisible characters, and normalizes Unicode and whitespace. */
export function cleanCellText(cell: string): string {
  const text = cell.replace(NOTION_LINK, '');
  if (!NON_PRINTABLE_ASCII.test(text)) return text;
  return text
    .replace(EXCESS_COMBINING_MARKS, '$1')
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/[\t\u00a0\u202f]/g, ' ')
    .trim();
}

/** Returns the start of `text` on one line and in quotes, for a warning. */
export function quoteExcerpt(text: string): string {
  const excerpt = truncateText(text, MAX_EXCERPT_LENGTH);
  return `"${excerpt.replace(/\s+/g, ' ')}${excerpt === text ? '' : '…'}"`;
}
