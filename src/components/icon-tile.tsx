import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { createThemedStyles } from './theme/theme';
import { RADII } from './theme/tokens';

/** An accent icon on a rounded square, for the start of a row. */
export function IconTile({ icon }: { icon: LucideIcon }): ReactNode {
  return (
    <View style={useStyles().tile}>
      <Icon icon={icon} size={22} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { padding: 11, borderRadius: RADII.thumbnail, backgroundColor: colors.accentBackground },
}));
