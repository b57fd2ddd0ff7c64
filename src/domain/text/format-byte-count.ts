const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** Returns "84 KB", "12.5 MB" or "1.2 GB", in the decimal units of a phone's file manager. */
export function formatByteCount(byteCount: number): string {
  // Each threshold is where rounding would give 1,000 of the smaller unit.
  if (byteCount >= 999.95e6) return `${numberFormat.format(byteCount / 1e9)} GB`;
  if (byteCount > 999e3) return `${numberFormat.format(byteCount / 1e6)} MB`;
  return `${numberFormat.format(Math.ceil(byteCount / 1e3))} KB`;
}
