import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { useHasLargeText } from '../use-has-large-text';
import { Touchable, type TouchableProps } from './touchable';

const VARIANT_COLORS = {
  primary: { background: 'textPrimary', content: 'textInverse' },
  secondary: { background: 'controlBackground', content: 'textPrimary' },
  accent: { background: 'accentBackground', content: 'accent' },
  destructive: { background: 'error', content: 'textInverse' },
} as const;

export interface ButtonProps extends Pick<TouchableProps, 'onPress' | 'isRepeatable'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner in place of `icon`. Set it while the promise of `onPress` is pending. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  isRepeatable,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      isRepeatable={isRepeatable}
      disabled={isDisabled}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && !hasLargeText && (
        <Icon icon={icon} size={isCompact ? 18 : 20} color={content} />
      )}
      <AppText
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
});
