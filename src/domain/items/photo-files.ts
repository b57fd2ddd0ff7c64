import type { Item } from './item';

export function listItemFileNames({ photoFileName, cutoutFileName }: Item): string[] {
  return [photoFileName, cutoutFileName].filter((fileName) => fileName !== null);
}

/** Counts a photo and its cut-out once. */
export function countPhotos(items: readonly Item[]): number {
  return items.filter((item) => item.photoFileName !== null).length;
}
