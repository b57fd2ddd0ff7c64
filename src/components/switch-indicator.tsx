import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createThemedStyles, useTheme } from './theme/theme';
import { RADII } from './theme/tokens';

const ACTIVE_THUMB_OFFSET = 20;

/** The track and thumb of a switch. The whole surrounding row is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const { animationDuration } = useTheme();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.activeThumb,
          {
            transform: [{ translateX: isOn ? ACTIVE_THUMB_OFFSET : 0 }],
            transitionProperty: 'transform',
            transitionDuration: animationDuration,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.textSecondary },
  activeThumb: { backgroundColor: colors.textInverse },
}));
