import type { ReactNode } from 'react';

import { useGoBack } from '../../../components/use-go-back';
import { isIncomplete } from '../../../domain/outfits/outfit';
import { updateOutfit } from '../../../domain/outfits/outfit-transitions';
import { useAppActions } from '../../../state/use-app-actions';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { useRouteOutfit } from '../use-route-outfit';
import { OutfitBuilder } from './outfit-builder';

export function EditOutfitScreen(): ReactNode {
  const outfit = useRouteOutfit();
  const goBack = useGoBack();
  const { commitTransition } = useAppActions();
  if (!outfit) return <NotFoundScreen subject="Outfit" />;

  return (
    <OutfitBuilder
      title="Edit outfit"
      initialFields={outfit}
      initialStep={isIncomplete(outfit) ? 'items' : 'details'}
      commitOutfit={(fields) =>
        commitTransition((wardrobe, context) => updateOutfit(wardrobe, outfit.id, fields, context))
      }
      onSaved={goBack}
    />
  );
}
