import type { ReactNode } from 'react';

import { AVAILABILITY_ICONS } from '../../components/availability-badge';
import { ItemThumbnailRow } from '../../components/item-thumbnail-row';
import { ListCard } from '../../components/layout/card';
import { RadioRow } from '../../components/layout/list-row';
import { Sheet } from '../../components/overlays/sheet';
import {
  AVAILABILITY_LABELS,
  AVAILABILITY_STATUSES,
  type AvailabilityStatus,
} from '../../domain/items/item-attributes';
import { useBulkEdit } from '../shared/use-bulk-edit';
import type { ItemsSheetProps } from './items-sheet-props';

const DESCRIPTIONS: Record<AvailabilityStatus, string> = {
  available: 'Ready to wear',
  laundry: 'Not in ideas until washed',
  storage: 'Put away, not in ideas',
  archived: 'Hidden, history kept',
};

export function AvailabilitySheet({ items, onFinish, onClose }: ItemsSheetProps): ReactNode {
  const commitEdit = useBulkEdit(items);
  const sharedStatus = AVAILABILITY_STATUSES.find((status) =>
    items.every((item) => item.availabilityStatus === status),
  );

  async function handleStatusPress(status: AvailabilityStatus): Promise<void> {
    if (status === sharedStatus) onClose();
    else if (await commitEdit({ fieldName: 'availabilityStatus', value: status })) onFinish();
  }

  return (
    <Sheet title="Availability" onClose={onClose}>
      {items.length > 1 && <ItemThumbnailRow items={items} />}
      <ListCard>
        {AVAILABILITY_STATUSES.map((status) => (
          <RadioRow
            key={status}
            icon={AVAILABILITY_ICONS[status]}
            label={AVAILABILITY_LABELS[status]}
            description={DESCRIPTIONS[status]}
            isSelected={status === sharedStatus}
            onPress={() => handleStatusPress(status)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
