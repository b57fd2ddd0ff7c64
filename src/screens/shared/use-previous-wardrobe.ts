import { useAtomValue, useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { loadCountAtom } from '../../state/app-store';
import { readPreviousWardrobe, type PreviousWardrobe } from '../../state/restore-backup';

/** Returns null while loading, and when there is no readable previous wardrobe. */
export function usePreviousWardrobe(): PreviousWardrobe | null {
  const store = useStore();
  const loadCount = useAtomValue(loadCountAtom);
  const [result, setResult] = useState<{ loadCount: number; value: PreviousWardrobe | null }>();

  useEffect(() => {
    readPreviousWardrobe(store).then(
      (value) => setResult({ loadCount, value }),
      () => undefined,
    );
  }, [store, loadCount]);

  return result?.loadCount === loadCount ? result.value : null;
}
