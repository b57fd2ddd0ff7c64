import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTE, type ColorKey } from '../../domain/colors/palette';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { Touchable } from './touchable';

/** A decorative dot in a palette color, outlined so that black and white show on both themes. */
export function ColorDot({ colorKey, size }: { colorKey: ColorKey; size: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.dot, { width: size, height: size, backgroundColor: PALETTE[colorKey].hex }]}
    />
  );
}

interface ColorSwatchProps {
  colorKey: ColorKey;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'button';
}

export function ColorSwatch({
  colorKey,
  isSelected,
  onPress,
  role = 'checkbox',
}: ColorSwatchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={PALETTE[colorKey].label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      isRepeatable
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <ColorDot colorKey={colorKey} size={34} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: { borderRadius: RADII.pill, borderWidth: 1, borderColor: `${colors.textPrimary}38` },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.textPrimary },
}));
