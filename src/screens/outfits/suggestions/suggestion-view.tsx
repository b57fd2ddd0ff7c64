import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/icon-button';
import { ButtonRow } from '../../../components/layout/button-row';
import { SCREEN_MARGIN } from '../../../components/theme/tokens';
import { useChangeAnnouncement } from '../../../components/use-announcement';
import type { Item } from '../../../domain/items/item';
import type { Occasion } from '../../../domain/outfits/outfit';
import { formatReason } from '../../../domain/suggestions/format-reason';
import { describeMissingItems } from '../../../domain/suggestions/missing-items';
import {
  changeSessionConditions,
  findFallbackRequest,
  shuffleSession,
} from '../../../domain/suggestions/suggestion-session';
import { haveSameIds } from '../../../domain/wardrobe/have-same-ids';
import { selectRecords } from '../../../domain/wardrobe/records';
import { useAppActions } from '../../../state/use-app-actions';
import { useViewPreference } from '../../../state/view-preferences';
import { MissingItemsState } from '../../shared/suggestions/missing-items-state';
import {
  PlanAndShareButtons,
  SaveAndWearButtons,
} from '../../shared/suggestions/suggested-outfit-actions';
import { useSuggestedOutfit } from '../../shared/suggestions/use-suggested-outfit';
import { ClimatePicker } from './climate-picker';
import { OccasionPicker } from './occasion-picker';
import { SuggestionCard } from './suggestion-card';
import { SuggestionItemSheet } from './suggestion-item-sheet';
import { useSuggestionSession } from './use-suggestion-session';

/** The height of the buttons, which toasts must clear in a tab. */
export const SUGGESTION_ACTIONS_HEIGHT = 54;

/** One suggestion with its conditions and actions. It fills a parent that has no side padding. */
export function SuggestionView({ pinnedItem }: { pinnedItem?: Item }): ReactNode {
  const { playHaptic, showToast } = useAppActions();
  const [lastOccasion, setLastOccasion] = useViewPreference('suggestionOccasion');
  const { context, session, setSession } = useSuggestionSession(
    pinnedItem ? [pinnedItem] : [],
    lastOccasion,
  );
  const items = selectRecords(context.items, session.itemIds);
  const outfit = useSuggestedOutfit(items);
  useChangeAnnouncement(outfit.name);
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const selectedItem = items.find((item) => item.id === selectedItemId);

  function handleOccasionChange(occasion: Occasion): void {
    setSession(changeSessionConditions(context, session, { occasion }));
    setLastOccasion(occasion);
  }

  function handleShufflePress(): void {
    const nextSession = shuffleSession(context, session);
    setSession(nextSession);
    playHaptic('selection');
    if (haveSameIds(nextSession.itemIds, session.itemIds)) {
      const hint =
        session.pinnedItemIds.length > 0 ? 'Unpin an item' : 'Change the occasion or add clothes';
      showToast({ message: `That's the best match. ${hint} for more.` });
    }
  }

  if (items.length === 0) {
    const missingItems = describeMissingItems(context, session.climate, session.pinnedItemIds);
    const fallback = findFallbackRequest(context, session);
    const secondaryAction = fallback && {
      label: fallback.label,
      onPress: () => setSession(shuffleSession(context, session, fallback.changes)),
    };
    return <MissingItemsState missingItems={missingItems} secondaryAction={secondaryAction} />;
  }

  return (
    <>
      <OccasionPicker value={session.occasion} onChange={handleOccasionChange} />
      <SuggestionCard
        outfit={outfit}
        reason={formatReason({ items, isExactMatch: session.isExactMatch }, context, session)}
        pinnedItemIds={session.pinnedItemIds}
        controls={
          <>
            <ClimatePicker
              value={session.climate}
              onChange={(climate) =>
                setSession(changeSessionConditions(context, session, { climate }))
              }
            />
            <PlanAndShareButtons outfit={outfit} />
          </>
        }
        onItemPress={(item) => setSelectedItemId(item.id)}
      />
      <View style={styles.actions}>
        <ButtonRow>
          <IconButton
            icon={RefreshCw}
            label="Shuffle"
            isLarge
            isRepeatable
            onPress={handleShufflePress}
          />
          <SaveAndWearButtons outfit={outfit} occasion={session.occasion} />
        </ButtonRow>
      </View>
      {selectedItem && (
        <SuggestionItemSheet
          item={selectedItem}
          context={context}
          session={session}
          onSessionChange={setSession}
          onClose={() => setSelectedItemId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});
