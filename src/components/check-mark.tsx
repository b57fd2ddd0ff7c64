import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from './icon';
import { createThemedStyles, useTheme } from './theme/theme';
import { RADII } from './theme/tokens';

/** The round indicator of a checkbox. The surrounding control carries the role and state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const { animationDuration } = useTheme();
  return (
    <View style={[styles.circle, isChecked && styles.checkedCircle]}>
      <Animated.View
        style={{
          transform: [{ scale: isChecked ? 1 : 0.3 }],
          transitionProperty: 'transform',
          transitionDuration: animationDuration,
        }}
      >
        {isChecked && <Icon icon={Check} size={16} color="textInverse" />}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.25,
    borderColor: colors.textSecondary,
  },
  checkedCircle: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
