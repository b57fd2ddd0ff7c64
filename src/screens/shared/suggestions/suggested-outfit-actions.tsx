import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DatePickerSheet } from '../../../components/calendar/date-picker-sheet';
import { Button } from '../../../components/controls/button';
import { IconButton } from '../../../components/controls/icon-button';
import { deleteOutfit } from '../../../domain/outfits/delete-outfit';
import type { Occasion } from '../../../domain/outfits/outfit';
import { createOutfit } from '../../../domain/outfits/outfit-transitions';
import { haveSameIds } from '../../../domain/wardrobe/have-same-ids';
import { todayAtom } from '../../../state/app-store';
import { useAppActions } from '../../../state/use-app-actions';
import { wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { ShareOutfitSheet } from '../outfits/share-outfit-sheet';
import { useWearActions } from '../use-wear-actions';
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
  const { logWear } = useWearActions();
  const today = useAtomValue(todayAtom);
  const todayEntries = useAtomValue(wearStatisticsAtom).entriesByDate.get(today) ?? [];
  const { items, savedOutfit, selection } = outfit;
  const itemIds = items.map((item) => item.id);
  const isWornToday = todayEntries.some((entry) => haveSameIds(entry.itemIds, itemIds));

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
      <Button
        label={isWornToday ? 'Worn today' : 'Wear today'}
        icon={isWornToday ? Check : undefined}
        variant={isWornToday ? 'secondary' : 'primary'}
        onPress={() => logWear(selection)}
        style={styles.wearButton}
      />
    </>
  );
}

/** Two buttons for the corner of a flat lay. */
export function PlanAndShareButtons({ outfit }: { outfit: SuggestedOutfit }): ReactNode {
  const today = useAtomValue(todayAtom);
  const { planWear } = useWearActions();
  const [openSheetName, setOpenSheetName] = useState<'plan' | 'share' | null>(null);
  const closeSheet = (): void => setOpenSheetName(null);
  return (
    <View style={styles.cornerButtons}>
      <IconButton
        icon={CalendarPlus}
        label="Plan it"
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
        <DatePickerSheet
          title="Plan this outfit"
          today={today}
          value={null}
          minDate={today}
          onSelect={(date) => planWear(outfit.selection, date)}
          onClose={closeSheet}
        />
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
