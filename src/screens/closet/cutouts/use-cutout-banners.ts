import { useRouter } from 'expo-router';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { BannerProps } from '../../../components/layout/banner';
import { cancelCutouts, retryFailedCutouts } from '../../../domain/cutouts/cutout-transitions';
import { formatCount } from '../../../domain/text/format-count';
import { useServices } from '../../../services/services';
import {
  cutoutReviewItemsAtom,
  hasCutoutCrashNoticeAtom,
  isCutoutQueueHaltedAtom,
  pendingCutoutCountAtom,
} from '../../../state/cutouts/cutout-atoms';
import { useAppActions } from '../../../state/use-app-actions';

export function useHaltedQueueBanner(): BannerProps {
  const setIsHalted = useSetAtom(isCutoutQueueHaltedAtom);
  const { commitTransition } = useAppActions();

  async function handleRetryPress(): Promise<void> {
    await commitTransition(retryFailedCutouts);
    setIsHalted(false);
  }

  return {
    icon: TriangleAlert,
    tone: 'error',
    message: 'Cut-outs paused. Free up some space.',
    action: { label: 'Try again', onPress: handleRetryPress },
  };
}

/** Returns the banner for a failure of the queue, else for its progress, else null. */
export function useCutoutQueueBanner(): BannerProps | null {
  const { imageSegmenter } = useServices();
  const { commitTransition } = useAppActions();
  const [hasCrashNotice, setHasCrashNotice] = useAtom(hasCutoutCrashNoticeAtom);
  const isHalted = useAtomValue(isCutoutQueueHaltedAtom);
  const pendingCount = useAtomValue(pendingCutoutCountAtom);
  const haltedQueueBanner = useHaltedQueueBanner();

  if (hasCrashNotice) {
    return {
      icon: TriangleAlert,
      tone: 'error',
      message: "Automatic cut-outs closed the app twice, so they're now off in Settings.",
      onDismiss: () => setHasCrashNotice(false),
    };
  }
  if (isHalted && pendingCount > 0) return haltedQueueBanner;
  // One photo shows its progress on its card only, so the grid does not shift after each save.
  if (pendingCount <= 1 || !imageSegmenter.isSupported()) return null;
  return {
    icon: Scissors,
    message: `Removing ${formatCount(pendingCount, 'background')}`,
    action: {
      label: 'Stop',
      onPress: () => commitTransition((wardrobe) => cancelCutouts(wardrobe)),
    },
  };
}

export function useCutoutReviewBanner(): BannerProps | null {
  const router = useRouter();
  const reviewCount = useAtomValue(cutoutReviewItemsAtom).length;
  if (reviewCount === 0) return null;
  return {
    icon: Scissors,
    message: `${formatCount(reviewCount, 'cut-out')} to review`,
    action: { label: 'Review', onPress: () => router.navigate('/items/cutouts') },
  };
}
