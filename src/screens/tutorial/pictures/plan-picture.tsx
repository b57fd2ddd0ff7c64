import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../../components/check-mark';
import { ItemThumbnail } from '../../../components/item-thumbnail';
import { ProgressBar } from '../../../components/progress-bar';
import { EXAMPLE_ITEMS as ITEMS } from './example-items';
import { PictureCard, PictureRow, PictureText } from './picture-parts';

const CAPSULE_ITEMS = [ITEMS.trenchCoat, ITEMS.cardigan, ITEMS.tShirt, ITEMS.jeans];
const PACKING_ROWS = [
  { item: ITEMS.shirt, isChecked: true },
  { item: ITEMS.skirt, isChecked: true },
  { item: ITEMS.toteBag, isChecked: false },
];

export function PlanPicture(): ReactNode {
  return (
    <>
      <PictureCard style={styles.capsule}>
        <CardHeader title="Spring capsule" caption="18 of 24" />
        <ProgressBar label="Spring capsule" fraction={0.75} />
        <PictureRow>
          {CAPSULE_ITEMS.map((item) => (
            <ItemThumbnail key={item.name} item={item} size={54} />
          ))}
        </PictureRow>
      </PictureCard>
      <PictureCard style={styles.packingList}>
        <CardHeader title="Lisbon" caption="4 nights" />
        {PACKING_ROWS.map(({ item, isChecked }) => (
          <PictureRow key={item.name}>
            <CheckMark isChecked={isChecked} />
            <ItemThumbnail item={item} size={36} />
            <PictureText color={isChecked ? 'textSecondary' : 'textPrimary'}>
              {item.name}
            </PictureText>
          </PictureRow>
        ))}
      </PictureCard>
    </>
  );
}

function CardHeader({ title, caption }: { title: string; caption: string }): ReactNode {
  return (
    <View style={styles.header}>
      <PictureText variant="heading">{title}</PictureText>
      <PictureText color="textSecondary">{caption}</PictureText>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: { top: 20, left: 20, transform: [{ rotate: '-3deg' }] },
  packingList: { top: 150, right: 22, width: 224, transform: [{ rotate: '2deg' }] },
  header: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
