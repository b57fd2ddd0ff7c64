import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlatLay } from '../../../components/flat-lay';
import { EXAMPLE_ITEMS as ITEMS } from './example-items';
import { PictureBadge, PictureCard, PictureText } from './picture-parts';

const SUGGESTED_ITEMS = [ITEMS.trenchCoat, ITEMS.stripedSweater, ITEMS.jeans, ITEMS.boots];
const CALENDAR_DAYS = [
  { label: 'Mon', items: [ITEMS.blazer, ITEMS.shirt, ITEMS.chinos, ITEMS.boots] },
  { label: 'Tue', items: [ITEMS.dress, ITEMS.toteBag, ITEMS.sneakers] },
  { label: 'Wed', items: [ITEMS.greenSweater, ITEMS.jeans, ITEMS.sneakers] },
];

export function OutfitsPicture(): ReactNode {
  return (
    <>
      <PictureCard style={styles.calendar}>
        {CALENDAR_DAYS.map(({ label, items }) => (
          <View key={label}>
            <PictureText color="textSecondary" align="center">
              {label}
            </PictureText>
            <FlatLay items={items} width={66} height={64} />
          </View>
        ))}
      </PictureCard>
      <PictureCard style={styles.suggestion}>
        <FlatLay items={SUGGESTED_ITEMS} width={200} height={250} />
      </PictureCard>
      <PictureBadge icon={RefreshCw} label="Shuffle" style={styles.topBadge} />
      <PictureBadge icon={Check} label="Wear today" style={styles.bottomBadge} />
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { top: 30, right: 20, padding: 10, gap: 4, transform: [{ rotate: '3deg' }] },
  suggestion: { top: 40, left: 20, padding: 8, transform: [{ rotate: '-2deg' }] },
  topBadge: { top: 20, left: 34 },
  bottomBadge: { top: 292, left: 104 },
});
