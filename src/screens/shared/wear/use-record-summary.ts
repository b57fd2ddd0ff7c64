import { useAtomValue } from 'jotai';

import type { Item } from '../../../domain/items/item';
import type { Outfit } from '../../../domain/outfits/outfit';
import { proposeOutfitName } from '../../../domain/outfits/outfit-name';
import { indexRecords, selectRecords } from '../../../domain/wardrobe/records';
import type { RecordContents } from '../../../domain/wear/day-summary';
import { itemsAtom, outfitsAtom } from '../../../state/wardrobe-atoms';

interface RecordSummary {
  items: Item[];
  outfit: Outfit | undefined;
  /** The outfit's name, or a proposed name when `outfitId` is null. */
  title: string;
}

/** Resolves the references of a wear entry or a planned outfit. */
export function useRecordSummary({ itemIds, outfitId }: RecordContents): RecordSummary {
  const items = selectRecords(useAtomValue(itemsAtom), itemIds);
  const outfitsById = indexRecords(useAtomValue(outfitsAtom));
  const outfit = outfitId === null ? undefined : outfitsById.get(outfitId);
  return { items, outfit, title: outfit?.name ?? proposeOutfitName(items, []) };
}
