import { useAtomValue } from 'jotai';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabelParts } from '../../../components/accessibility-label';
import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { FlatLay, FlatLayBadge, SUMMARY_ITEM_COUNT } from '../../../components/flat-lay';
import { Icon } from '../../../components/icon';
import { useTileNameProps, useTileTextProps } from '../../../components/use-tile-text-props';
import { formatWearCount } from '../../../domain/items/format-item';
import { isIncomplete, type Outfit } from '../../../domain/outfits/outfit';
import { formatCount } from '../../../domain/text/format-count';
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
  const nameProps = useTileNameProps(width);
  const captionProps = useTileTextProps(width);
  const height = Math.round(width * HEIGHT_TO_WIDTH_RATIO);
  const hiddenItemCount = items.length - SUMMARY_ITEM_COUNT;
  const badgeLabel = hiddenItemCount > 0 && `+${formatCount(hiddenItemCount, 'item')}`;

  return (
    <View style={{ width }}>
      <Touchable
        aria-label={joinLabelParts(outfit.name, caption, badgeLabel, outfit.favorite && 'favorite')}
        onPress={onPress}
      >
        <FlatLay items={items} width={width} height={height} isSummary isBadgeExternal />
        <View style={styles.nameRow}>
          <AppText {...nameProps} style={styles.name}>
            {outfit.name}
          </AppText>
          {outfit.favorite && <Icon icon={Heart} size={13} color="accent" isFilled />}
        </View>
        <AppText
          variant="caption"
          color={isIncomplete(outfit) ? 'error' : 'textSecondary'}
          {...captionProps}
        >
          {caption}
        </AppText>
      </Touchable>
      {/* Outside the control, so that the control's visible text starts as its label does. */}
      {hiddenItemCount > 0 && (
        <View style={[styles.badgeFrame, { width, height }]}>
          <FlatLayBadge hiddenItemCount={hiddenItemCount} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badgeFrame: { position: 'absolute', top: 0, pointerEvents: 'none' },
  nameRow: { marginTop: 8, flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1, minWidth: 0 },
});
