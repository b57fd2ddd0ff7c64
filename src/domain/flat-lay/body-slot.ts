import type { Item } from '../items/item';
import { getItemTraits } from '../templates/item-traits';
import type { OutfitSlot } from '../templates/template';
import { findTemplate } from '../templates/templates';

/** Where an item is worn. Unlike `OutfitSlot`, it is also defined for items that are not daywear. */
export type BodySlot = Exclude<OutfitSlot, 'none'>;

type SlottedItem = Pick<Item, 'templateId' | 'category' | 'warmthLevel' | 'formalityLevel'>;

/** Sleepwear and swimwear templates that are not tops. */
const TEMPLATE_SLOTS: Record<string, BodySlot> = {
  'bikini-bottoms': 'bottom',
  'swim-trunks': 'bottom',
  sarong: 'bottom',
  'pajama-pants': 'bottom',
  'sleep-shorts': 'bottom',
  briefs: 'bottom',
  boxers: 'bottom',
  wetsuit: 'onePiece',
  nightgown: 'onePiece',
  'cover-up': 'outerwear',
  robe: 'outerwear',
};

const SLOTS_BY_IMPORTANCE: readonly BodySlot[] = [
  'onePiece',
  'top',
  'bottom',
  'outerwear',
  'shoes',
  'midLayer',
  'bag',
  'accessory',
];

export function getBodySlot(item: SlottedItem): BodySlot {
  const { outfitSlot } = getItemTraits(item);
  if (outfitSlot !== 'none') return outfitSlot;
  if (item.category === 'accessories') return 'accessory';
  if (item.category === 'shoes') return 'shoes';
  if (item.category === 'bags') return 'bag';
  return TEMPLATE_SLOTS[findTemplate(item.templateId)?.id ?? ''] ?? 'top';
}

/** Returns the `maxCount` most important items. Every slot is used once before any is used twice. */
export function selectMainItems<Entry extends SlottedItem>(
  items: readonly Entry[],
  maxCount: number,
): Entry[] {
  const slotGroups = SLOTS_BY_IMPORTANCE.map((slot) =>
    items.filter((item) => getBodySlot(item) === slot),
  );
  return [
    ...slotGroups.flatMap((group) => group.slice(0, 1)),
    ...slotGroups.flatMap((group) => group.slice(1)),
  ].slice(0, maxCount);
}
