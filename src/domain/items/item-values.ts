import { countValues } from '../collections/count-values';
import { compareCodeUnits } from '../text/compare-text';
import { containsAllWords, normalizeSearchText, splitSearchWords } from '../text/search-text';
import { memoizeByReference } from '../wardrobe/memoize-by-reference';
import type { Item } from './item';

/** A free-text value that items share, such as a brand. */
export interface UsedValue {
  /** The spelling on the first item that has it. */
  text: string;
  normalizedText: string;
  itemCount: number;
}

const COMMON_MATERIALS = ['Cotton', 'Wool', 'Denim', 'Linen', 'Leather', 'Polyester', 'Silk'];
const FIBER_SEPARATOR = /\d+\s*%|[,/;&+]/;

/** Splits a blend such as "80% wool, 20% nylon" into `['wool', 'nylon']`. */
export function splitFibers(material: string | null): string[] {
  if (material === null) return [];
  return material
    .split(FIBER_SEPARATOR)
    .map((fiber) => fiber.trim())
    .filter((fiber) => fiber !== '');
}

/** The returned function lists distinct values, ignoring case and accents, most used first. */
function createValueCollector(
  getValues: (item: Item) => readonly (string | null)[],
): (items: readonly Item[]) => readonly UsedValue[] {
  return memoizeByReference((items: readonly Item[]) => {
    const usedValues = new Map<string, UsedValue>();
    for (const [text, itemCount] of countValues(items.flatMap(getValues))) {
      if (!text) continue;
      const normalizedText = normalizeSearchText(text);
      const usedValue = usedValues.get(normalizedText);
      if (usedValue) usedValue.itemCount += itemCount;
      else usedValues.set(normalizedText, { text, normalizedText, itemCount });
    }
    return [...usedValues.values()].sort(
      (first, second) =>
        second.itemCount - first.itemCount ||
        compareCodeUnits(first.normalizedText, second.normalizedText),
    );
  });
}

export const listBrands = createValueCollector((item) => [item.brand]);
export const listFibers = createValueCollector((item) => splitFibers(item.material));
export const listTags = createValueCollector((item) => item.tags);

const listUsedMaterials = createValueCollector((item) => [item.material]);

/** Lists the user's materials, then the common ones that they have not used. */
export function listMaterialSuggestions(items: readonly Item[]): UsedValue[] {
  const usedMaterials = listUsedMaterials(items);
  const usedKeys = new Set(usedMaterials.map(({ normalizedText }) => normalizedText));
  const unusedMaterials = COMMON_MATERIALS.map((text) => ({
    text,
    normalizedText: normalizeSearchText(text),
    itemCount: 0,
  })).filter(({ normalizedText }) => !usedKeys.has(normalizedText));
  return [...usedMaterials, ...unusedMaterials];
}

/** Returns the texts that contain every word of `query` and are not in `excludedTexts`. */
export function searchUsedValues(
  usedValues: readonly UsedValue[],
  query: string,
  excludedTexts: readonly string[] = [],
): string[] {
  const words = splitSearchWords(query);
  const excludedKeys = new Set(excludedTexts.map((text) => normalizeSearchText(text.trim())));
  return usedValues
    .filter(
      ({ normalizedText }) =>
        containsAllWords(normalizedText, words) && !excludedKeys.has(normalizedText),
    )
    .map(({ text }) => text);
}
