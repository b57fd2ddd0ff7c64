import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import type { PackingList } from '../../../domain/packing/packing-list';
import { countRequiredOutfits } from '../../../domain/suggestions/packing-outfits';
import { todayAtom } from '../../../state/app-store';
import { CombinationsCard } from './combinations-card';
import { ProposalLink } from './proposal-link';
import { usePackedOutfits } from './use-packed-outfits';

interface PackingSuggestionsProps {
  packingList: PackingList;
  packedOutfits: ReturnType<typeof usePackedOutfits>;
}

/** The outfit count of a packing list and, until each day has an outfit, the link that proposes clothes. */
export function PackingSuggestions({
  packingList,
  packedOutfits,
}: PackingSuggestionsProps): ReactNode {
  const router = useRouter();
  const today = useAtomValue(todayAtom);
  const { items, combinations, dailyOutfits } = packedOutfits;
  const needsOutfits =
    packingList.endDate >= today && dailyOutfits.length < countRequiredOutfits(packingList);
  return (
    <>
      {combinations.bases.length > 0 && (
        <CombinationsCard
          itemCount={items.length}
          combinations={combinations}
          onPress={() => router.navigate(`/packing/${packingList.id}/outfits`)}
        />
      )}
      {needsOutfits && (
        <ProposalLink
          label="Pack from my closet"
          description="An outfit for every day"
          onPress={() => router.navigate(`/packing/${packingList.id}/proposal`)}
        />
      )}
    </>
  );
}
