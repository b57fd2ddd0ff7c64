import { useRouter } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Shirt from 'lucide-react-native/icons/shirt';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { AppText } from '../../../components/app-text';
import { ItemTile } from '../../../components/item-tile';
import { ListCard } from '../../../components/layout/card';
import { ListRow } from '../../../components/layout/list-row';
import { Sheet } from '../../../components/overlays/sheet';
import { SCREEN_MARGIN } from '../../../components/theme/tokens';
import type { Item } from '../../../domain/items/item';
import { isCompleteOutfit } from '../../../domain/suggestions/is-complete-outfit';
import { listAlternatives } from '../../../domain/suggestions/list-alternatives';
import type { SuggestionContext } from '../../../domain/suggestions/suggestion-context';
import {
  replaceSessionItem,
  type SuggestionSession,
} from '../../../domain/suggestions/suggestion-session';
import { removeRecord, selectRecords } from '../../../domain/wardrobe/records';
import { toggleValue } from '../../../domain/wardrobe/toggle-value';
import { ExcludePairSheet } from './exclude-pair-sheet';

const TILE_SIZE = 96;

interface SuggestionItemSheetProps {
  item: Item;
  context: SuggestionContext;
  session: SuggestionSession;
  onSessionChange: (session: SuggestionSession) => void;
  onClose: () => void;
}

/** The actions on one item of a suggestion: swap, pin, leave out and "Not this pair". */
export function SuggestionItemSheet({
  item,
  context,
  session,
  onSessionChange,
  onClose,
}: SuggestionItemSheetProps): ReactNode {
  const router = useRouter();
  const [isPairSheetOpen, setIsPairSheetOpen] = useState(false);
  const outfitItems = selectRecords(context.items, session.itemIds);
  const alternatives = listAlternatives(context, session, outfitItems, item);
  const isPinned = session.pinnedItemIds.includes(item.id);

  function applySession(nextSession: SuggestionSession): void {
    onSessionChange(nextSession);
    onClose();
  }

  if (isPairSheetOpen)
    return <ExcludePairSheet item={item} outfitItems={outfitItems} onClose={onClose} />;
  return (
    <Sheet title={item.name} onClose={onClose}>
      <AppText variant="small" color="textSecondary">
        {alternatives.length > 0 ? 'Swap it for' : 'Nothing available can take its place.'}
      </AppText>
      {alternatives.length > 0 && (
        <FlatList
          horizontal
          data={alternatives}
          initialNumToRender={5}
          renderItem={({ item: alternative }) => (
            <ItemTile
              item={alternative}
              size={TILE_SIZE}
              onPress={() => applySession(replaceSessionItem(session, item.id, alternative.id))}
            />
          )}
          showsHorizontalScrollIndicator={false}
          style={styles.alternatives}
          contentContainerStyle={styles.alternativesContent}
        />
      )}
      <ListCard>
        <ListRow
          icon={isPinned ? LockOpen : Lock}
          label={isPinned ? 'Unpin' : 'Pin'}
          description={isPinned ? 'Let Shuffle change it' : 'Keep it when you shuffle'}
          hasChevron={false}
          onPress={() =>
            applySession({ ...session, pinnedItemIds: toggleValue(session.pinnedItemIds, item.id) })
          }
        />
        {outfitItems.length > 1 && (
          <ListRow
            icon={Unlink}
            label="Not this pair"
            description="Keep two items apart"
            onPress={() => setIsPairSheetOpen(true)}
          />
        )}
        {isCompleteOutfit(removeRecord(outfitItems, item.id), context, session.climate) && (
          <ListRow
            icon={CircleMinus}
            label="Leave it out"
            hasChevron={false}
            onPress={() => applySession(replaceSessionItem(session, item.id, null))}
          />
        )}
        <ListRow
          icon={Shirt}
          label="View details"
          onPress={() => {
            onClose();
            router.navigate(`/items/${item.id}`);
          }}
        />
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  alternatives: { marginHorizontal: -SCREEN_MARGIN, marginTop: -6 },
  alternativesContent: { paddingHorizontal: SCREEN_MARGIN, gap: 10 },
});
