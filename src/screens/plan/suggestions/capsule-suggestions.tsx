import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { IconTile } from '../../../components/icon-tile';
import { ListCard } from '../../../components/layout/card';
import { ListRow } from '../../../components/layout/list-row';
import type { Capsule } from '../../../domain/capsules/capsule';
import { combineCapsuleItems } from '../../../domain/suggestions/capsule-outfits';
import { hasCapsuleCandidates } from '../../../domain/suggestions/propose-capsule-items';
import { suggestionContextAtom } from '../../../state/suggestion-context-atom';
import { CombinationsCard } from './combinations-card';

/** The outfit count of a capsule and, while the closet has items to add, the link that fills it. */
export function CapsuleSuggestions({ capsule }: { capsule: Capsule }): ReactNode {
  const router = useRouter();
  const context = useAtomValue(suggestionContextAtom);
  const combinations = combineCapsuleItems(capsule, context);
  const openOutfits = (): void => router.navigate(`/capsules/${capsule.id}/outfits`);
  return (
    <>
      {capsule.itemIds.length > 0 && (
        <CombinationsCard
          itemCount={capsule.itemIds.length}
          combinations={combinations}
          onPress={combinations.bases.length > 0 ? openOutfits : undefined}
        />
      )}
      {hasCapsuleCandidates(capsule, context) && (
        <ListCard>
          <ListRow
            leading={<IconTile icon={Sparkles} />}
            label="Fill from my closet"
            description="Pieces that add the most outfits"
            onPress={() => router.navigate(`/capsules/${capsule.id}/fill`)}
          />
        </ListCard>
      )}
    </>
  );
}
