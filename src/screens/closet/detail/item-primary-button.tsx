import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Button } from '../../../components/controls/button';
import { isArchived, type Item } from '../../../domain/items/item';
import { useBulkEdit } from '../../shared/use-bulk-edit';
import { WearTodayButton } from '../../shared/wear/wear-today-button';

/** Logs a wear, or makes an archived item available. */
export function ItemPrimaryButton({ item }: { item: Item }): ReactNode {
  const commitEdit = useBulkEdit([item]);
  return isArchived(item) ? (
    <Button
      icon={ArchiveRestore}
      label="Return to closet"
      onPress={() => commitEdit({ fieldName: 'availabilityStatus', value: 'available' })}
    />
  ) : (
    <WearTodayButton icon={Check} label="Mark worn today" selection={{ itemIds: [item.id] }} />
  );
}
