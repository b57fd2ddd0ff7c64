import { useStore } from 'jotai';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ActionSheet } from '../../../components/overlays/action-sheet';
import { DiscardSheet } from '../../../components/overlays/discard-sheet';
import { formatCount } from '../../../domain/text/format-count';
import { discardPhotoBatch } from '../../../state/photo-batch';
import type { PhotoSource } from '../../shared/photos/use-photo-picker';

interface BatchMenuProps {
  isOpen: boolean;
  /** The number of unreviewed photos. */
  remainingCount: number;
  onPick: (source: PhotoSource) => unknown;
  onClose: () => void;
}

/** Stays mounted while closed, because the confirmation of its last action follows the menu. */
export function BatchMenu({ isOpen, remainingCount, onPick, onClose }: BatchMenuProps): ReactNode {
  const store = useStore();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function handleDiscardPress(): Promise<void> {
    setIsConfirmingDiscard(false);
    return discardPhotoBatch(store);
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardSheet
        title={`Discard ${formatCount(remainingCount, 'photo')}?`}
        message="Photos you took here can't be brought back. Your photo library and the items you already saved stay as they are."
        cancelLabel="Keep reviewing"
        onDiscard={handleDiscardPress}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  if (!isOpen) return null;

  const pickActions = [
    { icon: Camera, label: 'Take more photos', onPress: () => onPick('camera') },
    { icon: Images, label: 'Add more from library', onPress: () => onPick('library') },
  ];
  const discardAction = {
    icon: Trash,
    label: `Discard ${formatCount(remainingCount, 'remaining photo')}`,
    isDestructive: true,
    onPress: () => setIsConfirmingDiscard(true),
  };
  const actions = remainingCount > 0 ? [...pickActions, discardAction] : pickActions;
  return <ActionSheet title="Photos" actions={actions} onClose={onClose} />;
}
