const TAG_PATTERN = /[^\S\n]*"((?:[^"]|"")*)"|[^,;|#\n]+/g;
const RESERVED_CHARACTER = /[,;|#\n"]/;

/** Splits a list of tags. A tag in double quotes can contain separators. */
export function parseTags(text: string): string[] {
  const tags = Array.from(text.matchAll(TAG_PATTERN), ([plainTag, quotedTag]) =>
    (quotedTag?.replaceAll('""', '"') ?? plainTag).trim(),
  );
  return [...new Set(tags)].filter((tag) => tag !== '');
}

/** The inverse of `parseTags`. */
export function formatTags(tags: readonly string[]): string {
  return tags
    .map((tag) => (RESERVED_CHARACTER.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag))
    .join(', ');
}
