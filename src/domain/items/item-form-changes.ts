import type { ColorKey } from '../colors/palette';
import { createItemFields } from '../templates/item-fields';
import type { Template } from '../templates/template';
import { findTemplate } from '../templates/templates';
import { BLANK_ITEM_FIELDS, type ItemFields } from './item';
import type { ItemFormValues } from './item-form';

type ProposalInput = Pick<ItemFormValues, 'templateId' | 'colors'>;

/** Returns the fields that the editor proposes for a template and a main color. */
export function getProposedFields({ templateId, colors }: ProposalInput): ItemFields {
  const template = findTemplate(templateId);
  return template ? createItemFields(template, colors[0] ?? null) : BLANK_ITEM_FIELDS;
}

/** Applies `changes`. A name, seasons or pattern that still equals its proposal follows them. */
function applyChanges(values: ItemFormValues, changes: Partial<ItemFormValues>): ItemFormValues {
  const changedValues = { ...values, ...changes };
  const previous = getProposedFields(values);
  const next = getProposedFields(changedValues);
  return {
    ...changedValues,
    name: values.name === previous.name ? next.name : values.name,
    seasons: values.seasons.join() === previous.seasons.join() ? next.seasons : values.seasons,
    pattern: values.pattern === previous.pattern ? next.pattern : values.pattern,
  };
}

export function changeColors(values: ItemFormValues, colors: ColorKey[]): ItemFormValues {
  return applyChanges(values, { colors });
}

export function changeTemplate(values: ItemFormValues, template: Template): ItemFormValues {
  return applyChanges(values, { templateId: template.id, category: template.category });
}
