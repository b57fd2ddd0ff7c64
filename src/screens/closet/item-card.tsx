import { useRouter } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AvailabilityBadge } from '../../components/availability-badge';
import { CheckMark } from '../../components/check-mark';
import { Touchable } from '../../components/controls/touchable';
import { Icon } from '../../components/icon';
import { ItemTile } from '../../components/item-tile';
import { createThemedStyles } from '../../components/theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../components/theme/tokens';
import { hasOpaquePhoto } from '../../domain/items/displayed-photo';
import { formatAvailabilityHint, formatWearCount } from '../../domain/items/format-item';
import type { Item } from '../../domain/items/item';
import { CutoutBadge } from './cutouts/cutout-badge';
import { useFavoriteToggle } from './use-favorite-toggle';

/** The minimum `size` at which the availability badge's label fits. */
const MIN_LABELED_SIZE = 130;
/** The minimum `size` at which the cut-out badge's label fits beside the favorite button. */
const MIN_CUTOUT_LABEL_SIZE = 150;

interface ItemCardProps {
  item: Item;
  size: number;
  wearCount: number;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onToggleSelection: (itemId: string) => void;
}

export function ItemCard({
  item,
  size,
  wearCount,
  isSelected,
  onToggleSelection,
}: ItemCardProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const toggleFavorite = useFavoriteToggle(item.id);
  const isCompact = size < MIN_LABELED_SIZE;
  const isSelecting = isSelected !== undefined;
  const toggleSelection = (): void => onToggleSelection(item.id);
  return (
    <View style={{ width: size }}>
      <ItemTile
        item={item}
        size={size}
        caption={formatWearCount(wearCount)}
        badgeLabel={formatAvailabilityHint(item.availabilityStatus)}
        isChecked={isSelected}
        onPress={isSelecting ? toggleSelection : () => router.navigate(`/items/${item.id}`)}
        onLongPress={toggleSelection}
      >
        <AvailabilityBadge status={item.availabilityStatus} hasLabel={!isCompact} />
        {isSelected === false && (
          <View style={styles.emptyCheckMark}>
            <CheckMark isChecked={false} />
          </View>
        )}
      </ItemTile>
      <CutoutBadge item={item} hasLabel={size >= MIN_CUTOUT_LABEL_SIZE} />
      {!isSelecting && (
        <Touchable
          role="checkbox"
          aria-label={`Favorite ${item.name}`}
          aria-checked={item.favorite}
          onPress={toggleFavorite}
          style={[styles.favoriteButton, isCompact && styles.compactFavoriteButton]}
        >
          <View style={[styles.favoriteIcon, hasOpaquePhoto(item) && styles.favoriteIconOverPhoto]}>
            <Icon
              icon={Heart}
              size={isCompact ? 16 : 19}
              color={item.favorite ? 'accent' : 'textSecondary'}
              isFilled={item.favorite}
            />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  favoriteButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 5,
    alignItems: 'flex-end',
  },
  compactFavoriteButton: { padding: 2 },
  favoriteIcon: { padding: 6, borderRadius: RADII.pill },
  emptyCheckMark: {
    position: 'absolute',
    top: 7,
    right: 7,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  favoriteIconOverPhoto: { backgroundColor: colors.surface },
}));
