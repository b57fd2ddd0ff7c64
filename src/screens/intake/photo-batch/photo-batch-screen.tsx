import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { TextButton } from '../../../components/controls/text-button';
import { selectRecords } from '../../../domain/wardrobe/records';
import { batchPhotosAtom, queuedSourceUrisAtom } from '../../../state/photo-batch';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { PhotoSummary } from '../photo-summary';
import { BatchMenu } from './batch-menu';
import { BatchStart } from './batch-start';
import { ImportFailureBanner } from './import-failure-banner';
import { PhotoSpinner } from './photo-spinner';
import { ReviewStep } from './review-step';
import { useBatchPicker } from './use-batch-picker';
import { useBatchReview } from './use-batch-review';

/** The route parameter `source`, `camera` or `library`, opens that picker at once. */
export function PhotoBatchScreen(): ReactNode {
  const { source } = useLocalSearchParams<{ source?: string }>();
  const { pickPhotos, isPicking, permissionSheet } = useBatchPicker();
  const batchReview = useBatchReview();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = (): void => setIsMenuOpen(true);

  const remainingCount =
    useAtomValue(batchPhotosAtom).length + useAtomValue(queuedSourceUrisAtom).length;
  const savedItemIds = batchReview.reviews.flatMap(({ assignment }) => assignment?.itemId ?? []);
  const savedItems = selectRecords(useAtomValue(itemsAtom), savedItemIds);

  const openInitialSource = useEffectEvent(() => {
    if (source === 'camera' || source === 'library') void pickPhotos(source);
  });
  useEffect(() => openInitialSource(), []);

  function renderStep(): ReactNode {
    if (remainingCount > 0) {
      return (
        <ReviewStep
          batchReview={batchReview}
          remainingCount={remainingCount}
          onMenuPress={openMenu}
        />
      );
    }
    const undoButton = batchReview.reviews.length > 0 && (
      <TextButton
        label={savedItems.length > 0 ? 'Undo last' : 'Undo'}
        maxFontSizeMultiplier={1.4}
        onPress={batchReview.undoLastReview}
      />
    );
    const headerButton = isPicking ? <PhotoSpinner /> : undoButton;
    if (savedItems.length === 0) {
      return <BatchStart headerButton={headerButton} onPick={pickPhotos} />;
    }
    return (
      <PhotoSummary
        items={savedItems}
        banner={<ImportFailureBanner />}
        headerButton={headerButton}
        secondaryAction={{ label: 'Add more', onPress: openMenu }}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <BatchMenu
        isOpen={isMenuOpen}
        remainingCount={remainingCount}
        onPick={pickPhotos}
        onClose={() => setIsMenuOpen(false)}
      />
      {permissionSheet}
    </>
  );
}
