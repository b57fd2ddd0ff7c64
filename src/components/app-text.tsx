import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from './theme/theme';
import { TEXT_VARIANTS, type TextVariant, type ThemeColorName } from './theme/tokens';

/** No text grows past this size in points, so headings scale less than body text. */
const MAX_SCALED_FONT_SIZE = 44;
const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ThemeColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      {...textProps}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}
