import * as v from 'valibot';

import { createTextSchema, MAX_NAME_LENGTH } from '../wardrobe/field-schemas';
import { outfitSchema, type OutfitFields } from './outfit';

export const NO_ITEMS_MESSAGE = 'Choose at least one item';

export const outfitFormSchema = v.object({
  ...v.omit(outfitSchema, ['id', 'createdAt']).entries,
  /** A blank name stands for the proposed name. */
  name: createTextSchema(MAX_NAME_LENGTH),
  itemIds: v.pipe(outfitSchema.entries.itemIds, v.nonEmpty(NO_ITEMS_MESSAGE)),
  isWornToday: v.boolean(),
});

export type OutfitFormValues = v.InferOutput<typeof outfitFormSchema>;

export const BLANK_OUTFIT_FIELDS: OutfitFields = {
  name: '',
  itemIds: [],
  occasions: [],
  season: null,
  favorite: false,
  notes: '',
};
