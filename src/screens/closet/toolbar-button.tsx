import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/controls/touchable';
import { Icon } from '../../components/icon';
import { MIN_TOUCH_SIZE, type ThemeColorName } from '../../components/theme/tokens';

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  /** Starts with `label`. */
  accessibilityLabel?: string;
  color?: ThemeColorName;
  /** When defined, the button is a checkbox whose icon is filled while checked. */
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress: () => unknown;
}

/** An icon above a short label. The buttons of one row have equal widths. */
export function ToolbarButton({
  icon,
  label,
  accessibilityLabel,
  color = 'textPrimary',
  isChecked,
  isDisabled,
  onPress,
}: ToolbarButtonProps): ReactNode {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={icon} size={22} color={isChecked ? 'accent' : color} isFilled={isChecked} />
      <AppText
        variant="captionMedium"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.25}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', gap: 4, paddingTop: 6 },
});
