import Scissors from 'lucide-react-native/icons/scissors';
import SunSnow from 'lucide-react-native/icons/sun-snow';
import Tag from 'lucide-react-native/icons/tag';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import type { ReactNode } from 'react';

import { ActionSheet } from '../../../components/overlays/action-sheet';
import { canRemoveBackground } from '../../../domain/cutouts/cutout-status';
import { formatCount } from '../../../domain/text/format-count';
import { selectRecords } from '../../../domain/wardrobe/records';
import { useAppActions } from '../../../state/use-app-actions';
import { useWardrobeWithoutMissingPhotos } from '../../shared/use-wardrobe-without-missing-photos';
import { useBackgroundRemoval } from '../cutouts/use-background-removal';
import type { ItemsSheetProps } from '../items-sheet-props';

export type EditSheetName = 'seasons' | 'tags' | 'availability';

interface EditMenuProps extends ItemsSheetProps {
  onOpenSheet: (sheetName: EditSheetName) => void;
}

export function EditMenu({ items, onOpenSheet, onFinish, onClose }: EditMenuProps): ReactNode {
  const { showToast } = useAppActions();
  const { isSupported, removeBackgrounds } = useBackgroundRemoval();
  const wardrobe = useWardrobeWithoutMissingPhotos();
  const selectedIds = items.map(({ id }) => id);
  const itemsWithBackground = selectRecords(wardrobe.items, selectedIds).filter(
    canRemoveBackground,
  );
  const backgroundCount = itemsWithBackground.length;

  async function handleRemoveBackgroundsPress(): Promise<void> {
    const isQueued = await removeBackgrounds(itemsWithBackground.map(({ id }) => id));
    if (!isQueued) return;
    onFinish();
    showToast({ message: `Removing ${formatCount(backgroundCount, 'background')}` });
  }

  const backgroundAction = {
    icon: Scissors,
    label: 'Remove backgrounds',
    description: `${formatCount(backgroundCount, 'photo')} to cut out`,
    onPress: handleRemoveBackgroundsPress,
  };
  const actions = [
    {
      icon: SunSnow,
      label: 'Set seasons',
      description: 'Summer, winter or all year',
      onPress: () => onOpenSheet('seasons'),
    },
    {
      icon: Tag,
      label: 'Set tags',
      description: 'Your own groups',
      onPress: () => onOpenSheet('tags'),
    },
    {
      icon: WashingMachine,
      label: 'Set availability',
      description: 'Laundry, storage or archive',
      onPress: () => onOpenSheet('availability'),
    },
    ...(isSupported && backgroundCount > 0 ? [backgroundAction] : []),
  ];
  return (
    <ActionSheet
      title={`Edit ${formatCount(items.length, 'item')}`}
      actions={actions}
      onClose={onClose}
    />
  );
}
