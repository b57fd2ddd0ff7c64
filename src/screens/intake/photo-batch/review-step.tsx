import { useFocusEffect } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { IconButton } from '../../../components/controls/icon-button';
import { Screen } from '../../../components/layout/screen';
import { batchPhotosAtom } from '../../../state/photo-batch';
import { toastEdgeAtom } from '../../../state/toasts';
import { PhotoStackArtwork } from '../photo-stack-artwork';
import { StepHeader } from '../step-header';
import { PhotoReviewForm } from './photo-review-form';
import { PhotoSpinner } from './photo-spinner';
import { ReviewFooter } from './review-footer';
import type { BatchReview } from './use-batch-review';

interface ReviewStepProps {
  batchReview: BatchReview;
  remainingCount: number;
  onMenuPress: () => void;
}

export function ReviewStep({
  batchReview,
  remainingCount,
  onMenuPress,
}: ReviewStepProps): ReactNode {
  const [photo] = useAtomValue(batchPhotosAtom);
  const reviewCount = batchReview.reviews.length;

  // At the bottom, a toast would cover the garment types.
  const setToastEdge = useSetAtom(toastEdgeAtom);
  useFocusEffect(() => {
    setToastEdge('top');
    return () => setToastEdge('bottom');
  });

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
          <PhotoSpinner />
        </View>
      )}
      <ReviewFooter batchReview={batchReview} currentPhoto={photo} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center', gap: 16 },
});
