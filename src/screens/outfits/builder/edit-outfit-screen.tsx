import type { ReactNode } from 'react';

import { useGoBack } from '../../../components/use-go-back';
import { isIncomplete } from '../../../domain/outfits/outfit';
import { updateOutfit } from '../../../domain/outfits/outfit-transitions';
import { useAppActions } from '../../../state/use-app-actions';
import { outfitsAtom } from '../../../state/wardrobe-atoms';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { useRouteRecord } from '../../shared/use-route-record';
import { OutfitBuilder } from './outfit-builder';

export function EditOutfitScreen(): ReactNode {
  const outfit = useRouteRecord(outfitsAtom);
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
