import { useRef, type ReactNode } from 'react';
import {
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ScrollViewInstance,
} from 'react-native';

import { Chip, ChipRow } from '../../../components/controls/chip';
import { OCCASION_LABELS, OCCASIONS, type Occasion } from '../../../domain/outfits/outfit';

interface OccasionPickerProps {
  value: Occasion;
  onChange: (occasion: Occasion) => void;
}

/** Starts with the chip of `value` centered, because a pinned item can select any occasion. */
export function OccasionPicker({ value, onChange }: OccasionPickerProps): ReactNode {
  const rowRef = useRef<ScrollViewInstance>(null);
  const windowWidth = useWindowDimensions().width;

  function centerChip({ x, width }: LayoutRectangle): void {
    rowRef.current?.scrollTo({ x: Math.max(0, x + (width - windowWidth) / 2), animated: false });
  }

  return (
    <View role="radiogroup" aria-label="Occasion">
      <ChipRow ref={rowRef}>
        {OCCASIONS.map((occasion) => (
          <View
            key={occasion}
            onLayout={({ nativeEvent }) => {
              if (occasion === value) centerChip(nativeEvent.layout);
            }}
          >
            <Chip
              role="radio"
              label={OCCASION_LABELS[occasion]}
              isSelected={occasion === value}
              onPress={() => onChange(occasion)}
            />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}
