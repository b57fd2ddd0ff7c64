import { useStore } from 'jotai';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../../components/layout/list-row';
import { DiscardSheet } from '../../../components/overlays/discard-sheet';
import { Sheet } from '../../../components/overlays/sheet';
import { formatCount } from '../../../domain/text/format-count';
import { discardPhotoBatch } from '../../../state/photo-batch';
import type { PhotoSource } from '../../shared/photos/use-photo-picker';

interface BatchMenuProps {
  /** The number of unreviewed photos. */
  remainingCount: number;
  onPick: (source: PhotoSource) => unknown;
  onClose: () => void;
}

export function BatchMenu({ remainingCount, onPick, onClose }: BatchMenuProps): ReactNode {
  const store = useStore();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const discardLabel = `Discard ${formatCount(remainingCount, 'remaining photo')}`;

  function handleSourcePress(source: PhotoSource): void {
    onClose();
    onPick(source);
  }

  function handleDiscardPress(): Promise<void> {
    onClose();
    return discardPhotoBatch(store);
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardSheet
        title={`${discardLabel}?`}
        message="Photos you took here can't be brought back. Your photo library and the items you already saved stay as they are."
        cancelLabel="Cancel"
        onDiscard={handleDiscardPress}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Photos" onClose={onClose}>
      <View>
        <ListRow
          icon={Camera}
          label="Take more photos"
          hasChevron={false}
          onPress={() => handleSourcePress('camera')}
        />
        <ListRow
          icon={Images}
          label="Add more from library"
          hasChevron={false}
          onPress={() => handleSourcePress('library')}
        />
        {remainingCount > 0 && (
          <ListRow
            icon={Trash}
            label={discardLabel}
            isDestructive
            hasChevron={false}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
      </View>
    </Sheet>
  );
}
