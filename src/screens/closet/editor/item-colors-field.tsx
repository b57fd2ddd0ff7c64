import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';

import { ColorField } from '../../../components/forms/color-field';
import type { ColorKey } from '../../../domain/colors/palette';
import { itemSchema } from '../../../domain/items/item';
import { changeColors } from '../../../domain/items/item-form-changes';
import { useAppActions } from '../../../state/use-app-actions';
import type { ItemEditor } from './use-item-editor';

export function ItemColorsField({ editor }: { editor: ItemEditor }): ReactNode {
  const { showToast } = useAppActions();
  const { value } = useController({ control: editor.control, name: 'colors' }).field;

  function handleChange(colors: ColorKey[]): void {
    const { issues } = v.safeParse(itemSchema.entries.colors, colors);
    if (issues) showToast({ message: issues[0].message });
    else editor.updateValues((values) => changeColors(values, colors));
  }

  return (
    <ColorField
      label="Colors"
      hint="Choose the main color first"
      values={value}
      onChange={handleChange}
    />
  );
}
