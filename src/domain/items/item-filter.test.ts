import { buildItem } from '../../../tests/support/builders';
import { listFilterCriteria } from './filter-criteria';
import { EMPTY_ITEM_FILTER, filterItems } from './item-filter';

const items = [
  buildItem({
    id: 'shirt',
    name: "Dad's shirt",
    brand: 'Sézane',
    colors: ['lightBlue'],
    seasons: ['summer'],
    material: 'Linen',
    tags: ['Office'],
    favorite: true,
  }),
  buildItem({
    id: 'coat',
    name: 'Long coat',
    category: 'outerwear',
    colors: ['navy', 'gray'],
    seasons: ['winter'],
    material: '80% wool, 20% nylon',
    notes: 'Dry clean only',
    photoFileName: 'coat.jpg',
    availabilityStatus: 'storage',
  }),
  buildItem({ id: 'jeans', name: 'Jeans', category: 'bottoms', colors: ['navy'] }),
  buildItem({ id: 'skirt', name: 'Skirt', category: 'bottoms', availabilityStatus: 'archived' }),
];

function getMatchingIds(filterFields) {
  return filterItems(items, { ...EMPTY_ITEM_FILTER, ...filterFields }).map((item) => item.id);
}

describe('filterItems', () => {
  it('returns every item except archived ones for an empty filter', () => {
    expect(getMatchingIds({})).toEqual(['shirt', 'coat', 'jeans']);
  });

  it.each([
    ['a name in another case', 'COAT', ['coat']],
    ['a brand without its accent', 'sezane', ['shirt']],
    ['a color label', 'light blue', ['shirt']],
    ['a tag', 'office', ['shirt']],
    ['notes', 'dry clean', ['coat']],
    ['words from different fields', '  navy  jea ', ['jeans']],
    ['a typographic apostrophe', 'dad’s', ['shirt']],
    ['regular expression syntax literally', '.*', []],
  ])('searches %s', (_description, query, expectedIds) => {
    expect(getMatchingIds({ query })).toEqual(expectedIds);
  });

  it.each([
    ['shirts', 'Oxford shirt'],
    ['dresses', 'Midi dress'],
    ['tshirt', 'Navy T-shirt'],
  ])('matches the spelling %s to the name %s', (query, name) => {
    expect(filterItems([buildItem({ name })], { ...EMPTY_ITEM_FILTER, query })).toHaveLength(1);
  });

  it.each([
    ['grey', 'gray'],
    ['maroon coat', 'burgundy'],
  ])('matches the synonym in "%s" to the color %s', (query, colorKey) => {
    const coat = buildItem({ name: 'Coat', colors: [colorKey] });
    expect(filterItems([coat], { ...EMPTY_ITEM_FILTER, query })).toEqual([coat]);
  });

  it('does not match a fabric word to a color', () => {
    const coat = buildItem({ name: 'Coat', colors: ['blue'] });
    expect(filterItems([coat], { ...EMPTY_ITEM_FILTER, query: 'denim' })).toEqual([]);
  });

  it.each([
    [{ isFavoriteOnly: true }, ['shirt']],
    [{ isWithoutPhotoOnly: true }, ['shirt', 'jeans']],
    [{ colors: ['gray'] }, ['coat']],
    [{ tags: ['OFFICE'] }, ['shirt']],
    [{ availabilityStatuses: ['archived'] }, ['skirt']],
  ])('applies %j', (filterFields, expectedIds) => {
    expect(getMatchingIds(filterFields)).toEqual(expectedIds);
  });

  it('combines the values of one field with OR', () => {
    expect(getMatchingIds({ categories: ['tops', 'bottoms'] })).toEqual(['shirt', 'jeans']);
  });

  it('combines fields with AND', () => {
    expect(getMatchingIds({ categories: ['bottoms'], colors: ['navy'] })).toEqual(['jeans']);
  });

  it('matches an item without seasons in every season', () => {
    expect(getMatchingIds({ seasons: ['winter'] })).toEqual(['coat', 'jeans']);
  });

  it('matches one fiber of a blend', () => {
    expect(getMatchingIds({ materials: ['Wool'] })).toEqual(['coat']);
  });
});

describe('listFilterCriteria', () => {
  const filter = {
    ...EMPTY_ITEM_FILTER,
    query: 'coat',
    colors: ['navy', 'red'],
    isFavoriteOnly: true,
  };

  it('labels each selected value', () => {
    expect(listFilterCriteria(filter).map(({ label }) => label)).toEqual([
      'Favorites',
      'Navy',
      'Red',
    ]);
  });

  it('removes only its own value in remainingFilter', () => {
    expect(listFilterCriteria(filter)[1].remainingFilter).toEqual({ ...filter, colors: ['red'] });
  });
});
