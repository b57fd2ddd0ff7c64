import { useRouter } from 'expo-router';
import { atom, useAtom, useAtomValue, useStore } from 'jotai';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import type { ReactNode } from 'react';

import { Banner } from '../../components/layout/banner';
import { finishLaundry, isInLaundry, revertFinishLaundry } from '../../domain/items/laundry';
import { formatCount } from '../../domain/text/format-count';
import { backupPromptMessageAtom, dismissBackupPrompt } from '../../state/backup-status';
import { batchPhotosAtom } from '../../state/photo-batch';
import { useAppActions } from '../../state/use-app-actions';
import { invalidRecordCountAtom, itemsAtom } from '../../state/wardrobe-atoms';
import { ClosetCutoutBanner } from './cutouts/cutout-banners';
import { useOpenAddRoute } from './use-open-add-route';

/** Not persisted, so it resets at launch. */
const isInvalidRecordBannerDismissedAtom = atom(false);

/** The notices above the Closet's content. Each supplies its own bottom margin. */
export function ClosetBanners(): ReactNode {
  return (
    <>
      <InvalidRecordBanner />
      <PhotoBatchBanner />
      <ClosetCutoutBanner />
      <BackupBanner />
      <LaundryBanner />
    </>
  );
}

function InvalidRecordBanner(): ReactNode {
  const invalidRecordCount = useAtomValue(invalidRecordCountAtom);
  const [isDismissed, setIsDismissed] = useAtom(isInvalidRecordBannerDismissedAtom);
  if (invalidRecordCount === 0 || isDismissed) return null;
  return (
    <Banner
      hasBottomMargin
      icon={TriangleAlert}
      tone="error"
      message={`Skipped ${formatCount(invalidRecordCount, 'saved record')} that couldn't be read. Nothing was deleted.`}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}

function PhotoBatchBanner(): ReactNode {
  const openAddRoute = useOpenAddRoute();
  const photoCount = useAtomValue(batchPhotosAtom).length;
  if (photoCount === 0) return null;
  return (
    <Banner
      hasBottomMargin
      icon={Images}
      message={`${formatCount(photoCount, 'photo')} to review`}
      action={{ label: 'Continue', onPress: () => openAddRoute('/items/photo-batch') }}
    />
  );
}

function BackupBanner(): ReactNode {
  const router = useRouter();
  const store = useStore();
  const message = useAtomValue(backupPromptMessageAtom);
  if (message === null) return null;
  return (
    <Banner
      hasBottomMargin
      icon={HardDriveDownload}
      message={message}
      action={{ label: 'Back up', onPress: () => router.navigate('/backup') }}
      onDismiss={() => dismissBackupPrompt(store)}
    />
  );
}

function LaundryBanner(): ReactNode {
  const { commitWithUndo } = useAppActions();
  const laundryCount = useAtomValue(itemsAtom).filter(isInLaundry).length;
  if (laundryCount === 0) return null;

  const countText = formatCount(laundryCount, 'item');
  const undoOptions = { message: `${countText} back in your closet`, undo: revertFinishLaundry };
  return (
    <Banner
      hasBottomMargin
      icon={WashingMachine}
      message={`${laundryCount} in the laundry`}
      action={{
        label: 'Laundry done',
        onPress: () => commitWithUndo(finishLaundry, undoOptions),
      }}
    />
  );
}
