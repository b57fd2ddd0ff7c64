import { selectMainItems } from '../flat-lay/body-slot';
import type { Item } from '../items/item';
import { findTemplate } from '../templates/templates';
import { truncateText } from '../text/truncate-text';
import { MAX_NAME_LENGTH } from '../wardrobe/field-schemas';
import type { Outfit } from './outfit';

function appendSuffix(name: string, suffix: string): string {
  return truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/** Returns `baseName`, with the lowest number from 2 appended when one of `outfits` has that name. */
export function createUniqueOutfitName(baseName: string, outfits: readonly Outfit[]): string {
  const existingNames = new Set(outfits.map((outfit) => outfit.name));
  let name = baseName;
  for (let copyNumber = 2; existingNames.has(name); copyNumber += 1) {
    name = appendSuffix(baseName, ` ${copyNumber}`);
  }
  return name;
}

/** Names an outfit after its two main garments: "Breton top and jeans". Empty without `items`. */
export function proposeOutfitName(items: readonly Item[], outfits: readonly Outfit[]): string {
  const [firstItem, secondItem] = selectMainItems(items, 2);
  if (!firstItem) return '';
  if (!secondItem) return createUniqueOutfitName(firstItem.name, outfits);

  const secondName = findTemplate(secondItem.templateId)?.inlineName ?? secondItem.name;
  const name = `${firstItem.name} and ${secondName}`;
  return createUniqueOutfitName(name.length <= MAX_NAME_LENGTH ? name : firstItem.name, outfits);
}
