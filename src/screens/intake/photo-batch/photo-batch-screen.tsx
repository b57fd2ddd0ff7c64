import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { IconButton } from '../../../components/controls/icon-button';
import { TextButton } from '../../../components/controls/text-button';
import { Screen } from '../../../components/layout/screen';
import { useTheme } from '../../../components/theme/theme';
import { selectRecords } from '../../../domain/wardrobe/records';
import { batchPhotosAtom, queuedSourceUrisAtom } from '../../../state/photo-batch';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { PhotoStackArtwork } from '../photo-stack-artwork';
import { PhotoSummary } from '../photo-summary';
import { StepHeader } from '../step-header';
import { BatchMenu } from './batch-menu';
import { BatchStart } from './batch-start';
import { ImportFailureBanner } from './import-failure-banner';
import { PhotoReviewForm } from './photo-review-form';
import { ReviewFooter } from './review-footer';
import { useBatchPicker } from './use-batch-picker';
import { useBatchReview, type BatchReview } from './use-batch-review';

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
      <TextButton label="Undo last" onPress={batchReview.undoLastReview} />
    );
    if (savedItems.length === 0) {
      return <BatchStart headerButton={isPicking ? <Spinner /> : undoButton} onPick={pickPhotos} />;
    }
    return (
      <PhotoSummary
        items={savedItems}
        banner={<ImportFailureBanner />}
        headerButton={isPicking ? <Spinner /> : undoButton}
        secondaryAction={{ label: 'Add more', onPress: openMenu }}
      />
    );
  }

  return (
    <>
      {renderStep()}
      {isMenuOpen && (
        <BatchMenu
          remainingCount={remainingCount}
          onPick={pickPhotos}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {permissionSheet}
    </>
  );
}

interface ReviewStepProps {
  batchReview: BatchReview;
  remainingCount: number;
  onMenuPress: () => void;
}

function ReviewStep({ batchReview, remainingCount, onMenuPress }: ReviewStepProps): ReactNode {
  const [photo] = useAtomValue(batchPhotosAtom);
  const reviewCount = batchReview.reviews.length;
  return (
    <Screen>
      <StepHeader
        noun="Photo"
        completedCount={reviewCount}
        totalCount={reviewCount + remainingCount}
      >
        <IconButton icon={Ellipsis} label="More options" onPress={onMenuPress} />
      </StepHeader>
      {photo ? (
        <PhotoReviewForm key={photo.fileName} photo={photo} onSave={batchReview.savePhoto} />
      ) : (
        <View style={styles.loading}>
          <PhotoStackArtwork />
          <AppText variant="heading" align="center">
            Preparing your photos
          </AppText>
          <Spinner />
        </View>
      )}
      <ReviewFooter batchReview={batchReview} currentPhoto={photo} />
    </Screen>
  );
}

function Spinner(): ReactNode {
  return <ActivityIndicator aria-label="Loading photos" color={useTheme().colors.accent} />;
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center', gap: 16 },
});
