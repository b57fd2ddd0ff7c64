const countFormat = new Intl.NumberFormat('en-US');

/** Returns "1 item" or "3,000 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}
