import * as v from 'valibot';

import { idSchema, timestampSchema } from '../wardrobe/field-schemas';

export const guideProgressSchema = v.object({
  id: idSchema,
  guideId: idSchema,
  readAt: timestampSchema,
});

export type GuideProgress = v.InferOutput<typeof guideProgressSchema>;
