import { useRouter } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '../../../components/controls/button';
import { IconButton } from '../../../components/controls/icon-button';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen } from '../../../components/layout/screen';
import { isIncomplete, type Outfit } from '../../../domain/outfits/outfit';
import { updateOutfit } from '../../../domain/outfits/outfit-transitions';
import { useAppActions } from '../../../state/use-app-actions';
import { outfitsAtom } from '../../../state/wardrobe-atoms';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { useRouteRecord } from '../../shared/use-route-record';
import { OutfitMenu } from './outfit-menu';
import { OutfitOverview } from './outfit-overview';
import { OutfitWearButtons } from './outfit-wear-buttons';

export function OutfitDetailScreen(): ReactNode {
  const outfit = useRouteRecord(outfitsAtom);
  return outfit ? <OutfitDetail outfit={outfit} /> : <NotFoundScreen subject="Outfit" />;
}

function OutfitDetail({ outfit }: { outfit: Outfit }): ReactNode {
  const router = useRouter();
  const { commitTransition, playHaptic } = useAppActions();

  function handleEditPress(): void {
    router.navigate(`/outfits/${outfit.id}/edit`);
  }

  async function handleFavoritePress(): Promise<void> {
    playHaptic('selection');
    const changes = { favorite: !outfit.favorite };
    await commitTransition((wardrobe, context) =>
      updateOutfit(wardrobe, outfit.id, changes, context),
    );
  }

  const footer = isIncomplete(outfit) ? (
    <Button icon={Plus} label="Add items" onPress={handleEditPress} />
  ) : (
    <OutfitWearButtons outfitId={outfit.id} />
  );

  return (
    <Screen footer={footer}>
      <NavigationHeader>
        <IconButton
          icon={Heart}
          label="Favorite"
          isChecked={outfit.favorite}
          onPress={handleFavoritePress}
        />
        <IconButton icon={Pencil} label="Edit outfit" onPress={handleEditPress} />
        <OutfitMenu outfit={outfit} />
      </NavigationHeader>
      <OutfitOverview outfit={outfit} />
    </Screen>
  );
}
