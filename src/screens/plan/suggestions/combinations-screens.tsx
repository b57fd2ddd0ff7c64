import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Button } from '../../../components/controls/button';
import type { PackingList } from '../../../domain/packing/packing-list';
import { combineCapsuleItems } from '../../../domain/suggestions/capsule-outfits';
import { suggestionContextAtom } from '../../../state/suggestion-context-atom';
import { capsulesAtom, packingListsAtom } from '../../../state/wardrobe-atoms';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { useRouteRecord } from '../../shared/use-route-record';
import { CombinationsBrowser } from './combinations-browser';
import { usePackedOutfits } from './use-packed-outfits';

export function CapsuleOutfitsScreen(): ReactNode {
  const capsule = useRouteRecord(capsulesAtom);
  const context = useAtomValue(suggestionContextAtom);
  if (!capsule) return <NotFoundScreen subject="Capsule" />;
  return (
    <CombinationsBrowser
      title={capsule.name}
      itemCount={capsule.itemIds.length}
      combinations={combineCapsuleItems(capsule, context)}
    />
  );
}

export function PackingOutfitsScreen(): ReactNode {
  const packingList = useRouteRecord(packingListsAtom);
  return packingList ? (
    <PackingOutfitsBrowser packingList={packingList} />
  ) : (
    <NotFoundScreen subject="Trip" />
  );
}

function PackingOutfitsBrowser({ packingList }: { packingList: PackingList }): ReactNode {
  const router = useRouter();
  const { items, combinations } = usePackedOutfits(packingList);
  return (
    <CombinationsBrowser
      title={packingList.name}
      itemCount={items.length}
      combinations={combinations}
      footer={
        <Button
          icon={Sparkles}
          label="Pack from my closet"
          onPress={() => router.navigate(`/packing/${packingList.id}/proposal`)}
        />
      }
    />
  );
}
