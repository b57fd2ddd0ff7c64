import type { Item } from '../items/item';
import { findItemTemplate } from '../templates/item-traits';
import { capitalizeText } from '../text/capitalize-text';

/** Returns "this sweater" or "these boots", and the quoted name when `item` has no template. */
export function formatItemReference(item: Item): string {
  const template = findItemTemplate(item);
  if (!template) return `"${item.name}"`;
  return `${template.isPlural ? 'these' : 'this'} ${template.inlineName}`;
}

/** Returns the start of a sentence about `item`: "This sweater is" or "These boots are". */
export function formatItemSubject(item: Item): string {
  const verb = findItemTemplate(item)?.isPlural ? 'are' : 'is';
  return `${capitalizeText(formatItemReference(item))} ${verb}`;
}
