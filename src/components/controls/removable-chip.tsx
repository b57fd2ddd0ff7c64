import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { useListAnimations } from '../use-list-animations';
import { Touchable, type TouchableProps } from './touchable';

interface RemovableChipProps extends Pick<TouchableProps, 'isRepeatable'> {
  label: string;
  accessibilityLabel: string;
  onRemove: () => void;
  icon?: LucideIcon;
}

/** An applied value, such as a filter or a tag. Pressing it removes the value. */
export function RemovableChip({
  label,
  accessibilityLabel,
  onRemove,
  icon = X,
  isRepeatable,
}: RemovableChipProps): ReactNode {
  const styles = useStyles();
  const animations = useListAnimations();
  return (
    <Animated.View {...animations} style={styles.container}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={onRemove}
        isRepeatable={isRepeatable}
        style={styles.touchTarget}
      >
        <View style={styles.chip}>
          <AppText variant="smallMedium" color="accent" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          <Icon icon={icon} size={14} color="accent" />
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { maxWidth: '100%' },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    paddingLeft: 14,
    paddingRight: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentBackground,
  },
  label: { flexShrink: 1 },
}));
