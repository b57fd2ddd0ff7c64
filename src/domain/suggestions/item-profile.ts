import type { ColorKey } from '../colors/palette';
import { getBodySlot, type BodySlot } from '../flat-lay/body-slot';
import type { Item } from '../items/item';
import { findItemTemplate, getItemTraits } from '../templates/item-traits';
import { memoizeByReference } from '../wardrobe/memoize-by-reference';
import { findAccentColor } from './color-rules';
import { findHolidayMonth } from './holiday-rules';
import { getStyleTags, type StyleTags } from './style-tags';

/** The properties of an item that the rules read, resolved once. */
export interface ItemProfile {
  item: Item;
  slot: BodySlot;
  tags: StyleTags;
  warmthLevel: number;
  formalityLevel: number;
  /** False when `formalityLevel` is only the default of the item's category. */
  isFormalityKnown: boolean;
  isDaywear: boolean;
  hasPattern: boolean;
  mainColor: ColorKey | undefined;
  accentColor: ColorKey | undefined;
  holidayMonth: number | undefined;
}

/** A suit, overalls and a pinafore need a top under them, so the rules treat them as bottoms. */
const SLOT_OVERRIDES: Record<string, BodySlot> = {
  suit: 'bottom',
  tuxedo: 'bottom',
  overalls: 'bottom',
  'pinafore-dress': 'bottom',
  'ski-pants': 'bottom',
  pajamas: 'onePiece',
};

/** Adds the tags that follow from the category or the color of `item` to those of its template. */
function getItemTags(item: Item, templateId: string | undefined): StyleTags {
  const tags = getStyleTags(templateId);
  if (item.category === 'activewear') return { ...tags, athletic: true, sporty: true };
  const isMetallic = item.colors[0] === 'gold' || item.colors[0] === 'silver';
  return item.category === 'bags' && isMetallic ? { ...tags, partywear: true } : tags;
}

export const getItemProfile = memoizeByReference((item: Item): ItemProfile => {
  const templateId = findItemTemplate(item)?.id;
  const { outfitSlot, warmthLevel, formalityLevel } = getItemTraits(item);
  const tags = getItemTags(item, templateId);
  return {
    item,
    slot: SLOT_OVERRIDES[templateId ?? ''] ?? getBodySlot(item),
    tags,
    warmthLevel,
    formalityLevel,
    isFormalityKnown: templateId !== undefined || item.formalityLevel !== null,
    isDaywear: outfitSlot !== 'none',
    hasPattern: item.pattern !== 'solid',
    mainColor: item.colors[0],
    accentColor: findAccentColor(item.colors, tags.denim === true),
    holidayMonth: findHolidayMonth(item.name),
  };
});

/** The base of an outfit is its top and bottom, or its one-piece. */
export function isBaseItem({ slot }: Pick<ItemProfile, 'slot'>): boolean {
  return slot === 'top' || slot === 'bottom' || slot === 'onePiece';
}

export function coversTorso({ slot }: ItemProfile): boolean {
  return slot === 'top' || slot === 'onePiece';
}

export function isLayer({ slot }: ItemProfile): boolean {
  return slot === 'outerwear' || slot === 'midLayer';
}

export function isClothing(profile: ItemProfile): boolean {
  return isBaseItem(profile) || isLayer(profile);
}

export function isBagOrAccessory({ slot }: ItemProfile): boolean {
  return slot === 'bag' || slot === 'accessory';
}

export function haveSlotConflict(first: BodySlot, second: BodySlot): boolean {
  if (first === 'onePiece') return isBaseItem({ slot: second });
  return second === 'onePiece' ? isBaseItem({ slot: first }) : first === second;
}

export function getProfileItems(profiles: readonly ItemProfile[]): Item[] {
  return profiles.map((profile) => profile.item);
}
