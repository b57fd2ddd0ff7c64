import * as v from 'valibot';

import { idSchema, timestampSchema } from '../wardrobe/field-schemas';

export const importBatchSchema = v.object({
  id: idSchema,
  fileName: v.string(),
  /** Identifies the file's content, to detect a repeated import. */
  contentHash: v.string(),
  itemCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
  createdAt: timestampSchema,
});

export type ImportBatch = v.InferOutput<typeof importBatchSchema>;

export type ImportSource = Pick<ImportBatch, 'fileName' | 'contentHash'>;
