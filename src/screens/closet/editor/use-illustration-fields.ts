import { useWatch } from 'react-hook-form';

import type { ItemAppearance } from '../../../components/item-image';
import { BLANK_ITEM_FIELDS } from '../../../domain/items/item';
import type { ItemFormControl } from './use-item-editor';

/** Returns the appearance of the edited item without its photo and its trait overrides. */
export function useIllustrationFields(control: ItemFormControl): ItemAppearance {
  const [templateId, category, colors, pattern] = useWatch({
    control,
    name: ['templateId', 'category', 'colors', 'pattern'],
  });
  return { ...BLANK_ITEM_FIELDS, templateId, category, colors, pattern };
}
