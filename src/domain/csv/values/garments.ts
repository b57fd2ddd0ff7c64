import { CATEGORIES, type Category } from '../../items/category';
import type { Template } from '../../templates/template';
import { TEMPLATES } from '../../templates/templates';
import {
  createPhraseKey,
  createPhraseKeys,
  findPhrases,
  splitSegments,
  splitWords,
  type PhraseIndex,
  type PhraseMatch,
} from './phrases';

/** Shorthand by template id. Unlike a synonym, it may mean something else in another category. */
const TEMPLATE_SHORTHAND: Record<string, string> = {
  shirt: 'popover',
  'oxford-shirt': 'oxford',
  'tank-top': 'sleeveless turtleneck, sleeveless mockneck, sleeveless mock neck',
  sweater: 'jersey, crew neck',
  'cable-knit-sweater': 'fisherman jumper, cable knit jumper, aran',
  turtleneck: 'roll neck jumper, polo neck jumper, turtleneck jumper, mock neck sweater',
  'quarter-zip-sweater': 'fleece',
  'long-sleeve-t-shirt': 'thermal',
  jeans: 'levis, 501',
  sweatpants: 'joggers, jogging bottoms, tracksuit bottoms, track pants',
  'wide-leg-pants': 'wide leg',
  'midi-dress': 'midi',
  'maxi-dress': 'maxi',
  bodysuit: 'onesie',
  'cocktail-dress': 'little black dress',
  raincoat: 'rain shell, shell',
  sneakers: 'converse, vans, air force, air max, samba, stan smith, chucks',
  'chelsea-boots': 'blundstones',
  sandals: 'birkenstocks, birks',
  'combat-boots': 'doc martens, dr martens',
  'snow-boots': 'uggs',
  clogs: 'crocs',
  'hair-bow': 'scrunchie, headband',
  'workout-t-shirt': 'tee, top',
  'swim-trunks': 'shorts',
  swimsuit: 'one piece',
};

/** Garment words that also describe other garments: "short coat", "fleece leggings". */
const MODIFIER_KEYS = new Set(
  createPhraseKeys(`short, long sleeve, v-neck, crewneck, crew neck, halter, zip-up, button-down,
    button-up, knit, knitwear, cable knit, chunky knit, flannel, fleece, jersey, cord, corduroy, denim,
    khaki, thermal, shell, oxford, polo, flat, platform, flare, cargo, skinny, cap, tie, bow, pearl,
    ring, stud, shade, sweat, swimming, one piece, levis, 501, converse, vans, uggs,
    air force, air max, samba, chucks, midi, maxi`),
);

/** Words that name a garment only when the text has no more precise one: "polo top". */
const GENERIC_KEYS = new Set(createPhraseKeys('top, shoes, bag, hat, jewelry, jewellery'));

function listTemplateKeys(template: Template): string[] {
  return [template.defaultName, ...template.synonyms].map(createPhraseKey);
}

function listShorthandKeys(template: Template): string[] {
  const shorthand = TEMPLATE_SHORTHAND[template.id];
  return shorthand === undefined ? [] : createPhraseKeys(shorthand);
}

/** Returns "vest" for "Puffer vest", which is what "vest" means among outerwear. */
function listHeadNounKeys(template: Template): string[] {
  return splitWords(template.defaultName)
    .slice(-1)
    .filter((key) => GARMENT_INDEX.has(key));
}

/** A key keeps the template of the first function in `keySources` that lists it. */
function createGarmentIndex(
  templates: readonly Template[],
  keySources: readonly ((template: Template) => string[])[],
): PhraseIndex<Template> {
  const entries = keySources.flatMap((listKeys) =>
    templates.flatMap((template) => listKeys(template).map((key) => [key, template] as const)),
  );
  return new Map(entries.reverse());
}

export const GARMENT_INDEX = createGarmentIndex(TEMPLATES, [listTemplateKeys, listShorthandKeys]);

const GARMENT_INDEXES_BY_CATEGORY = new Map(
  CATEGORIES.map((category) => [
    category,
    createGarmentIndex(
      TEMPLATES.filter((template) => template.category === category),
      [listTemplateKeys, listShorthandKeys, listHeadNounKeys],
    ),
  ]),
);

export function isModifierKey(key: string): boolean {
  return MODIFIER_KEYS.has(key);
}

/** Applies a qualifier that does not directly precede its noun: "Jeans (skinny)". */
function qualifyMatch(
  match: PhraseMatch<Template>,
  words: readonly string[],
  index: PhraseIndex<Template>,
): Template {
  for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
    const key = `${words[wordIndex]} ${match.key}`;
    const template = index.get(`${words[wordIndex - 1] ?? ''} ${key}`) ?? index.get(key);
    if (template?.outfitSlot === match.value.outfitSlot) return template;
  }
  return match.value;
}

/** Returns the template that `texts` name, within `category` if given. Earlier texts have priority. */
export function findGarment(texts: readonly string[], category?: Category): Template | null {
  const index = (category && GARMENT_INDEXES_BY_CATEGORY.get(category)) ?? GARMENT_INDEX;
  const segments = texts.flatMap(splitSegments);
  const matches = segments.flatMap((segment) => findPhrases(segment, index).reverse());
  const preciseMatches = category ? matches.filter(({ key }) => !GENERIC_KEYS.has(key)) : matches;
  const match =
    preciseMatches.find(({ key }) => !isModifierKey(key)) ?? preciseMatches[0] ?? matches[0];
  return match ? qualifyMatch(match, segments.flatMap(splitWords), index) : null;
}
