import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/icon';
import { ItemTile } from '../../../components/item-tile';
import { ListCard } from '../../../components/layout/card';
import { HeadingGroup } from '../../../components/layout/heading-group';
import { SwitchRow } from '../../../components/layout/list-row';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../../components/layout/screen';
import { SectionHeader } from '../../../components/layout/section-header';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { createThemedStyles } from '../../../components/theme/theme';
import { GRID_GAP, RADII } from '../../../components/theme/tokens';
import type { Item } from '../../../domain/items/item';
import { sortItemsByCategory } from '../../../domain/items/sort-items-by-category';
import type { PackingList } from '../../../domain/packing/packing-list';
import { getLinkedItemIds } from '../../../domain/packing/packing-rows';
import {
  acceptPackingProposal,
  revertPackingProposal,
} from '../../../domain/suggestions/accept-packing-proposal';
import { createPackingProposal } from '../../../domain/suggestions/create-packing-proposal';
import {
  formatCombinationSummary,
  formatDayCoverage,
} from '../../../domain/suggestions/format-outfit-count';
import { describeMissingItems } from '../../../domain/suggestions/missing-items';
import { createPackingOutfits, selectDaywear } from '../../../domain/suggestions/packing-outfits';
import {
  listPackingAlternatives,
  proposePackingItems,
} from '../../../domain/suggestions/propose-packing-items';
import { createContextForDate } from '../../../domain/suggestions/suggestion-context';
import { formatCount } from '../../../domain/text/format-count';
import { todayAtom } from '../../../state/app-store';
import { suggestionContextAtom } from '../../../state/suggestion-context-atom';
import { useAppActions } from '../../../state/use-app-actions';
import { packingListsAtom, settingsAtom } from '../../../state/wardrobe-atoms';
import { SingleItemPickerSheet } from '../../shared/item-picker/item-picker-sheet';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { MissingItemsState } from '../../shared/suggestions/missing-items-state';
import { useRouteRecord } from '../../shared/use-route-record';
import { useUnsavedChangesGuard } from '../../shared/use-unsaved-changes-guard';
import { DailyOutfits } from './daily-outfits';
import { ProposalFooter } from './proposal-footer';
import { useProposal } from './use-proposal';

const TITLE = 'Pack from my closet';

export function PackingProposalScreen(): ReactNode {
  const packingList = useRouteRecord(packingListsAtom);
  if (!packingList) return <NotFoundScreen subject="Trip" />;
  return <PackingProposalEditor key={packingList.id} packingList={packingList} />;
}

function PackingProposalEditor({ packingList }: { packingList: PackingList }): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const { commitWithUndo } = useAppActions();
  const context = createContextForDate(
    useAtomValue(suggestionContextAtom),
    packingList.startDate,
    useAtomValue(settingsAtom).hemisphere,
  );
  const canPlanDays = useAtomValue(todayAtom) <= packingList.endDate;
  const tileSize = useColumnWidth(3);
  const packedItems = selectDaywear(context.items, getLinkedItemIds(packingList.rows));
  const { items, setItemIds, shuffleProposal } = useProposal((seed) =>
    proposePackingItems(context, packingList, packedItems, seed),
  );
  const [swappedItem, setSwappedItem] = useState<Item | null>(null);
  const [hasSwaps, setHasSwaps] = useState(false);
  const { discardSheet, disableGuard } = useUnsavedChangesGuard(hasSwaps);
  const [shouldPlanDays, setShouldPlanDays] = useState(true);
  const { combinations, dailyOutfits } = createPackingOutfits(items, packingList, context);

  function handleSwap(replacement: Item): void {
    setItemIds(items.map((item) => (item === swappedItem ? replacement.id : item.id)));
    if (replacement !== swappedItem) setHasSwaps(true);
    setSwappedItem(null);
  }

  function handleShuffle(): void {
    shuffleProposal();
    setHasSwaps(false);
  }

  async function handleAcceptPress(): Promise<void> {
    const proposal = createPackingProposal(packingList, {
      items,
      packedItems,
      dailyOutfits,
      shouldPlanDays,
    });
    const result = await commitWithUndo(
      (wardrobe, transitionContext) => acceptPackingProposal(wardrobe, proposal, transitionContext),
      { message: 'Your clothes are on the list', undo: revertPackingProposal },
    );
    if (result.status !== 'committed') return;
    disableGuard();
    router.dismissTo(`/packing/${packingList.id}`);
  }

  if (combinations.bases.length === 0 && items.every((item) => packedItems.includes(item))) {
    return (
      <Screen>
        <NavigationHeader title={TITLE} backButton="close" />
        <MissingItemsState missingItems={describeMissingItems(context, packingList.climate)} />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <ProposalFooter
          label={`Pack ${formatCount(items.length, 'piece')}`}
          onPress={handleAcceptPress}
          onShuffle={handleShuffle}
        />
      }
    >
      <NavigationHeader title={TITLE} backButton="close" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <HeadingGroup
          title={formatCombinationSummary(items.length, combinations.bases.length)}
          titleVariant="title"
          subtitle={formatDayCoverage(dailyOutfits.length, packingList)}
        />
        <DailyOutfits packingList={packingList} dailyOutfits={dailyOutfits} />
        {canPlanDays && (
          <ListCard>
            <SwitchRow
              icon={CalendarPlus}
              label="Put the days on my calendar"
              value={shouldPlanDays}
              onChange={setShouldPlanDays}
            />
          </ListCard>
        )}
        <View>
          <SectionHeader title="Tap a piece to swap it" />
          <View style={styles.grid}>
            {sortItemsByCategory(items).map((item) => (
              <ItemTile
                key={item.id}
                item={item}
                size={tileSize}
                caption={packedItems.includes(item) ? 'On your list' : undefined}
                onPress={() => setSwappedItem(item)}
              >
                <View style={styles.swapBadge}>
                  <Icon icon={ArrowLeftRight} size={14} />
                </View>
              </ItemTile>
            ))}
          </View>
        </View>
      </ScreenScrollView>
      {swappedItem && (
        <SingleItemPickerSheet
          title={`Swap ${swappedItem.name}`}
          items={[
            swappedItem,
            ...listPackingAlternatives(context, packingList, items, swappedItem),
          ]}
          selectedItemId={swappedItem.id}
          onSelect={handleSwap}
          onClose={() => setSwappedItem(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: 16 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  swapBadge: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
