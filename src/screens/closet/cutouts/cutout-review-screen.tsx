import { useAtomValue } from 'jotai';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';

import { IconArtwork } from '../../../components/icon-artwork';
import { ScrollingEmptyState } from '../../../components/layout/empty-state';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen } from '../../../components/layout/screen';
import { useGoBack } from '../../../components/use-go-back';
import { cutoutReviewItemsAtom } from '../../../state/cutouts/cutout-atoms';
import { CutoutReview } from './cutout-review';

/** Shows each uncertain cut-out in turn. */
export function CutoutReviewScreen(): ReactNode {
  const goBack = useGoBack();
  const items = useAtomValue(cutoutReviewItemsAtom);
  // The displayed item is kept until it is reviewed, even when the queue adds one before it.
  const [displayedItemId, setDisplayedItemId] = useState<string>();
  const item = items.find(({ id }) => id === displayedItemId) ?? items[0];
  if (item?.id !== displayedItemId) setDisplayedItemId(item?.id);

  if (item) return <CutoutReview item={item} followingCount={items.length - 1} />;
  return (
    <Screen>
      <NavigationHeader />
      <ScrollingEmptyState
        artwork={<IconArtwork icon={Scissors} />}
        title="All cut-outs reviewed"
        message="To switch between a photo and its cut-out, open the item and tap its picture."
        action={{ label: 'Done', onPress: goBack }}
      />
    </Screen>
  );
}
