import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { createThemedStyles } from './theme/theme';
import { RADII } from './theme/tokens';

/** Artwork for states that are not about clothes: errors, files and permissions. */
export function IconArtwork({
  icon,
  tone = 'accent',
}: {
  icon: LucideIcon;
  tone?: 'accent' | 'error';
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.outerCircle, tone === 'error' && styles.errorCircle]}>
      <View style={styles.innerCircle}>
        <Icon icon={icon} size={40} color={tone} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outerCircle: { padding: 20, borderRadius: RADII.pill, backgroundColor: colors.accentBackground },
  errorCircle: { backgroundColor: colors.errorBackground },
  innerCircle: { padding: 24, borderRadius: RADII.pill, backgroundColor: colors.background },
}));
