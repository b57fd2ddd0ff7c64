const countFormat = new Intl.NumberFormat('en-US');

/** Returns "3,000". */
export function formatNumber(count: number): string {
  return countFormat.format(count);
}

/** Returns "1 item" or "3,000 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
