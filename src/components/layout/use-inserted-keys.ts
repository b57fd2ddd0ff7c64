import { useEffect, useState } from 'react';

const NO_KEYS: ReadonlySet<string> = new Set();
const TIMEOUT_MILLISECONDS = 500;

/**
 * Returns the keys that were added to `entries` in the last `TIMEOUT_MILLISECONDS`. Entries that
 * appear together with a new `filterKey` are a new result, not an insertion.
 */
export function useInsertedKeys<Entry>(
  entries: readonly Entry[],
  getKey: (entry: Entry, index: number) => string,
  filterKey: unknown,
): ReadonlySet<string> {
  const [previous, setPrevious] = useState({ entries, filterKey });
  const [insertedKeys, setInsertedKeys] = useState(NO_KEYS);

  if (entries !== previous.entries || filterKey !== previous.filterKey) {
    setPrevious({ entries, filterKey });
    if (filterKey === previous.filterKey && entries.length > previous.entries.length) {
      const previousKeys = new Set(previous.entries.map(getKey));
      setInsertedKeys(new Set(entries.map(getKey).filter((key) => !previousKeys.has(key))));
    }
  }

  useEffect(() => {
    if (insertedKeys === NO_KEYS) return;
    const timer = setTimeout(() => setInsertedKeys(NO_KEYS), TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [insertedKeys]);

  return insertedKeys;
}
