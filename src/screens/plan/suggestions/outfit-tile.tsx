import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { FlatLay } from '../../../components/flat-lay';
import type { Item } from '../../../domain/items/item';

const HEIGHT_TO_WIDTH_RATIO = 1.08;

interface OutfitTileProps {
  items: readonly Item[];
  title: string;
  width: number;
  onPress: () => void;
}

export function OutfitTile({ items, title, width, onPress }: OutfitTileProps): ReactNode {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={items.map((item) => item.name).join(', ')}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <FlatLay items={items} width={width} height={Math.round(width * HEIGHT_TO_WIDTH_RATIO)} />
      <AppText variant="smallMedium" numberOfLines={3} maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ tile: { gap: 8 } });
