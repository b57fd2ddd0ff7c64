import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';

import type { ArtworkGarment } from '../../../components/garment-artwork';
import { PlaceholderTile } from '../../../components/placeholder-tile';
import type { PackingList } from '../../../domain/packing/packing-list';
import { getScheduleStatus } from '../../../domain/packing/packing-schedule';
import { todayAtom } from '../../../state/app-store';
import { CombinationsCard } from './combinations-card';
import { PreviewCard, usePreviewSize } from './preview-card';
import type { PackedOutfits } from './use-packed-outfits';

const PLACEHOLDER_GARMENTS: readonly ArtworkGarment[] = [
  { illustrationId: 'tshirt', colors: ['pink'] },
  { illustrationId: 'jeans', colors: ['blue'] },
  { illustrationId: 'trench', colors: ['beige'] },
  { illustrationId: 'chelseaBoot', colors: ['tan'] },
];

interface PackingSuggestionsProps {
  packingList: PackingList;
  packedOutfits: PackedOutfits;
}

/**
 * The outfits of a packing list or, without any, the link that proposes clothes. Both cards have
 * the same height, so deleting a linked row does not shift the checklist.
 */
export function PackingSuggestions({
  packingList,
  packedOutfits: { items, combinations },
}: PackingSuggestionsProps): ReactNode {
  const router = useRouter();
  const previewSize = usePreviewSize();
  const isPast = getScheduleStatus(packingList, useAtomValue(todayAtom)) === 'past';
  const hasOutfits = combinations.bases.length > 0;
  const [hadOutfitsOnMount] = useState(hasOutfits);

  if (hasOutfits) {
    return (
      <CombinationsCard
        itemCount={items.length}
        combinations={combinations}
        onPress={() => router.navigate(`/packing/${packingList.id}/outfits`)}
      />
    );
  }
  if (isPast && !hadOutfitsOnMount) return null;
  return (
    <PreviewCard
      title="Pack from my closet"
      onPress={() => router.navigate(`/packing/${packingList.id}/proposal`)}
    >
      {PLACEHOLDER_GARMENTS.map((garment) => (
        <PlaceholderTile key={garment.illustrationId} {...previewSize} garment={garment} />
      ))}
    </PreviewCard>
  );
}
