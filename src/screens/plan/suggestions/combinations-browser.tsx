import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyClosetArtwork } from '../../../components/empty-closet-artwork';
import { ScrollingEmptyState } from '../../../components/layout/empty-state';
import { HeadingGroup } from '../../../components/layout/heading-group';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen } from '../../../components/layout/screen';
import { TileGrid } from '../../../components/layout/tile-grid';
import { useGoBack } from '../../../components/use-go-back';
import type { Item } from '../../../domain/items/item';
import { proposeOutfitName } from '../../../domain/outfits/outfit-name';
import { formatCombinationSummary } from '../../../domain/suggestions/format-outfit-count';
import {
  getCombinationItems,
  type OutfitCombinations,
} from '../../../domain/suggestions/outfit-combinations';
import { CombinationSheet } from './combination-sheet';
import { OutfitTile } from './outfit-tile';

interface CombinationsBrowserProps {
  title: string;
  itemCount: number;
  combinations: OutfitCombinations;
  footer?: ReactNode;
}

/** A screen with every outfit of a capsule or a packing list. */
export function CombinationsBrowser({
  title,
  itemCount,
  combinations,
  footer,
}: CombinationsBrowserProps): ReactNode {
  const goBack = useGoBack();
  const [selectedItems, setSelectedItems] = useState<readonly Item[] | null>(null);
  const tiles = combinations.bases.map((base, index) => ({
    id: base.map(({ item }) => item.id).join(),
    index,
  }));

  const header = (
    <View style={styles.header}>
      <HeadingGroup
        title={formatCombinationSummary(itemCount, tiles.length)}
        titleVariant="title"
        subtitle="One outfit for each matching top and bottom, and one for each dress."
      />
    </View>
  );

  function renderTile({ index }: { index: number }, width: number): ReactNode {
    const items = getCombinationItems(combinations, index);
    return (
      <OutfitTile
        items={items}
        title={proposeOutfitName(items, [])}
        width={width}
        onPress={() => setSelectedItems(items)}
      />
    );
  }

  return (
    <Screen footer={footer}>
      <NavigationHeader title={title} />
      {tiles.length > 0 ? (
        <TileGrid records={tiles} columnCount={2} header={header} renderTile={renderTile} />
      ) : (
        <ScrollingEmptyState
          artwork={<EmptyClosetArtwork />}
          title="No outfits yet"
          message="Add a matching top and bottom, or a dress."
          action={{ label: 'Go back', variant: 'secondary', onPress: goBack }}
        />
      )}
      {selectedItems && (
        <CombinationSheet items={selectedItems} onClose={() => setSelectedItems(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 4, paddingBottom: 16 } });
