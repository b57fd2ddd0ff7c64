import * as v from 'valibot';

import { SEASONS } from '../dates/season';
import { CATEGORIES } from '../items/category';
import { idSchema, nameSchema, timestampSchema } from '../wardrobe/field-schemas';

export const MIN_CAPSULE_TARGET_COUNT = 5;
export const MAX_CAPSULE_TARGET_COUNT = 60;

export const capsuleSchema = v.object({
  id: idSchema,
  name: nameSchema,
  season: v.nullable(v.picklist(SEASONS)),
  targetCount: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(MIN_CAPSULE_TARGET_COUNT),
    v.maxValue(MAX_CAPSULE_TARGET_COUNT),
  ),
  /** Percent by category; an absent category has a target of 0. */
  categoryTargets: v.record(
    v.picklist(CATEGORIES),
    v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)),
  ),
  itemIds: v.array(idSchema),
  completedAt: v.nullable(timestampSchema),
  createdAt: timestampSchema,
});

export type Capsule = v.InferOutput<typeof capsuleSchema>;
