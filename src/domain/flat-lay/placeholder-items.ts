import { BLANK_ITEM_FIELDS, type ItemFields } from '../items/item';

/** The garments that a flat lay without items draws at low opacity. */
export const PLACEHOLDER_ITEMS: readonly ItemFields[] = [
  { ...BLANK_ITEM_FIELDS, templateId: 't-shirt', category: 'tops', colors: ['gray'] },
  { ...BLANK_ITEM_FIELDS, templateId: 'chinos', category: 'bottoms', colors: ['gray'] },
  { ...BLANK_ITEM_FIELDS, templateId: 'sneakers', category: 'shoes', colors: ['gray'] },
];
