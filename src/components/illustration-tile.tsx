import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinLabelParts } from './accessibility-label';
import { AppText } from './app-text';
import { Touchable } from './controls/touchable';
import { CountBadge } from './count-badge';
import type { ArtworkGarment } from './garment-artwork';
import { GarmentIllustration } from './garment-illustration';
import { createThemedStyles } from './theme/theme';
import { RADII } from './theme/tokens';

const ILLUSTRATION_FRACTION = 0.82;
/** A smaller tile has a smaller label. */
const MIN_FULL_LABEL_SIZE = 100;
/** The width of "Windbreaker" at a font scale of 1. */
const LONGEST_WORD_WIDTH = 88;
/** Keeps "T-shirt" on one line. */
const NON_BREAKING_HYPHEN = '\u2011';

export interface IllustrationTileProps {
  label: string;
  garment: ArtworkGarment;
  size: number;
  onPress: () => unknown;
  /** When defined, the tile is a radio button. */
  isSelected?: boolean;
  /** The number of items already added from this tile. */
  badgeCount?: number;
}

/** A pressable illustration above a centered label. */
export function IllustrationTile({
  label,
  garment,
  size,
  onPress,
  isSelected,
  badgeCount = 0,
}: IllustrationTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={joinLabelParts(label, badgeCount > 0 && `${badgeCount} added`)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { width: size }]}
    >
      <View style={[styles.frame, { height: size }, isSelected && styles.selectedFrame]}>
        <GarmentIllustration {...garment} size={size * ILLUSTRATION_FRACTION} />
      </View>
      <AppText
        variant={size < MIN_FULL_LABEL_SIZE ? 'captionMedium' : 'smallMedium'}
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={Math.max(1, size / LONGEST_WORD_WIDTH)}
      >
        {label.replace('T-', `T${NON_BREAKING_HYPHEN}`)}
      </AppText>
      {badgeCount > 0 && <CountBadge count={badgeCount} style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { gap: 6 },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.image,
    borderWidth: 2,
    borderColor: colors.imageBackground,
    backgroundColor: colors.imageBackground,
  },
  badge: { position: 'absolute', top: 6, right: 6 },
  selectedFrame: { borderColor: colors.textPrimary },
}));
