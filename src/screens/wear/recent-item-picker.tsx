import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { formatElapsedTime } from '../../domain/dates/format-date';
import { formatWearCount } from '../../domain/items/format-item';
import type { Item } from '../../domain/items/item';
import { rankItemsByRecentWear } from '../../domain/wear/wear-ranking';
import { getItemLastWornOn } from '../../domain/wear/wear-statistics';
import { todayAtom } from '../../state/app-store';
import { activeItemsAtom, wearStatisticsAtom } from '../../state/wardrobe-atoms';
import { ItemPicker } from '../shared/item-picker/item-picker';

export interface ItemSelectionProps {
  selectedItemIds: readonly string[];
  onItemToggle: (item: Item) => void;
}

/** The item picker, ranked by recent wear and captioned with each item's last wear. */
export function RecentItemPicker({ selectedItemIds, onItemToggle }: ItemSelectionProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const items = useAtomValue(activeItemsAtom);
  const statistics = useAtomValue(wearStatisticsAtom);

  function getCaption(item: Item): string {
    const lastWornOn = getItemLastWornOn(item, statistics);
    return lastWornOn === null
      ? formatWearCount(item.importedWearCount)
      : formatElapsedTime(lastWornOn, today);
  }

  return (
    <ItemPicker
      items={rankItemsByRecentWear(items, statistics)}
      getCaption={getCaption}
      selectedItemIds={selectedItemIds}
      onItemPress={onItemToggle}
    />
  );
}
