import { data as ISO_4217_RECORDS } from 'currency-codes';

import { containsAllWords, normalizeSearchText, splitSearchWords } from '../text/search-text';

export interface Currency {
  code: string;
  name: string;
  /** The one or two countries that use the currency, or their count. */
  description: string | undefined;
}

/** ISO 4217 codes of funds, metals and units of account, in which no shop prices clothes. */
const NON_RETAIL_CODES =
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  );
const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY', 'INR', 'CHF'];
/** Common search words that are in neither the ISO 4217 name nor a country name. */
const SEARCH_SYNONYMS: Record<string, string> = {
  CNY: 'Chinese RMB',
  GBP: 'British UK England Scotland Wales',
  HUF: 'Hungarian',
  IDR: 'Indonesian',
  ILS: 'shekel',
  JPY: 'Japanese',
  KRW: 'South Korean',
  PLN: 'Polish',
  TRY: 'Turkey',
  UAH: 'Ukrainian',
  USD: 'USA',
  VND: 'Vietnamese',
  ZAR: 'African',
};

const RETAIL_RECORDS = ISO_4217_RECORDS.filter(({ code }) => !NON_RETAIL_CODES.includes(code));
const RECORDS_BY_CODE = new Map(RETAIL_RECORDS.map((record) => [record.code, record]));

function describeCountries(countries: readonly string[]): string | undefined {
  if (countries.length === 0) return undefined;
  if (countries.length > 2) return `${countries.length} countries and territories`;
  return countries.join(' and ').replaceAll(' (The)', '');
}

/**
 * Matches `query` against code, name, countries and synonyms. The order is an exact code,
 * `selectedCode` (even an unknown one), the common currencies, then the others by code.
 */
export function searchCurrencies(query: string, selectedCode: string): Currency[] {
  const words = splitSearchWords(query);
  const exactCodes = words
    .map((word) => word.toUpperCase())
    .filter((code) => RECORDS_BY_CODE.has(code));
  const codes = new Set([...exactCodes, selectedCode, ...COMMON_CODES, ...RECORDS_BY_CODE.keys()]);
  return [...codes].flatMap((code) => {
    const { currency: name = code, countries = [] } = RECORDS_BY_CODE.get(code) ?? {};
    const searchText = normalizeSearchText(
      [code, name, ...countries, SEARCH_SYNONYMS[code]].join(' '),
    );
    if (!containsAllWords(searchText, words)) return [];
    return { code, name, description: describeCountries(countries) };
  });
}
