import { useAtomValue } from 'jotai';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Button } from '../../../components/controls/button';
import { isArchived, type Item } from '../../../domain/items/item';
import { getItemLastWornOn } from '../../../domain/wear/wear-statistics';
import { todayAtom } from '../../../state/app-store';
import { wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { useWearActions } from '../../shared/use-wear-actions';
import { useBulkEdit } from '../../shared/use-bulk-edit';

/** Logs a wear, or makes an archived item available. */
export function ItemPrimaryButton({ item }: { item: Item }): ReactNode {
  const { logWear } = useWearActions();
  const commitEdit = useBulkEdit([item]);
  const lastWornOn = getItemLastWornOn(item, useAtomValue(wearStatisticsAtom));
  const isWornToday = lastWornOn === useAtomValue(todayAtom);

  if (isArchived(item)) {
    return (
      <Button
        icon={ArchiveRestore}
        label="Return to closet"
        onPress={() => commitEdit({ fieldName: 'availabilityStatus', value: 'available' })}
      />
    );
  }
  return (
    <Button
      icon={Check}
      label="Mark worn today"
      // The transition rejects a second wear with its own toast.
      isRepeatable
      variant={isWornToday ? 'secondary' : 'primary'}
      onPress={() => logWear({ itemIds: [item.id] })}
    />
  );
}
