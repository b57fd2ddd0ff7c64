import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/theme';
import { RADII, SHADOWS } from '../theme/tokens';

const MIN_BOTTOM_PADDING = 12;

/** A raised, non-modal panel at the bottom of a screen. It stays clear of the home bar. */
export function BottomPanel({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
  return <View {...viewProps} style={[styles.panel, { paddingBottom }, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingTop: 8,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}, ${SHADOWS.bottomPanel}`,
  },
}));
