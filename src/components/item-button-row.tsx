import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Item } from '../domain/items/item';
import { Touchable } from './controls/touchable';
import { Icon } from './icon';
import { ItemThumbnail } from './item-thumbnail';
import { createThemedStyles, useTheme } from './theme/theme';
import { RADII } from './theme/tokens';
import { useListAnimations } from './use-list-animations';

const ACTIONS = {
  add: { verb: 'Add', icon: Plus, badgeColor: 'accent' },
  remove: { verb: 'Remove', icon: X, badgeColor: 'textSecondary' },
} as const;

interface ItemButtonRowProps {
  items: readonly Item[];
  action: keyof typeof ACTIONS;
  thumbnailSize: number;
  onItemPress: (item: Item) => void;
}

/** A scrolling row of thumbnails. Each is a button that adds its item to a selection or removes it. */
export function ItemButtonRow({
  items,
  action,
  thumbnailSize,
  onItemPress,
}: ItemButtonRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { entering, layout } = useListAnimations();
  const { verb, icon, badgeColor } = ACTIONS[action];
  return (
    <Animated.FlatList
      itemLayoutAnimation={layout}
      horizontal
      data={items}
      renderItem={({ item }) => (
        <Animated.View entering={entering}>
          <Touchable
            aria-label={`${verb} ${item.name}`}
            onPress={() => onItemPress(item)}
            style={styles.button}
          >
            <ItemThumbnail item={item} size={thumbnailSize} />
            <View style={[styles.badge, { backgroundColor: colors[badgeColor] }]}>
              <Icon icon={icon} size={12} color="textInverse" />
            </View>
          </Touchable>
        </Animated.View>
      )}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexGrow: 0 },
  button: { paddingVertical: 4, paddingRight: 8 },
  badge: {
    position: 'absolute',
    top: 0,
    right: 3,
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.background,
  },
}));
