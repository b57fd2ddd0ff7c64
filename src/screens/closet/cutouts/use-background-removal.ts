import { useSetAtom } from 'jotai';

import { queueCutouts } from '../../../domain/cutouts/cutout-transitions';
import { useServices } from '../../../services/services';
import { isCutoutQueueHaltedAtom } from '../../../state/cutouts/cutout-atoms';
import { useAppActions } from '../../../state/use-app-actions';

interface BackgroundRemoval {
  isSupported: boolean;
  /** Queues the items that show a background, and resolves to true when that is committed. */
  removeBackgrounds: (itemIds: readonly string[]) => Promise<boolean>;
}

export function useBackgroundRemoval(): BackgroundRemoval {
  const { imageSegmenter } = useServices();
  const { commitTransition } = useAppActions();
  const setIsHalted = useSetAtom(isCutoutQueueHaltedAtom);

  async function removeBackgrounds(itemIds: readonly string[]): Promise<boolean> {
    const result = await commitTransition((wardrobe) => queueCutouts(wardrobe, itemIds));
    if (result.status !== 'committed') return false;
    setIsHalted(false);
    return true;
  }

  return { isSupported: imageSegmenter.isSupported(), removeBackgrounds };
}
