import * as v from 'valibot';

import { localDateSchema } from '../dates/local-date';
import { CATEGORIES } from '../items/category';
import { idSchema, nameSchema, timestampSchema } from '../wardrobe/field-schemas';

export const MAX_PACKING_ROW_QUANTITY = 30;

export const TRIP_TYPES = [
  'business',
  'weekend',
  'beach',
  'mountains',
  'camping',
  'cruise',
  'city',
  'other',
] as const;
export type TripType = (typeof TRIP_TYPES)[number];

export const TRIP_TYPE_LABELS: Record<TripType, string> = {
  business: 'Business',
  weekend: 'Weekend',
  beach: 'Beach',
  mountains: 'Mountains',
  camping: 'Camping',
  cruise: 'Cruise',
  city: 'City',
  other: 'Other',
};

export const CLIMATES = ['hot', 'mild', 'cold'] as const;
export type Climate = (typeof CLIMATES)[number];

export const CLIMATE_LABELS: Record<Climate, string> = { hot: 'Hot', mild: 'Mild', cold: 'Cold' };

export const PACKING_SECTIONS = [
  'clothes',
  'shoes',
  'toiletries',
  'documents',
  'electronics',
  'gear',
] as const;
export type PackingSection = (typeof PACKING_SECTIONS)[number];

export const PACKING_SECTION_LABELS: Record<PackingSection, string> = {
  clothes: 'Clothes',
  shoes: 'Shoes',
  toiletries: 'Toiletries',
  documents: 'Documents',
  electronics: 'Electronics',
  gear: 'Gear',
};

export const packingRowSchema = v.object({
  id: idSchema,
  label: nameSchema,
  qty: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_PACKING_ROW_QUANTITY)),
  checked: v.boolean(),
  itemId: v.nullable(idSchema),
  order: v.pipe(v.number(), v.integer()),
  section: v.picklist(PACKING_SECTIONS),
  origin: v.picklist(['generated', 'user', 'closet']),
  category: v.nullable(v.picklist(CATEGORIES)),
});

export type PackingRow = v.InferOutput<typeof packingRowSchema>;

export const packingListSchema = v.object({
  id: idSchema,
  name: nameSchema,
  tripType: v.picklist(TRIP_TYPES),
  startDate: localDateSchema,
  endDate: localDateSchema,
  climate: v.picklist(CLIMATES),
  rows: v.array(packingRowSchema),
  completedAt: v.nullable(timestampSchema),
  createdAt: timestampSchema,
});

export type PackingList = v.InferOutput<typeof packingListSchema>;

export const defaultPackingRowSchema = v.pick(packingRowSchema, ['id', 'label', 'qty', 'section']);

/** A row that joins every new packing list ("Always pack"). */
export type DefaultPackingRow = v.InferOutput<typeof defaultPackingRowSchema>;
