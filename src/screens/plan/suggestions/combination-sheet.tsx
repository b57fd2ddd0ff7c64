import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { FlatLay } from '../../../components/flat-lay';
import { ButtonRow } from '../../../components/layout/button-row';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { Sheet } from '../../../components/overlays/sheet';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import type { Item } from '../../../domain/items/item';
import {
  PlanAndShareButtons,
  SaveAndWearButtons,
} from '../../shared/suggestions/suggested-outfit-actions';
import { useSuggestedOutfit } from '../../shared/suggestions/use-suggested-outfit';

const HEIGHT_TO_WIDTH_RATIO = 0.75;

/** One outfit of a capsule or a packing list, with the actions of a suggestion. */
export function CombinationSheet({
  items,
  onClose,
}: {
  items: readonly Item[];
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const outfit = useSuggestedOutfit(items);
  const width = useColumnWidth(1);
  const footer = (
    <ButtonRow>
      <SaveAndWearButtons outfit={outfit} />
    </ButtonRow>
  );
  return (
    <Sheet title={outfit.name} onClose={onClose} footer={footer}>
      <View style={styles.card}>
        <PlanAndShareButtons outfit={outfit} />
        <FlatLay
          items={items}
          width={width}
          height={Math.round(width * HEIGHT_TO_WIDTH_RATIO)}
          background={null}
        />
      </View>
      <AppText variant="small" color="textSecondary">
        {items.map((item) => item.name).join(', ')}
      </AppText>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingBottom: 12, borderRadius: RADII.card, backgroundColor: colors.imageBackground },
}));
