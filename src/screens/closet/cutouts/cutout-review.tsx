import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { ItemThumbnail } from '../../../components/item-thumbnail';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../../components/layout/screen';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { setCutoutApplied } from '../../../domain/cutouts/cutout-transitions';
import type { Item } from '../../../domain/items/item';
import { formatNumber } from '../../../domain/text/format-count';
import { useAppActions } from '../../../state/use-app-actions';
import { ItemPreview } from '../photo/item-preview';

interface CutoutReviewProps {
  item: Item;
  /** The number of reviews after this one. */
  followingCount?: number;
}

/** A screen that shows an uncertain cut-out above its original, and asks which one to display. */
export function CutoutReview({ item, followingCount = 0 }: CutoutReviewProps): ReactNode {
  const originalSize = useColumnWidth(3);
  const { commitTransition } = useAppActions();

  function commitChoice(isApplied: boolean): Promise<unknown> {
    return commitTransition((wardrobe) => setCutoutApplied(wardrobe, item.id, isApplied));
  }

  const footer = (
    <>
      <Button label="Use cut-out" onPress={() => commitChoice(true)} />
      <Button label="Keep original" variant="secondary" onPress={() => commitChoice(false)} />
    </>
  );
  return (
    <Screen footer={footer}>
      <NavigationHeader title={item.name} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ItemPreview item={{ ...item, cutoutStatus: 'applied' }} />
        <View style={styles.comparison}>
          <ItemThumbnail item={item} size={originalSize} />
          <View style={styles.question}>
            <AppText role="heading" variant="heading">
              Is it all there?
            </AppText>
            <AppText variant="small" color="textSecondary">
              It was hard to cut out.
            </AppText>
            {followingCount > 0 && (
              <AppText variant="smallMedium">{formatNumber(followingCount)} more to review</AppText>
            )}
          </View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 4, gap: 16 },
  comparison: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  question: { flex: 1, gap: 4 },
});
