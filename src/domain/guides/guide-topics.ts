// This module is evaluated at launch, so it must not import the guide texts in `content/`.

export const GUIDE_IDS_BY_TOPIC = {
  capsules: ['first-capsule', 'outfit-math', 'work-capsule', 'ten-by-ten', 'capsule-review'],
  colors: ['neutrals', 'color-wheel', 'three-colors', 'tonal-dressing', 'mixing-patterns'],
  style: ['checking-fit', 'proportions', 'outfit-formulas', 'dress-codes', 'unworn-clothes'],
  care: ['knitwear-care', 'leather-shoes', 'sewing-buttons', 'ironing', 'denim-care'],
  laundry: ['care-labels', 'wash-temperatures', 'stains', 'wash-frequency', 'drying'],
  storage: ['hang-or-fold', 'drawer-folding', 'moths', 'small-closets', 'accessory-storage'],
  seasons: ['seasonal-swap', 'packing-away', 'cold-layers', 'hot-weather', 'between-seasons'],
  packing: ['carry-on-week', 'roll-or-fold', 'business-trip', 'beach-trip', 'mountain-trip'],
} as const;

export type GuideTopic = keyof typeof GUIDE_IDS_BY_TOPIC;
export type GuideId = (typeof GUIDE_IDS_BY_TOPIC)[GuideTopic][number];

export const GUIDE_TOPICS = Object.keys(GUIDE_IDS_BY_TOPIC) as GuideTopic[];
export const GUIDE_IDS: readonly GuideId[] = Object.values(GUIDE_IDS_BY_TOPIC).flat();

export const GUIDE_TOPIC_LABELS: Record<GuideTopic, string> = {
  capsules: 'Capsule wardrobes',
  colors: 'Color matching',
  style: 'Everyday style',
  care: 'Care',
  laundry: 'Laundry',
  storage: 'Storage',
  seasons: 'Seasonal rotation',
  packing: 'Travel packing',
};
