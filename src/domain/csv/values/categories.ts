import type { Category } from '../../items/category';
import { GARMENT_INDEX, isModifierKey } from './garments';
import { memoizeByText } from './memoize-by-text';
import {
  createPhraseIndex,
  findPhrases,
  hasOnlyPhrases,
  splitSegments,
  type PhraseIndex,
} from './phrases';

interface CategoryTerm {
  category: Category;
  /** "Footwear" is a `category`, "Boots" a `garment` and "Denim" a `modifier`. */
  kind: 'category' | 'garment' | 'modifier';
}

const CATEGORY_INDEX = createPhraseIndex<Category>({
  tops: 'tops, topwear, upper, upper body',
  bottoms: 'bottoms, bottomwear, lower, lower body',
  dresses: 'dresses, full body, whole body, one piece, onepiece, all in one',
  outerwear: 'outerwear, outer wear, outwear, outer, outer layer',
  shoes: 'shoes, footwear, foot wear',
  bags: 'bags',
  accessories: 'accessories, accesories, acc, headwear, headgear, neckwear',
  activewear: `activewear, active wear, active, workout, work out, sportswear, sports, athletic,
    athleisure, gym, gymwear, fitness, exercise, yoga, running`,
  sleepwear:
    'sleepwear, sleep wear, sleep, loungewear, lounge, intimates, undergarments, innerwear',
  swimwear: 'swimwear, swim wear, swim, swimming, beachwear',
});

const TEMPLATELESS_GARMENT_INDEX = createPhraseIndex<'accessories' | 'outerwear'>({
  accessories: `pocket square, handkerchief, cufflinks, cuff links, tie clip, tie bar, suspenders, brooch,
    earmuffs, balaclava, fascinator, visor, leg warmers`,
  outerwear: 'snowsuit, snow suit, ski suit',
});

/** Categories of use, whose words precede the garment: "Workout tops". */
const PURPOSE_CATEGORIES: readonly Category[] = ['activewear', 'sleepwear', 'swimwear'];

function createTermIndex(): PhraseIndex<CategoryTerm> {
  const index = new Map<string, CategoryTerm>();
  for (const [key, { category }] of GARMENT_INDEX) {
    index.set(key, { category, kind: isModifierKey(key) ? 'modifier' : 'garment' });
  }
  for (const [key, category] of TEMPLATELESS_GARMENT_INDEX) {
    index.set(key, { category, kind: 'garment' });
  }
  for (const [key, category] of CATEGORY_INDEX) index.set(key, { category, kind: 'category' });
  return index;
}

const TERM_INDEX = createTermIndex();

/** Returns the head noun of each segment of `text`, and the purpose words before it. */
export const findCategoryTerms = memoizeByText((text): readonly CategoryTerm[] => {
  return splitSegments(text).flatMap((segment) =>
    findPhrases(segment, TERM_INDEX)
      .map(({ value }) => value)
      .filter(
        (term, index, terms) =>
          index === terms.length - 1 || PURPOSE_CATEGORIES.includes(term.category),
      ),
  );
});

export function hasGarmentWord(text: string): boolean {
  return findCategoryTerms(text).some(({ kind }) => kind !== 'modifier');
}

/** True for "Tops" and "Shoes & bags"; false for "Boots". */
export const isCategoryName = memoizeByText((text): boolean =>
  hasOnlyPhrases(text, CATEGORY_INDEX),
);

/** True for "Tops" and "Boots"; false for "Dad's old boots". */
export const isCategoryOrGarmentName = memoizeByText((text): boolean =>
  hasOnlyPhrases(text, TERM_INDEX),
);

/** True for "Tops" and "Sweaters"; false for "Sweater". */
export function isListTitle(text: string): boolean {
  return (
    isCategoryName(text) ||
    (isCategoryOrGarmentName(text) && hasGarmentWord(text) && /(?:s|wear|ry)$/i.test(text))
  );
}
