/** Maps each item id to the ids with which it is paired. */
export type PairIndex = ReadonlyMap<string, ReadonlySet<string>>;

/** Pairs every two ids of each of `itemIdGroups`. */
export function createPairIndex(itemIdGroups: readonly (readonly string[])[]): PairIndex {
  const pairIndex = new Map<string, Set<string>>();
  for (const itemIds of itemIdGroups) {
    for (const itemId of itemIds) {
      const pairedIds = pairIndex.get(itemId) ?? new Set<string>();
      for (const pairedId of itemIds) pairedIds.add(pairedId);
      pairIndex.set(itemId, pairedIds);
    }
  }
  return pairIndex;
}

export function hasPair(pairIndex: PairIndex, firstId: string, secondId: string): boolean {
  return firstId !== secondId && pairIndex.get(firstId)?.has(secondId) === true;
}
