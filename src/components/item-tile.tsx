import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabelParts } from './accessibility-label';
import { AppText } from './app-text';
import { CheckMark } from './check-mark';
import { Touchable } from './controls/touchable';
import type { ItemAppearance } from './item-image';
import { getThumbnailRadius, ItemThumbnail } from './item-thumbnail';
import { createThemedStyles } from './theme/theme';
import { useTileNameProps, useTileTextProps } from './use-tile-text-props';

interface ItemTileProps {
  item: ItemAppearance & { name: string };
  size: number;
  caption?: string;
  /** Describes the badges in `children` to screen readers. */
  badgeLabel?: string;
  onPress: () => unknown;
  onLongPress?: () => void;
  /** When defined, the tile is a checkbox. */
  isChecked?: boolean;
  /** Absolutely positioned badges over the thumbnail. They must not be controls. */
  children?: ReactNode;
}

/** A pressable thumbnail with the item's name and a caption: the cell of every item grid. */
export function ItemTile({
  item,
  size,
  caption,
  badgeLabel,
  onPress,
  onLongPress,
  isChecked,
  children,
}: ItemTileProps): ReactNode {
  const styles = useStyles();
  const nameProps = useTileNameProps(size);
  const captionProps = useTileTextProps(size);
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={joinLabelParts(item.name, caption, badgeLabel)}
      aria-checked={isChecked}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.tile, { width: size }]}
    >
      <View>
        <AppText {...nameProps}>{item.name}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary" {...captionProps}>
            {caption}
          </AppText>
        )}
      </View>
      <View style={styles.thumbnail}>
        <ItemThumbnail item={item} size={size} />
        {isChecked && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.selection,
              { borderRadius: getThumbnailRadius(size) },
            ]}
          >
            <CheckMark isChecked />
          </View>
        )}
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The text precedes the badges in reading order, as it does in the accessibility label.
  tile: { flexDirection: 'column-reverse', justifyContent: 'flex-end' },
  thumbnail: { marginBottom: 8 },
  selection: {
    alignItems: 'flex-end',
    padding: 5,
    borderWidth: 2,
    borderColor: colors.textPrimary,
  },
}));
