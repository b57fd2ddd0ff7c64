/** Rounds to a whole percent, but shows "0%" and "100%" only for a `fraction` of exactly 0 and 1. */
export function formatPercent(fraction: number): string {
  const percent = Math.round(fraction * 100);
  if (percent === 0 && fraction > 0) return '<1%';
  if (percent === 100 && fraction < 1) return '99%';
  return `${percent}%`;
}
