import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ColorDot } from '../../../components/color-dot';
import { CountBadge } from '../../../components/count-badge';
import { ItemThumbnail } from '../../../components/item-thumbnail';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import type { ColorKey } from '../../../domain/colors/palette';
import { EXAMPLE_ITEMS } from './example-items';
import { PictureBadge, PictureCard, PictureRow, PictureText } from './picture-parts';

const { stripedSweater, trenchCoat, jeans, dress, greenSweater, boots } = EXAMPLE_ITEMS;
const GRID_ITEMS = [stripedSweater, trenchCoat, jeans, dress, greenSweater, boots];
const SWATCH_KEYS: readonly ColorKey[] = ['black', 'cream', 'navy', 'green', 'red', 'pink'];

export function ClosetPicture(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <PictureCard style={styles.grid}>
        {GRID_ITEMS.map((item) => (
          <View key={item.name}>
            <ItemThumbnail item={item} size={88} />
            {item === greenSweater && <CountBadge count={1} style={styles.count} />}
          </View>
        ))}
      </PictureCard>
      <PictureCard style={styles.swatches}>
        <PictureText>Tap the colors you own</PictureText>
        <PictureRow>
          {SWATCH_KEYS.map((colorKey) => (
            <View key={colorKey} style={colorKey === 'green' && styles.selectedSwatch}>
              <ColorDot colorKey={colorKey} size={28} />
            </View>
          ))}
        </PictureRow>
      </PictureCard>
      <PictureBadge icon={Camera} label="Or add photos" style={styles.badge} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { top: 44, left: 21, width: 308, flexDirection: 'row', flexWrap: 'wrap' },
  count: { position: 'absolute', top: 4, right: 4 },
  swatches: { top: 244, alignSelf: 'center', paddingHorizontal: 16 },
  selectedSwatch: {
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.textPrimary,
  },
  badge: { top: 16, right: 12, transform: [{ rotate: '4deg' }] },
}));
