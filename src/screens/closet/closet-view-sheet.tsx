import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '../../components/controls/chip';
import { FormField } from '../../components/forms/form-field';
import { ListCard } from '../../components/layout/card';
import { RadioRow } from '../../components/layout/list-row';
import { Sheet } from '../../components/overlays/sheet';
import { ITEM_SORT_LABELS, ITEM_SORT_ORDERS } from '../../domain/items/sort-items';
import { useViewPreference } from '../../state/view-preferences';

const COLUMN_OPTIONS = [
  { count: 2, icon: Grid2x2 },
  { count: 3, icon: Grid3x3 },
] as const;

export function ClosetViewSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [sortOrder, setSortOrder] = useViewPreference('closetSortOrder');
  const [columnCount, setColumnCount] = useViewPreference('closetColumnCount');
  return (
    <Sheet title="Sort and view" onClose={onClose}>
      <ListCard>
        {ITEM_SORT_ORDERS.map((option) => (
          <RadioRow
            key={option}
            label={ITEM_SORT_LABELS[option]}
            isSelected={option === sortOrder}
            onPress={() => {
              setSortOrder(option);
              onClose();
            }}
          />
        ))}
      </ListCard>
      <FormField label="Grid">
        <ChipGroup>
          {COLUMN_OPTIONS.map(({ count, icon }) => (
            <Chip
              key={count}
              role="radio"
              icon={icon}
              label={`${count} columns`}
              isSelected={count === columnCount}
              onPress={() => {
                setColumnCount(count);
                onClose();
              }}
            />
          ))}
        </ChipGroup>
      </FormField>
    </Sheet>
  );
}
