import { useRouter } from 'expo-router';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/layout/banner';
import { GRID_GAP } from '../../../components/theme/tokens';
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

export function HaltedQueueBanner(): ReactNode {
  const setIsHalted = useSetAtom(isCutoutQueueHaltedAtom);
  const { commitTransition } = useAppActions();

  async function handleRetryPress(): Promise<void> {
    await commitTransition(retryFailedCutouts);
    setIsHalted(false);
  }

  return (
    <Banner
      icon={TriangleAlert}
      tone="error"
      message="Cut-outs are paused. Your phone may be low on space or memory."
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

  function renderBanner(): ReactNode {
    if (hasCrashNotice) {
      return (
        <Banner
          icon={TriangleAlert}
          tone="error"
          message="The app closed twice while removing a background, so automatic removal is off. Turn it back on in Settings."
          onDismiss={() => setHasCrashNotice(false)}
        />
      );
    }
    if (isHalted && pendingCount > 0) return <HaltedQueueBanner />;
    // One photo shows its progress on its card only, so the grid does not shift after each save.
    if (pendingCount > 1 && imageSegmenter.isSupported()) {
      return (
        <Banner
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
        icon={Scissors}
        message={`${formatCount(reviewCount, 'cut-out')} to review`}
        action={{ label: 'Review', onPress: () => router.navigate('/items/cutouts') }}
      />
    );
  }

  const banner = renderBanner();
  return banner && <View style={styles.banner}>{banner}</View>;
}

const styles = StyleSheet.create({ banner: { marginBottom: GRID_GAP } });
