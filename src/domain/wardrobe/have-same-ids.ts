/** Compares two short lists of distinct ids, in any order. */
export function haveSameIds(firstIds: readonly string[], secondIds: readonly string[]): boolean {
  return firstIds.length === secondIds.length && firstIds.every((id) => secondIds.includes(id));
}
