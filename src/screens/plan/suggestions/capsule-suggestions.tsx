import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import type { Capsule } from '../../../domain/capsules/capsule';
import { isCapsuleFull } from '../../../domain/capsules/capsule-balance';
import {
  combineCapsuleItems,
  hasCapsuleCandidates,
} from '../../../domain/suggestions/capsule-outfits';
import { suggestionContextAtom } from '../../../state/suggestion-context-atom';
import { CombinationsCard } from './combinations-card';
import { ProposalLink } from './proposal-link';

/** The outfit count of a capsule and, while the closet has items to add, the link that fills it. */
export function CapsuleSuggestions({ capsule }: { capsule: Capsule }): ReactNode {
  const router = useRouter();
  const context = useAtomValue(suggestionContextAtom);
  const combinations = combineCapsuleItems(capsule, context);
  return (
    <>
      {capsule.itemIds.length > 0 && (
        <CombinationsCard
          itemCount={capsule.itemIds.length}
          combinations={combinations}
          onPress={() => router.navigate(`/capsules/${capsule.id}/outfits`)}
        />
      )}
      {!isCapsuleFull(capsule) && hasCapsuleCandidates(capsule, context) && (
        <ProposalLink
          label="Fill from my closet"
          description="Pieces that add the most outfits"
          onPress={() => router.navigate(`/capsules/${capsule.id}/fill`)}
        />
      )}
    </>
  );
}
