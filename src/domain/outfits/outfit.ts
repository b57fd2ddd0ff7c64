import * as v from 'valibot';

import { SEASONS } from '../dates/season';
import { idSchema, nameSchema, notesSchema, timestampSchema } from '../wardrobe/field-schemas';
import { haveSameIds } from '../wardrobe/have-same-ids';

export const MAX_OUTFIT_ITEM_COUNT = 12;

export const OCCASIONS = [
  'casual',
  'work',
  'travel',
  'evening',
  'party',
  'sport',
  'seasonal',
] as const;
export type Occasion = (typeof OCCASIONS)[number];

export const OCCASION_LABELS: Record<Occasion, string> = {
  casual: 'Casual',
  work: 'Work',
  travel: 'Travel',
  evening: 'Evening',
  party: 'Party',
  sport: 'Sport',
  seasonal: 'Seasonal',
};

export const outfitSchema = v.object({
  id: idSchema,
  name: nameSchema,
  /** Empty after the outfit's last item is deleted; the form requires at least one. */
  itemIds: v.pipe(v.array(idSchema), v.maxLength(MAX_OUTFIT_ITEM_COUNT)),
  occasions: v.array(v.picklist(OCCASIONS)),
  season: v.nullable(v.picklist(SEASONS)),
  favorite: v.boolean(),
  notes: notesSchema,
  createdAt: timestampSchema,
});

export type Outfit = v.InferOutput<typeof outfitSchema>;

/** An outfit without its id and timestamp. */
export type OutfitFields = Omit<Outfit, 'id' | 'createdAt'>;

export function isIncomplete(outfit: Outfit): boolean {
  return outfit.itemIds.length === 0;
}

/** Returns the first of `outfits` that has exactly `itemIds`, in any order. */
export function findOutfitWithItems(
  outfits: readonly Outfit[],
  itemIds: readonly string[],
): Outfit | undefined {
  return outfits.find((outfit) => haveSameIds(outfit.itemIds, itemIds));
}
