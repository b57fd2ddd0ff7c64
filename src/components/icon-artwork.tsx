import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { createThemedStyles } from './theme/theme';
import { RADII } from './theme/tokens';
import { useHasCompactHeight } from './use-has-compact-height';

const REGULAR_SIZES = { outerPadding: 20, innerPadding: 24, iconSize: 40 };
const COMPACT_SIZES = { outerPadding: 10, innerPadding: 14, iconSize: 28 };

/** Artwork for states that are not about clothes: errors, files and permissions. */
export function IconArtwork({
  icon,
  tone = 'accent',
}: {
  icon: LucideIcon;
  tone?: 'accent' | 'error';
}): ReactNode {
  const styles = useStyles();
  const { outerPadding, innerPadding, iconSize } = useHasCompactHeight()
    ? COMPACT_SIZES
    : REGULAR_SIZES;
  return (
    <View
      style={[
        styles.outerCircle,
        tone === 'error' && styles.errorCircle,
        { padding: outerPadding },
      ]}
    >
      <View style={[styles.innerCircle, { padding: innerPadding }]}>
        <Icon icon={icon} size={iconSize} color={tone} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outerCircle: { borderRadius: RADII.pill, backgroundColor: colors.accentBackground },
  errorCircle: { backgroundColor: colors.errorBackground },
  innerCircle: { borderRadius: RADII.pill, backgroundColor: colors.background },
}));
