import { useAtomValue } from 'jotai';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { FlatLay } from '../../../components/flat-lay';
import { Icon } from '../../../components/icon';
import { formatWearCount } from '../../../domain/items/format-item';
import { isIncomplete, type Outfit } from '../../../domain/outfits/outfit';
import { selectRecords } from '../../../domain/wardrobe/records';
import { itemsAtom, wearStatisticsAtom } from '../../../state/wardrobe-atoms';

const HEIGHT_TO_WIDTH_RATIO = 1.08;

interface OutfitCardProps {
  outfit: Outfit;
  width: number;
  onPress: () => unknown;
}

export function OutfitCard({ outfit, width, onPress }: OutfitCardProps): ReactNode {
  const items = selectRecords(useAtomValue(itemsAtom), outfit.itemIds);
  const wearCount = useAtomValue(wearStatisticsAtom).datesByOutfitId.get(outfit.id)?.length ?? 0;
  const caption = isIncomplete(outfit) ? 'Incomplete' : formatWearCount(wearCount);

  return (
    <Touchable
      aria-label={outfit.name}
      accessibilityHint={outfit.favorite ? `${caption}, favorite` : caption}
      onPress={onPress}
      style={{ width }}
    >
      <FlatLay
        items={items}
        width={width}
        height={Math.round(width * HEIGHT_TO_WIDTH_RATIO)}
        isSummary
      />
      <View style={styles.nameRow}>
        <AppText variant="smallMedium" numberOfLines={1} style={styles.name}>
          {outfit.name}
        </AppText>
        {outfit.favorite && <Icon icon={Heart} size={13} color="accent" isFilled />}
      </View>
      <AppText
        variant="caption"
        color={isIncomplete(outfit) ? 'error' : 'textSecondary'}
        numberOfLines={1}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  nameRow: { marginTop: 8, flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
});
