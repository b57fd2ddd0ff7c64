import { useRouter } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState, type ReactElement, type ReactNode } from 'react';

import { joinLabelParts } from '../../../components/accessibility-label';
import { AvailabilityBadge } from '../../../components/availability-badge';
import { Touchable } from '../../../components/controls/touchable';
import { ItemThumbnail } from '../../../components/item-thumbnail';
import { TileGrid } from '../../../components/layout/tile-grid';
import { ActionSheet } from '../../../components/overlays/action-sheet';
import type { Capsule } from '../../../domain/capsules/capsule';
import {
  removeCapsuleItem,
  restoreCapsuleItem,
} from '../../../domain/capsules/capsule-transitions';
import { formatAvailabilityHint } from '../../../domain/items/format-item';
import type { Item } from '../../../domain/items/item';
import { useAppActions } from '../../../state/use-app-actions';

/** Above this `targetCount`, smaller tiles keep the balance panel near the first screen. */
const MAX_FOUR_COLUMN_TARGET_COUNT = 16;

interface CapsuleItemGridProps {
  capsule: Capsule;
  items: readonly Item[];
  header: ReactElement;
  footer: ReactElement;
}

export function CapsuleItemGrid({
  capsule,
  items,
  header,
  footer,
}: CapsuleItemGridProps): ReactNode {
  const router = useRouter();
  const { commitWithUndo } = useAppActions();
  const [menuItem, setMenuItem] = useState<Item | null>(null);

  function removeItem({ id, name }: Item): Promise<unknown> {
    return commitWithUndo((wardrobe) => removeCapsuleItem(wardrobe, capsule.id, id), {
      message: `Removed ${name}`,
      undo: (wardrobe) => restoreCapsuleItem(wardrobe, capsule.id, id),
    });
  }

  return (
    <>
      <TileGrid
        records={items}
        columnCount={capsule.targetCount > MAX_FOUR_COLUMN_TARGET_COUNT ? 5 : 4}
        estimatedRowHeight={80}
        header={header}
        footer={footer}
        renderTile={(item, size) => (
          <Touchable
            aria-label={joinLabelParts(item.name, formatAvailabilityHint(item.availabilityStatus))}
            onPress={() => setMenuItem(item)}
          >
            <ItemThumbnail item={item} size={size} />
            <AvailabilityBadge status={item.availabilityStatus} />
          </Touchable>
        )}
      />
      {menuItem && (
        <ActionSheet
          title={menuItem.name}
          onClose={() => setMenuItem(null)}
          actions={[
            {
              label: 'View details',
              icon: Shirt,
              onPress: () => router.navigate(`/items/${menuItem.id}`),
            },
            {
              label: 'Remove from capsule',
              icon: CircleMinus,
              onPress: () => removeItem(menuItem),
            },
          ]}
        />
      )}
    </>
  );
}
