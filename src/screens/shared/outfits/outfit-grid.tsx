import type { ReactNode } from 'react';

import { TileGrid } from '../../../components/layout/tile-grid';
import type { Outfit } from '../../../domain/outfits/outfit';
import type { OutfitFilter } from '../../../domain/outfits/outfit-filter';
import { OutfitCard } from './outfit-card';

interface OutfitGridProps {
  outfits: readonly Outfit[];
  columnCount: number;
  /** The grid scrolls to its start whenever `filter` changes. */
  filter: OutfitFilter;
  onOutfitPress: (outfit: Outfit) => unknown;
}

export function OutfitGrid({
  outfits,
  columnCount,
  filter,
  onOutfitPress,
}: OutfitGridProps): ReactNode {
  return (
    <TileGrid
      records={outfits}
      columnCount={columnCount}
      scrollResetKey={filter}
      renderTile={(outfit, width) => (
        <OutfitCard outfit={outfit} width={width} onPress={() => onOutfitPress(outfit)} />
      )}
    />
  );
}
