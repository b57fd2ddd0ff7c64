import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTE, type ColorKey } from '../../domain/colors/palette';
import { ColorDot } from '../color-dot';
import { createThemedStyles } from '../theme/theme';
import { RADII } from '../theme/tokens';
import { Chip } from './chip';

interface ColorChipProps {
  colorKey: ColorKey;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio chip with the dot and the name of a palette color. */
export function ColorChip({ colorKey, ...chipProps }: ColorChipProps): ReactNode {
  const dot = (
    <View style={useStyles().outline}>
      <ColorDot colorKey={colorKey} size={18} />
    </View>
  );
  return <Chip {...chipProps} role="radio" label={PALETTE[colorKey].label} leading={dot} />;
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    marginLeft: -6,
    padding: 1.5,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
}));
