import * as v from 'valibot';

import { createItemFields } from '../templates/item-fields';
import { findTemplate } from '../templates/templates';
import { createItemFormSchema, createItemFormValues } from './item-form';
import { changeColors, changeTemplate } from './item-form-changes';

const values = createItemFormValues(createItemFields(findTemplate('t-shirt'), null), '.');

function parseForm(changes) {
  return v.safeParse(createItemFormSchema('.'), { ...values, ...changes });
}

describe('createItemFormSchema', () => {
  it('trims text', () => {
    expect(parseForm({ name: ' Tee ', brand: ' Arket ' }).output).toMatchObject({
      name: 'Tee',
      brand: 'Arket',
    });
  });

  it('converts blank optional fields to null', () => {
    expect(parseForm({ size: '  ' }).output).toMatchObject({
      size: null,
      material: null,
      price: null,
    });
  });

  it('saves typed tags without duplicates', () => {
    const tags = { addedTags: ['Office'], pendingText: 'office, gift,' };
    expect(parseForm({ tags }).output.tags).toEqual(['Office', 'gift']);
  });

  it('drops a template of another category', () => {
    expect(parseForm({ category: 'shoes' }).output.templateId).toBeNull();
  });

  it.each([
    ['name', 'Enter a name', '   '],
    ['name', 'Use 60 characters or fewer', 'a'.repeat(61)],
    ['brand', 'Use 40 characters or fewer', 'a'.repeat(41)],
    ['price', 'Enter a price like 49.90', 'cheap'],
    ['price', 'That price is too high', '1000000000'],
    ['tags', 'Use 30 characters or fewer', { addedTags: [], pendingText: 'a'.repeat(31) }],
  ])('reports on %s: %s', (fieldName, expectedMessage, value) => {
    const [issue] = parseForm({ [fieldName]: value }).issues;
    expect([v.getDotPath(issue), issue.message]).toEqual([fieldName, expectedMessage]);
  });
});

describe('changeColors', () => {
  it('adds the first color to a proposed name', () => {
    expect(changeColors(values, ['navy', 'white']).name).toBe('Navy T-shirt');
  });

  it('keeps a name that the user typed', () => {
    expect(changeColors({ ...values, name: 'Band tee' }, ['navy']).name).toBe('Band tee');
  });
});

describe('changeTemplate', () => {
  const template = findTemplate('wool-coat');

  it('replaces the proposed name, category and seasons', () => {
    expect(changeTemplate(values, template)).toMatchObject({
      name: 'Wool coat',
      category: 'outerwear',
      seasons: ['autumn', 'winter'],
    });
  });

  it('keeps seasons and a pattern that the user chose', () => {
    const choices = { seasons: ['spring'], pattern: 'checked' };
    expect(changeTemplate({ ...values, ...choices }, template)).toMatchObject(choices);
  });
});
