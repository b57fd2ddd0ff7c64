import { useRouter } from 'expo-router';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/layout/banner';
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

export function HaltedQueueBanner({ hasBottomMargin }: { hasBottomMargin?: boolean }): ReactNode {
  const setIsHalted = useSetAtom(isCutoutQueueHaltedAtom);
  const { commitTransition } = useAppActions();

  async function handleRetryPress(): Promise<void> {
    await commitTransition(retryFailedCutouts);
    setIsHalted(false);
  }

  return (
    <Banner
      hasBottomMargin={hasBottomMargin}
      icon={TriangleAlert}
      tone="error"
      message="Cut-outs paused. Free up some space."
      action={{ label: 'Try again', onPress: handleRetryPress }}
    />
  );
}

/** The Closet's one notice about cut-outs: a fault, else a batch's progress, else the reviews. */
export function ClosetCutoutBanner(): ReactNode {
  const router = useRouter();
  const { imageSegmenter } = useServices();
  const { commitTransition } = useAppActions();
  const [hasCrashNotice, setHasCrashNotice] = useAtom(hasCutoutCrashNoticeAtom);
  const isHalted = useAtomValue(isCutoutQueueHaltedAtom);
  const pendingCount = useAtomValue(pendingCutoutCountAtom);
  const reviewCount = useAtomValue(cutoutReviewItemsAtom).length;

  if (hasCrashNotice) {
    return (
      <Banner
        hasBottomMargin
        icon={TriangleAlert}
        tone="error"
        message="Automatic cut-outs closed the app twice, so they're now off in Settings."
        onDismiss={() => setHasCrashNotice(false)}
      />
    );
  }
  if (isHalted && pendingCount > 0) return <HaltedQueueBanner hasBottomMargin />;
  // One photo shows its progress on its card only, so the grid does not shift after each save.
  if (pendingCount > 1 && imageSegmenter.isSupported()) {
    return (
      <Banner
        hasBottomMargin
        icon={Scissors}
        message={`Removing ${formatCount(pendingCount, 'background')}`}
        action={{
          label: 'Stop',
          onPress: () => commitTransition((wardrobe) => cancelCutouts(wardrobe)),
        }}
      />
    );
  }
  if (reviewCount === 0) return null;
  return (
    <Banner
      hasBottomMargin
      icon={Scissors}
      message={`${formatCount(reviewCount, 'cut-out')} to review`}
      action={{ label: 'Review', onPress: () => router.navigate('/items/cutouts') }}
    />
  );
}
