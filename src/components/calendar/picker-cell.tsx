import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../app-text';
import { Touchable } from '../controls/touchable';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { CELL_PADDING } from './month-grid';

const SHAPE_SIZE = MIN_TOUCH_SIZE - 2 * CELL_PADDING;

export interface PickerCellProps {
  text: string;
  accessibilityLabel: string;
  isSelected: boolean;
  /** True when the day, month or year contains today. */
  isCurrent: boolean;
  isDisabled: boolean;
  isHighlighted?: boolean;
  /** Fills the width of the parent instead of drawing a circle. */
  isWide?: boolean;
  onPress: () => void;
}

/** One day, month or year of a picker. */
export function PickerCell({
  text,
  accessibilityLabel,
  isSelected,
  isCurrent,
  isDisabled,
  isHighlighted = false,
  isWide = false,
  onPress,
}: PickerCellProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.shape,
          isWide && styles.wide,
          isHighlighted && styles.highlighted,
          isCurrent && styles.current,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant={isSelected || isCurrent || isHighlighted ? 'bodyStrong' : 'body'}
          color={isSelected ? 'textInverse' : 'textPrimary'}
          numberOfLines={1}
          adjustsFontSizeToFit={isWide}
          maxFontSizeMultiplier={1.3}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { paddingVertical: CELL_PADDING, alignItems: 'center' },
  shape: {
    width: SHAPE_SIZE,
    height: SHAPE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  wide: { width: '100%' },
  highlighted: { backgroundColor: colors.accentBackground },
  current: { borderWidth: 1.5, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
}));
