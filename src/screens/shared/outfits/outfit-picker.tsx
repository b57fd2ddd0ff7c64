import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { FullScreenSheet } from '../../../components/overlays/full-screen-sheet';
import { useIsNarrowWindow } from '../../../components/use-is-narrow-window';
import { isIncomplete, type Outfit } from '../../../domain/outfits/outfit';
import { sortOutfitsByNewest } from '../../../domain/outfits/outfit-filter';
import { rankOutfitsByRecentWear } from '../../../domain/wear/wear-ranking';
import { outfitsAtom, wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { OutfitGrid } from './outfit-grid';
import { OutfitSearch } from './outfit-search';

interface OutfitPickerProps {
  onSelect: (outfit: Outfit) => unknown;
}

/** Every complete outfit, ranked by recent wear. It fills a parent that has no side padding. */
export function OutfitPicker({ onSelect }: OutfitPickerProps): ReactNode {
  const outfits = sortOutfitsByNewest(useAtomValue(outfitsAtom));
  const statistics = useAtomValue(wearStatisticsAtom);
  const columnCount = useIsNarrowWindow() ? 2 : 3;
  const completeOutfits = outfits.filter((outfit) => !isIncomplete(outfit));

  return (
    <OutfitSearch
      outfits={rankOutfitsByRecentWear(completeOutfits, statistics)}
      renderResults={(matchingOutfits, filter) => (
        <OutfitGrid
          outfits={matchingOutfits}
          columnCount={columnCount}
          filter={filter}
          onOutfitPress={onSelect}
        />
      )}
    />
  );
}

interface OutfitPickerSheetProps extends OutfitPickerProps {
  title: string;
  onClose: () => void;
}

/** `onSelect` closes the sheet when it succeeds. */
export function OutfitPickerSheet({ title, onSelect, onClose }: OutfitPickerSheetProps): ReactNode {
  return (
    <FullScreenSheet title={title} onClose={onClose}>
      <OutfitPicker onSelect={onSelect} />
    </FullScreenSheet>
  );
}
