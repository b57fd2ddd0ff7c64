import { useLocalSearchParams, useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/controls/segmented-control';
import { Screen } from '../../components/layout/screen';
import { SCREEN_MARGIN } from '../../components/theme/tokens';
import { isLocalDate } from '../../domain/dates/local-date';
import type { Item } from '../../domain/items/item';
import type { Outfit } from '../../domain/outfits/outfit';
import { formatCount } from '../../domain/text/format-count';
import { selectPlansOnDate } from '../../domain/wear/planned-outfit';
import { todayAtom } from '../../state/app-store';
import { useViewPreference } from '../../state/view-preferences';
import {
  activeItemsAtom,
  plannedOutfitsAtom,
  wearStatisticsAtom,
} from '../../state/wardrobe-atoms';
import { OutfitPicker } from '../shared/outfits/outfit-picker';
import { useWearActions } from '../shared/use-wear-actions';
import { DuePlanCard } from '../shared/wear/due-plan-card';
import { DayHeader } from './day-header';
import { RecentItemPicker } from './recent-item-picker';
import { SelectionFooter } from './selection-footer';
import { useWearDraft } from './use-wear-draft';

const SOURCES = ['items', 'outfits'] as const;
const SOURCE_LABELS = { items: 'Items', outfits: 'Saved outfits' };

/** Adds a wear entry for the route's `date` (default: today), or a plan for a future `date`. */
export function WearLogScreen(): ReactNode {
  const { date: routeDate = '' } = useLocalSearchParams<{ date?: string }>();
  const router = useRouter();
  const today = useAtomValue(todayAtom);
  const plannedOutfits = useAtomValue(plannedOutfitsAtom);
  const { entriesByDate } = useAtomValue(wearStatisticsAtom);
  const hasCandidates = useAtomValue(activeItemsAtom).length > 0;
  const { addToCalendar, confirmPlan } = useWearActions();
  const { itemIds, toggleItem, closeAfterCommit, discardSheet } = useWearDraft();
  const [source, setSource] = useViewPreference('wearLogSource');

  // The route holds the selected day, so a reminder tap resets it while this screen is open.
  const date = isLocalDate(routeDate) ? routeDate : today;
  const isFuture = date > today;
  const verb = isFuture ? 'Plan' : 'Log';
  const logCaption = entriesByDate.has(date) ? 'What else you wore' : 'What you wore';
  const duePlan = isFuture ? undefined : selectPlansOnDate(plannedOutfits, date)[0];

  function handleItemToggle(item: Item): void {
    // Without a `date` in the route, the selection would move to the next day at midnight.
    if (routeDate !== date) router.setParams({ date });
    toggleItem(item);
  }

  async function handleOutfitSelect(outfit: Outfit): Promise<void> {
    const commit = addToCalendar({ outfitId: outfit.id }, date);
    const hasUnsavedItems = itemIds.some((itemId) => !outfit.itemIds.includes(itemId));
    if (!hasUnsavedItems) await closeAfterCommit(commit);
    else if (await commit) setSource('items');
  }

  function renderFooter(): ReactNode {
    if (duePlan && itemIds.length === 0) {
      return (
        <DuePlanCard
          plan={duePlan}
          caption="You planned"
          onPress={() => router.navigate(`/wear/${duePlan.id}/edit`)}
          onConfirm={() => closeAfterCommit(confirmPlan(duePlan))}
        />
      );
    }
    if (source === 'outfits' || !hasCandidates) return null;
    return (
      <SelectionFooter
        selectedItemIds={itemIds}
        onItemToggle={handleItemToggle}
        saveLabel={itemIds.length === 0 ? verb : `${verb} ${formatCount(itemIds.length, 'item')}`}
        onSave={() => closeAfterCommit(addToCalendar({ itemIds }, date))}
      />
    );
  }

  return (
    <Screen footer={renderFooter()}>
      <DayHeader
        caption={isFuture ? "What you'll wear" : logCaption}
        date={date}
        onDateChange={(selectedDate) => router.setParams({ date: selectedDate })}
      />
      <View style={styles.segments}>
        <SegmentedControl
          label="Choose from"
          options={SOURCES}
          optionLabels={SOURCE_LABELS}
          value={source}
          onChange={setSource}
        />
      </View>
      {source === 'items' ? (
        <RecentItemPicker selectedItemIds={itemIds} onItemToggle={handleItemToggle} />
      ) : (
        <OutfitPicker onSelect={handleOutfitSelect} />
      )}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
});
