import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme/theme';
import type { ThemeColorName } from './theme/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ThemeColorName;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={1.75}
      />
    </View>
  );
}
