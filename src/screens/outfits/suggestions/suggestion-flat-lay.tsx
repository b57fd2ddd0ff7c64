import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { FlatLay } from '../../../components/flat-lay';
import { Icon } from '../../../components/icon';
import { createThemedStyles } from '../../../components/theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../../components/theme/tokens';
import { useLayoutAnimation } from '../../../components/use-layout-animation';
import type { FlatLayPlacement } from '../../../domain/flat-lay/flat-lay-layout';
import type { BoundingBox } from '../../../domain/illustrations/illustration';
import type { Item } from '../../../domain/items/item';
import { clampNumber } from '../../../domain/numbers/clamp-number';

const PIN_LABEL_WIDTH = 132;
const PIN_LABEL_HEIGHT = 26;
const EDGE_PADDING = 8;
/** A narrower garment shows only the lock, because its name would cover the adjacent garments. */
const MIN_GARMENT_WIDTH_FOR_NAME = 100;
/** The fraction of a garment's height that its pin label may cover. */
const PIN_OVERLAP_FRACTION = 0.2;
/** Less than `PIN_LABEL_HEIGHT`, so that the label extends below the garment. */
const MAX_PIN_OVERLAP = 18;

interface SuggestionFlatLayProps {
  items: readonly Item[];
  pinnedItemIds: readonly string[];
  width: number;
  height: number;
  onItemPress: (item: Item) => void;
}

function createTouchTargetStyle({ x, y, width, height }: BoundingBox): ViewStyle {
  const targetWidth = Math.max(width, MIN_TOUCH_SIZE);
  const targetHeight = Math.max(height, MIN_TOUCH_SIZE);
  return {
    left: x - (targetWidth - width) / 2,
    top: y - (targetHeight - height) / 2,
    width: targetWidth,
    height: targetHeight,
  };
}

/** A flat lay in which each garment is a button, and a pinned one has a lock. */
export function SuggestionFlatLay({ items, ...overlayProps }: SuggestionFlatLayProps): ReactNode {
  const entering = useLayoutAnimation(FadeIn);
  return (
    <Animated.View
      key={items.map((item) => item.id).join()}
      entering={entering}
      style={StyleSheet.absoluteFill}
    >
      <FlatLay
        items={items}
        width={overlayProps.width}
        height={overlayProps.height}
        background={null}
        renderOverlay={(placements) => <ItemControls {...overlayProps} placements={placements} />}
      />
    </Animated.View>
  );
}

interface ItemControlsProps extends Omit<SuggestionFlatLayProps, 'items'> {
  placements: readonly FlatLayPlacement<Item>[];
}

function ItemControls({
  placements,
  pinnedItemIds,
  width,
  height,
  onItemPress,
}: ItemControlsProps): ReactNode {
  const styles = useStyles();
  const [pressedItem, setPressedItem] = useState<Item | null>(null);
  const pinnedPlacements = placements.filter(({ item }) => pinnedItemIds.includes(item.id));

  function hasPinName(frame: BoundingBox): boolean {
    return pinnedPlacements.length === 1 && frame.width >= MIN_GARMENT_WIDTH_FOR_NAME;
  }

  function createPinStyle(frame: BoundingBox): ViewStyle {
    const centeredLeft = frame.x + (frame.width - PIN_LABEL_WIDTH) / 2;
    const overlap = Math.min(frame.height * PIN_OVERLAP_FRACTION, MAX_PIN_OVERLAP);
    return {
      left: hasPinName(frame)
        ? clampNumber(centeredLeft, EDGE_PADDING, width - PIN_LABEL_WIDTH - EDGE_PADDING)
        : centeredLeft,
      top: Math.min(frame.y + frame.height - overlap, height - PIN_LABEL_HEIGHT),
    };
  }

  return (
    <>
      {placements.map(({ item, frame }) => (
        <Touchable
          key={item.id}
          aria-label={pinnedItemIds.includes(item.id) ? `${item.name}, pinned` : item.name}
          accessibilityHint="Pin or swap this item"
          onPress={() => onItemPress(item)}
          onPressIn={() => setPressedItem(item)}
          onPressOut={() => setPressedItem(null)}
          style={[
            styles.touchTarget,
            createTouchTargetStyle(frame),
            item === pressedItem && styles.pressedTarget,
          ]}
        />
      ))}
      {pinnedPlacements.map(({ item, frame }) => (
        <View key={item.id} aria-hidden style={[styles.pinAnchor, createPinStyle(frame)]}>
          <View style={[styles.pin, hasPinName(frame) && styles.namedPin]}>
            <Icon icon={Lock} size={14} />
            {hasPinName(frame) && (
              <AppText
                variant="captionMedium"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.pinName}
              >
                {item.name}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { position: 'absolute', borderRadius: RADII.thumbnail },
  // A pressed Touchable is translucent, so this color fades the garment below it.
  pressedTarget: { backgroundColor: colors.imageBackground },
  pinAnchor: {
    position: 'absolute',
    width: PIN_LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pin: {
    maxWidth: '100%',
    minHeight: PIN_LABEL_HEIGHT,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  namedPin: { paddingHorizontal: 9 },
  pinName: { flexShrink: 1 },
}));
