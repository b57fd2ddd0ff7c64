import * as v from 'valibot';

import { idSchema } from '../wardrobe/field-schemas';

export const excludedItemPairSchema = v.object({
  id: idSchema,
  itemIds: v.strictTuple([idSchema, idSchema]),
});

/** Two items that no suggestion combines ("Not this pair"). */
export type ExcludedItemPair = v.InferOutput<typeof excludedItemPairSchema>;
