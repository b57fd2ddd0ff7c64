import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../../components/theme/theme';
import { SCREEN_MARGIN } from '../../../components/theme/tokens';

interface ScrollingRowProps {
  /** A `ChipRow`. */
  children: ReactNode;
  trailingButton: ReactNode;
}

/** Scrolls `children` between the left screen edge and a fixed button. Its parent has screen margins. */
export function ScrollingRow({ children, trailingButton }: ScrollingRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.viewport}>{children}</View>
      <View style={styles.button}>{trailingButton}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6, marginLeft: -SCREEN_MARGIN },
  viewport: { flex: 1, borderRightWidth: 1, borderColor: colors.border },
  button: { minWidth: 48, alignItems: 'flex-end', justifyContent: 'center' },
}));
