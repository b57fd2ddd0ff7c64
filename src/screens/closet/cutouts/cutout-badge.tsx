import Hourglass from 'lucide-react-native/icons/hourglass';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Icon } from '../../../components/icon';
import { createThemedStyles, useTheme } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import { isCutoutPending, needsCutoutReview } from '../../../domain/cutouts/cutout-status';
import type { Item } from '../../../domain/items/item';
import { useCutoutProgress } from './use-cutout-progress';

const ICON_SIZE = 14;

interface CutoutBadgeProps {
  item: Item;
  hasLabel: boolean;
}

/** The progress or review notice in the top left corner of its parent. Taps pass through it. */
export function CutoutBadge({ item, hasLabel }: CutoutBadgeProps): ReactNode {
  if (isCutoutPending(item)) return <ProgressBadge item={item} hasLabel={hasLabel} />;
  if (!needsCutoutReview(item)) return null;
  return (
    <Badge label={hasLabel ? 'Review' : null} description={`Cut-out of ${item.name} to review`}>
      <Icon icon={Scissors} size={ICON_SIZE} color="accent" />
    </Badge>
  );
}

function ProgressBadge({ item, hasLabel }: CutoutBadgeProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const progress = useCutoutProgress(item.id);
  if (progress === 'unsupported') return null;
  if (progress === 'running') {
    return (
      <Badge label={hasLabel ? 'Cutting out' : null} description={`Cutting out ${item.name}`}>
        <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      </Badge>
    );
  }
  return (
    <Badge label={hasLabel ? 'Waiting' : null} description={`Waiting to cut out ${item.name}`}>
      <Icon icon={Hourglass} size={ICON_SIZE} color="accent" />
    </Badge>
  );
}

interface BadgeProps {
  label: string | null;
  /** For screen readers. */
  description: string;
  children: ReactNode;
}

function Badge({ label, description, children }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={description} style={styles.badge}>
      {children}
      {label !== null && (
        <AppText
          variant="captionMedium"
          color="accent"
          maxFontSizeMultiplier={1.1}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 7,
    left: 7,
    height: 26,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  label: { paddingHorizontal: 4 },
  // Scales the 20-point indicator to ICON_SIZE.
  spinner: { margin: -3, transform: [{ scale: 0.7 }] },
}));
