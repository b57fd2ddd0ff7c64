import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormField } from '../../../components/forms/form-field';
import { IllustrationTile } from '../../../components/illustration-tile';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { GRID_GAP } from '../../../components/theme/tokens';
import { BLANK_ITEM_FIELDS } from '../../../domain/items/item';
import { PATTERN_LABELS, PATTERNS } from '../../../domain/items/item-attributes';
import { getItemTraits } from '../../../domain/templates/item-traits';
import type { ItemFormControl } from './use-item-editor';

/** Draws the item in each pattern, because the editor's preview has scrolled out of view. */
export function PatternField({ control }: { control: ItemFormControl }): ReactNode {
  const size = useColumnWidth(3);
  const { value, onChange } = useController({ control, name: 'pattern' }).field;
  const [templateId, category, colors] = useWatch({
    control,
    name: ['templateId', 'category', 'colors'],
  });
  const { illustrationId } = getItemTraits({ ...BLANK_ITEM_FIELDS, templateId, category });
  return (
    <FormField label="Pattern">
      <View style={styles.grid}>
        {PATTERNS.map((pattern) => (
          <IllustrationTile
            key={pattern}
            label={PATTERN_LABELS[pattern]}
            garment={{ illustrationId, colors, pattern }}
            size={size}
            isSelected={pattern === value}
            onPress={() => onChange(pattern)}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
});
