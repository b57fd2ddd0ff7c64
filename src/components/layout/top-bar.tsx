import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SCREEN_MARGIN } from '../theme/tokens';

/** The row at the top of a screen that holds its title and buttons. */
export function TopBar({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return <View style={[styles.bar, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 12,
  },
});
