import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';

import { BLANK_OUTFIT_FIELDS } from '../../../domain/outfits/outfit-form';
import { createOutfit } from '../../../domain/outfits/outfit-transitions';
import { shuffleMixer } from '../../../domain/suggestions/mixer';
import { startSession } from '../../../domain/suggestions/suggestion-session';
import { todayAtom } from '../../../state/app-store';
import { suggestionContextAtom } from '../../../state/suggestion-context-atom';
import { useAppActions } from '../../../state/use-app-actions';
import { OutfitBuilder } from '../builder/outfit-builder';

/** The builder, opened in the mixer with a suggestion to start from. */
export function MixerScreen(): ReactNode {
  const router = useRouter();
  const { commitTransition } = useAppActions();
  const context = useAtomValue(suggestionContextAtom);
  const today = useAtomValue(todayAtom);
  const [itemIds] = useState(() => [
    ...shuffleMixer(context, startSession(context, today), []).itemIds,
  ]);
  return (
    <OutfitBuilder
      title="Mixer"
      initialFields={{ ...BLANK_OUTFIT_FIELDS, itemIds }}
      initialStep="items"
      startsInMixer
      commitOutfit={(fields) =>
        commitTransition((wardrobe, transitionContext) =>
          createOutfit(wardrobe, fields, transitionContext),
        )
      }
      onSaved={(outfit) => router.replace(`/outfits/${outfit.id}`)}
    />
  );
}
