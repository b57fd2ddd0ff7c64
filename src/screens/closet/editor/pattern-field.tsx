import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormField } from '../../../components/forms/form-field';
import { IllustrationTile } from '../../../components/illustration-tile';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { GRID_GAP } from '../../../components/theme/tokens';
import { PATTERN_LABELS, PATTERNS } from '../../../domain/items/item-attributes';
import { getItemTraits } from '../../../domain/templates/item-traits';
import { useIllustrationFields } from './use-illustration-fields';
import type { ItemFormControl } from './use-item-editor';

/** Draws the item in each pattern, because the editor's preview has scrolled out of view. */
export function PatternField({ control }: { control: ItemFormControl }): ReactNode {
  const size = useColumnWidth(3);
  const { value, onChange } = useController({ control, name: 'pattern' }).field;
  const item = useIllustrationFields(control);
  const { illustrationId } = getItemTraits(item);
  return (
    <FormField label="Pattern">
      <View style={styles.grid}>
        {PATTERNS.map((pattern) => (
          <IllustrationTile
            key={pattern}
            label={PATTERN_LABELS[pattern]}
            garment={{ illustrationId, colors: item.colors, pattern }}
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
