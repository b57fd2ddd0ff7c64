import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/controls/button';
import { SectionHeader } from '../../../components/layout/section-header';
import { isArchived, type Item } from '../../../domain/items/item';
import { sortOutfitsByNewest } from '../../../domain/outfits/outfit-filter';
import { formatCount } from '../../../domain/text/format-count';
import { outfitsAtom } from '../../../state/wardrobe-atoms';
import { OutfitCarousel } from './outfit-carousel';

/** The outfits that contain `item`. Its parent has the screen margins as side padding. */
export function ItemOutfitsSection({ item }: { item: Item }): ReactNode {
  const router = useRouter();
  const outfits = sortOutfitsByNewest(useAtomValue(outfitsAtom)).filter((outfit) =>
    outfit.itemIds.includes(item.id),
  );
  const hasOutfits = outfits.length > 0;
  if (isArchived(item) && !hasOutfits) return null;

  const suggestionsAction = {
    label: 'Style this',
    onPress: () => router.navigate(`/items/${item.id}/suggestions`),
  };
  return (
    <View>
      <SectionHeader
        title={hasOutfits ? `In ${formatCount(outfits.length, 'outfit')}` : 'In no outfits yet'}
        action={isArchived(item) ? undefined : suggestionsAction}
      />
      {hasOutfits ? (
        <OutfitCarousel outfits={outfits} columnCount={3} />
      ) : (
        <Button
          icon={Plus}
          label="Start an outfit with this"
          variant="secondary"
          onPress={() =>
            router.navigate({ pathname: '/outfits/new', params: { itemIds: item.id } })
          }
        />
      )}
    </View>
  );
}
