import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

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
const POSTER_THEME: Theme = { colors: LIGHT_COLORS, isDark: false, animationDuration: 0 };
const POSTER_PADDING = 14;
const MAX_POSTER_WIDTH = 400;

interface SharedOutfit {
  name: string;
  items: readonly Item[];
}

/** Shows the image of an outfit, and hands it to the share sheet. */
export function ShareOutfitSheet({
  name,
  items,
  onClose,
}: SharedOutfit & { onClose: () => void }): ReactNode {
  const { viewCapture, fileTransfer } = useServices();
  const { showToast } = useAppActions();
  const posterRef = useRef<ViewInstance>(null);

  async function handleSharePress(): Promise<void> {
    if (!posterRef.current) return;
    try {
      const bytes = await viewCapture.capturePng(posterRef.current);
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
        <View ref={posterRef} collapsable={false}>
          <OutfitPoster name={name} items={items} />
        </View>
      </View>
    </Sheet>
  );
}

function OutfitPoster({ name, items }: SharedOutfit): ReactNode {
  const width = Math.min(useColumnWidth(1), MAX_POSTER_WIDTH);
  const mainItems = selectMainItems(items, MAX_OUTFIT_ITEM_COUNT);
  const colorKeys = [...new Set(mainItems.flatMap((item) => item.colors.slice(0, 1)))];
  return (
    <ThemeContext value={POSTER_THEME}>
      <View style={[styles.poster, { width }]}>
        <FlatLay items={mainItems} width={width - 2 * POSTER_PADDING} />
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
  poster: { padding: POSTER_PADDING, backgroundColor: LIGHT_COLORS.surface },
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
