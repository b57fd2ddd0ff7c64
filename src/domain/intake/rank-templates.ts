import type { Item } from '../items/item';
import { sortItemsByNewest } from '../items/sort-items';
import type { Template } from '../templates/template';
import { BASIC_TEMPLATE_IDS, TEMPLATES } from '../templates/templates';
import { selectRecords } from '../wardrobe/records';

/** A higher limit would move BASIC_TEMPLATE_IDS off the first screen. */
const MAX_RECENT_TEMPLATE_COUNT = 8;

/** Returns every template: those of the newest items, then the basics, then all others. */
export function rankTemplatesByRecentUse(items: readonly Item[]): Template[] {
  const templateIds = new Set<string>();
  for (const { templateId } of sortItemsByNewest(items)) {
    if (templateIds.size === MAX_RECENT_TEMPLATE_COUNT) break;
    if (templateId !== null) templateIds.add(templateId);
  }
  for (const id of BASIC_TEMPLATE_IDS) templateIds.add(id);
  for (const { id } of TEMPLATES) templateIds.add(id);
  return selectRecords(TEMPLATES, [...templateIds]);
}
