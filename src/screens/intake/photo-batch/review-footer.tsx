import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { TextButton } from '../../../components/controls/text-button';
import { ItemThumbnail } from '../../../components/item-thumbnail';
import { BottomPanel } from '../../../components/layout/bottom-panel';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../../components/theme/tokens';
import { useHasLargeText } from '../../../components/use-has-large-text';
import type { BatchPhoto } from '../../../state/photo-batch';
import { itemsByIdAtom } from '../../../state/wardrobe-atoms';
import type { BatchReview } from './use-batch-review';

interface ReviewFooterProps {
  batchReview: BatchReview;
  /** Undefined while the next photo is being imported. */
  currentPhoto: BatchPhoto | undefined;
}

/** The result of the last review with Undo, and Skip. */
export function ReviewFooter({ batchReview, currentPhoto }: ReviewFooterProps): ReactNode {
  const { reviews, undoLastReview, skipPhoto } = batchReview;
  const hasLargeText = useHasLargeText();
  const lastReview = reviews.at(-1);
  const savedItem = useAtomValue(itemsByIdAtom).get(lastReview?.assignment?.itemId ?? '');
  const unsavedText = lastReview ? 'Photo skipped' : 'Each item is saved as you go';
  return (
    <BottomPanel style={styles.panel}>
      {savedItem && !hasLargeText && <ItemThumbnail item={savedItem} size={MIN_TOUCH_SIZE} />}
      <View style={styles.status}>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {savedItem ? 'Saved' : unsavedText}
        </AppText>
        {savedItem && (
          <AppText variant="smallMedium" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {savedItem.name}
          </AppText>
        )}
      </View>
      {lastReview && <TextButton label="Undo" onPress={undoLastReview} />}
      <Button
        label="Skip"
        variant="secondary"
        isCompact
        isDisabled={!currentPhoto}
        onPress={() => currentPhoto && skipPhoto(currentPhoto)}
      />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
  status: { flex: 1 },
});
