import type { Category } from '../items/category';
import type { Item } from '../items/item';
import type { ItemTraits, Template } from './template';
import { findTemplate } from './templates';

const CATEGORY_TRAITS: Record<Category, ItemTraits> = {
  tops: { illustrationId: 'tshirt', outfitSlot: 'top', warmthLevel: 2, formalityLevel: 2 },
  bottoms: { illustrationId: 'trousers', outfitSlot: 'bottom', warmthLevel: 3, formalityLevel: 2 },
  dresses: {
    illustrationId: 'midiDress',
    outfitSlot: 'onePiece',
    warmthLevel: 2,
    formalityLevel: 3,
  },
  outerwear: {
    illustrationId: 'trench',
    outfitSlot: 'outerwear',
    warmthLevel: 4,
    formalityLevel: 3,
  },
  shoes: { illustrationId: 'sneaker', outfitSlot: 'shoes', warmthLevel: 2, formalityLevel: 2 },
  bags: { illustrationId: 'tote', outfitSlot: 'bag', warmthLevel: 2, formalityLevel: 3 },
  accessories: {
    illustrationId: 'scarf',
    outfitSlot: 'accessory',
    warmthLevel: 2,
    formalityLevel: 3,
  },
  // Without a template, activewear can be a top, a bottom or a layer, so it fills no slot.
  activewear: {
    illustrationId: 'trackJacket',
    outfitSlot: 'none',
    warmthLevel: 2,
    formalityLevel: 1,
  },
  sleepwear: { illustrationId: 'pajamas', outfitSlot: 'none', warmthLevel: 2, formalityLevel: 1 },
  swimwear: { illustrationId: 'swimsuit', outfitSlot: 'none', warmthLevel: 1, formalityLevel: 1 },
};

/** Returns the item's template, unless it belongs to another category than `item.category`. */
export function findItemTemplate(
  item: Pick<Item, 'templateId' | 'category'>,
): Template | undefined {
  const template = findTemplate(item.templateId);
  return template?.category === item.category ? template : undefined;
}

/** Resolves each trait from the item's override, then its template, then its category. */
export function getItemTraits(
  item: Pick<Item, 'templateId' | 'category' | 'warmthLevel' | 'formalityLevel'>,
): ItemTraits {
  const defaults = findItemTemplate(item) ?? CATEGORY_TRAITS[item.category];
  return {
    illustrationId: defaults.illustrationId,
    outfitSlot: defaults.outfitSlot,
    warmthLevel: item.warmthLevel ?? defaults.warmthLevel,
    formalityLevel: item.formalityLevel ?? defaults.formalityLevel,
  };
}
