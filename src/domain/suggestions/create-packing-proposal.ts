import type { Item } from '../items/item';
import { sortItemsByCategory } from '../items/sort-items-by-category';
import type { PackingList } from '../packing/packing-list';
import type { PackingProposal } from './accept-packing-proposal';
import { scheduleOutfits } from './outfit-schedule';
import { countRequiredOutfits } from './packing-outfits';

interface ProposalInput {
  items: readonly Item[];
  /** The daywear that is already linked to the packing list. */
  packedItems: readonly Item[];
  dailyOutfits: readonly Item[][];
  shouldPlanDays: boolean;
}

export function createPackingProposal(
  packingList: PackingList,
  { items, packedItems, dailyOutfits, shouldPlanDays }: ProposalInput,
): PackingProposal {
  return {
    packingListId: packingList.id,
    itemIds: sortItemsByCategory(items).map((item) => item.id),
    removedItemIds: packedItems.filter((item) => !items.includes(item)).map((item) => item.id),
    coversEveryDay: dailyOutfits.length === countRequiredOutfits(packingList),
    schedule: shouldPlanDays ? scheduleOutfits(dailyOutfits, packingList) : null,
  };
}
