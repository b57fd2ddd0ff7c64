import { useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '../../../components/layout/card';
import { ListRow } from '../../../components/layout/list-row';
import { Screen, ScreenScrollView } from '../../../components/layout/screen';
import { useGoBack } from '../../../components/use-go-back';
import type { Item } from '../../../domain/items/item';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { ItemOutfitsSection } from '../../shared/outfits/item-outfits-section';
import { useRouteRecord } from '../../shared/use-route-record';
import { ItemWearSection } from '../../shared/wear/item-wear-section';
import { DeleteItemsSheet } from '../delete-items-sheet';
import { ItemDetailHeader } from './item-detail-header';
import { ItemDetailImage } from './item-detail-image';
import { ItemDetailsSection } from './item-details-section';
import { ItemPrimaryButton } from './item-primary-button';
import { ItemSummary } from './item-summary';

/** The scroll offset at which the picture would reach the status bar. */
const OPAQUE_HEADER_OFFSET = 28;

export function ItemDetailScreen(): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const [itemToDelete, setItemToDelete] = useState<Item | null>(null);
  // A deleted item stays on screen until the closing transition ends.
  const item = useRouteRecord(itemsAtom) ?? itemToDelete;
  if (!item) return <NotFoundScreen subject="Item" />;

  return (
    <Screen isEdgeToEdge footer={<ItemPrimaryButton item={item} />}>
      <ItemDetailHeader item={item} isOpaque={isHeaderOpaque} />
      <ScreenScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)
        }
        contentContainerStyle={styles.content}
      >
        <ItemDetailImage item={item} />
        <ItemSummary item={item} />
        <ItemOutfitsSection item={item} />
        <ItemDetailsSection item={item} />
        <ItemWearSection item={item} />
        <ListCard>
          <ListRow
            icon={Copy}
            label="Duplicate"
            description="Add a similar item"
            onPress={() => router.navigate(`/items/new?sourceItemId=${item.id}`)}
          />
          <ListRow
            icon={Trash}
            label="Delete item"
            isDestructive
            hasChevron={false}
            onPress={() => setItemToDelete(item)}
          />
        </ListCard>
      </ScreenScrollView>
      {itemToDelete && (
        <DeleteItemsSheet
          items={[itemToDelete]}
          onFinish={goBack}
          onClose={() => setItemToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0, gap: 12 } });
