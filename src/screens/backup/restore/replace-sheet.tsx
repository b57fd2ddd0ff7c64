import { useAtomValue } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/layout/banner';
import { ConfirmationSheet } from '../../../components/overlays/confirmation-sheet';
import { findRemovedItems, formatItemCounts } from '../../../domain/backup/wardrobe-summary';
import { formatDate } from '../../../domain/dates/format-date';
import { toLocalDate } from '../../../domain/dates/local-date';
import { formatCount } from '../../../domain/text/format-count';
import type { Wardrobe } from '../../../domain/wardrobe/wardrobe';
import { loadStateAtom } from '../../../state/app-store';
import type { PreviousWardrobe } from '../../../state/restore-backup';
import { wardrobeAtom } from '../../../state/wardrobe-atoms';
import { ItemGroupCard } from '../item-group-card';

const MESSAGES = {
  loaded:
    'The wardrobe you have now is set aside, not deleted. You can bring it back until your next restore.',
  unreadable:
    "The app can't bring back the wardrobe that won't open. You'll have only what is in this backup.",
  newerSchemaVersion:
    "Updating the app would open the wardrobe on this phone. If you restore now, the app can't bring it back, even after an update.",
};

interface ReplaceSheetProps {
  replacement: Wardrobe;
  previousWardrobe: PreviousWardrobe | null;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ReplaceSheet({
  replacement,
  previousWardrobe,
  onConfirm,
  onClose,
}: ReplaceSheetProps): ReactNode {
  const loadState = useAtomValue(loadStateAtom);
  const removedItems = findRemovedItems(useAtomValue(wardrobeAtom), replacement);
  const isReversible = loadState.status === 'loaded' && previousWardrobe === null;
  return (
    <ConfirmationSheet
      title="Replace your wardrobe?"
      message={MESSAGES[loadState.status === 'failed' ? loadState.cause : 'loaded']}
      actions={[
        {
          label: 'Replace wardrobe',
          variant: isReversible ? 'primary' : 'destructive',
          onPress: onConfirm,
        },
      ]}
      onClose={onClose}
    >
      {previousWardrobe && (
        <Banner
          icon={TriangleAlert}
          tone="error"
          message={`Only one previous wardrobe is kept. The one replaced on ${formatDate(toLocalDate(previousWardrobe.replacedAt))}, with ${formatItemCounts(previousWardrobe.wardrobe.items)}, will be deleted for good.`}
        />
      )}
      {removedItems.length > 0 && (
        <ItemGroupCard
          title={`${formatCount(removedItems.length, 'item')} will leave your closet`}
          message="On this phone, but not in the backup."
          items={removedItems}
        />
      )}
    </ConfirmationSheet>
  );
}
