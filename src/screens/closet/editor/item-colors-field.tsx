import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { ChipGroup } from '../../../components/controls/chip';
import { ColorChip } from '../../../components/controls/color-chip';
import { ColorField } from '../../../components/forms/color-field';
import { FormField } from '../../../components/forms/form-field';
import type { ColorKey } from '../../../domain/colors/palette';
import { getDisplayedFileName } from '../../../domain/items/displayed-photo';
import { itemSchema, type Item } from '../../../domain/items/item';
import { changeColors } from '../../../domain/items/item-form-changes';
import { useAppActions } from '../../../state/use-app-actions';
import { useDetectedColors } from './use-detected-colors';
import type { ItemEditor } from './use-item-editor';
import { usePhotoFields } from './use-photo-fields';

interface ItemColorsFieldProps {
  editor: ItemEditor;
  /** Its photo is not new, so no colors are detected in it. */
  savedItem?: Item;
}

export function ItemColorsField({ editor, savedItem }: ItemColorsFieldProps): ReactNode {
  const { showToast } = useAppActions();
  const colors = useWatch({ control: editor.control, name: 'colors' });
  const fileName = getDisplayedFileName(usePhotoFields(editor.control));
  // True while `colors` holds a detected color that the user has not changed.
  const isPreselected = useRef(false);
  const newFileName = savedItem && fileName === getDisplayedFileName(savedItem) ? null : fileName;

  const detectedColors = useDetectedColors(newFileName, (colorKey) => {
    if (colors.length > 0 && !isPreselected.current) return;
    isPreselected.current = true;
    editor.updateValues((values) => changeColors(values, [colorKey]));
  });

  function handleChange(newColors: ColorKey[]): void {
    isPreselected.current = false;
    const { issues } = v.safeParse(itemSchema.entries.colors, newColors);
    if (issues) showToast({ message: issues[0].message });
    else editor.updateValues((values) => changeColors(values, newColors));
  }

  return (
    <>
      {detectedColors.length > 0 && (
        <FormField label="Main color in your photo">
          <ChipGroup>
            {detectedColors.map((colorKey) => (
              <ColorChip
                key={colorKey}
                colorKey={colorKey}
                isSelected={colorKey === colors[0]}
                onPress={() => handleChange([...new Set([colorKey, ...colors.slice(1)])])}
              />
            ))}
          </ChipGroup>
        </FormField>
      )}
      <ColorField
        label="Colors"
        hint="Choose the main color first"
        values={colors}
        onChange={handleChange}
      />
    </>
  );
}
