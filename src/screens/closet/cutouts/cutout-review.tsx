import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { ItemThumbnail } from '../../../components/item-thumbnail';
import { NavigationHeader } from '../../../components/layout/headers';
import { Screen, ScreenScrollView } from '../../../components/layout/screen';
import { setCutoutApplied } from '../../../domain/cutouts/cutout-transitions';
import type { Item } from '../../../domain/items/item';
import { useAppActions } from '../../../state/use-app-actions';
import { ItemPreview } from '../item-preview';

/** The height of the header, the footer, the insets and the gaps around the two pictures. */
const SURROUNDING_HEIGHT = 300;
const CUTOUT_HEIGHT_FRACTION = 0.74;
const DOUBLE_TAP_MILLISECONDS = 300;

interface CutoutReviewProps {
  item: Item;
  /** The number of reviews after this one. */
  followingCount?: number;
}

/** A screen that shows an uncertain cut-out above its original, and asks which one to display. */
export function CutoutReview({ item, followingCount = 0 }: CutoutReviewProps): ReactNode {
  const picturesHeight = useWindowDimensions().height - SURROUNDING_HEIGHT;
  const { commitTransition } = useAppActions();

  async function commitChoice(isApplied: boolean): Promise<void> {
    await commitTransition((wardrobe) => setCutoutApplied(wardrobe, item.id, isApplied));
    // A button ignores presses until this resolves, so a double tap does not decide the next item.
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MILLISECONDS));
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
      <ScreenScrollView>
        <ItemPreview
          item={{ ...item, cutoutStatus: 'applied' }}
          height={picturesHeight * CUTOUT_HEIGHT_FRACTION}
        />
        <View style={styles.comparison}>
          <ItemThumbnail item={item} size={picturesHeight * (1 - CUTOUT_HEIGHT_FRACTION)} />
          <View style={styles.question}>
            <AppText role="heading" variant="heading">
              Check this one
            </AppText>
            <AppText variant="small" color="textSecondary">
              It was hard to cut out. Is anything missing?
            </AppText>
            {followingCount > 0 && (
              <AppText
                variant="smallMedium"
                color="accent"
              >{`${followingCount} more to check`}</AppText>
            )}
          </View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  question: { flex: 1, gap: 4 },
});
