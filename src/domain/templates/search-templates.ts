import { PALETTE } from '../colors/palette';
import { CATEGORY_LABELS } from '../items/category';
import { splitSearchWords } from '../text/search-text';
import { memoizeByReference } from '../wardrobe/memoize-by-reference';
import type { Template } from './template';
import { TEMPLATES } from './templates';

/** Returns the normalized words of `text` without plural endings; a hyphen separates words. */
function splitWordStems(text: string): string[] {
  return splitSearchWords(text.replaceAll('-', ' ')).map((word) =>
    // The stem "short" would also match the adjective in "short skirt".
    word === 'shorts' ? word : word.replace(/(ss|ch)es$/, '$1').replace(/([^s])s$/, '$1'),
  );
}

const COLOR_STEMS = new Set([
  'grey',
  ...Object.values(PALETTE).flatMap(({ label }) => splitWordStems(label)),
]);

const getSearchTerms = memoizeByReference((template: Template) => {
  const name = splitWordStems(template.defaultName);
  const synonyms = template.synonyms.map(splitWordStems);
  const category = splitWordStems(CATEGORY_LABELS[template.category]);
  return { name, synonyms, allStems: [...name, ...synonyms.flat(), ...category] };
});

/** Returns a higher score for a closer match, and 0 when `template` does not match. */
function calculateMatchScore(template: Template, queryStems: readonly string[]): number {
  const { name, synonyms, allStems } = getSearchTerms(template);
  const queryText = queryStems.join(' ');
  const equalsQuery = (stems: string[]): boolean => stems.join(' ') === queryText;
  const containsQuery = (stems: string[]): boolean =>
    queryStems.every((queryStem) => stems.some((stem) => stem.startsWith(queryStem)));

  if (equalsQuery(name)) return 7;
  if (synonyms.some(equalsQuery)) return 6;
  // A name ends with its garment: for "dress", "Wrap dress" ranks above "Dress shirt".
  const nameEndsWithQuery = name.join(' ').endsWith(queryText);
  if (containsQuery(name) && nameEndsWithQuery) return 5;
  if (containsQuery(name)) return 4;
  if (nameEndsWithQuery) return 3;
  if (synonyms.some(containsQuery)) return 2;
  return containsQuery(allStems) ? 1 : 0;
}

/**
 * Returns the templates that match every word of `query`, best match first, or all templates when
 * `query` is blank. Color words beside a garment word ("black jeans") are ignored.
 */
export function searchTemplates(query: string): readonly Template[] {
  const typedStems = splitWordStems(query);
  if (typedStems.length === 0) return TEMPLATES;

  const garmentStems = typedStems.filter((stem) => !COLOR_STEMS.has(stem));
  const queryStems = garmentStems.length > 0 ? garmentStems : typedStems;
  return TEMPLATES.map((template) => ({
    template,
    score: calculateMatchScore(template, queryStems),
  }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ template }) => template);
}
