export interface MoneyOptions {
  /** Formats a whole amount as "$15.00", so that the amounts in a column align. */
  hasFixedDecimals?: boolean;
}

const moneyFormats = new Map<string, Intl.NumberFormat>();

/** Returns "$15" for a whole amount and "$4.50" otherwise. */
export function formatMoney(
  amount: number,
  currency: string,
  languageTag: string,
  { hasFixedDecimals = false }: MoneyOptions = {},
): string {
  const hasDecimals = hasFixedDecimals || !Number.isInteger(amount);
  const cacheKey = `${languageTag} ${currency} ${hasDecimals}`;
  let moneyFormat = moneyFormats.get(cacheKey);
  if (!moneyFormat) {
    const digitOptions = hasDecimals ? {} : { minimumFractionDigits: 0, maximumFractionDigits: 0 };
    moneyFormat = new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      ...digitOptions,
    });
    moneyFormats.set(cacheKey, moneyFormat);
  }
  return moneyFormat.format(amount);
}
