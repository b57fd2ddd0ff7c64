import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CountBadge } from '../count-badge';
import { Icon } from '../icon';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { Touchable, type TouchableProps } from './touchable';

const VARIANT_COLORS = {
  primary: { background: 'textPrimary', content: 'textInverse' },
  secondary: { background: 'controlBackground', content: 'textPrimary' },
  surface: { background: 'surface', content: 'textPrimary' },
  accent: { background: 'accentBackground', content: 'accent' },
  plain: { background: null, content: 'textSecondary' },
} as const;

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'isRepeatable'> {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  /** When defined, the button is a checkbox whose icon is filled while checked. */
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Matches the height of a `Button` beside it. */
  isLarge?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isChecked,
  isDisabled = false,
  isRepeatable,
  isLarge = false,
  badgeCount = 0,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      isRepeatable={isRepeatable}
      disabled={isDisabled}
      style={[
        styles.button,
        isLarge && styles.large,
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} color={isChecked ? 'accent' : content} isFilled={isChecked} />
      {badgeCount > 0 && <CountBadge count={badgeCount} style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 52, height: 52 },
  badge: { position: 'absolute', top: -4, right: -4 },
});
