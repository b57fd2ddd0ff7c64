import Hourglass from 'lucide-react-native/icons/hourglass';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { SegmentedControl } from '../../../components/controls/segmented-control';
import { Banner } from '../../../components/layout/banner';
import { isCutoutPending } from '../../../domain/cutouts/cutout-status';
import { cancelCutouts, setCutoutApplied } from '../../../domain/cutouts/cutout-transitions';
import type { Item } from '../../../domain/items/item';
import { useAppActions } from '../../../state/use-app-actions';
import { useBackgroundRemoval } from './use-background-removal';
import { useHaltedQueueBanner } from './use-cutout-banners';
import { useCutoutProgress } from './use-cutout-progress';

const PHOTO_VERSIONS = ['original', 'cutout'] as const;
const PHOTO_VERSION_LABELS = { original: 'Original', cutout: 'Cut-out' };

interface CutoutControlsProps {
  item: Item;
  isPhotoMissing: boolean;
}

/** The switch between an item's original and its cut-out, or the step that leads to a cut-out. */
export function CutoutControls({ item, isPhotoMissing }: CutoutControlsProps): ReactNode {
  const { commitTransition } = useAppActions();
  const { isSupported, removeBackgrounds } = useBackgroundRemoval();

  if (item.cutoutFileName !== null) {
    return (
      <SegmentedControl
        label="Picture to show"
        optionRole="radio"
        options={PHOTO_VERSIONS}
        optionLabels={PHOTO_VERSION_LABELS}
        value={item.cutoutStatus === 'applied' ? 'cutout' : 'original'}
        onChange={(version) =>
          commitTransition((wardrobe) => setCutoutApplied(wardrobe, item.id, version === 'cutout'))
        }
      />
    );
  }
  if (isPhotoMissing) return null;
  if (!isSupported) {
    return (
      <AppText variant="small" color="textSecondary" align="center">
        {"This phone can't remove backgrounds, but you can paste a cut-out."}
      </AppText>
    );
  }
  if (isCutoutPending(item)) return <PendingCutoutBanner itemId={item.id} />;

  const removeBackground = (): Promise<boolean> => removeBackgrounds([item.id]);
  return item.cutoutStatus === 'failed' ? (
    <Banner
      icon={TriangleAlert}
      tone="error"
      message="Couldn't cut it out"
      action={{ label: 'Try again', onPress: removeBackground }}
    />
  ) : (
    <Button icon={Scissors} label="Remove background" isCompact onPress={removeBackground} />
  );
}

function PendingCutoutBanner({ itemId }: { itemId: string }): ReactNode {
  const { commitTransition } = useAppActions();
  const progress = useCutoutProgress(itemId);
  const haltedQueueBanner = useHaltedQueueBanner();
  if (progress === 'halted') return <Banner {...haltedQueueBanner} />;
  return (
    <Banner
      icon={progress === 'running' ? Scissors : Hourglass}
      message={progress === 'running' ? 'Cutting this out…' : 'Waiting to cut this out…'}
      action={{
        label: 'Cancel',
        onPress: () => commitTransition((wardrobe) => cancelCutouts(wardrobe, itemId)),
      }}
    />
  );
}
