import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArcGauge } from '../../../components/arc-gauge';
import { ColorDot } from '../../../components/color-dot';
import { ItemThumbnail } from '../../../components/item-thumbnail';
import { PALETTE } from '../../../domain/colors/palette';
import type { ColorCount } from '../../../domain/insights/distributions';
import { EXAMPLE_ITEMS as ITEMS } from './example-items';
import { PictureCard, PictureRow, PictureText } from './picture-parts';

const COLOR_COUNTS: readonly ColorCount[] = [
  { colorKey: 'navy', itemCount: 19 },
  { colorKey: 'cream', itemCount: 14 },
  { colorKey: 'olive', itemCount: 9 },
  { colorKey: 'red', itemCount: 4 },
];
const UNDERUSED_ITEMS = [ITEMS.dress, ITEMS.cardigan, ITEMS.toteBag];

export function InsightsPicture(): ReactNode {
  return (
    <>
      <PictureCard style={styles.colors}>
        {COLOR_COUNTS.map(({ colorKey, itemCount }) => (
          <PictureRow key={colorKey}>
            <ColorDot colorKey={colorKey} size={22} />
            <PictureText style={styles.colorLabel}>{PALETTE[colorKey].label}</PictureText>
            <PictureText color="textSecondary">{itemCount}</PictureText>
          </PictureRow>
        ))}
      </PictureCard>
      <PictureCard style={styles.underused}>
        <PictureText variant="heading">Waiting to be worn</PictureText>
        <PictureRow>
          {UNDERUSED_ITEMS.map((item) => (
            <ItemThumbnail key={item.name} item={item} size={80} />
          ))}
        </PictureRow>
      </PictureCard>
      <PictureCard style={styles.score}>
        <View>
          <ArcGauge fraction={0.72} text="72" size={124} fontSize={42} />
          <PictureText color="textSecondary" align="center">
            Style score
          </PictureText>
        </View>
      </PictureCard>
    </>
  );
}

const styles = StyleSheet.create({
  score: { top: 20, left: 22, paddingHorizontal: 16, transform: [{ rotate: '-3deg' }] },
  colors: { top: 36, right: 20, width: 142, transform: [{ rotate: '3deg' }] },
  colorLabel: { flex: 1 },
  underused: { top: 194, alignSelf: 'center' },
});
