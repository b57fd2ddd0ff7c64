import { useState, type ReactNode } from 'react';

import { AVAILABILITY_ICONS } from '../../../components/availability-badge';
import { Chip } from '../../../components/controls/chip';
import type { Item } from '../../../domain/items/item';
import { AVAILABILITY_LABELS } from '../../../domain/items/item-attributes';
import { AvailabilitySheet } from '../availability-sheet';

/** Shows the item's availability and opens a sheet that changes it. */
export function AvailabilityChip({ item }: { item: Item }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const currentStatus = item.availabilityStatus;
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
        <AvailabilitySheet items={[item]} onFinish={closeSheet} onClose={closeSheet} />
      )}
    </>
  );
}
