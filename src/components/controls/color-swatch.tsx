import type { ReactNode } from 'react';

import { PALETTE, type ColorKey } from '../../domain/colors/palette';
import { ColorDot } from '../color-dot';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { Touchable } from './touchable';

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
