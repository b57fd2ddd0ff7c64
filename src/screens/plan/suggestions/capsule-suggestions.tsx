import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import type { Capsule } from '../../../domain/capsules/capsule';
import { isCapsuleFull } from '../../../domain/capsules/capsule-balance';
import { combineCapsuleItems } from '../../../domain/suggestions/capsule-outfits';
import { suggestionContextAtom } from '../../../state/suggestion-context-atom';
import { CombinationsCard } from './combinations-card';
import { ProposalLink } from './proposal-link';

/** The outfit count of a capsule and, until it is full, the link that fills it. */
export function CapsuleSuggestions({ capsule }: { capsule: Capsule }): ReactNode {
  const router = useRouter();
  const combinations = combineCapsuleItems(capsule, useAtomValue(suggestionContextAtom));
  return (
    <>
      {capsule.itemIds.length > 0 && (
        <CombinationsCard
          itemCount={capsule.itemIds.length}
          combinations={combinations}
          onPress={() => router.navigate(`/capsules/${capsule.id}/outfits`)}
        />
      )}
      {!isCapsuleFull(capsule) && (
        <ProposalLink
          label="Fill from my closet"
          description="Pieces that add the most outfits"
          onPress={() => router.navigate(`/capsules/${capsule.id}/fill`)}
        />
      )}
    </>
  );
}
