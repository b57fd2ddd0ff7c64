const moneyFormats = new Map<string, Intl.NumberFormat>();

/** Returns "$15" for a whole amount and "$4.50" otherwise. */
export function formatMoney(amount: number, currency: string, languageTag: string): string {
  const isWholeAmount = Number.isInteger(amount);
  const cacheKey = `${languageTag} ${currency} ${isWholeAmount}`;
  let moneyFormat = moneyFormats.get(cacheKey);
  if (!moneyFormat) {
    const digitOptions = isWholeAmount
      ? { minimumFractionDigits: 0, maximumFractionDigits: 0 }
      : {};
    moneyFormat = new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      ...digitOptions,
    });
    moneyFormats.set(cacheKey, moneyFormat);
  }
  return moneyFormat.format(amount);
}
