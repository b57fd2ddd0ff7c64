import { useAtomValue } from 'jotai';

import { useServices } from '../../../services/services';
import {
  activeCutoutItemIdAtom,
  isCutoutQueueHaltedAtom,
} from '../../../state/cutouts/cutout-atoms';

type CutoutProgress = 'unsupported' | 'halted' | 'waiting' | 'running';

/** Returns the state of the job of a pending item. */
export function useCutoutProgress(itemId: string): CutoutProgress {
  const { imageSegmenter } = useServices();
  const isHalted = useAtomValue(isCutoutQueueHaltedAtom);
  const activeItemId = useAtomValue(activeCutoutItemIdAtom);
  if (!imageSegmenter.isSupported()) return 'unsupported';
  if (isHalted) return 'halted';
  return activeItemId === itemId ? 'running' : 'waiting';
}
