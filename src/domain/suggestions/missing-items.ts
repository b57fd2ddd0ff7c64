import type { BodySlot } from '../flat-lay/body-slot';
import { isArchived, isAvailable } from '../items/item';
import type { Climate } from '../packing/packing-list';
import { selectRecords } from '../wardrobe/records';
import { getItemProfile, isBaseItem, isLayer } from './item-profile';
import { createPairIndex } from './pair-index';
import { createPairRules } from './pair-rules';
import { suggestOutfit } from './suggest-outfit';
import type { SuggestionContext } from './suggestion-context';

type SlotCause = 'base' | 'top' | 'bottom' | 'layer';

/** Why no outfit is possible. `title` and `message` are user text. */
export interface MissingItems {
  cause: SlotCause | 'excludedPair' | 'combination';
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

const MISSING_SLOT_RULES: Record<SlotCause, MissingSlotRule> = {
  base: {
    slots: ['top', 'bottom', 'onePiece'],
    pluralNoun: 'tops, bottoms or dresses',
    title: 'Nothing to mix yet',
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
    message: 'Add jeans, pants, shorts or a skirt to complete an outfit.',
  },
  layer: {
    slots: ['outerwear', 'midLayer'],
    pluralNoun: 'coats or layers',
    title: 'A layer is missing',
    message: 'Add a coat, a jacket or a cardigan to dress for the cold.',
  },
};

const EXCLUDED_PAIR: MissingItems = {
  cause: 'excludedPair',
  isUnavailable: false,
  title: 'No other match yet',
  message: 'Every outfit left has a pair you ruled out. You can clear those pairs in Settings.',
};

const NO_COMBINATION: MissingItems = {
  cause: 'combination',
  isUnavailable: false,
  title: 'Nothing matches yet',
  message:
    'Every outfit would mix two patterns, or summer with winter. Add a plain item for any season.',
};

function findSlotCause(
  context: SuggestionContext,
  climate: Climate,
  pinnedItemIds: readonly string[],
): SlotCause | undefined {
  const pinnedItems = selectRecords(context.items, pinnedItemIds).map(getItemProfile);
  const profiles = [...pinnedItems, ...context.candidates];
  const slots = new Set(profiles.map((profile) => profile.slot));
  const pinnedBaseSlot = pinnedItems.find(isBaseItem)?.slot;
  const canUseOnePiece = slots.has('onePiece') && (pinnedBaseSlot ?? 'onePiece') === 'onePiece';

  if (!canUseOnePiece && !slots.has('top')) return slots.has('bottom') ? 'top' : 'base';
  if (!canUseOnePiece && !slots.has('bottom')) return 'bottom';
  return climate === 'cold' && !profiles.some(isLayer) ? 'layer' : undefined;
}

function hasOutfitWithExcludedPairs(
  context: SuggestionContext,
  climate: Climate,
  pinnedItemIds: readonly string[],
): boolean {
  const excludedPairs = createPairIndex([]);
  const suggestion = suggestOutfit(
    { ...context, ...createPairRules(excludedPairs), excludedPairs },
    { occasion: 'casual', climate, pinnedItemIds, seed: 0, shownOutfits: [] },
  );
  return suggestion !== null;
}

/** Explains why `suggestOutfit` returned null. */
export function describeMissingItems(
  context: SuggestionContext,
  climate: Climate,
  pinnedItemIds: readonly string[] = [],
): MissingItems {
  const cause = findSlotCause(context, climate, pinnedItemIds);
  if (!cause) {
    return hasOutfitWithExcludedPairs(context, climate, pinnedItemIds)
      ? EXCLUDED_PAIR
      : NO_COMBINATION;
  }

  const { slots, pluralNoun, title, message } = MISSING_SLOT_RULES[cause];
  const isUnavailable = context.items
    .filter((item) => !isAvailable(item) && !isArchived(item))
    .map(getItemProfile)
    .some((profile) => profile.isDaywear && slots.includes(profile.slot));
  return isUnavailable
    ? {
        cause,
        isUnavailable,
        title: 'In laundry or storage',
        message: `None of your ${pluralNoun} are available right now.`,
      }
    : { cause, isUnavailable, title, message };
}
