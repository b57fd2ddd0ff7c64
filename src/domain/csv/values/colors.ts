import { PALETTE, type ColorKey } from '../../colors/palette';
import { memoizeByText } from './memoize-by-text';
import {
  createPhraseIndex,
  createPhraseKey,
  createPhraseKeys,
  findPhrases,
  splitSegments,
  type PhraseMatch,
} from './phrases';

const COLOR_INDEX = createPhraseIndex<ColorKey>({
  black: 'black, blk, noir, onyx, ebony',
  charcoal: `charcoal, charcoal gray, charcoal grey, dark gray, dark grey, anthracite, graphite,
    gunmetal, slate`,
  gray: 'gray, grey, gry, ash, smoke, pewter, heather',
  white: 'white, wht',
  cream: `cream, cream white, off white, offwhite, ivory, ivory white, ecru, bone, eggshell, vanilla,
    champagne`,
  beige: 'beige, khaki, sand, stone, oatmeal, oat, taupe, nude, natural, greige, mushroom',
  tan: 'tan, camel, camel brown, light brown, caramel, cognac, toffee, honey',
  brown: `brown, brn, chocolate, coffee, espresso, mocha, chestnut, walnut, tobacco, bronze, tortoise,
    tortoiseshell`,
  burgundy: `burgundy, burgundy red, maroon, wine, wine red, dark red, oxblood, bordeaux, merlot,
    claret, berry, cranberry`,
  red: 'red, scarlet, crimson, cherry, ruby, brick, tomato',
  pink: 'pink, rose, blush, fuchsia, fuschia, magenta, salmon, coral, raspberry',
  orange: 'orange, rust, terracotta, terra cotta, clay, peach, apricot, copper, tangerine, amber',
  yellow: 'yellow, mustard, lemon, ochre, ocher, butter, marigold',
  olive: 'olive, olive green, khaki green, army green, military green, moss, moss green',
  green: 'green, grn, sage, mint, emerald, forest, lime, jade, pistachio, chartreuse, seafoam',
  teal: 'teal, teal blue, teal green, turquoise, aqua, aquamarine, cyan, petrol, petrol blue',
  lightBlue: `light blue, lightblue, lt blue, pale blue, baby blue, sky blue, sky, powder blue, ice blue,
    pastel blue, periwinkle, light wash, lightwash, light denim, chambray`,
  blue: 'blue, blu, cobalt, azure, sapphire, cornflower, denim, mid wash, medium wash',
  navy: `navy, nvy, navy blue, dark blue, midnight, midnight blue, indigo, indigo blue, dark wash,
    darkwash, dark denim, raw denim`,
  purple: 'purple, violet, lavender, lilac, plum, mauve, aubergine, eggplant, orchid',
  gold: 'gold, golden, brass, yellow gold',
  silver: 'silver, platinum, white gold',
});

const PALETTE_NAME_KEYS = new Set([
  'grey',
  ...Object.values(PALETTE).map(({ label }) => createPhraseKey(label)),
]);

/** Fabric words that imply a color only when no other is stated: "black denim" is not blue. */
const FABRIC_KEYS = new Set(createPhraseKeys('denim, raw denim, chambray, heather, natural'));

const BRAND_WITH_COLOR_WORD =
  /\b(?:old navy|red wing|golden goose|stone island|white stuff|white house black market|mint velvet|black diamond|orlebar brown|gold toe)\b/gi;

function preferStatedColors(matches: PhraseMatch<ColorKey>[]): PhraseMatch<ColorKey>[] {
  const statedMatches = matches.filter(({ key }) => !FABRIC_KEYS.has(key));
  return statedMatches.length > 0 ? statedMatches : matches;
}

/** Drops a shade word that qualifies the next color: "slate blue" is blue only. */
function findSegmentColors(segment: string): PhraseMatch<ColorKey>[] {
  const matches = preferStatedColors(findPhrases(segment, COLOR_INDEX));
  return matches.filter(
    ({ key, endIndex }, index) =>
      PALETTE_NAME_KEYS.has(key) || matches[index + 1]?.startIndex !== endIndex,
  );
}

/** Returns the palette color that `name` is a synonym of. A fabric word has none. */
export function findColorByName(name: string): ColorKey | undefined {
  const key = createPhraseKey(name);
  return FABRIC_KEYS.has(key) ? undefined : COLOR_INDEX.get(key);
}

/** Returns the distinct palette colors that `text` names, in reading order. */
export const findColors = memoizeByText((text): readonly ColorKey[] => {
  const matches = splitSegments(text.replace(BRAND_WITH_COLOR_WORD, '')).flatMap(findSegmentColors);
  return [...new Set(preferStatedColors(matches).map(({ value }) => value))];
});
