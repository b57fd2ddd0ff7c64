import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { isArchived, type Item } from '../../../domain/items/item';
import { formatCount } from '../../../domain/text/format-count';
import { wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { WearHistorySection } from './wear-history-section';

export function ItemWearSection({ item }: { item: Item }): ReactNode {
  const { datesByItemId } = useAtomValue(wearStatisticsAtom);
  const importNote = `Plus ${formatCount(item.importedWearCount, 'wear')} from your spreadsheet.`;
  return (
    <WearHistorySection
      dates={datesByItemId.get(item.id) ?? []}
      selection={isArchived(item) ? null : { itemIds: [item.id] }}
      footnote={item.importedWearCount > 0 ? importNote : undefined}
    />
  );
}
