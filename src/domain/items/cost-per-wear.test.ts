import { buildItem, buildWearEntry } from '../../../tests/support/builders';
import { getWearStatistics } from '../wear/wear-statistics';
import { calculateCostPerWear } from './cost-per-wear';

const statistics = getWearStatistics([buildWearEntry({ itemIds: ['worn'] })]);

it('divides the price by logged and imported wears', () => {
  const item = buildItem({ id: 'worn', price: 90, importedWearCount: 3 });
  expect(calculateCostPerWear(item, statistics)).toBe(22.5);
});

it.each([
  { id: 'worn', price: null },
  { id: 'unworn', price: 90 },
])('returns null for %j', (fields) => {
  expect(calculateCostPerWear(buildItem(fields), statistics)).toBeNull();
});
