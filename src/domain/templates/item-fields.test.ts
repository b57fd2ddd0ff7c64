import * as v from 'valibot';
import { buildItem } from '../../../tests/support/builders';
import { itemSchema } from '../items/item';
import { createItemFields, formatItemName } from './item-fields';
import { findTemplate, TEMPLATES } from './templates';

describe('formatItemName', () => {
  it.each([
    ['jeans', 'blue', 'Blue jeans'],
    ['shirt', 'lightBlue', 'Light blue shirt'],
    ['t-shirt', 'navy', 'Navy T-shirt'],
    ['v-neck-sweater', 'gray', 'Gray V-neck sweater'],
    ['graphic-t-shirt', 'white', 'White graphic T-shirt'],
    ['chelsea-boots', 'black', 'Black Chelsea boots'],
    ['trench-coat', null, 'Trench coat'],
  ])('formats %s in %s as "%s"', (templateId, colorKey, expectedName) => {
    expect(formatItemName(findTemplate(templateId), colorKey)).toBe(expectedName);
  });
});

describe('createItemFields', () => {
  it('copies the defaults of the template', () => {
    expect(createItemFields(findTemplate('flannel-shirt'), 'green')).toMatchObject({
      name: 'Green flannel shirt',
      templateId: 'flannel-shirt',
      category: 'tops',
      colors: ['green'],
      seasons: ['spring', 'autumn', 'winter'],
      pattern: 'checked',
    });
  });

  it('assigns no color when colorKey is null', () => {
    expect(createItemFields(findTemplate('jeans'), null).colors).toEqual([]);
  });

  it('creates a valid item from every template', () => {
    const items = TEMPLATES.map((template) => buildItem(createItemFields(template, 'lightBlue')));

    expect(v.parse(v.array(itemSchema), items)).toEqual(items);
  });
});
