const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** Returns "84 KB", "12.5 MB" or "1.2 GB", in the decimal units of a phone's file manager. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) return `${numberFormat.format(byteCount / 1e9)} GB`;
  if (byteCount >= 1e6) return `${numberFormat.format(byteCount / 1e6)} MB`;
  return `${numberFormat.format(Math.ceil(byteCount / 1e3))} KB`;
}
