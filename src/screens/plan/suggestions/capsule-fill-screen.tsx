import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { AvailabilityBadge } from '../../../components/availability-badge';
import { ItemTile } from '../../../components/item-tile';
import { ScrollingEmptyState } from '../../../components/layout/empty-state';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen } from '../../../components/layout/screen';
import { TileGrid } from '../../../components/layout/tile-grid';
import { useGoBack } from '../../../components/use-go-back';
import type { Capsule } from '../../../domain/capsules/capsule';
import { addItemsToCapsule } from '../../../domain/capsules/capsule-transitions';
import { formatAvailabilityHint } from '../../../domain/items/format-item';
import { sortItemsByCategory } from '../../../domain/items/sort-items-by-category';
import { combineCapsuleItems } from '../../../domain/suggestions/capsule-outfits';
import { proposeCapsuleItems } from '../../../domain/suggestions/propose-capsule-items';
import { formatCount } from '../../../domain/text/format-count';
import { toggleValue } from '../../../domain/wardrobe/toggle-value';
import { suggestionContextAtom } from '../../../state/suggestion-context-atom';
import { useAppActions } from '../../../state/use-app-actions';
import { capsulesAtom } from '../../../state/wardrobe-atoms';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { useRouteRecord } from '../../shared/use-route-record';
import { CapsuleArtwork } from '../capsules/capsule-artwork';
import { CombinationsCard } from './combinations-card';
import { ProposalFooter } from './proposal-footer';
import { useProposal } from './use-proposal';

const TITLE = 'Fill from my closet';

export function CapsuleFillScreen(): ReactNode {
  const capsule = useRouteRecord(capsulesAtom);
  return capsule ? (
    <CapsuleFill key={capsule.id} capsule={capsule} />
  ) : (
    <NotFoundScreen subject="Capsule" />
  );
}

function CapsuleFill({ capsule }: { capsule: Capsule }): ReactNode {
  const goBack = useGoBack();
  const { commitTransition, showToast } = useAppActions();
  const context = useAtomValue(suggestionContextAtom);
  const [declinedItemIds, setDeclinedItemIds] = useState<string[]>([]);
  const { items, setItemIds, shuffleProposal } = useProposal((seed) =>
    proposeCapsuleItems(capsule, context, seed, declinedItemIds),
  );
  const addedItemIds = items.map((item) => item.id).filter((id) => !declinedItemIds.includes(id));
  const filledCapsule = {
    ...capsule,
    itemIds: [...new Set([...capsule.itemIds, ...addedItemIds])],
  };

  async function handleAddPress(): Promise<void> {
    const result = await commitTransition((wardrobe, transitionContext) =>
      addItemsToCapsule(wardrobe, capsule.id, addedItemIds, transitionContext),
    );
    if (result.status === 'committed') goBack();
  }

  function replaceDeclinedItems(): void {
    const replacements = proposeCapsuleItems(filledCapsule, context, 0, declinedItemIds);
    if (replacements.length === 0) showToast({ message: 'No other piece fits those targets' });
    else setItemIds([...addedItemIds, ...replacements.map((item) => item.id)]);
  }

  if (items.length === 0) return <NoCapsuleCandidates capsule={capsule} />;

  const isBelowTargetCount =
    new Set([...capsule.itemIds, ...items.map((item) => item.id)]).size < capsule.targetCount;
  const header = (
    <View style={styles.header}>
      <CombinationsCard
        itemCount={filledCapsule.itemIds.length}
        combinations={combineCapsuleItems(filledCapsule, context)}
      />
      <AppText variant="small" color="textSecondary">
        {isBelowTargetCount
          ? 'Your closet meets only some of the targets. Tap a piece to leave it out.'
          : 'These add the most outfits. Tap a piece to leave it out, then the arrows to replace it.'}
      </AppText>
    </View>
  );
  const footer = (
    <ProposalFooter
      label={`Add ${formatCount(addedItemIds.length, 'piece')}`}
      isDisabled={addedItemIds.length === 0}
      onPress={handleAddPress}
      onShuffle={addedItemIds.length < items.length ? replaceDeclinedItems : shuffleProposal}
    />
  );

  return (
    <Screen footer={footer}>
      <NavigationHeader title={TITLE} backButton="close" />
      <TileGrid
        records={sortItemsByCategory(items)}
        columnCount={3}
        header={header}
        renderTile={(item, size) => (
          <ItemTile
            item={item}
            size={size}
            badgeLabel={formatAvailabilityHint(item.availabilityStatus)}
            isChecked={!declinedItemIds.includes(item.id)}
            onPress={() => setDeclinedItemIds(toggleValue(declinedItemIds, item.id))}
          >
            <AvailabilityBadge status={item.availabilityStatus} />
          </ItemTile>
        )}
      />
    </Screen>
  );
}

function NoCapsuleCandidates({ capsule }: { capsule: Capsule }): ReactNode {
  const router = useRouter();
  return (
    <Screen>
      <NavigationHeader title={TITLE} backButton="close" />
      <ScrollingEmptyState
        artwork={<CapsuleArtwork />}
        title="Nothing to add"
        message="No other piece fits this capsule's size, season and targets."
        action={{
          label: 'Edit capsule',
          onPress: () => router.replace(`/capsules/${capsule.id}/edit`),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: 16, paddingTop: 4, paddingBottom: 16 } });
