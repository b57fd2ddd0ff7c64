import { useEffect, useState } from 'react';

import { indexRecords, type IdentifiedRecord } from '../../domain/wardrobe/records';

const NO_IDS: ReadonlySet<string> = new Set();

/**
 * Returns the ids that were added to `records` in the last `timeoutMilliseconds`. Records that appear
 * together with a new `filterKey` are a new result, not an insertion.
 */
export function useInsertedIds(
  records: readonly IdentifiedRecord[],
  filterKey: unknown,
  timeoutMilliseconds: number,
): ReadonlySet<string> {
  const [previous, setPrevious] = useState({ records, filterKey });
  const [insertedIds, setInsertedIds] = useState(NO_IDS);

  if (records !== previous.records || filterKey !== previous.filterKey) {
    setPrevious({ records, filterKey });
    if (filterKey === previous.filterKey && records.length > previous.records.length) {
      const previousRecordsById = indexRecords(previous.records);
      setInsertedIds(
        new Set(records.map(({ id }) => id).filter((id) => !previousRecordsById.has(id))),
      );
    }
  }

  useEffect(() => {
    if (insertedIds === NO_IDS) return;
    const timer = setTimeout(() => setInsertedIds(NO_IDS), timeoutMilliseconds);
    return () => clearTimeout(timer);
  }, [insertedIds, timeoutMilliseconds]);

  return insertedIds;
}
