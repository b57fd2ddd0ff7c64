import * as v from 'valibot';

import { localDateSchema } from '../dates/local-date';
import { idSchema, timestampSchema } from '../wardrobe/field-schemas';

export const wearEntrySchema = v.object({
  id: idSchema,
  date: localDateSchema,
  /** The items worn at that time. Editing the outfit later does not change them. */
  itemIds: v.pipe(v.array(idSchema), v.nonEmpty()),
  outfitId: v.nullable(idSchema),
  createdAt: timestampSchema,
});

export type WearEntry = v.InferOutput<typeof wearEntrySchema>;
