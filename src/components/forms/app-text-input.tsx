import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '../theme/theme';
import { TEXT_VARIANTS } from '../theme/tokens';

export interface AppTextInputProps extends TextInputProps {
  /** Receives the input, so that a form can focus its first invalid field. */
  ref?: (input: unknown) => void;
}

/** An unframed, themed input. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.textPrimary,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
