import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Button } from '../../../components/controls/button';
import { IconButton } from '../../../components/controls/icon-button';
import { TabHeader } from '../../../components/layout/headers';
import { useAnnouncement } from '../../../components/use-announcement';
import { useHasLargeText } from '../../../components/use-has-large-text';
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
  const hasLargeText = useHasLargeText();
  const unselectedIds = matchingItems.map(({ id }) => id).filter((id) => !selectedItemIds?.has(id));
  const countText = `${formatNumber(selectedItemIds?.size ?? 0)} selected`;
  useAnnouncement(countText);

  const buttonProps =
    unselectedIds.length === 0
      ? { label: 'Clear', onPress: () => selectItems([]) }
      : {
          label: hasLargeText ? 'All' : 'Select all',
          onPress: () => selectItems([...(selectedItemIds ?? []), ...unselectedIds]),
        };
  return (
    <TabHeader title="Closet" subtitle={countText}>
      <Button {...buttonProps} variant="secondary" isCompact />
      <IconButton icon={X} label="Stop selecting" variant="primary" onPress={exitSelection} />
    </TabHeader>
  );
}
