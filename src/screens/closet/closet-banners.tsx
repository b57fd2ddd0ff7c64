import { useRouter } from 'expo-router';
import { atom, useAtom, useAtomValue, useStore } from 'jotai';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import type { ReactNode } from 'react';

import { Banner, type BannerProps } from '../../components/layout/banner';
import { finishLaundry, isInLaundry, revertFinishLaundry } from '../../domain/items/laundry';
import { formatCount, formatNumber } from '../../domain/text/format-count';
import { backupPromptMessageAtom, dismissBackupPrompt } from '../../state/backup-status';
import { batchPhotosAtom } from '../../state/photo-batch';
import { useAppActions } from '../../state/use-app-actions';
import { invalidRecordCountAtom, itemsAtom } from '../../state/wardrobe-atoms';
import { useCutoutQueueBanner, useCutoutReviewBanner } from './cutouts/use-cutout-banners';
import { useOpenAddRoute } from './use-open-add-route';

/** More banners would push the first row of items off a small screen. */
const MAX_BANNER_COUNT = 2;

/** Not persisted, so it resets at launch. */
const isInvalidRecordBannerDismissedAtom = atom(false);

/** The highest-priority banners above the Closet's content. */
export function ClosetBanners(): ReactNode {
  // The first MAX_BANNER_COUNT entries are never hidden.
  const bannersByPriority = [
    useInvalidRecordBanner(),
    useBackupBanner(),
    usePhotoBatchBanner(),
    useCutoutQueueBanner(),
    useLaundryBanner(),
    useCutoutReviewBanner(),
  ];
  return bannersByPriority
    .flatMap((banner, index) => (banner ? <Banner key={index} {...banner} hasBottomMargin /> : []))
    .slice(0, MAX_BANNER_COUNT);
}

function useInvalidRecordBanner(): BannerProps | null {
  const invalidRecordCount = useAtomValue(invalidRecordCountAtom);
  const [isDismissed, setIsDismissed] = useAtom(isInvalidRecordBannerDismissedAtom);
  if (invalidRecordCount === 0 || isDismissed) return null;
  return {
    icon: TriangleAlert,
    tone: 'error',
    message: `Skipped ${formatCount(invalidRecordCount, 'saved record')} that couldn't be read. Nothing was deleted.`,
    onDismiss: () => setIsDismissed(true),
  };
}

function useBackupBanner(): BannerProps | null {
  const router = useRouter();
  const store = useStore();
  const message = useAtomValue(backupPromptMessageAtom);
  if (message === null) return null;
  return {
    icon: HardDriveDownload,
    message,
    action: { label: 'Back up', onPress: () => router.navigate('/backup') },
    onDismiss: () => dismissBackupPrompt(store),
  };
}

function usePhotoBatchBanner(): BannerProps | null {
  const openAddRoute = useOpenAddRoute();
  const photoCount = useAtomValue(batchPhotosAtom).length;
  if (photoCount === 0) return null;
  return {
    icon: Images,
    message: `${formatCount(photoCount, 'photo')} to review`,
    action: { label: 'Continue', onPress: () => openAddRoute('/items/photo-batch') },
  };
}

function useLaundryBanner(): BannerProps | null {
  const { commitWithUndo } = useAppActions();
  const laundryCount = useAtomValue(itemsAtom).filter(isInLaundry).length;
  if (laundryCount === 0) return null;

  const countText = formatCount(laundryCount, 'item');
  const undoOptions = { message: `${countText} back in your closet`, undo: revertFinishLaundry };
  return {
    icon: WashingMachine,
    message: `${formatNumber(laundryCount)} in the laundry`,
    action: { label: 'Laundry done', onPress: () => commitWithUndo(finishLaundry, undoOptions) },
  };
}
