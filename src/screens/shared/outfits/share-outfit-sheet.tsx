import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewInstance } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { FlatLay } from '../../../components/flat-lay';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { Sheet } from '../../../components/overlays/sheet';
import { ThemeContext, type Theme } from '../../../components/theme/theme';
import { LIGHT_COLORS, RADII, SHADOWS } from '../../../components/theme/tokens';
import { PALETTE } from '../../../domain/colors/palette';
import { selectMainItems } from '../../../domain/flat-lay/body-slot';
import type { Item } from '../../../domain/items/item';
import { MAX_OUTFIT_ITEM_COUNT } from '../../../domain/outfits/outfit';
import { useServices } from '../../../services/services';
import { useAppActions } from '../../../state/use-app-actions';

/** The image looks the same in both themes. */
const IMAGE_THEME: Theme = { colors: LIGHT_COLORS, isDark: false, animationDuration: 0 };
const IMAGE_PADDING = 14;
const MAX_IMAGE_WIDTH = 400;
/** Keeps the caption above the sheet's footer in a short window. */
const MAX_FLAT_LAY_HEIGHT_FRACTION = 0.4;

interface SharedOutfit {
  name: string;
  items: readonly Item[];
}

/** Shows the image of an outfit, and passes it to the system share sheet. */
export function ShareOutfitSheet({
  name,
  items,
  onClose,
}: SharedOutfit & { onClose: () => void }): ReactNode {
  const { viewCapture, fileTransfer } = useServices();
  const { showToast } = useAppActions();
  const captureViewRef = useRef<ViewInstance>(null);

  async function handleSharePress(): Promise<void> {
    if (!captureViewRef.current) return;
    try {
      const bytes = await viewCapture.capturePng(captureViewRef.current);
      const file = await fileTransfer.createExportFile('outfit.png', 'image/png');
      await file.appendBytes(bytes);
      await file.shareFile();
      onClose();
    } catch {
      showToast({ message: "Couldn't share, try again", tone: 'error' });
    }
  }

  return (
    <Sheet
      title="Share outfit"
      onClose={onClose}
      footer={<Button icon={Share} label="Share image" onPress={handleSharePress} />}
    >
      <View style={styles.frame}>
        {/* Android removes a collapsable view from the native tree, and then cannot capture it. */}
        <View ref={captureViewRef} collapsable={false}>
          <OutfitImage name={name} items={items} />
        </View>
      </View>
    </Sheet>
  );
}

function OutfitImage({ name, items }: SharedOutfit): ReactNode {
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
  frame: { alignSelf: 'center', boxShadow: SHADOWS.sharePreview },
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
