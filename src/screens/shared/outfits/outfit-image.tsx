import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { FlatLay } from '../../../components/flat-lay';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { ThemeContext, type Theme } from '../../../components/theme/theme';
import { LIGHT_COLORS, RADII } from '../../../components/theme/tokens';
import { PALETTE } from '../../../domain/colors/palette';
import { selectMainItems } from '../../../domain/flat-lay/body-slot';
import type { Item } from '../../../domain/items/item';
import { MAX_OUTFIT_ITEM_COUNT } from '../../../domain/outfits/outfit';

/** The image looks the same in both themes. */
const IMAGE_THEME: Theme = { colors: LIGHT_COLORS, isDark: false, animationDuration: 0 };
const IMAGE_PADDING = 14;
const MAX_IMAGE_WIDTH = 400;
/** Keeps the caption above the sheet's footer in a short window. */
const MAX_FLAT_LAY_HEIGHT_FRACTION = 0.36;

export interface OutfitImageProps {
  name: string;
  items: readonly Item[];
}

/** The content of a shared image: the flat lay, the names and the main colors. */
export function OutfitImage({ name, items }: OutfitImageProps): ReactNode {
  const width = Math.min(useColumnWidth(1), MAX_IMAGE_WIDTH);
  const flatLayWidth = width - 2 * IMAGE_PADDING;
  const maxHeight = Math.round(useWindowDimensions().height * MAX_FLAT_LAY_HEIGHT_FRACTION);
  const mainItems = selectMainItems(items, MAX_OUTFIT_ITEM_COUNT);
  const colorKeys = [...new Set(mainItems.flatMap((item) => item.colors.slice(0, 1)))];
  return (
    <ThemeContext value={IMAGE_THEME}>
      <View style={[styles.image, { width }]}>
        <FlatLay
          items={mainItems}
          width={flatLayWidth}
          height={Math.min(flatLayWidth, maxHeight)}
        />
        <View style={styles.caption}>
          <AppText variant="heading" align="center" allowFontScaling={false}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={3}
            allowFontScaling={false}
          >
            {mainItems.map((item) => item.name).join(', ')}
          </AppText>
          <View style={styles.palette}>
            {colorKeys.map((colorKey) => (
              <View
                key={colorKey}
                style={[styles.swatch, { backgroundColor: PALETTE[colorKey].hex }]}
              />
            ))}
          </View>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  image: { padding: IMAGE_PADDING, backgroundColor: LIGHT_COLORS.surface },
  caption: { gap: 4, paddingHorizontal: 8, paddingTop: 14, paddingBottom: 4 },
  palette: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingTop: 6 },
  swatch: {
    width: 14,
    height: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: `${LIGHT_COLORS.textPrimary}22`,
  },
});
