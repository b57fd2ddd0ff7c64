import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import type { ButtonProps } from '../../../components/controls/button';
import { GarmentArtwork, type ArtworkGarment } from '../../../components/garment-artwork';
import { ScrollingEmptyState } from '../../../components/layout/empty-state';
import { useHasCompactHeight } from '../../../components/use-has-compact-height';
import type { MissingItems } from '../../../domain/suggestions/missing-items';
import { useFilteredClosetLink } from '../use-filtered-closet-link';

/** Leaves room for two buttons in a compact window. */
const COMPACT_ARTWORK_SIZE = 100;

const SHIRT: ArtworkGarment = { illustrationId: 'shirt', colors: ['lightBlue'] };
const JEANS: ArtworkGarment = { illustrationId: 'jeans', colors: ['blue'] };
const SWEATER: ArtworkGarment = { illustrationId: 'sweater', colors: ['green'] };
const T_SHIRT: ArtworkGarment = { illustrationId: 'tshirt', colors: ['white'] };
const SKIRT: ArtworkGarment = { illustrationId: 'pleatedSkirt', colors: ['olive'] };

const ARTWORKS: Record<
  MissingItems['cause'],
  Record<'left' | 'center' | 'right', ArtworkGarment>
> = {
  base: {
    left: JEANS,
    center: SHIRT,
    right: { illustrationId: 'midiDress', colors: ['burgundy'] },
  },
  top: { left: SHIRT, center: T_SHIRT, right: SWEATER },
  bottom: { left: { illustrationId: 'chinos', colors: ['beige'] }, center: JEANS, right: SKIRT },
  layer: {
    left: { illustrationId: 'pufferJacket', colors: ['olive'] },
    center: { illustrationId: 'woolCoat', colors: ['tan'] },
    right: { illustrationId: 'peacoat', colors: ['navy'] },
  },
  excludedPair: { left: SKIRT, center: SHIRT, right: JEANS },
  combination: { left: JEANS, center: T_SHIRT, right: SKIRT },
};

interface MissingItemsStateProps {
  missingItems: MissingItems;
  secondaryAction?: ButtonProps;
}

/** Shows `missingItems`, with a link to the screen that resolves its cause. */
export function MissingItemsState({
  missingItems,
  secondaryAction,
}: MissingItemsStateProps): ReactNode {
  const router = useRouter();
  const { cause, isUnavailable, title, message } = missingItems;
  const openFilteredCloset = useFilteredClosetLink();
  const artworkSize = useHasCompactHeight() ? COMPACT_ARTWORK_SIZE : undefined;

  function createAction(): ButtonProps {
    if (isUnavailable) {
      return {
        label: 'Show those items',
        onPress: () => openFilteredCloset({ availabilityStatuses: ['laundry', 'storage'] }),
      };
    }
    return cause === 'excludedPair'
      ? { label: 'Go to Settings', onPress: () => router.navigate('/settings') }
      : { label: 'Add clothes', onPress: () => router.navigate('/items/quick-add') };
  }

  return (
    <ScrollingEmptyState
      artwork={<GarmentArtwork {...ARTWORKS[cause]} size={artworkSize} />}
      title={title}
      message={message}
      action={createAction()}
      secondaryAction={secondaryAction}
    />
  );
}
