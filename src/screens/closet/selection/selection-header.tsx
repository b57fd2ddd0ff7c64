import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '../../../components/controls/icon-button';
import { TabHeader } from '../../../components/layout/tab-header';
import { useAnnouncement } from '../../../components/use-announcement';
import type { Item } from '../../../domain/items/item';
import { formatNumber } from '../../../domain/text/format-count';
import type { ItemSelection } from './use-item-selection';

interface SelectionHeaderProps {
  selection: ItemSelection;
  /** The items that the current filter shows. */
  matchingItems: readonly Item[];
}

export function SelectionHeader({ selection, matchingItems }: SelectionHeaderProps): ReactNode {
  const { selectedItemIds, selectItems, exitSelection } = selection;
  const unselectedIds = matchingItems.map(({ id }) => id).filter((id) => !selectedItemIds?.has(id));
  const countText = `${formatNumber(selectedItemIds?.size ?? 0)} selected`;
  useAnnouncement(countText);

  const action =
    unselectedIds.length === 0
      ? { label: 'Deselect all', onPress: () => selectItems([]) }
      : {
          label: 'Select all',
          onPress: () => selectItems([...(selectedItemIds ?? []), ...unselectedIds]),
        };
  return (
    <TabHeader title="Closet" subtitle={countText} subtitleAction={action}>
      <IconButton icon={X} label="Stop selecting" variant="primary" onPress={exitSelection} />
    </TabHeader>
  );
}
