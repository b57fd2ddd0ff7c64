import { normalizeSearchText } from '../text/search-text';

/** Appends the comma-separated tags in `text`. A tag that differs only in case or accents is skipped. */
export function appendTags(tags: readonly string[], text: string): string[] {
  const allTags = [...tags];
  for (const newTag of text.split(',').map((part) => part.trim())) {
    const isDuplicate = allTags.map(normalizeSearchText).includes(normalizeSearchText(newTag));
    if (newTag !== '' && !isDuplicate) allTags.push(newTag);
  }
  return allTags;
}
