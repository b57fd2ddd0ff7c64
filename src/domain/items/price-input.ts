export type DecimalSeparator = '.' | ',';

const IGNORED_CHARACTERS = /[\s'$€£¥₹]/g;
const PRICE_FORMATS = {
  '.': { pattern: /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/, groupSeparator: ',' },
  ',': { pattern: /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/, groupSeparator: '.' },
} as const;

export function getDecimalSeparator(languageTag: string): DecimalSeparator {
  return new Intl.NumberFormat(languageTag).format(0.5).includes(',') ? ',' : '.';
}

/**
 * Accepts a decimal point or a decimal comma. `decimalSeparator`, the device's, decides only text
 * that is valid both ways, such as "1,200". Returns null for blank `text` and NaN for invalid `text`.
 */
export function parsePriceInput(text: string, decimalSeparator: DecimalSeparator): number | null {
  const numberText = text.replace(IGNORED_CHARACTERS, '');
  if (numberText === '') return null;
  const deviceFormat = PRICE_FORMATS[decimalSeparator];
  const format = [deviceFormat, PRICE_FORMATS[deviceFormat.groupSeparator]].find(({ pattern }) =>
    pattern.test(numberText),
  );
  return format ? Number(numberText.replaceAll(format.groupSeparator, '').replace(',', '.')) : NaN;
}

/** The inverse of `parsePriceInput`. A single decimal digit is padded: 49.9 gives "49.90". */
export function formatPriceInput(price: number | null, decimalSeparator: DecimalSeparator): string {
  if (price === null) return '';
  return String(price).replace(/\.\d$/, '$&0').replace('.', decimalSeparator);
}
