import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { createThemedStyles } from './theme/theme';
import { RADII } from './theme/tokens';

/** Decorative: the label of the surrounding control states the count. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="captionMedium" color="textInverse" maxFontSizeMultiplier={1.2}>
        {count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
