import { MAX_PRICE } from '../../items/item';
import type { DecimalSeparator } from '../../items/price-input';

const CURRENCY_WORDS = `usd eur gbp cad aud nzd chf jpy cny rmb inr krw sek nok dkk pln czk huf ron try
  brl mxn zar sgd hkd php thb idr myr aed ils rub uah dollars? euros? pounds? yen kr zł kč ft fr rs rp rm r 円 元`;
const CURRENCY = `(?:[a-z]{0,3}[$£¥฿\\u20a0-\\u20bf]|${CURRENCY_WORDS.split(/\s+/).join('|')})`;

/** Captures a leading currency, the number and a trailing currency, in text without spaces. */
const PRICE_PATTERN = new RegExp(
  `^(${CURRENCY})?([\\d.,]*\\d(?:e[+-]?\\d+)?)(?:[.,:/][-–]*)?(${CURRENCY})?\\.?$`,
);
const CURRENCY_SYMBOLS: Record<string, string> = {
  usd: '$',
  us$: '$',
  dollars: '$',
  eur: '€',
  euro: '€',
  euros: '€',
  gbp: '£',
  pounds: '£',
};

/** One separator before exactly three digits: "1,250" is 1250 or 1.25. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(?:\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d+)?(?:e[+-]?\d+)?$/,
  ',': /^(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d+)?(?:e[+-]?\d+)?$/,
};
/** Currencies whose users never write a decimal comma after the symbol. */
const COMMA_GROUPED_PRICE = /^[$£¥₹₩]\s?\d+,\d{3}$/;

const LEADING_REMARK = /^(?:~|≈|about|around|approx\.?|ca?\.)\s*/i;
const TRAILING_REMARK = /\s?(?:\([^()]*\)|\?|-?ish|each|on sale|\+(?: ?(?:tax|shipping))?)$/i;

/** Returns "$6" for "~$6", "$6?" and "$6 (thrifted)", and "100" for "100+". */
export function removeRemarks(text: string): string {
  return text.replace(LEADING_REMARK, '').replace(TRAILING_REMARK, '');
}

function splitPrice(text: string): { digits: string; currency: string | null } | null {
  const compactText = removeRemarks(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'’]/g, '');
  const [, prefix, digits, suffix] =
    PRICE_PATTERN.exec(compactText.replace(/^([a-z]+)\./, '$1')) ?? [];
  return digits === undefined ? null : { digits, currency: suffix ?? prefix ?? null };
}

/** Returns the currency symbol or lowercase code that accompanies the price in `text`. */
export function findCurrency(text: string): string | null {
  const currency = splitPrice(text)?.currency;
  return currency ? (CURRENCY_SYMBOLS[currency] ?? currency) : null;
}

/** Returns the decimal separator that `text` implies, or null when it has no separator. */
export function detectDecimalSeparator(text: string): DecimalSeparator | 'ambiguous' | null {
  const digits = splitPrice(text)?.digits ?? '';
  if (AMBIGUOUS_NUMBER.test(digits)) {
    return COMMA_GROUPED_PRICE.test(removeRemarks(text)) ? '.' : 'ambiguous';
  }
  const acceptsPoint = NUMBER_PATTERNS['.'].test(digits);
  if (acceptsPoint === NUMBER_PATTERNS[','].test(digits)) return null;
  return acceptsPoint ? '.' : ',';
}

/**
 * `defaultSeparator` applies only to an ambiguous number. When it is null, the separator of such a
 * number groups thousands.
 */
export function parsePrice(text: string, defaultSeparator: DecimalSeparator | null): number | null {
  if (/^free$/i.test(removeRemarks(text))) return 0;
  const digits = splitPrice(text)?.digits;
  // Without the second test, "20 30" would be read as 2030.
  if (digits === undefined || /\d\s+(?!\d{3}(?!\d))\d/.test(text)) return null;

  const detectedSeparator = detectDecimalSeparator(text) ?? '.';
  const separator =
    detectedSeparator === 'ambiguous'
      ? (defaultSeparator ?? (digits.includes(',') ? '.' : ','))
      : detectedSeparator;
  if (!NUMBER_PATTERNS[separator].test(digits)) return null;

  const price = Number(digits.replaceAll(separator === '.' ? ',' : '.', '').replace(',', '.'));
  return price <= MAX_PRICE ? price : null;
}

const COUNT_PATTERN =
  /^(?:worn ?)?[x×]?\s*(\d{1,3}(?:[, ]\d{3})+|\d+)(?:[.,]0{1,2})?\s*(?:[x×]|times?|wears?)?$/;
const COUNT_WORDS = ['never', 'once', 'twice'];

export function parseCount(text: string): number | null {
  const normalizedText = text.normalize('NFKC').toLowerCase();
  if (COUNT_WORDS.includes(normalizedText)) return COUNT_WORDS.indexOf(normalizedText);
  const count = Number(COUNT_PATTERN.exec(normalizedText)?.[1]?.replace(/\D/g, ''));
  return Number.isSafeInteger(count) ? count : null;
}

const TALLY_MARKS = /^[x|✓✔]+$/i;

/** Reads a count, tally marks ("xxx"), or a sum of those ("4 + 3"). */
export function parseWearCount(text: string): number | null {
  let sum = 0;
  for (const term of removeRemarks(text).split('+')) {
    const marks = term.replace(/[\s\ufe0f]/g, '');
    const count = TALLY_MARKS.test(marks) ? marks.length : parseCount(term.trim());
    if (count === null) return null;
    sum += count;
  }
  return Number.isSafeInteger(sum) ? sum : null;
}
