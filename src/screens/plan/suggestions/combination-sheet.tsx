import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/app-text';
import { FlatLay } from '../../../components/flat-lay';
import { ButtonRow } from '../../../components/layout/button-row';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { Sheet } from '../../../components/overlays/sheet';
import type { Item } from '../../../domain/items/item';
import {
  PlanAndShareButtons,
  SaveAndWearButtons,
} from '../../shared/suggestions/suggested-outfit-actions';
import { useSuggestedOutfit } from '../../shared/suggestions/use-suggested-outfit';

const MAX_FLAT_LAY_HEIGHT = 300;

/** One outfit of a capsule or a packing list, with the actions of a suggestion. */
export function CombinationSheet({
  items,
  onClose,
}: {
  items: readonly Item[];
  onClose: () => void;
}): ReactNode {
  const outfit = useSuggestedOutfit(items);
  const width = useColumnWidth(1);
  const footer = (
    <ButtonRow>
      <SaveAndWearButtons outfit={outfit} />
    </ButtonRow>
  );
  return (
    <Sheet title={outfit.name} onClose={onClose} footer={footer}>
      <FlatLay items={items} width={width} height={Math.min(width, MAX_FLAT_LAY_HEIGHT)} />
      <ButtonRow>
        <AppText variant="small" color="textSecondary" style={styles.itemNames}>
          {items.map((item) => item.name).join(', ')}
        </AppText>
        <PlanAndShareButtons outfit={outfit} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({ itemNames: { flex: 1 } });
