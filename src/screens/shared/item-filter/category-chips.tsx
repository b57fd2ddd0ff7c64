import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type ScrollViewInstance } from 'react-native';

import { Chip, ChipRow } from '../../../components/controls/chip';
import { useTheme } from '../../../components/theme/theme';
import { CATEGORY_LABELS, type Category } from '../../../domain/items/category';

interface CategoryChipsProps {
  options: readonly Category[];
  /** Empty selects the first chip, which has `defaultLabel`. */
  values: readonly Category[];
  onChange: (values: Category[]) => void;
  defaultLabel?: string;
}

/** Centers the first selected chip, because another screen can select one that is out of view. */
export function CategoryChips({
  options,
  values,
  onChange,
  defaultLabel = 'All',
}: CategoryChipsProps): ReactNode {
  const rowRef = useRef<ScrollViewInstance>(null);
  const { width } = useWindowDimensions();
  const { animationDuration } = useTheme();
  const [chipCenters, setChipCenters] = useState<Partial<Record<Category, number>>>({});
  const [firstValue] = values;
  const selectedCenter = firstValue ? (chipCenters[firstValue] ?? 0) : 0;
  const scrollOffset = Math.max(0, selectedCenter - width / 2);
  useEffect(() => {
    rowRef.current?.scrollTo({ x: scrollOffset, animated: animationDuration > 0 });
  }, [scrollOffset, animationDuration]);

  return (
    <ChipRow ref={rowRef}>
      <Chip
        role="radio"
        label={defaultLabel}
        isSelected={values.length === 0}
        onPress={() => onChange([])}
      />
      {options.map((category) => (
        <View
          key={category}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipCenters((centers) => ({ ...centers, [category]: layout.x + layout.width / 2 }))
          }
        >
          <Chip
            role="radio"
            label={CATEGORY_LABELS[category]}
            isSelected={values.includes(category)}
            onPress={() => onChange([category])}
          />
        </View>
      ))}
    </ChipRow>
  );
}
