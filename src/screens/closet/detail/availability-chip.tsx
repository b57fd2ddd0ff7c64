import { useState, type ReactNode } from 'react';

import { AVAILABILITY_ICONS } from '../../../components/availability-badge';
import { Chip } from '../../../components/controls/chip';
import { ListCard } from '../../../components/layout/card';
import { RadioRow } from '../../../components/layout/list-row';
import { Sheet } from '../../../components/overlays/sheet';
import type { Item } from '../../../domain/items/item';
import {
  AVAILABILITY_LABELS,
  AVAILABILITY_STATUSES,
  type AvailabilityStatus,
} from '../../../domain/items/item-attributes';
import { useItemActions } from '../use-item-actions';

const DESCRIPTIONS: Record<AvailabilityStatus, string> = {
  available: 'Ready to wear',
  laundry: 'Left out of ideas until laundry is done',
  storage: 'Put away, and left out of ideas',
  archived: 'Hidden from your closet, history kept',
};

/** Shows the item's availability and opens a sheet that changes it. */
export function AvailabilityChip({ item }: { item: Item }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { setAvailability } = useItemActions(item);
  const currentStatus = item.availabilityStatus;

  async function handleStatusPress(status: AvailabilityStatus): Promise<void> {
    setIsSheetOpen(false);
    if (status !== currentStatus) await setAvailability(status);
  }

  return (
    <>
      <Chip
        icon={AVAILABILITY_ICONS[currentStatus]}
        label={AVAILABILITY_LABELS[currentStatus]}
        accessibilityLabel={`Availability, ${AVAILABILITY_LABELS[currentStatus]}`}
        isSelected={currentStatus !== 'available'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Availability" onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            {AVAILABILITY_STATUSES.map((status) => (
              <RadioRow
                key={status}
                icon={AVAILABILITY_ICONS[status]}
                label={AVAILABILITY_LABELS[status]}
                description={DESCRIPTIONS[status]}
                isSelected={status === currentStatus}
                onPress={() => handleStatusPress(status)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
