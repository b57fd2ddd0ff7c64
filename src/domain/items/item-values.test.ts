import { buildItem } from '../../../tests/support/builders';
import { listBrands, listMaterialSuggestions, searchUsedValues, splitFibers } from './item-values';

const brands = listBrands(
  ['Arket', 'Sézane', 'sezane', null, 'Acne'].map((brand) => buildItem({ brand })),
);

it('lists each brand once, most used first', () => {
  expect(searchUsedValues(brands, '')).toEqual(['Sézane', 'Acne', 'Arket']);
});

it('finds a brand regardless of case and accents', () => {
  expect(searchUsedValues(brands, 'SEZ')).toEqual(['Sézane']);
});

it('omits excluded texts', () => {
  expect(searchUsedValues(brands, '', ['acne '])).toEqual(['Sézane', 'Arket']);
});

it('suggests used materials before common ones, without duplicates', () => {
  const items = [buildItem({ material: 'Merino wool' }), buildItem({ material: 'cotton' })];
  expect(searchUsedValues(listMaterialSuggestions(items), '').slice(0, 3)).toEqual([
    'cotton',
    'Merino wool',
    'Wool',
  ]);
});

it.each(['wool/silk', '70% wool 30% silk', 'wool 70 %, silk 30 %'])(
  'splits the blend %j',
  (material) => {
    expect(splitFibers(material)).toEqual(['wool', 'silk']);
  },
);
