import * as v from 'valibot';

import { idSchema, timestampSchema } from '../wardrobe/field-schemas';

export const unlockSchema = v.object({
  id: idSchema,
  achievementId: idSchema,
  unlockedAt: timestampSchema,
});
