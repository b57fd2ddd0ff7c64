import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtworkOption } from '../../components/controls/artwork-option';
import type { ArtworkGarment } from '../../components/garment-artwork';
import { GarmentIllustration } from '../../components/garment-illustration';
import { useCardContentWidth } from '../../components/layout/card';
import { StaticRow } from '../../components/layout/list-row';
import { createThemedStyles } from '../../components/theme/theme';
import {
  DARK_COLORS,
  GRID_GAP,
  LIGHT_COLORS,
  RADII,
  type ThemeColors,
} from '../../components/theme/tokens';
import { THEME_PREFERENCES, type Settings } from '../../domain/settings/settings';

const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };
const PREVIEW_GARMENTS: readonly ArtworkGarment[] = [
  { illustrationId: 'sweater', colors: ['green'] },
  { illustrationId: 'trench', colors: ['beige'] },
];
const PREVIEW_PADDING = 8;
const PREVIEW_TILE_GAP = 4;

interface ThemePickerProps {
  value: Settings['theme'];
  onChange: (theme: Settings['theme']) => unknown;
}

export function ThemePicker({ value, onChange }: ThemePickerProps): ReactNode {
  const styles = useStyles();
  const size = Math.floor((useCardContentWidth() + GRID_GAP) / THEME_PREFERENCES.length) - GRID_GAP;
  return (
    <View style={styles.picker}>
      <StaticRow icon={SunMoon} label="Theme" />
      <View role="radiogroup" aria-label="Theme" style={styles.options}>
        {THEME_PREFERENCES.map((theme) => (
          <ArtworkOption
            key={theme}
            label={THEME_LABELS[theme]}
            width={size}
            height={size}
            isSelected={theme === value}
            onPress={() => onChange(theme)}
          >
            <ThemePreview colors={theme === 'light' ? LIGHT_COLORS : DARK_COLORS} size={size} />
            {theme === 'system' && (
              <View style={styles.leftHalf}>
                <ThemePreview colors={LIGHT_COLORS} size={size} />
              </View>
            )}
            <View style={[StyleSheet.absoluteFill, styles.outline]} />
          </ArtworkOption>
        ))}
      </View>
    </View>
  );
}

/** A miniature screen in `colors`: a title, two items and a button. */
function ThemePreview({ colors, size }: { colors: ThemeColors; size: number }): ReactNode {
  const styles = useStyles();
  const tileSize = (size - 2 * PREVIEW_PADDING - PREVIEW_TILE_GAP) / PREVIEW_GARMENTS.length;
  return (
    <View
      style={[styles.preview, { width: size, height: size, backgroundColor: colors.background }]}
    >
      <View style={[styles.title, { backgroundColor: colors.textPrimary }]} />
      <View style={styles.tiles}>
        {PREVIEW_GARMENTS.map((garment) => (
          <View
            key={garment.illustrationId}
            style={[styles.tile, { backgroundColor: colors.imageBackground }]}
          >
            <GarmentIllustration {...garment} size={tileSize} />
          </View>
        ))}
      </View>
      <View style={[styles.button, { backgroundColor: colors.accent }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { paddingBottom: 16 },
  options: { flexDirection: 'row', gap: GRID_GAP },
  leftHalf: { position: 'absolute', top: 0, left: 0, width: '50%', overflow: 'hidden' },
  outline: { borderRadius: RADII.image, borderWidth: 1, borderColor: colors.border },
  preview: {
    paddingHorizontal: PREVIEW_PADDING,
    paddingVertical: 4,
    justifyContent: 'space-evenly',
    borderRadius: RADII.image,
  },
  title: { width: '40%', height: 6, borderRadius: RADII.pill },
  tiles: { flexDirection: 'row', gap: PREVIEW_TILE_GAP },
  tile: { paddingVertical: 3, borderRadius: 7 },
  button: { height: 9, borderRadius: RADII.pill },
}));
