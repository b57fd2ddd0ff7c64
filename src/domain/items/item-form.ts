import * as v from 'valibot';

import { findItemTemplate } from '../templates/item-traits';
import { itemSchema, type ItemFields } from './item';
import { appendTags } from './item-tags';
import { formatPriceInput, parsePriceInput, type DecimalSeparator } from './price-input';

const choiceFieldsSchema = v.pick(itemSchema, [
  'templateId',
  'category',
  'colors',
  'seasons',
  'favorite',
  'photoFileName',
  'cutoutFileName',
  'cutoutStatus',
  'pattern',
  'purchasedOn',
  'availabilityStatus',
  'warmthLevel',
  'formalityLevel',
]);

const tagInputSchema = v.object({ addedTags: v.array(v.string()), pendingText: v.string() });

export type TagInput = v.InferOutput<typeof tagInputSchema>;

/** The editor's content as typed. Its text is not yet validated, so it also describes a draft. */
export const itemFormValuesSchema = v.object({
  ...choiceFieldsSchema.entries,
  name: v.string(),
  material: v.string(),
  brand: v.string(),
  notes: v.string(),
  size: v.string(),
  price: v.string(),
  tags: tagInputSchema,
});

export type ItemFormValues = v.InferOutput<typeof itemFormValuesSchema>;
export type EditableItemFields = Pick<ItemFields, keyof ItemFormValues>;

function convertBlankToNull(text: string): string | null {
  return text.trim() === '' ? null : text;
}

/** Includes `pendingText`, so a tag that was typed but not yet added is saved too. */
export const tagsFieldSchema = v.pipe(
  tagInputSchema,
  v.transform(({ addedTags, pendingText }) => appendTags(addedTags, pendingText)),
  // An issue of one tag is reported on the whole field, where the form displays it.
  v.rawCheck(({ dataset, addIssue }) => {
    const { issues } = v.safeParse(itemSchema.entries.tags, dataset.value);
    if (issues) addIssue({ message: issues[0].message });
  }),
);

export function createItemFormSchema(
  decimalSeparator: DecimalSeparator,
): v.GenericSchema<ItemFormValues, EditableItemFields> {
  const { name, material, brand, notes, size, price } = itemSchema.entries;
  return v.pipe(
    v.object({
      ...choiceFieldsSchema.entries,
      name,
      material: v.pipe(v.string(), v.transform(convertBlankToNull), material),
      brand: v.pipe(v.string(), v.transform(convertBlankToNull), brand),
      notes,
      size: v.pipe(v.string(), v.transform(convertBlankToNull), size),
      price: v.pipe(
        v.string(),
        v.transform((text) => parsePriceInput(text, decimalSeparator)),
        v.check((amount) => !Number.isNaN(amount), `Enter a price like 49${decimalSeparator}90`),
        price,
      ),
      tags: tagsFieldSchema,
    }),
    v.transform((fields) => ({ ...fields, templateId: findItemTemplate(fields)?.id ?? null })),
  );
}

export function createItemFormValues(
  fields: ItemFields,
  decimalSeparator: DecimalSeparator,
): ItemFormValues {
  return {
    ...v.parse(choiceFieldsSchema, fields),
    name: fields.name,
    material: fields.material ?? '',
    brand: fields.brand ?? '',
    notes: fields.notes,
    size: fields.size ?? '',
    price: formatPriceInput(fields.price, decimalSeparator),
    tags: { addedTags: fields.tags, pendingText: '' },
  };
}
