import * as v from 'valibot';

import { COLOR_KEYS } from '../colors/palette';
import { localDateSchema } from '../dates/local-date';
import { SEASONS, type Season } from '../dates/season';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  notesSchema,
  timestampSchema,
} from '../wardrobe/field-schemas';
import { CATEGORIES } from './category';
import {
  AVAILABILITY_STATUSES,
  FORMALITY_LEVELS,
  PATTERNS,
  WARMTH_LEVELS,
} from './item-attributes';

export const MAX_COLOR_COUNT = 5;
export const MAX_BRAND_LENGTH = 40;
export const MAX_MATERIAL_LENGTH = 60;
export const MAX_SIZE_LENGTH = 20;
export const MAX_TAG_LENGTH = 30;
export const MAX_TAG_COUNT = 20;
export const MAX_PRICE = 999_999_999;

const CUTOUT_STATUSES = [
  'none',
  'pending',
  'needsReview',
  'applied',
  'declined',
  'failed',
] as const;

/** A base name inside the photo directory; never a path. */
export const photoFileNameSchema = v.pipe(v.string(), v.regex(/^[\w-]+\.(jpg|png)$/));

export const itemSchema = v.object({
  id: idSchema,
  name: nameSchema,
  templateId: v.nullable(idSchema),
  category: v.picklist(CATEGORIES),
  colors: v.pipe(
    v.array(v.picklist(COLOR_KEYS)),
    v.maxLength(MAX_COLOR_COUNT, `Choose up to ${MAX_COLOR_COUNT} colors`),
  ),
  seasons: v.array(v.picklist(SEASONS)),
  material: v.nullable(createTextSchema(MAX_MATERIAL_LENGTH)),
  brand: v.nullable(createTextSchema(MAX_BRAND_LENGTH)),
  favorite: v.boolean(),
  notes: notesSchema,
  photoFileName: v.nullable(photoFileNameSchema),
  pattern: v.picklist(PATTERNS),
  size: v.nullable(createTextSchema(MAX_SIZE_LENGTH)),
  price: v.nullable(
    v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_PRICE, 'That price is too high')),
  ),
  purchasedOn: v.nullable(localDateSchema),
  tags: v.pipe(
    v.array(v.pipe(createTextSchema(MAX_TAG_LENGTH), v.nonEmpty())),
    v.maxLength(MAX_TAG_COUNT, `Use up to ${MAX_TAG_COUNT} tags`),
  ),
  availabilityStatus: v.picklist(AVAILABILITY_STATUSES),
  /** Overrides the template's value when not null. */
  warmthLevel: v.nullable(v.picklist(WARMTH_LEVELS)),
  /** Overrides the template's value when not null. */
  formalityLevel: v.nullable(v.picklist(FORMALITY_LEVELS)),
  cutoutFileName: v.nullable(photoFileNameSchema),
  cutoutStatus: v.picklist(CUTOUT_STATUSES),
  importBatchId: v.nullable(idSchema),
  importedWearCount: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  importedLastWornOn: v.nullable(localDateSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Item = v.InferOutput<typeof itemSchema>;

/** An item without its id and timestamps. */
export type ItemFields = Omit<Item, 'id' | 'createdAt' | 'updatedAt'>;

export const BLANK_ITEM_FIELDS: ItemFields = {
  name: '',
  templateId: null,
  category: 'tops',
  colors: [],
  seasons: [],
  material: null,
  brand: null,
  favorite: false,
  notes: '',
  photoFileName: null,
  pattern: 'solid',
  size: null,
  price: null,
  purchasedOn: null,
  tags: [],
  availabilityStatus: 'available',
  warmthLevel: null,
  formalityLevel: null,
  cutoutFileName: null,
  cutoutStatus: 'none',
  importBatchId: null,
  importedWearCount: 0,
  importedLastWornOn: null,
};

export function isArchived(item: Item): boolean {
  return item.availabilityStatus === 'archived';
}

/** An empty `seasons` array means all year. */
export function isInSeason(item: Item, season: Season): boolean {
  return item.seasons.length === 0 || item.seasons.includes(season);
}

export function isAvailable(item: Item): boolean {
  return item.availabilityStatus === 'available';
}
