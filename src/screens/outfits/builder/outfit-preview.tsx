import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { FlatLay } from '../../../components/flat-lay';
import { ItemButtonRow } from '../../../components/item-button-row';
import { SCREEN_MARGIN } from '../../../components/theme/tokens';
import { useHasCompactHeight } from '../../../components/use-has-compact-height';
import { useHasLargeText } from '../../../components/use-has-large-text';
import type { Item } from '../../../domain/items/item';
import { formatCount } from '../../../domain/text/format-count';

interface OutfitPreviewProps {
  items: readonly Item[];
  name: string;
  onItemRemove: (item: Item) => void;
}

/** The live flat lay above the item picker. */
export function OutfitPreview({ items, name, onItemRemove }: OutfitPreviewProps): ReactNode {
  const isCompact = useHasCompactHeight();
  // At least the height of the summary, so that the first selection does not move the picker.
  const compactSize = useHasLargeText() ? 116 : 102;
  const isEmpty = items.length === 0;

  return (
    <View style={styles.preview}>
      <FlatLay items={items} width={isCompact ? compactSize : 168} />
      <View style={styles.summary}>
        <AppText variant="heading" numberOfLines={isCompact ? 1 : 3} maxFontSizeMultiplier={1.2}>
          {isEmpty ? 'Pick an item' : name}
        </AppText>
        <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {isEmpty ? 'Your outfit takes shape here as you go.' : formatCount(items.length, 'item')}
        </AppText>
        <View style={styles.thumbnails}>
          <ItemButtonRow
            items={[...items].reverse()}
            action="remove"
            thumbnailSize={44}
            onItemPress={onItemRemove}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 12,
  },
  summary: { flex: 1, gap: 2 },
  thumbnails: { marginRight: -SCREEN_MARGIN },
});
