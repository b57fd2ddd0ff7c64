import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { IconButton } from '../../../components/controls/icon-button';
import { ButtonRow } from '../../../components/layout/button-row';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII, SCREEN_MARGIN } from '../../../components/theme/tokens';
import { useChangeAnnouncement } from '../../../components/use-announcement';
import type { Item } from '../../../domain/items/item';
import { formatReason } from '../../../domain/suggestions/format-reason';
import { describeMissingItems } from '../../../domain/suggestions/missing-items';
import {
  findFallbackRequest,
  shuffleSession,
  type SessionChanges,
} from '../../../domain/suggestions/suggestion-session';
import { haveSameIds } from '../../../domain/wardrobe/have-same-ids';
import { selectRecords } from '../../../domain/wardrobe/records';
import { useAppActions } from '../../../state/use-app-actions';
import { MissingItemsState } from '../../shared/suggestions/missing-items-state';
import {
  PlanAndShareButtons,
  SaveAndWearButtons,
} from '../../shared/suggestions/suggested-outfit-actions';
import { useSuggestedOutfit } from '../../shared/suggestions/use-suggested-outfit';
import { ClimatePicker } from './climate-picker';
import { OccasionPicker } from './occasion-picker';
import { SuggestionFlatLay } from './suggestion-flat-lay';
import { SuggestionItemSheet } from './suggestion-item-sheet';
import { useSuggestionSession } from './use-suggestion-session';

/** The height of the button row, which toasts must clear in a tab. */
export const SUGGESTION_ACTIONS_HEIGHT = 60;
const MIN_FLAT_LAY_HEIGHT = 152;

/** One suggestion with its conditions and actions. It fills a parent that has no side padding. */
export function SuggestionView({ pinnedItem }: { pinnedItem?: Item }): ReactNode {
  const styles = useStyles();
  const { playHaptic, showToast } = useAppActions();
  const { context, session, setSession } = useSuggestionSession(pinnedItem ? [pinnedItem] : []);
  const items = selectRecords(context.items, session.itemIds);
  const outfit = useSuggestedOutfit(items);
  useChangeAnnouncement(outfit.name);
  const width = useColumnWidth(1);
  const [flatLayHeight, setFlatLayHeight] = useState(MIN_FLAT_LAY_HEIGHT);
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const [isHintVisible, setIsHintVisible] = useState(true);
  const selectedItem = items.find((item) => item.id === selectedItemId);

  function changeRequest(changes: SessionChanges): void {
    setSession(shuffleSession(context, session, changes));
  }

  function handleShufflePress(): void {
    const nextSession = shuffleSession(context, session);
    setSession(nextSession);
    playHaptic('selection');
    if (haveSameIds(nextSession.itemIds, session.itemIds)) {
      const advice =
        session.pinnedItemIds.length > 0 ? 'Unpin a piece' : 'Change the occasion or add clothes';
      showToast({ message: `That's the best match. ${advice} for more.` });
    }
  }

  if (items.length === 0) {
    const missingItems = describeMissingItems(context, session.climate, session.pinnedItemIds);
    const fallback = findFallbackRequest(context, session);
    const secondaryAction = fallback && {
      label: fallback.label,
      onPress: () => changeRequest(fallback.changes),
    };
    return <MissingItemsState missingItems={missingItems} secondaryAction={secondaryAction} />;
  }

  return (
    <>
      <OccasionPicker
        value={session.occasion}
        onChange={(occasion) => changeRequest({ occasion })}
      />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.card}>
          <View style={styles.cardControls}>
            <ClimatePicker
              value={session.climate}
              onChange={(climate) => changeRequest({ climate })}
            />
            <PlanAndShareButtons outfit={outfit} />
          </View>
          <View
            style={styles.flatLay}
            onLayout={(event) => setFlatLayHeight(event.nativeEvent.layout.height)}
          >
            <SuggestionFlatLay
              items={items}
              pinnedItemIds={session.pinnedItemIds}
              width={width}
              height={Math.max(flatLayHeight, MIN_FLAT_LAY_HEIGHT)}
              onItemPress={(item) => {
                setSelectedItemId(item.id);
                setIsHintVisible(false);
              }}
            />
          </View>
          {isHintVisible && (
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.hint}
            >
              Tap a piece to pin or swap it
            </AppText>
          )}
        </View>
        <View style={styles.description}>
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {outfit.name}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {formatReason({ items, isExactMatch: session.isExactMatch }, context, session)}
          </AppText>
        </View>
      </ScrollView>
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

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 10 },
  card: { flexGrow: 1, borderRadius: RADII.card, backgroundColor: colors.imageBackground },
  cardControls: { zIndex: 1, flexDirection: 'row', paddingTop: 2, paddingLeft: 8, paddingRight: 2 },
  // The flat lay's own padding may overlap the controls.
  flatLay: { flexGrow: 1, minHeight: MIN_FLAT_LAY_HEIGHT, marginTop: -12, marginBottom: 16 },
  hint: { position: 'absolute', left: 0, right: 0, bottom: 8, pointerEvents: 'none' },
  description: { gap: 2, paddingTop: 14 },
  actions: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
}));
