import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTE, type ColorKey } from '../domain/colors/palette';
import { createThemedStyles } from './theme/theme';
import { RADII } from './theme/tokens';

/** A decorative dot in a palette color, outlined so that black and white show on both themes. */
export function ColorDot({ colorKey, size }: { colorKey: ColorKey; size: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.dot, { width: size, height: size, backgroundColor: PALETTE[colorKey].hex }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: { borderRadius: RADII.pill, borderWidth: 1, borderColor: `${colors.textPrimary}38` },
}));
