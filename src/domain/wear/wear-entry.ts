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

/** Returns the first of the `records` with the most items, which represents its day. */
export function findLargestRecord(records: readonly WearEntry[]): WearEntry | undefined {
  const maxItemCount = Math.max(...records.map((record) => record.itemIds.length));
  return records.find((record) => record.itemIds.length === maxItemCount);
}
