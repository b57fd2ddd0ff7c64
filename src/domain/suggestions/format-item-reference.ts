import type { Item } from '../items/item';
import { findItemTemplate } from '../templates/item-traits';

/** Returns "this sweater" or "these boots", and the quoted name when `item` has no template. */
export function formatItemReference(item: Item): string {
  const template = findItemTemplate(item);
  if (!template) return `"${item.name}"`;
  return `${template.isPlural ? 'these' : 'this'} ${template.inlineName}`;
}

/** Returns the start of a sentence about `item`: "This sweater is" or "These boots are". */
export function formatItemSubject(item: Item): string {
  const template = findItemTemplate(item);
  if (!template) return `"${item.name}" is`;
  return template.isPlural ? `These ${template.inlineName} are` : `This ${template.inlineName} is`;
}
