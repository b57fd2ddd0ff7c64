import * as v from 'valibot';

import { sumValues } from '../collections/sum-values';
import { CATEGORIES } from '../items/category';
import { capsuleSchema, type Capsule } from './capsule';

export type CategoryTargets = Capsule['categoryTargets'];

/** Returns 100 minus the sum of `categoryTargets`; negative when the sum exceeds 100. */
export function calculateRemainingPercent(categoryTargets: CategoryTargets): number {
  return 100 - sumValues(CATEGORIES.map((category) => categoryTargets[category] ?? 0));
}

export const capsuleFieldsSchema = v.object({
  ...v.pick(capsuleSchema, ['name', 'season', 'targetCount']).entries,
  categoryTargets: v.pipe(
    capsuleSchema.entries.categoryTargets,
    v.check(
      (categoryTargets) => calculateRemainingPercent(categoryTargets) === 0,
      'Targets must add up to 100%',
    ),
  ),
});

/** The values of the capsule editor. */
export type CapsuleFields = v.InferOutput<typeof capsuleFieldsSchema>;
