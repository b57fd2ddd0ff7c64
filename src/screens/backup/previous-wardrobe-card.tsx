import { useStore } from 'jotai';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/controls/button';
import { ConfirmationSheet } from '../../components/overlays/confirmation-sheet';
import { formatItemCounts } from '../../domain/backup/wardrobe-summary';
import { formatDate } from '../../domain/dates/format-date';
import { toLocalDate } from '../../domain/dates/local-date';
import type { Wardrobe } from '../../domain/wardrobe/wardrobe';
import { revertRestore } from '../../state/restore-backup';
import { showToast } from '../../state/toasts';
import { usePreviousWardrobe } from '../shared/use-previous-wardrobe';
import { ItemGroupCard } from './item-group-card';
import { WardrobeComparison } from './wardrobe-comparison';

export function PreviousWardrobeCard({
  currentWardrobe,
}: {
  currentWardrobe: Wardrobe;
}): ReactNode {
  const store = useStore();
  const previousWardrobe = usePreviousWardrobe();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (previousWardrobe === null) return null;

  async function handleSwitchPress(): Promise<void> {
    const { status } = await revertRestore(store);
    setIsSheetOpen(false);
    showToast(
      store,
      status === 'completed'
        ? { message: 'Your previous wardrobe is back' }
        : { message: "Couldn't switch. Free up some space and try again.", tone: 'error' },
    );
  }

  const { items } = previousWardrobe.wardrobe;
  return (
    <ItemGroupCard
      title="Your previous wardrobe"
      message={`${formatItemCounts(items)}, replaced on ${formatDate(toLocalDate(previousWardrobe.replacedAt))}. Kept until your next restore.`}
      items={items}
    >
      <Button
        icon={Undo2}
        label="Bring it back"
        variant="secondary"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title="Bring it back?"
          message="The wardrobe you have now is kept."
          actions={[{ label: 'Switch wardrobes', onPress: handleSwitchPress }]}
          onClose={() => setIsSheetOpen(false)}
        >
          <WardrobeComparison
            columns={[
              { label: 'Now', wardrobe: currentWardrobe },
              { label: 'Previous', wardrobe: previousWardrobe.wardrobe },
            ]}
          />
        </ConfirmationSheet>
      )}
    </ItemGroupCard>
  );
}
