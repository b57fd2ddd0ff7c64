import type { BodySlot } from '../flat-lay/body-slot';
import type { Item } from '../items/item';
import { getItemProfile, getProfileItems, haveSlotConflict } from './item-profile';
import { proposeConditions } from './propose-conditions';
import type { SuggestionContext } from './suggestion-context';
import { shuffleSession, type SuggestionSession } from './suggestion-session';

/** In body order. One-pieces share the row of the tops, which they replace. */
const MIXER_SLOTS = [
  'outerwear',
  'midLayer',
  'top',
  'bottom',
  'shoes',
  'bag',
  'accessory',
] as const;

export type MixerSlot = (typeof MIXER_SLOTS)[number];

export const MIXER_SLOT_LABELS: Record<MixerSlot, string> = {
  outerwear: 'Outerwear',
  midLayer: 'Layer',
  top: 'Top',
  bottom: 'Bottom',
  shoes: 'Shoes',
  bag: 'Bag',
  accessory: 'Accessory',
};

export interface MixerRow {
  slot: MixerSlot;
  items: Item[];
}

function getSlot(item: Item): BodySlot {
  return getItemProfile(item).slot;
}

function getMixerSlot(item: Item): MixerSlot {
  const slot = getSlot(item);
  return slot === 'onePiece' ? 'top' : slot;
}

/** Returns the non-empty rows of the available daywear and of `extraItems`. */
export function listMixerRows(context: SuggestionContext, extraItems: readonly Item[]): MixerRow[] {
  const items = [...new Set([...getProfileItems(context.candidates), ...extraItems])];
  const rows = MIXER_SLOTS.map((slot): MixerRow => ({ slot, items: [] }));
  for (const item of items) rows[MIXER_SLOTS.indexOf(getMixerSlot(item))]?.items.push(item);
  return rows.filter((row) => row.items.length > 0);
}

/** Returns the item that the row `slot` shows: the first one when the outfit has several. */
export function findRowItem(outfitItems: readonly Item[], slot: MixerSlot): Item | undefined {
  return outfitItems.find((item) => getMixerSlot(item) === slot);
}

/** Replaces the item of one row. A one-piece displaces the bottom, and a bottom the one-piece. */
export function setRowItem(
  outfitItems: readonly Item[],
  slot: MixerSlot,
  newItem: Item | null,
): Item[] {
  const previousItem = findRowItem(outfitItems, slot);
  const otherItems = outfitItems.filter((item) => item !== previousItem && item !== newItem);
  if (!newItem) return otherItems;
  const isDisplaced = (item: Item): boolean =>
    getSlot(item) !== getSlot(newItem) && haveSlotConflict(getSlot(item), getSlot(newItem));
  return [newItem, ...otherItems.filter((item) => !isDisplaced(item))];
}

/** The mixer has no weather control, so a closet without a layer gets mild outfits in winter. */
export function shuffleMixer(
  context: SuggestionContext,
  session: SuggestionSession,
  pinnedItems: readonly Item[],
): SuggestionSession {
  const nextSession = shuffleSession(context, session, {
    ...proposeConditions(pinnedItems, context.season),
    pinnedItemIds: pinnedItems.map((item) => item.id),
  });
  return nextSession.itemIds.length > 0
    ? nextSession
    : shuffleSession(context, nextSession, { climate: 'mild' });
}
