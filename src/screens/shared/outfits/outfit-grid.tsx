import type { ReactElement, ReactNode } from 'react';

import { TileGrid } from '../../../components/layout/tile-grid';
import type { Outfit } from '../../../domain/outfits/outfit';
import type { OutfitFilter } from '../../../domain/outfits/outfit-filter';
import { OutfitCard } from './outfit-card';

interface OutfitGridProps {
  outfits: readonly Outfit[];
  columnCount: number;
  /** The grid scrolls to its start whenever `filter` changes. */
  filter: OutfitFilter;
  header?: ReactElement;
  onOutfitPress: (outfit: Outfit) => unknown;
}

export function OutfitGrid({
  outfits,
  columnCount,
  filter,
  header,
  onOutfitPress,
}: OutfitGridProps): ReactNode {
  return (
    <TileGrid
      records={outfits}
      columnCount={columnCount}
      scrollResetKey={filter}
      header={header}
      renderTile={(outfit, width) => (
        <OutfitCard outfit={outfit} width={width} onPress={() => onOutfitPress(outfit)} />
      )}
    />
  );
}
