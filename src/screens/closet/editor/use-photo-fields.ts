import { useWatch } from 'react-hook-form';

import type { ItemPhotoFields } from '../../../domain/items/displayed-photo';
import type { ItemFormControl } from './use-item-editor';

export function usePhotoFields(control: ItemFormControl): ItemPhotoFields {
  const [photoFileName, cutoutFileName, cutoutStatus] = useWatch({
    control,
    name: ['photoFileName', 'cutoutFileName', 'cutoutStatus'],
  });
  return { photoFileName, cutoutFileName, cutoutStatus };
}
