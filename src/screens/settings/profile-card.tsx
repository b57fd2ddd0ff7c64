import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ArtworkGarment } from '../../components/garment-artwork';
import { GarmentIllustration } from '../../components/garment-illustration';
import { ItemImage } from '../../components/item-image';
import { Card, useCardContentWidth } from '../../components/layout/card';
import { HeadingGroup } from '../../components/layout/heading-group';
import { createThemedStyles } from '../../components/theme/theme';
import { formatCount } from '../../domain/text/format-count';
import { rankItemsByRecentWear } from '../../domain/wear/wear-ranking';
import { loadCountAtom } from '../../state/app-store';
import { activeItemsAtom, settingsAtom, wearStatisticsAtom } from '../../state/wardrobe-atoms';
import { NameSetting } from './name-setting';

const COVER_ITEM_COUNT = 4;
const COVER_GAP = 4;
const DEFAULT_COVER_GARMENTS: readonly ArtworkGarment[] = [
  { illustrationId: 'shirt', colors: ['lightBlue'] },
  { illustrationId: 'trench', colors: ['beige'] },
  { illustrationId: 'midiDress', colors: ['burgundy'] },
  { illustrationId: 'sweater', colors: ['green'] },
];

/** The items with the most recent wear, above the name of the wardrobe and the field that sets it. */
export function ProfileCard(): ReactNode {
  const styles = useStyles();
  const { displayName } = useAtomValue(settingsAtom);
  const items = useAtomValue(activeItemsAtom);
  const statistics = useAtomValue(wearStatisticsAtom);
  const loadCount = useAtomValue(loadCountAtom);
  const imageWidth = Math.floor(useCardContentWidth() / COVER_ITEM_COUNT);
  const coverItems = rankItemsByRecentWear(items, statistics).slice(0, COVER_ITEM_COUNT);
  const hasItems = items.length > 0;
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.cover}>
        {coverItems.map((item) => (
          <ItemImage key={item.id} item={item} width={imageWidth} />
        ))}
        {!hasItems &&
          DEFAULT_COVER_GARMENTS.map((garment) => (
            <GarmentIllustration key={garment.illustrationId} {...garment} size={imageWidth} />
          ))}
      </View>
      <View style={styles.content}>
        <HeadingGroup
          title={displayName === '' ? 'Your wardrobe' : `${displayName}'s wardrobe`}
          subtitle={
            hasItems
              ? `${formatCount(items.length, 'item')}, kept on this phone`
              : 'Kept on this phone'
          }
          titleVariant="title"
        />
        {/* A restore or a revert replaces the name while this screen stays mounted below it. */}
        <NameSetting key={loadCount} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  cover: {
    paddingVertical: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: COVER_GAP,
    backgroundColor: colors.imageBackground,
  },
  content: { padding: 16, gap: 12 },
}));
