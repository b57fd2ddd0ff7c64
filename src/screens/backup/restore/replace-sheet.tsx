import { useAtomValue } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/layout/banner';
import { ConfirmationSheet } from '../../../components/overlays/confirmation-sheet';
import { findRemovedItems } from '../../../domain/backup/wardrobe-summary';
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
    "The wardrobe that won't open is set aside on this phone, but the app stops using it.",
  newerSchemaVersion:
    'Updating the app would open the wardrobe on this phone. If you restore now, it is set aside and the app stops using it.',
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
  return (
    <ConfirmationSheet
      title="Replace your wardrobe?"
      message={MESSAGES[loadState.status === 'failed' ? loadState.cause : 'loaded']}
      actions={[
        {
          label: 'Replace wardrobe',
          variant: previousWardrobe ? 'destructive' : 'primary',
          onPress: onConfirm,
        },
      ]}
      onClose={onClose}
    >
      {removedItems.length > 0 && (
        <ItemGroupCard
          title={`${formatCount(removedItems.length, 'item')} will leave your closet`}
          message="On this phone, but not in the backup."
          items={removedItems}
        />
      )}
      {previousWardrobe && (
        <Banner
          icon={TriangleAlert}
          tone="error"
          message={`Only one previous wardrobe is kept. The one replaced on ${formatDate(toLocalDate(previousWardrobe.replacedAt))}, with ${formatCount(previousWardrobe.wardrobe.items.length, 'item')}, will be deleted for good.`}
        />
      )}
    </ConfirmationSheet>
  );
}
