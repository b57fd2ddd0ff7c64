/** Compares two lists of distinct ids, in any order. */
export function haveSameIds(firstIds: readonly string[], secondIds: readonly string[]): boolean {
  if (firstIds.length !== secondIds.length) return false;
  const secondIdSet = new Set(secondIds);
  return firstIds.every((id) => secondIdSet.has(id));
}
