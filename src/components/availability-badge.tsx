import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Package from 'lucide-react-native/icons/package';
import Shirt from 'lucide-react-native/icons/shirt';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AVAILABILITY_LABELS, type AvailabilityStatus } from '../domain/items/item-attributes';
import { AppText } from './app-text';
import { Icon } from './icon';
import { createThemedStyles } from './theme/theme';
import { RADII } from './theme/tokens';

export const AVAILABILITY_ICONS: Record<AvailabilityStatus, LucideIcon> = {
  available: Shirt,
  laundry: WashingMachine,
  storage: Package,
  archived: Archive,
};

interface AvailabilityBadgeProps {
  status: AvailabilityStatus;
  hasLabel?: boolean;
}

/** Marks the bottom left corner of an item's image. An available item has no badge. */
export function AvailabilityBadge({ status, hasLabel = false }: AvailabilityBadgeProps): ReactNode {
  const styles = useStyles();
  if (status === 'available') return null;
  return (
    <View style={[styles.badge, hasLabel && styles.labeledBadge]}>
      <Icon icon={AVAILABILITY_ICONS[status]} size={14} />
      {hasLabel && (
        <AppText variant="captionMedium" maxFontSizeMultiplier={1.2}>
          {AVAILABILITY_LABELS[status]}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    left: 8,
    bottom: 8,
    minHeight: 26,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  labeledBadge: { paddingLeft: 8, paddingRight: 10 },
}));
