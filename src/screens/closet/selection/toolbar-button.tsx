import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { MIN_TOUCH_SIZE, type ThemeColorName } from '../../../components/theme/tokens';

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ThemeColorName;
  isDisabled: boolean;
  onPress: () => unknown;
}

export function ToolbarButton({
  icon,
  label,
  color = 'textPrimary',
  isDisabled,
  onPress,
}: ToolbarButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={22} color={color} />
      <AppText variant="captionMedium" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', gap: 4, paddingTop: 6 },
});
