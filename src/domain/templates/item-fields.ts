import { PALETTE, type ColorKey } from '../colors/palette';
import { BLANK_ITEM_FIELDS, type ItemFields } from '../items/item';
import type { Template } from './template';

/** Returns a name such as "Navy T-shirt", or `defaultName` when `colorKey` is null. */
export function formatItemName(template: Template, colorKey: ColorKey | null): string {
  return colorKey === null
    ? template.defaultName
    : `${PALETTE[colorKey].label} ${template.inlineName}`;
}

export function createItemFields(template: Template, colorKey: ColorKey | null): ItemFields {
  return {
    ...BLANK_ITEM_FIELDS,
    name: formatItemName(template, colorKey),
    templateId: template.id,
    category: template.category,
    colors: colorKey === null ? [] : [colorKey],
    seasons: [...template.defaultSeasons],
    pattern: template.defaultPattern,
  };
}
