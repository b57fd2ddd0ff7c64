import { useRouter } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/icon-button';
import { deleteOutfit } from '../../../domain/outfits/delete-outfit';
import type { Occasion } from '../../../domain/outfits/outfit';
import { createOutfit } from '../../../domain/outfits/outfit-transitions';
import { useAppActions } from '../../../state/use-app-actions';
import { ShareOutfitSheet } from '../outfits/share-outfit-sheet';
import { PlanDateSheet } from '../wear/plan-date-sheet';
import { WearTodayButton } from '../wear/wear-today-button';
import type { SuggestedOutfit } from './use-suggested-outfit';

interface SaveAndWearButtonsProps {
  outfit: SuggestedOutfit;
  /** The occasion that the outfit gets when it is saved. */
  occasion?: Occasion;
}

/** Two buttons for a parent that is a row. */
export function SaveAndWearButtons({ outfit, occasion }: SaveAndWearButtonsProps): ReactNode {
  const router = useRouter();
  const { commitWithUndo } = useAppActions();
  const { itemIds, savedOutfit } = outfit;

  function handleSavePress(): Promise<unknown> {
    const fields = { itemIds, occasions: occasion ? [occasion] : [] };
    return commitWithUndo((wardrobe, context) => createOutfit(wardrobe, fields, context), {
      message: 'Saved to your outfits',
      undo: (wardrobe, { id }) => deleteOutfit(wardrobe, id),
    });
  }

  return (
    <>
      {savedOutfit ? (
        <IconButton
          icon={BookmarkCheck}
          label="View saved outfit"
          variant="accent"
          isLarge
          onPress={() => router.navigate(`/outfits/${savedOutfit.id}`)}
        />
      ) : (
        <IconButton icon={Bookmark} label="Save outfit" isLarge onPress={handleSavePress} />
      )}
      <WearTodayButton label="Wear today" selection={{ itemIds }} style={styles.wearButton} />
    </>
  );
}

/** Two buttons for the corner of a flat lay. */
export function PlanAndShareButtons({ outfit }: { outfit: SuggestedOutfit }): ReactNode {
  const [openSheetName, setOpenSheetName] = useState<'plan' | 'share' | null>(null);
  const closeSheet = (): void => setOpenSheetName(null);
  return (
    <View style={styles.cornerButtons}>
      <IconButton
        icon={CalendarPlus}
        label="Plan this outfit"
        variant="plain"
        onPress={() => setOpenSheetName('plan')}
      />
      <IconButton
        icon={Share}
        label="Share as image"
        variant="plain"
        onPress={() => setOpenSheetName('share')}
      />
      {openSheetName === 'plan' && (
        <PlanDateSheet selection={{ itemIds: outfit.itemIds }} onClose={closeSheet} />
      )}
      {openSheetName === 'share' && (
        <ShareOutfitSheet name={outfit.name} items={outfit.items} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wearButton: { flex: 1, paddingHorizontal: 12 },
  cornerButtons: { flexDirection: 'row', marginLeft: 'auto' },
});
