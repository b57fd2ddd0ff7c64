import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createThemedStyles, useTheme } from '../../components/theme/theme';
import { RADII } from '../../components/theme/tokens';
import { useAnnouncement } from '../../components/use-announcement';
import { TUTORIAL_CARDS } from './tutorial-cards';

export function PageIndicator({ pageIndex }: { pageIndex: number }): ReactNode {
  const styles = useStyles();
  const { animationDuration } = useTheme();
  const label = `Card ${pageIndex + 1} of ${TUTORIAL_CARDS.length}`;
  useAnnouncement(label);
  return (
    <View accessible role="img" aria-label={label} style={styles.indicator}>
      {TUTORIAL_CARDS.map(({ tabLabel }, index) => (
        <Animated.View
          key={tabLabel}
          style={[
            styles.dot,
            index === pageIndex && styles.currentDot,
            { transitionProperty: 'width', transitionDuration: animationDuration },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingBottom: 12 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: `${colors.textSecondary}80`,
  },
  currentDot: { width: 24, backgroundColor: colors.accent },
}));
