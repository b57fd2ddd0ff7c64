import {
  FORMALITY_LABELS,
  FORMALITY_LEVELS,
  WARMTH_LABELS,
  WARMTH_LEVELS,
  type AvailabilityStatus,
  type FormalityLevel,
  type Pattern,
  type WarmthLevel,
} from '../../items/item-attributes';
import { createPhraseIndex, createPhraseKey, createPhraseKeys, findPhrases } from './phrases';

const PATTERN_INDEX = createPhraseIndex<Pattern>({
  solid: 'solid, plain',
  striped: 'striped, stripe, stripy, stripey, pinstripe, pinstriped',
  checked: `checked, check, checkered, chequered, plaid, tartan, gingham, houndstooth, windowpane,
    argyle`,
  dotted: 'dotted, dot, polka, polkadot, spotted, spot, spotty',
  floral: 'floral, flower, flowered, flowery, ditsy, botanical',
  print: `print, printed, patterned, leopard, cheetah, zebra, snake, snakeskin, animal, camo,
    camouflage, paisley, geometric, abstract, tie dye, fair isle, novelty, christmas, halloween`,
});

const AVAILABILITY_INDEX = createPhraseIndex<AvailabilityStatus>({
  available: `available, active, clean, current, own, owned, have, already own, already have, keep,
    in closet, in use, in rotation`,
  laundry: 'laundry, in laundry, in the laundry, dirty, washing, in wash, in the wash, dry cleaner',
  storage: 'storage, in storage, stored, packed away, put away, off season',
  archived: `archived, archive, sold, donated, given away, gave away, retired, returned, discarded,
    lost, gone, inactive`,
});

const WISH_LIST_KEYS = createPhraseKeys(
  'wish list, wishlist, shopping list, want, need, to buy, want to buy, need to buy',
);

const MATERIAL_INDEX = createPhraseIndex({
  material: `cotton, wool, merino, cashmere, alpaca, mohair, linen, hemp, silk, satin, velvet, denim,
    corduroy, canvas, tweed, leather, suede, polyester, nylon, viscose, rayon, modal, lyocell, tencel,
    acrylic, elastane, spandex, rubber`,
});

const YES_PATTERN =
  /^(?:(?:y|yes|yep|yeah|true|t|x|1|1[.,]0|checked|on|fave?|favou?rite|love|ja|oui|s[ií])[.!]?$|\*|✓|✔|✅|☑|★|⭐|♥|❤|👍)/i;
const NO_PATTERN = /^(?:(?:n|no|nope|false|f|0|0[.,]0|unchecked|off|nein|non)[.!]?$|✗|✘|❌|☐|☆)/i;
const STAR_RATING = /^(?:[*★☆⭐]\ufe0f? ?){2}/;

export function parseBoolean(text: string): boolean | null {
  const normalizedText = text.normalize('NFKC');
  if (STAR_RATING.test(normalizedText)) return null;
  if (YES_PATTERN.test(normalizedText)) return true;
  return NO_PATTERN.test(normalizedText) ? false : null;
}

/** Returns the first pattern in `text`, so "floral print" is floral. */
export function findPattern(text: string): Pattern | null {
  return findPhrases(text, PATTERN_INDEX)[0]?.value ?? null;
}

export function hasMaterialWord(text: string): boolean {
  return findPhrases(text, MATERIAL_INDEX).length > 0;
}

/** Matches all of `text`, because "to be sold" and "not available" contain a status but mean another. */
export function parseAvailabilityStatus(text: string): AvailabilityStatus | null {
  return AVAILABILITY_INDEX.get(createPhraseKey(text)) ?? null;
}

export function isWishListName(text: string): boolean {
  return WISH_LIST_KEYS.includes(createPhraseKey(text));
}

function parseLevel<Level extends number>(
  text: string,
  levels: readonly Level[],
  labels: Record<Level, string>,
): Level | null {
  const label = text.toLowerCase();
  return (
    levels.find((level) => level === Number(text) || labels[level].toLowerCase() === label) ?? null
  );
}

export function parseWarmthLevel(text: string): WarmthLevel | null {
  return parseLevel(text, WARMTH_LEVELS, WARMTH_LABELS);
}

export function parseFormalityLevel(text: string): FormalityLevel | null {
  return parseLevel(text, FORMALITY_LEVELS, FORMALITY_LABELS);
}
