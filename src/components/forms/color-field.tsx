import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOR_KEYS, type ColorKey } from '../../domain/colors/palette';
import { formatColors } from '../../domain/items/format-item';
import { toggleValue } from '../../domain/wardrobe/toggle-value';
import { ColorSwatch } from '../controls/color-swatch';
import { useColumnWidth } from '../layout/use-column-width';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { FormField, type FormFieldProps } from './form-field';

/** The space between a swatch's dot and its touch target. */
const SWATCH_INSET = 5;

interface ColorFieldProps extends FormFieldProps {
  values: readonly ColorKey[];
  onChange: (values: ColorKey[]) => void;
}

/** A full-width grid of swatches. The names of the selected colors replace the hint. */
export function ColorField({ values, onChange, hint, ...fieldProps }: ColorFieldProps): ReactNode {
  const gridWidth = useColumnWidth(1) + 2 * SWATCH_INSET;
  const cellWidth = Math.floor(gridWidth / Math.floor(gridWidth / MIN_TOUCH_SIZE));
  return (
    <FormField {...fieldProps} hint={values.length > 0 ? formatColors(values) : hint}>
      <View style={styles.grid}>
        {COLOR_KEYS.map((colorKey) => (
          <View key={colorKey} style={[styles.cell, { width: cellWidth }]}>
            <ColorSwatch
              colorKey={colorKey}
              isSelected={values.includes(colorKey)}
              onPress={() => onChange(toggleValue(values, colorKey))}
            />
          </View>
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SWATCH_INSET, rowGap: 2 },
  cell: { alignItems: 'center' },
});
