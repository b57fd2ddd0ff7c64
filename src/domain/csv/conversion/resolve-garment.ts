import type { Category } from '../../items/category';
import type { Template } from '../../templates/template';
import { findTemplate } from '../../templates/templates';
import { findCategoryTerms, isCategoryName } from '../values/categories';
import { findGarment } from '../values/garments';

interface GarmentTexts {
  name: string;
  categoryText: string;
  typeText: string;
}

export interface Garment {
  category: Category;
  template: Template | null;
}

/** The categories that each key includes in a sheet with fewer categories. */
const NARROWER_CATEGORIES: Partial<Record<Category, readonly Category[]>> = {
  tops: ['activewear', 'sleepwear', 'swimwear', 'outerwear', 'dresses'],
  bottoms: ['activewear', 'sleepwear', 'swimwear', 'dresses'],
  dresses: ['activewear', 'sleepwear', 'swimwear', 'outerwear'],
  accessories: ['bags', 'shoes'],
  activewear: ['swimwear', 'bags', 'shoes'],
};

/** A name is weaker evidence than a sub-category, so it moves an item only into these. */
const NAME_IMPLIED_CATEGORIES: readonly Category[] = ['bags', 'shoes'];

/** By stated category, the closest template for a garment of another: a cardigan in Outerwear. */
const SUBSTITUTE_TEMPLATE_IDS: Partial<Record<Category, Partial<Record<Category, string>>>> = {
  outerwear: { tops: 'jacket' },
  tops: { outerwear: 'overshirt' },
  sleepwear: { tops: 'pajama-top', bottoms: 'pajama-pants' },
};

const LIST_SEPARATOR = /[&/+]| and /i;

function resolveCategory({ name, categoryText, typeText }: GarmentTexts): Category | null {
  const categoryTerms = findCategoryTerms(categoryText);
  const terms = [...categoryTerms, ...findCategoryTerms(typeText)];
  const nameCategory = findGarment([name])?.category;
  const statedTerm =
    terms.find(({ kind }) => kind === 'category') ?? terms.find(({ kind }) => kind === 'garment');
  if (!statedTerm)
    return nameCategory ?? [...terms, ...findCategoryTerms(name)][0]?.category ?? null;

  // For a list of categories such as "Shoes & bags", `name` selects one.
  if (
    nameCategory &&
    LIST_SEPARATOR.test(categoryText) &&
    categoryTerms.some(({ category }) => category === nameCategory)
  ) {
    return nameCategory;
  }

  // "Accessory, Bag" is a bag, but "Outerwear, Vest" stays outerwear, which has a vest of its own.
  const narrowerCategories = NARROWER_CATEGORIES[statedTerm.category] ?? [];
  const narrowerTerm = terms.find(
    ({ category, kind }) =>
      narrowerCategories.includes(category) &&
      (kind === 'category' ||
        (kind === 'garment' && !findGarment([typeText], statedTerm.category))),
  );
  if (narrowerTerm) return narrowerTerm.category;
  if (!nameCategory || nameCategory === statedTerm.category) return statedTerm.category;

  // "Vest" named "Puffer vest" is outerwear, and "Accessories" named "Tote" is a bag.
  const isNameMorePrecise =
    statedTerm.kind === 'garment'
      ? findGarment([typeText, categoryText], nameCategory) !== null
      : narrowerCategories.includes(nameCategory) && NAME_IMPLIED_CATEGORIES.includes(nameCategory);
  return isNameMorePrecise ? nameCategory : statedTerm.category;
}

function findSubstituteTemplate(texts: readonly string[], category: Category): Template | null {
  const garment = findGarment(texts);
  const templateId = garment && SUBSTITUTE_TEMPLATE_IDS[category]?.[garment.category];
  return findTemplate(templateId ?? null) ?? null;
}

/** Returns null when none of `texts` has a category or garment word. */
export function resolveGarment(texts: GarmentTexts): Garment | null {
  const category = resolveCategory(texts);
  if (category === null) return null;
  // A category name such as "Shoes" must not match the template that has it as a synonym.
  const categoryText = isCategoryName(texts.categoryText) ? '' : texts.categoryText;
  const garmentTexts = [texts.name, texts.typeText, categoryText];
  const template =
    findGarment(garmentTexts, category) ?? findSubstituteTemplate(garmentTexts, category);
  return { category, template };
}
