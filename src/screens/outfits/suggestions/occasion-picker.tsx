import { useRef, type ReactNode } from 'react';
import { View, type ScrollViewInstance } from 'react-native';

import { Chip, ChipRow } from '../../../components/controls/chip';
import { OCCASION_LABELS, OCCASIONS, type Occasion } from '../../../domain/outfits/outfit';

const VISIBLE_CHIP_COUNT = 4;

interface OccasionPickerProps {
  value: Occasion;
  onChange: (occasion: Occasion) => void;
}

export function OccasionPicker({ value, onChange }: OccasionPickerProps): ReactNode {
  const rowRef = useRef<ScrollViewInstance>(null);

  function scrollToInitialChip(): void {
    if (OCCASIONS.indexOf(value) >= VISIBLE_CHIP_COUNT)
      rowRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View role="radiogroup" aria-label="Occasion" onLayout={scrollToInitialChip}>
      <ChipRow ref={rowRef}>
        {OCCASIONS.map((occasion) => (
          <Chip
            key={occasion}
            role="radio"
            label={OCCASION_LABELS[occasion]}
            isSelected={occasion === value}
            onPress={() => onChange(occasion)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
