import type { BodySlot } from '../flat-lay/body-slot';
import { isArchived, isAvailable } from '../items/item';
import type { Climate } from '../packing/packing-list';
import { selectRecords } from '../wardrobe/records';
import { getItemProfile, isBaseItem, isLayer } from './item-profile';
import type { SuggestionContext } from './suggestion-context';

/** Why no outfit is possible. `title` and `message` are user text. */
export interface MissingItems {
  cause: 'base' | 'top' | 'bottom' | 'layer' | 'combination';
  /** True when the user owns what is missing, but it is in the laundry or in storage. */
  isUnavailable: boolean;
  title: string;
  message: string;
}

interface MissingSlotRule {
  slots: BodySlot[];
  pluralNoun: string;
  title: string;
  message: string;
}

const MISSING_SLOT_RULES: Record<Exclude<MissingItems['cause'], 'combination'>, MissingSlotRule> = {
  base: {
    slots: ['top', 'bottom', 'onePiece'],
    pluralNoun: 'main items',
    title: 'A few items are missing',
    message: 'Add a top and a bottom, or a dress, to make an outfit.',
  },
  top: {
    slots: ['top'],
    pluralNoun: 'tops',
    title: 'A top is missing',
    message: 'Add a shirt, a T-shirt or a sweater to complete an outfit.',
  },
  bottom: {
    slots: ['bottom'],
    pluralNoun: 'bottoms',
    title: 'A bottom is missing',
    message: 'Add trousers, shorts or a skirt to complete an outfit.',
  },
  layer: {
    slots: ['outerwear', 'midLayer'],
    pluralNoun: 'coats and layers',
    title: 'A layer is missing',
    message: 'Add a coat, a jacket or a cardigan to dress for the cold.',
  },
};

const NO_COMBINATION: MissingItems = {
  cause: 'combination',
  isUnavailable: false,
  title: 'A plain, all-year item is missing',
  message:
    'Every outfit from your available items would mix two patterns, summer with winter, or a pair you ruled out.',
};

function findCause(
  context: SuggestionContext,
  climate: Climate,
  pinnedItemIds: readonly string[],
): MissingItems['cause'] {
  const pinnedItems = selectRecords(context.items, pinnedItemIds).map(getItemProfile);
  const profiles = [...pinnedItems, ...context.candidates];
  const slots = new Set(profiles.map((profile) => profile.slot));
  const pinnedBaseSlot = pinnedItems.find(isBaseItem)?.slot;
  const canUseOnePiece = slots.has('onePiece') && (pinnedBaseSlot ?? 'onePiece') === 'onePiece';

  if (!canUseOnePiece && !slots.has('top')) return slots.has('bottom') ? 'top' : 'base';
  if (!canUseOnePiece && !slots.has('bottom')) return 'bottom';
  return climate === 'cold' && !profiles.some(isLayer) ? 'layer' : 'combination';
}

/** Explains why `suggestOutfit` returned null. */
export function describeMissingItems(
  context: SuggestionContext,
  climate: Climate,
  pinnedItemIds: readonly string[] = [],
): MissingItems {
  const cause = findCause(context, climate, pinnedItemIds);
  if (cause === 'combination') return NO_COMBINATION;

  const { slots, pluralNoun, title, message } = MISSING_SLOT_RULES[cause];
  const isUnavailable = context.items
    .filter((item) => !isAvailable(item) && !isArchived(item))
    .map(getItemProfile)
    .some((profile) => profile.isDaywear && slots.includes(profile.slot));
  return isUnavailable
    ? {
        cause,
        isUnavailable,
        title: `No ${pluralNoun} are available`,
        message: `Your ${pluralNoun} are all in the laundry or in storage.`,
      }
    : { cause, isUnavailable, title, message };
}
