import { useAtomValue } from 'jotai';
import { useDeferredValue, useState, type ReactNode } from 'react';

import type { Outfit } from '../../../domain/outfits/outfit';
import {
  EMPTY_OUTFIT_FILTER,
  filterOutfits,
  type OutfitFilter,
} from '../../../domain/outfits/outfit-filter';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { NoMatchingOutfits, NoOutfits } from './outfit-empty-states';
import { OutfitFilterBar } from './outfit-filter-bar';

interface OutfitSearchProps {
  outfits: readonly Outfit[];
  /** Called only with at least one outfit. */
  renderResults: (matchingOutfits: readonly Outfit[], filter: OutfitFilter) => ReactNode;
}

/** The search field and favorites filter above their results or an empty state. */
export function OutfitSearch({ outfits, renderResults }: OutfitSearchProps): ReactNode {
  const items = useAtomValue(itemsAtom);
  const [filter, setFilter] = useState(EMPTY_OUTFIT_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const matchingOutfits = filterOutfits(outfits, items, deferredFilter);
  if (outfits.length === 0) return <NoOutfits />;

  return (
    <>
      <OutfitFilterBar filter={filter} onChange={setFilter} />
      {matchingOutfits.length === 0 ? (
        <NoMatchingOutfits filter={deferredFilter} onChange={setFilter} />
      ) : (
        renderResults(matchingOutfits, deferredFilter)
      )}
    </>
  );
}
