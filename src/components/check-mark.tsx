import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { createThemedStyles } from './theme/theme';
import { RADII } from './theme/tokens';

/** The round indicator of a checkbox. The surrounding control carries the role and state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checkedCircle]}>
      {isChecked && <Icon icon={Check} size={16} color="textInverse" />}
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
