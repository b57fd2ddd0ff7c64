import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../app-text';
import { MIN_TOUCH_SIZE, type ThemeColorName } from '../theme/tokens';
import { Touchable } from './touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => unknown;
  /** Replaces `label` for screen readers, where "See all" alone is ambiguous. */
  accessibilityLabel?: string;
  color?: ThemeColorName;
  isDisabled?: boolean;
  maxFontSizeMultiplier?: number;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color = 'accent',
  isDisabled = false,
  ...textProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.button}
    >
      <AppText variant="smallStrong" color={color} {...textProps}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
